import { getDecodedByteCount } from './base64';

describe('getDecodedByteCount', () => {
  it.each([
    ['', 0],
    ['YQ==', 1],
    ['YWI=', 2],
    ['YWJj', 3],
    ['YWJjZA==', 4],
  ])('counts "%s" as %d bytes', (base64, expectedCount) => {
    expect(getDecodedByteCount(base64)).toBe(expectedCount);
  });
});

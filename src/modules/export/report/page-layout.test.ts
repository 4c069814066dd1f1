import { getPaperSize } from './page-layout';

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('getPaperSize for region %s returns %s', (regionCode, expectedSize) => {
  expect(getPaperSize({ regionCode })).toBe(expectedSize);
});

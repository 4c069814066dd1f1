import { createFunctionUrlResolver } from './function-url';

describe('createFunctionUrlResolver', () => {
  it('returns the URL of a function in a region', () => {
    expect(createFunctionUrlResolver('wayping')('europe-west1', 'probe')).toBe(
      'https://europe-west1-wayping.cloudfunctions.net/probe',
    );
  });
});

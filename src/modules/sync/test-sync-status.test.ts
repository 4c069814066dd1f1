import { buildTest } from '@dev/sample-data/record-builders';

import { getTestSyncStatus } from './test-sync-status';

describe('getTestSyncStatus', () => {
  it('returns local for a test without an owner', () => {
    expect(getTestSyncStatus(buildTest(), null)).toBe('local');
  });

  it.each([
    ['pending', 'owner'],
    ['signedOut', null],
    ['otherAccount', 'other-user'],
  ])('returns %s for a pending test when syncingUserId is %s', (expectedStatus, syncingUserId) => {
    const test = buildTest({ userId: 'owner', syncState: 'pending' });
    expect(getTestSyncStatus(test, syncingUserId)).toBe(expectedStatus);
  });
});

import type { SyncState, Test } from '@/modules/model/test-record';

/** `signedOut` and `otherAccount` mean that the test has an owner but does not sync now. */
export type TestSyncStatus = SyncState | 'signedOut' | 'otherAccount';

/** `syncingUserId` is the account that this phone syncs, or null. */
export function getTestSyncStatus(test: Test, syncingUserId: string | null): TestSyncStatus {
  if (test.userId === null) return 'local';
  if (syncingUserId === null) return 'signedOut';
  return test.userId === syncingUserId ? test.syncState : 'otherAccount';
}

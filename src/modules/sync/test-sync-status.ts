import type { SyncState, TestRecord } from '@/modules/model/test-record';

/** `signedOut` and `otherAccount` mean that the test has an owner but does not sync now. */
export type TestSyncStatus = SyncState | 'signedOut' | 'otherAccount';

/** `syncingUserId` is the account that this phone syncs, or null. */
export function getTestSyncStatus(test: TestRecord, syncingUserId: string | null): TestSyncStatus {
  if (test.userId === null) return 'local';
  if (syncingUserId === null) return 'signedOut';
  return test.userId === syncingUserId ? test.syncState : 'otherAccount';
}

/** The tests and tombstones of `userId` whose latest version may be missing from the cloud. */
export function listUnsyncedTests(
  testsById: ReadonlyMap<string, TestRecord>,
  userId: string,
): TestRecord[] {
  return [...testsById.values()].filter(
    (test) => test.userId === userId && test.syncState !== 'synced',
  );
}

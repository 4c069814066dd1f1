import type { TestRecord } from '@/modules/model/test-record';

/** Returns the version that wins: the latest, then a tombstone, then the server's. */
export function mergeTest(localTest: TestRecord, remoteTest: TestRecord): TestRecord {
  if (localTest.updatedAt !== remoteTest.updatedAt) {
    return localTest.updatedAt > remoteTest.updatedAt ? localTest : remoteTest;
  }
  return localTest.deleted && !remoteTest.deleted ? localTest : remoteTest;
}

/** Valid for synced tests, because the server accepts one edit and one tombstone per `updatedAt`. */
export function isSameVersion(first: TestRecord, second: TestRecord): boolean {
  return (
    first.userId === second.userId &&
    first.updatedAt === second.updatedAt &&
    first.deleted === second.deleted
  );
}

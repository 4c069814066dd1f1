import type { HistoryStore } from '@/modules/history/history-store';
import { createTombstone, isFinishedTest, type TestRecord } from '@/modules/model/test-record';

function listTestsOfOwner(historyStore: HistoryStore, userId: string | null): TestRecord[] {
  return [...historyStore.getState().testsById.values()].filter((test) => test.userId === userId);
}

function removeOwner(test: TestRecord): TestRecord {
  return { ...test, userId: null, syncState: 'local' };
}

/** Assigns every finished test without an owner to `userId`. Ownership is not an edit. */
export function adoptLocalTests(historyStore: HistoryStore, userId: string): void {
  const adoptedTests = listTestsOfOwner(historyStore, null)
    .filter((test) => isFinishedTest(test) && !test.deleted)
    .map((test): TestRecord => ({ ...test, userId, syncState: 'pending' }));
  if (adoptedTests.length > 0) historyStore.getState().saveTests(adoptedTests);
}

/** Turns the tests of the deleted account `userId` into local tests. */
export function releaseAccountTests(historyStore: HistoryStore, userId: string): void {
  historyStore.getState().saveTests(listTestsOfOwner(historyStore, userId).map(removeOwner));
}

export function deleteAccountTests(
  historyStore: HistoryStore,
  userId: string,
  nowMs: number,
): void {
  const tombstones = listTestsOfOwner(historyStore, userId).map((test) =>
    createTombstone(removeOwner(test), nowMs),
  );
  historyStore.getState().saveTests(tombstones);
}

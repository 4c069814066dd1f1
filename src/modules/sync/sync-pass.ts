import type { TestRecord } from '@/modules/model/test-record';

import { listChanges } from './list-changes';
import { isConnectionError, type PassContext, sendRequest } from './pass-context';
import { reconcileTest } from './reconcile-test';
import type { SummaryDocument } from './sync-backend';
import { saveCheckpoint, type SyncCheckpoint } from './sync-checkpoint';
import { listUnsyncedTests } from './test-sync-status';

/** One connection error can be one large test on a slow link. Two in a row are an outage. */
const MAX_CONSECUTIVE_CONNECTION_ERRORS = 2;

/** `incomplete` means that the checkpoint's queued tests failed and all others are synced. */
export type PassResult = 'synced' | 'incomplete' | 'accountDeleted';

function listUnsyncedTestIds({ historyStore, userId }: PassContext): string[] {
  return listUnsyncedTests(historyStore.getState().testsById, userId).map((test) => test.id);
}

function markPendingTestsAsFailed({ historyStore }: PassContext, testIds: readonly string[]): void {
  const { testsById, saveTests } = historyStore.getState();
  const failedTests = testIds.flatMap((testId): TestRecord[] => {
    const test = testsById.get(testId);
    return test?.syncState === 'pending' ? [{ ...test, syncState: 'error' }] : [];
  });
  if (failedTests.length > 0) saveTests(failedTests);
}

async function reconcileTests(
  context: PassContext,
  { queuedTestIds, unreadableTestIds }: SyncCheckpoint,
  listedDocuments: readonly SummaryDocument[],
): Promise<void> {
  const documentsById = new Map(listedDocuments.map((document) => [document.testId, document]));
  const editedTestIds = listUnsyncedTestIds(context).filter((testId) => !queuedTestIds.has(testId));
  let connectionErrorCount = 0;

  for (const testId of [...editedTestIds, ...queuedTestIds]) {
    queuedTestIds.delete(testId);
    unreadableTestIds.delete(testId);
    try {
      const result = await reconcileTest(context, testId, documentsById.get(testId));
      if (result === 'unreadable') {
        unreadableTestIds.add(testId);
        markPendingTestsAsFailed(context, [testId]);
      }
      connectionErrorCount = 0;
    } catch (error) {
      // The test moves to the end of the queue, so it cannot block the others in the next pass.
      queuedTestIds.add(testId);
      if (context.signal.aborted) throw error;
      markPendingTestsAsFailed(context, [testId]);
      connectionErrorCount = isConnectionError(error) ? connectionErrorCount + 1 : 0;
      if (connectionErrorCount === MAX_CONSECUTIVE_CONNECTION_ERRORS) throw error;
    }
  }
}

/**
 * Reconciles every test that changed on either side. Throws when the pass as a whole cannot
 * continue; the saved checkpoint then holds the remaining work.
 */
export async function runSyncPass(
  context: PassContext,
  checkpoint: SyncCheckpoint,
): Promise<PassResult> {
  const { accountService, clock, fileStore, signal, userId } = context;
  try {
    const isDeleted = await sendRequest(context, () => accountService.isAccountDeleted(userId));
    if (isDeleted) return 'accountDeleted';

    await reconcileTests(context, checkpoint, await listChanges(context, checkpoint));
    if (checkpoint.queuedTestIds.size > 0) return 'incomplete';
    checkpoint.lastSyncedAt = clock.getWallTimeMs();
    return 'synced';
  } catch (error) {
    if (!signal.aborted) markPendingTestsAsFailed(context, listUnsyncedTestIds(context));
    throw error;
  } finally {
    saveCheckpoint(fileStore, userId, checkpoint);
  }
}

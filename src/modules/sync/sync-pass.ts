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

/** This phone's new changes come first and its failed ones last, so a failure delays no other test. */
function listTestIdsToReconcile(context: PassContext, checkpoint: SyncCheckpoint): string[] {
  const { testsById } = context.historyStore.getState();
  const unsyncedTestIds = listUnsyncedTests(testsById, context.userId)
    .sort((first, second) => first.startedAt - second.startedAt)
    .map((test) => test.id);
  const testIds = [...new Set([...unsyncedTestIds, ...checkpoint.queuedTestIds])];
  return [
    ...testIds.filter((testId) => testsById.get(testId)?.syncState !== 'error'),
    ...testIds.filter((testId) => testsById.get(testId)?.syncState === 'error'),
  ];
}

function markUploadAsFailed({ historyStore }: PassContext, testId: string): void {
  const { testsById, saveTest } = historyStore.getState();
  const test = testsById.get(testId);
  if (test?.syncState === 'pending') saveTest({ ...test, syncState: 'error' });
}

async function reconcileTests(
  context: PassContext,
  checkpoint: SyncCheckpoint,
  listedDocuments: readonly SummaryDocument[],
): Promise<void> {
  const { queuedTestIds, unreadableTestIds } = checkpoint;
  const documentsById = new Map(listedDocuments.map((document) => [document.testId, document]));
  let connectionErrorCount = 0;

  for (const testId of listTestIdsToReconcile(context, checkpoint)) {
    queuedTestIds.delete(testId);
    unreadableTestIds.delete(testId);
    try {
      const result = await reconcileTest(context, testId, documentsById.get(testId));
      if (result === 'unreadable') {
        unreadableTestIds.add(testId);
        markUploadAsFailed(context, testId);
      }
      connectionErrorCount = 0;
    } catch (error) {
      queuedTestIds.add(testId);
      if (context.signal.aborted) throw error;
      markUploadAsFailed(context, testId);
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
  const { accountService, clock, fileStore, userId } = context;
  const isDeleted = await sendRequest(context, () => accountService.isAccountDeleted(userId));
  if (isDeleted) return 'accountDeleted';

  const listedDocuments = await listChanges(context, checkpoint);
  try {
    await reconcileTests(context, checkpoint, listedDocuments);
    if (checkpoint.queuedTestIds.size > 0) return 'incomplete';
    checkpoint.lastSyncedAt = clock.getWallTimeMs();
    return 'synced';
  } finally {
    saveCheckpoint(fileStore, userId, checkpoint);
  }
}

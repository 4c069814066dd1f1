import { listChanges } from './list-changes';
import {
  type CollectionContext,
  isConnectionError,
  type PassContext,
  sendRequest,
} from './pass-context';
import { reconcileRecord } from './reconcile-record';
import { createSaveBatch } from './save-batch';
import { ensureCollectionCheckpoint, saveCheckpoint, type SyncCheckpoint } from './sync-checkpoint';
import { listUnsyncedRecords, type SyncCollection, type SyncRecord } from './sync-collection';
import { findPendingTransfers, type TransferProgress } from './transfer-progress';

/** One connection error can be one large record on a slow link. Two in a row are an outage. */
const MAX_CONSECUTIVE_CONNECTION_ERRORS = 2;

/** `incomplete` means that the checkpoint's queued records failed and all others are synced. */
export type PassResult = 'synced' | 'incomplete' | 'accountDeleted';

type ProgressListener = (collectionName: string, progress: TransferProgress) => void;

function listUnsyncedIds(collection: SyncCollection, userId: string): string[] {
  return listUnsyncedRecords(collection.getRecordsById(), userId).map((record) => record.id);
}

function markPendingRecordsAsFailed(collection: SyncCollection, ids: readonly string[]): void {
  const failedRecords = ids.flatMap((id): SyncRecord[] => {
    const record = collection.getRecordsById().get(id);
    return record?.syncState === 'pending' ? [{ ...record, syncState: 'error' }] : [];
  });
  if (failedRecords.length > 0) collection.saveRecords(failedRecords);
}

async function syncCollection(
  context: CollectionContext,
  checkpoint: SyncCheckpoint,
  onProgress: ProgressListener,
): Promise<void> {
  const { clock, collection, logger, signal, userId } = context;
  const collectionCheckpoint = ensureCollectionCheckpoint(checkpoint, collection.name);
  const { queuedIds, unreadableIds, uploadsById } = collectionCheckpoint;
  const listedDocuments = await listChanges(context, collectionCheckpoint);
  const documentsById = new Map(listedDocuments.map((document) => [document.id, document]));
  const editedIds = listUnsyncedIds(collection, userId).filter((id) => !queuedIds.has(id));
  const ids = [...editedIds, ...queuedIds];
  const { pendingIds, totalCount } = findPendingTransfers(context, ids, documentsById);
  const saveBatch = createSaveBatch(collection, clock);
  const reconciliationContext = { ...context, checkpoint, saveBatch };
  let connectionErrorCount = 0;

  /** A record stays queued until it is saved, so the checkpoint is valid at every moment. */
  function saveReconciledRecords(): void {
    for (const id of saveBatch.flushRecords()) queuedIds.delete(id);
  }

  async function syncRecord(id: string): Promise<void> {
    unreadableIds.delete(id);
    const result = await reconcileRecord(reconciliationContext, id, documentsById.get(id));
    if (result === 'unreadable') {
      unreadableIds.add(id);
      markPendingRecordsAsFailed(collection, [id]);
    } else {
      pendingIds.delete(id);
    }
    if (!saveBatch.hasRecord(id)) queuedIds.delete(id);
    delete uploadsById[id];
    connectionErrorCount = 0;
  }

  function handleRecordError(id: string, error: unknown): void {
    // The record moves to the end of the queue, so it cannot block the others in the next pass.
    queuedIds.delete(id);
    queuedIds.add(id);
    if (signal.aborted) throw error;
    logger.logError(`Syncing collection=${collection.name} id=${id} failed`, error);
    markPendingRecordsAsFailed(collection, [id]);
    connectionErrorCount = isConnectionError(error) ? connectionErrorCount + 1 : 0;
    if (connectionErrorCount === MAX_CONSECUTIVE_CONNECTION_ERRORS) throw error;
  }

  try {
    for (const id of ids) {
      onProgress(collection.name, { syncedCount: totalCount - pendingIds.size, totalCount });
      await syncRecord(id).catch((error: unknown) => handleRecordError(id, error));
      if (saveBatch.isDue()) saveReconciledRecords();
    }
  } finally {
    saveReconciledRecords();
  }
  if (queuedIds.size === 0 && unreadableIds.size === 0) collection.onReconciled?.(userId);
}

/**
 * Reconciles every record that changed on either side. Throws when the pass as a whole cannot
 * continue; the saved checkpoint then holds the remaining work.
 */
export async function runSyncPass(
  context: PassContext,
  checkpoint: SyncCheckpoint,
  onProgress: ProgressListener,
): Promise<PassResult> {
  const { accountService, clock, collections, fileStore, signal, userId } = context;
  try {
    const isDeleted = await sendRequest(context, () => accountService.isAccountDeleted(userId));
    if (isDeleted) return 'accountDeleted';

    for (const collection of collections) {
      await syncCollection({ ...context, collection }, checkpoint, onProgress);
    }
    const collectionCheckpoints = Object.values(checkpoint.collections);
    if (collectionCheckpoints.some(({ queuedIds }) => queuedIds.size > 0)) return 'incomplete';
    checkpoint.lastSyncedAt = clock.getWallTimeMs();
    return 'synced';
  } catch (error) {
    if (signal.aborted) throw error;
    for (const collection of collections) {
      markPendingRecordsAsFailed(collection, listUnsyncedIds(collection, userId));
    }
    throw error;
  } finally {
    saveCheckpoint(fileStore, userId, checkpoint);
  }
}

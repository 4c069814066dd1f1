import { downloadChunks, uploadChunks } from './chunk-transfer';
import { decodeDocument, encodeDocument } from './cloud-format';
import { type CollectionContext, sendRequest } from './pass-context';
import type { SaveBatch } from './save-batch';
import type { CloudDocument, DocumentKey } from './sync-backend';
import type { SyncCheckpoint } from './sync-checkpoint';
import type { SyncRecord } from './sync-collection';

const MAX_CONFLICT_COUNT = 3;

/** Deleted chunks count toward a transaction's 10 MiB, and one chunk can hold 900 kB. */
const DELETION_BATCH_SIZE = 10;

/**
 * `conflict` means that either side changed during the attempt. `chunksRemain` means that the
 * tombstone is written, and the next attempt deletes more of its chunks.
 */
type AttemptResult = 'reconciled' | 'unreadable' | 'conflict' | 'chunksRemain';
type WriteResult = 'written' | 'conflict' | 'chunksRemain';

type ReconciliationContext = CollectionContext & {
  checkpoint: SyncCheckpoint;
  saveBatch: SaveBatch;
};
type RecordContext = ReconciliationContext & { key: DocumentKey };
type RemoteVersion = { record: SyncRecord; chunkCount: number; serverUpdatedAtUs: number };

/** Returns the version that wins: the latest, then a tombstone, then the server's. */
export function resolveConflict<Item extends SyncRecord>(local: Item, remote: Item): Item {
  if (local.updatedAt === remote.updatedAt)
    return local.deleted && !remote.deleted ? local : remote;
  return local.updatedAt > remote.updatedAt ? local : remote;
}

/** Valid for synced records, because the server accepts one edit and one tombstone per `updatedAt`. */
function isSameVersion(first: SyncRecord, second: SyncRecord): boolean {
  return (
    first.userId === second.userId &&
    first.updatedAt === second.updatedAt &&
    first.deleted === second.deleted
  );
}

function getLocalRecord({ collection, key }: RecordContext): SyncRecord | undefined {
  return collection.getRecordsById().get(key.id);
}

/** Without a live document, any chunks are left over from an interrupted upload. */
async function listRemoteChunkIndexes(
  context: RecordContext,
  remote: RemoteVersion | null,
): Promise<number[]> {
  if (remote?.record.deleted === false) return [...Array(remote.chunkCount).keys()];
  return sendRequest(context, () => context.syncBackend.listChunkIndexes(context.key));
}

/**
 * Writes `tombstone` and deletes the last batch of `chunkIndexes`. Each batch changes the document's
 * version, so a phone that is restoring the record meanwhile conflicts and uploads its chunks again.
 */
async function writeTombstone(
  context: RecordContext,
  tombstone: SyncRecord,
  { remote, chunkIndexes }: { remote: RemoteVersion | null; chunkIndexes: readonly number[] },
): Promise<WriteResult> {
  const result = await sendRequest(context, () =>
    context.syncBackend.writeDocument(context.key, {
      data: encodeDocument(tombstone, context.collection.documentFieldNames, 0),
      expectedServerUpdatedAtUs: remote?.serverUpdatedAtUs ?? null,
      deletedChunkIndexes: chunkIndexes.slice(-DELETION_BATCH_SIZE),
    }),
  );
  const hasMoreChunks = chunkIndexes.length > DELETION_BATCH_SIZE;
  return result === 'written' && hasMoreChunks ? 'chunksRemain' : result;
}

/** Publishes `record`, after uploading its chunks if the cloud lacks them. */
async function writeRecord(
  context: RecordContext,
  record: SyncRecord,
  remote: RemoteVersion | null,
): Promise<WriteResult> {
  if (record.deleted) {
    const chunkIndexes = await listRemoteChunkIndexes(context, remote);
    return writeTombstone(context, record, { remote, chunkIndexes });
  }

  const expectedServerUpdatedAtUs = remote?.serverUpdatedAtUs ?? null;
  const chunkCount =
    remote?.record.deleted === false
      ? remote.chunkCount
      : await uploadChunks(context, record, expectedServerUpdatedAtUs);
  return sendRequest(context, () =>
    context.syncBackend.writeDocument(context.key, {
      data: encodeDocument(record, context.collection.documentFieldNames, chunkCount),
      expectedServerUpdatedAtUs,
      deletedChunkIndexes: [],
    }),
  );
}

async function pushRecord(
  context: RecordContext,
  local: SyncRecord,
  remote: RemoteVersion | null,
): Promise<AttemptResult> {
  const hasRemoteChunks = remote?.record.deleted === false;
  const isIncomplete = !hasRemoteChunks && (await context.collection.hasDamagedChunks(local));
  const record = isIncomplete ? { ...local, wasUploadedIncomplete: true } : local;
  const result = await writeRecord(context, record, remote);
  if (result !== 'written') return result;
  context.saveBatch.addRecord({ ...record, syncState: 'synced' }, local);
  return 'reconciled';
}

/** Stores a remote version whose chunks this phone has, or does not need. */
async function pullWithoutChunks(
  context: RecordContext,
  local: SyncRecord | undefined,
  remote: RemoteVersion,
): Promise<AttemptResult> {
  if (local?.syncState === 'synced') {
    if (isSameVersion(local, remote.record)) return 'reconciled';
  } else if (local !== undefined && remote.record.deleted) {
    // Chunks remain from this phone's own deletion, or from its upload that lost to the tombstone.
    const chunkIndexes = await listRemoteChunkIndexes(context, remote);
    if (chunkIndexes.length > 0) {
      const result = await writeTombstone(context, remote.record, { remote, chunkIndexes });
      if (result !== 'written') return result;
    }
  }

  context.saveBatch.addRecord(remote.record, local);
  return 'reconciled';
}

async function pullRecord(
  context: RecordContext,
  local: SyncRecord | undefined,
  remote: RemoteVersion,
): Promise<AttemptResult> {
  const hasChunks = local?.deleted === false;
  if (hasChunks || remote.record.deleted) return pullWithoutChunks(context, local, remote);

  const chunks = await downloadChunks(context, context.key, remote.chunkCount);
  if (chunks === null || getLocalRecord(context) !== local) return 'conflict';
  if (context.collection.saveChunks(remote.record, chunks) === 'unreadable') return 'unreadable';
  context.saveBatch.addRecord(remote.record, local);
  return 'reconciled';
}

async function attemptReconciliation(
  context: RecordContext,
  document: CloudDocument | null,
): Promise<AttemptResult> {
  const { collection, key, userId } = context;
  const local = getLocalRecord(context);
  if (document === null) {
    return local?.userId === userId ? pushRecord(context, local, null) : 'reconciled';
  }

  const decoded = decodeDocument(document.data, collection);
  if (decoded?.record.id !== key.id || decoded.record.userId !== userId) return 'unreadable';
  const remote = { ...decoded, serverUpdatedAtUs: document.serverUpdatedAtUs };
  if (local === undefined) return pullRecord(context, local, remote);

  if (local.userId !== userId) {
    // Another phone deleted the record's account, kept the record and uploaded it to this one. The
    // copy here is never uploaded. It is replaced, unless that would lose an edit.
    const isReplaceable = local.syncState === 'synced' || local.deleted;
    return isReplaceable ? pullRecord(context, local, remote) : 'reconciled';
  }

  return resolveConflict(local, remote.record) === local
    ? pushRecord(context, local, remote)
    : pullRecord(context, local, remote);
}

/**
 * Makes this phone and the cloud agree on one record, as `resolveConflict` decides. The phone's
 * side takes effect when `context.saveBatch` is flushed.
 * `listedDocument` saves the first read when the pass has already listed the record's document.
 */
export async function reconcileRecord(
  context: ReconciliationContext,
  id: string,
  listedDocument: CloudDocument | undefined,
): Promise<'reconciled' | 'unreadable'> {
  if (context.collection.hasUnsupportedRecord(id)) return 'unreadable';
  const key = { userId: context.userId, collectionName: context.collection.name, id };

  let knownDocument = listedDocument;
  let conflictCount = 0;
  while (conflictCount < MAX_CONFLICT_COUNT) {
    const document =
      knownDocument ?? (await sendRequest(context, () => context.syncBackend.readDocument(key)));
    const result = await attemptReconciliation({ ...context, key }, document);
    if (result === 'reconciled' || result === 'unreadable') return result;
    if (result === 'conflict') conflictCount++;
    knownDocument = undefined;
  }
  throw new Error(`id=${id} conflicted in ${MAX_CONFLICT_COUNT} attempts`);
}

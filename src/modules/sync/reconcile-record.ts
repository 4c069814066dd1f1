import { decodeDocument, encodeDocument } from './cloud-format';
import { type CollectionContext, sendRequest } from './pass-context';
import type { CloudDocument, DocumentKey, DocumentWrite } from './sync-backend';
import type { SyncRecord } from './sync-collection';

const MAX_ATTEMPT_COUNT = 3;

/** `conflict` means that either side changed during the attempt. */
type AttemptResult = 'reconciled' | 'unreadable' | 'conflict';

type RecordContext = CollectionContext & { key: DocumentKey };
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

/**
 * Returns the number of chunks written. A request cannot be cancelled, so sending one at a time
 * bounds the traffic that is still in flight when a measurement starts.
 */
async function uploadChunks(context: RecordContext, record: SyncRecord): Promise<number> {
  const { collection, key, syncBackend } = context;
  const chunks = await collection.readChunks(record.id);
  for (const [chunkIndex, content] of chunks.entries()) {
    const chunk = { schemaVersion: record.schemaVersion, content };
    await sendRequest(context, () => syncBackend.writeChunk(key, chunkIndex, chunk));
  }
  return chunks.length;
}

/** Without a live document, any chunks are left over from an interrupted upload. */
async function listRemoteChunkIndexes(
  context: RecordContext,
  remote: RemoteVersion | null,
): Promise<number[]> {
  if (remote?.record.deleted === false) return [...Array(remote.chunkCount).keys()];
  return sendRequest(context, () => context.syncBackend.listChunkIndexes(context.key));
}

/** Uploads the chunks if the cloud lacks them, and returns the write that publishes `record`. */
async function prepareWrite(
  context: RecordContext,
  record: SyncRecord,
  remote: RemoteVersion | null,
): Promise<DocumentWrite> {
  const remoteChunkCount = remote?.record.deleted === false ? remote.chunkCount : null;
  const chunkCount = record.deleted
    ? 0
    : (remoteChunkCount ?? (await uploadChunks(context, record)));
  return {
    data: encodeDocument(record, context.collection.documentFieldNames, chunkCount),
    expectedServerUpdatedAtUs: remote?.serverUpdatedAtUs ?? null,
    deletedChunkIndexes: record.deleted ? await listRemoteChunkIndexes(context, remote) : [],
  };
}

function commitWrite(
  context: RecordContext,
  write: DocumentWrite,
): Promise<'written' | 'conflict'> {
  return sendRequest(context, () => context.syncBackend.writeDocument(context.key, write));
}

async function pushRecord(
  context: RecordContext,
  local: SyncRecord,
  remote: RemoteVersion | null,
): Promise<AttemptResult> {
  const write = await prepareWrite(context, local, remote);
  if ((await commitWrite(context, write)) === 'conflict') return 'conflict';

  // An edit made during the upload stays pending.
  if (getLocalRecord(context) === local) {
    context.collection.saveRecords([{ ...local, syncState: 'synced' }]);
  }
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
    // Deletes the chunks that this phone uploaded for the version that lost to the tombstone.
    const write = await prepareWrite(context, remote.record, remote);
    const result = write.deletedChunkIndexes.length > 0 ? await commitWrite(context, write) : null;
    if (result === 'conflict' || getLocalRecord(context) !== local) return 'conflict';
  }

  context.collection.saveRecords([remote.record]);
  return 'reconciled';
}

async function pullRecord(
  context: RecordContext,
  local: SyncRecord | undefined,
  remote: RemoteVersion,
): Promise<AttemptResult> {
  const { collection, key, syncBackend } = context;
  const hasChunks = local?.deleted === false;
  if (hasChunks || remote.record.deleted) return pullWithoutChunks(context, local, remote);

  const chunks: string[] = [];
  for (let chunkIndex = 0; chunkIndex < remote.chunkCount; chunkIndex++) {
    const chunk = await sendRequest(context, () => syncBackend.readChunk(key, chunkIndex));
    // The record was deleted after its document was read.
    if (chunk === null) return 'conflict';
    chunks.push(chunk);
  }
  if (getLocalRecord(context) !== local) return 'conflict';

  const result = collection.saveRecordWithChunks(remote.record, chunks);
  return result === 'saved' ? 'reconciled' : result;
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
 * Makes this phone and the cloud agree on one record, as `resolveConflict` decides.
 * `listedDocument` saves the first read when the pass has already listed the record's document.
 */
export async function reconcileRecord(
  context: CollectionContext,
  id: string,
  listedDocument: CloudDocument | undefined,
): Promise<'reconciled' | 'unreadable'> {
  if (context.collection.hasUnsupportedRecord(id)) return 'unreadable';
  const key = { userId: context.userId, collectionName: context.collection.name, id };

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const document =
      attemptIndex === 0 && listedDocument !== undefined
        ? listedDocument
        : await sendRequest(context, () => context.syncBackend.readDocument(key));
    const result = await attemptReconciliation({ ...context, key }, document);
    if (result !== 'conflict') return result;
  }
  throw new Error(`id=${id} conflicted in ${MAX_ATTEMPT_COUNT} consecutive attempts`);
}

import { type CollectionContext, type PassContext, sendRequest } from './pass-context';
import type { DocumentKey } from './sync-backend';
import { ensureCollectionCheckpoint, saveCheckpoint, type SyncCheckpoint } from './sync-checkpoint';
import type { SyncRecord } from './sync-collection';

export function sumLengths(chunks: readonly string[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

/**
 * Continues after the chunks that an earlier pass uploaded, and returns the record's chunk count.
 * `serverUpdatedAtUs` is the version of the record's document, or null without one.
 *
 * A request cannot be cancelled, so sending one at a time bounds the traffic that is still in
 * flight when a measurement starts.
 */
export async function uploadChunks(
  context: CollectionContext & { key: DocumentKey; checkpoint: SyncCheckpoint },
  { id, schemaVersion }: SyncRecord,
  serverUpdatedAtUs: number | null,
): Promise<number> {
  const { checkpoint, collection, fileStore, key, syncBackend, userId } = context;
  const { uploadsById } = ensureCollectionCheckpoint(checkpoint, collection.name);
  const chunks = await collection.readChunks(id);

  // Deleting a cloud chunk changes the document's version, and damage changes the content's length.
  const fingerprint = `${serverUpdatedAtUs}:${schemaVersion}:${sumLengths(chunks)}`;
  const startIndex = uploadsById[id]?.fingerprint === fingerprint ? uploadsById[id].chunkCount : 0;

  for (const [chunkIndex, content] of [...chunks.entries()].slice(startIndex)) {
    const chunk = { schemaVersion, content };
    await sendRequest(context, () => syncBackend.writeChunk(key, chunkIndex, chunk));
    uploadsById[id] = { fingerprint, chunkCount: chunkIndex + 1 };
    // A pass saves the checkpoint when it ends, but a killed app does not.
    if (chunkIndex < chunks.length - 1) saveCheckpoint(fileStore, userId, checkpoint);
  }
  return chunks.length;
}

/** Resolves to null when a chunk is missing: the record was deleted after its document was read. */
export async function downloadChunks(
  context: Pick<PassContext, 'syncBackend' | 'clock' | 'signal'>,
  key: DocumentKey,
  chunkCount: number,
): Promise<string[] | null> {
  const chunks: string[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = await sendRequest(context, () => context.syncBackend.readChunk(key, chunkIndex));
    if (chunk === null) return null;
    chunks.push(chunk);
  }
  return chunks;
}

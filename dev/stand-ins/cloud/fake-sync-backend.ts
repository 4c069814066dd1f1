import { BackendError } from '@/lib/utils/backend-error';
import type { DocumentData } from '@/modules/sync/cloud-format';
import type {
  Chunk,
  CollectionKey,
  DocumentKey,
  PageStart,
  SyncBackend,
} from '@/modules/sync/sync-backend';

import { ensureCollection, type FakeCollection, type FakeSession, getOwnData } from './fake-cloud';
import { isChunkWriteAllowed, isDocumentWriteAllowed } from './fake-rules';

const WRITE_DURATION_US = 1000;

/** Firestore's limit, which counts deleted documents. */
const MAX_TRANSACTION_BYTES = 10 * 1024 * 1024;

function comparePositions(first: PageStart, second: PageStart): number {
  const [firstId, secondId] = [first.id ?? '', second.id ?? ''];
  const idOrder = Number(firstId > secondId) - Number(firstId < secondId);
  return first.serverUpdatedAtUs - second.serverUpdatedAtUs || idOrder;
}

export function createFakeSyncBackend(session: FakeSession): SyncBackend {
  const { cloud } = session;

  function getCollection({ userId, collectionName }: CollectionKey): FakeCollection {
    if (!(collectionName in cloud.rules)) throw new BackendError('permissionDenied');
    return ensureCollection(getOwnData(session, userId), collectionName);
  }

  function getStoredData(key: DocumentKey): DocumentData | undefined {
    return getCollection(key).documentsById.get(key.id)?.data as DocumentData | undefined;
  }

  function getChunks(key: DocumentKey): Map<number, Chunk> {
    const { chunksById } = getCollection(key);
    const chunks = chunksById.get(key.id) ?? new Map<number, Chunk>();
    chunksById.set(key.id, chunks);
    return chunks;
  }

  function authorizeWrite({ userId }: DocumentKey, isAllowed: boolean): void {
    if (getOwnData(session, userId).isDeleted || !isAllowed) {
      throw new BackendError('permissionDenied');
    }
  }

  return {
    listDocuments: async (key, start, limit) =>
      [...getCollection(key).documentsById.values()]
        .filter((document) => comparePositions(document, start) > 0)
        .sort(comparePositions)
        .slice(0, limit),

    readDocument: async (key) => getCollection(key).documentsById.get(key.id) ?? null,

    writeDocument: async (key, write) => {
      const { documentsById } = getCollection(key);
      const storedVersion = documentsById.get(key.id)?.serverUpdatedAtUs ?? null;
      if (storedVersion !== write.expectedServerUpdatedAtUs) return 'conflict';
      authorizeWrite(key, isDocumentWriteAllowed(cloud.rules, key, write, getStoredData(key)));
      const deletedChunks = write.deletedChunkIndexes.map((index) => getChunks(key).get(index));
      const { byteLength } = new TextEncoder().encode(
        [write.data, ...deletedChunks].map((item) => item?.content ?? '').join(''),
      );
      if (byteLength > MAX_TRANSACTION_BYTES) {
        throw new BackendError('unknown', `Transaction too big: byteLength=${byteLength}`);
      }

      cloud.serverTimeUs += WRITE_DURATION_US;
      documentsById.set(key.id, {
        id: key.id,
        serverUpdatedAtUs: cloud.serverTimeUs,
        data: write.data,
      });
      for (const chunkIndex of write.deletedChunkIndexes) getChunks(key).delete(chunkIndex);
      return 'written';
    },

    listChunkIndexes: async (key) =>
      [...getChunks(key).keys()].sort((first, second) => first - second),

    readChunk: async (key, chunkIndex) => getChunks(key).get(chunkIndex)?.content ?? null,

    writeChunk: async (key, chunkIndex, chunk) => {
      const storedItems = [getChunks(key).get(chunkIndex), getStoredData(key)];
      authorizeWrite(key, isChunkWriteAllowed(chunkIndex, chunk, storedItems));
      getChunks(key).set(chunkIndex, chunk);
    },
  };
}

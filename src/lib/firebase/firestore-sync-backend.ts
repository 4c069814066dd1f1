import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import type {
  CloudDocument,
  CollectionKey,
  DocumentKey,
  SyncBackend,
} from '@/modules/sync/sync-backend';

import { throwBackendError } from './firebase-errors';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;
const MAX_IN_FILTER_VALUE_COUNT = 30;

function convertToTimestamp(timeUs: number): Timestamp {
  return new Timestamp(
    Math.floor(timeUs / MICROSECONDS_PER_SECOND),
    (timeUs % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
}

/** Firestore stores timestamps in whole microseconds, so the conversion is exact. */
function convertSnapshot(snapshot: DocumentSnapshot): CloudDocument | null {
  const { serverUpdatedAt, ...data } = snapshot.data() ?? {};
  if (!(serverUpdatedAt instanceof Timestamp)) return null;
  const serverUpdatedAtUs =
    serverUpdatedAt.seconds * MICROSECONDS_PER_SECOND +
    serverUpdatedAt.nanoseconds / NANOSECONDS_PER_MICROSECOND;
  return { id: snapshot.id, serverUpdatedAtUs, data };
}

function hasVersion(snapshot: DocumentSnapshot, serverUpdatedAtUs: number | null): boolean {
  return (convertSnapshot(snapshot)?.serverUpdatedAtUs ?? null) === serverUpdatedAtUs;
}

async function countDocuments(
  reference: CollectionReference,
  ...constraints: QueryConstraint[]
): Promise<number> {
  return (await getCount(query(reference, ...constraints))).data().count;
}

/**
 * Listing chunks downloads their content, up to 120 MB. Their indexes nearly always run from 0
 * without a gap, which counting confirms without a download.
 */
async function listChunkIndexes(chunksReference: CollectionReference): Promise<number[]> {
  const indexes = [...Array(await countDocuments(chunksReference)).keys()];
  for (let start = 0; start < indexes.length; start += MAX_IN_FILTER_VALUE_COUNT) {
    const ids = indexes.slice(start, start + MAX_IN_FILTER_VALUE_COUNT).map(String);
    if ((await countDocuments(chunksReference, where(documentId(), 'in', ids))) < ids.length) {
      const { docs } = await getDocs(chunksReference);
      return docs.map(({ id }) => Number(id)).sort((first, second) => first - second);
    }
  }
  return indexes;
}

export function createFirestoreSyncBackend(firestore: Firestore): SyncBackend {
  function getCollectionReference({ userId, collectionName }: CollectionKey): CollectionReference {
    return collection(firestore, 'users', userId, collectionName);
  }

  function getDocumentReference(key: DocumentKey): DocumentReference {
    return doc(getCollectionReference(key), key.id);
  }

  function getChunksReference(key: DocumentKey): CollectionReference {
    return collection(getDocumentReference(key), 'chunks');
  }

  function getChunkReference(key: DocumentKey, chunkIndex: number): DocumentReference {
    return doc(getChunksReference(key), String(chunkIndex));
  }

  return {
    listDocuments: async (key, { serverUpdatedAtUs, id }, pageSize) => {
      const startTime = convertToTimestamp(serverUpdatedAtUs);
      const pageQuery = query(
        getCollectionReference(key),
        where('serverUpdatedAt', '>=', startTime),
        orderBy('serverUpdatedAt'),
        orderBy(documentId()),
        ...(id === undefined ? [] : [startAfter(startTime, id)]),
        limit(pageSize),
      );
      const { docs } = await getDocs(pageQuery).catch(throwBackendError);
      return docs.map(convertSnapshot).filter((document) => document !== null);
    },

    readDocument: (key) =>
      getDoc(getDocumentReference(key)).then(convertSnapshot, throwBackendError),

    writeDocument: async (key, { data, expectedServerUpdatedAtUs, deletedChunkIndexes }) => {
      const reference = getDocumentReference(key);
      try {
        return await runTransaction(
          firestore,
          async (transaction) => {
            const snapshot = await transaction.get(reference);
            if (!hasVersion(snapshot, expectedServerUpdatedAtUs)) return 'conflict';
            transaction.set(reference, { ...data, serverUpdatedAt: serverTimestamp() });
            for (const chunkIndex of deletedChunkIndexes) {
              transaction.delete(getChunkReference(key, chunkIndex));
            }
            return 'written';
          },
          // The SDK's own retries would continue after the pass has been aborted.
          { maxAttempts: 1 },
        );
      } catch (error) {
        // A commit that loses a race fails its precondition or the `updatedAt` rule, whichever the
        // server checks first. Only the stored version identifies it as a conflict.
        const snapshot = await getDoc(reference).catch(throwBackendError);
        if (!hasVersion(snapshot, expectedServerUpdatedAtUs)) return 'conflict';
        return throwBackendError(error);
      }
    },

    listChunkIndexes: (key) => listChunkIndexes(getChunksReference(key)).catch(throwBackendError),

    readChunk: async (key, chunkIndex) => {
      const snapshot = await getDoc(getChunkReference(key, chunkIndex)).catch(throwBackendError);
      // Format 1 names the field `events`.
      return snapshot.exists() ? String(snapshot.get('content') ?? snapshot.get('events')) : null;
    },

    writeChunk: (key, chunkIndex, chunk) =>
      setDoc(getChunkReference(key, chunkIndex), chunk).catch(throwBackendError),
  };
}

import type { DocumentData } from './cloud-format';

export type CollectionKey = { userId: string; collectionName: string };
export type DocumentKey = CollectionKey & { id: string };

/** `data` is not validated, and `serverUpdatedAtUs` is the document's version. */
export type CloudDocument = { id: string; serverUpdatedAtUs: number; data: unknown };

/** Starts at `serverUpdatedAtUs`, or with an `id`, just after that document. */
export type PageStart = { serverUpdatedAtUs: number; id?: string };

export type DocumentWrite = {
  data: DocumentData;
  /** The version that the write replaces; null when the document must not exist. */
  expectedServerUpdatedAtUs: number | null;
  deletedChunkIndexes: readonly number[];
};

/** `schemaVersion` is that of the chunk's record. */
export type Chunk = { schemaVersion: number; content: string };

/** The cloud copy of each account's records. Requests have no timeout, and reject with a BackendError. */
export type SyncBackend = {
  /** Ordered by `(serverUpdatedAtUs, id)`. */
  listDocuments: (key: CollectionKey, start: PageStart, limit: number) => Promise<CloudDocument[]>;
  readDocument: (key: DocumentKey) => Promise<CloudDocument | null>;
  /**
   * One transaction of up to 10 MiB, deleted chunks included. It writes nothing when the stored
   * version is not the expected one.
   */
  writeDocument: (key: DocumentKey, write: DocumentWrite) => Promise<'written' | 'conflict'>;
  /** In ascending order. */
  listChunkIndexes: (key: DocumentKey) => Promise<number[]>;
  /** Resolves to the chunk's `content`. */
  readChunk: (key: DocumentKey, chunkIndex: number) => Promise<string | null>;
  writeChunk: (key: DocumentKey, chunkIndex: number, chunk: Chunk) => Promise<void>;
};

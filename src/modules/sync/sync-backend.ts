import type { CloudSummary } from './cloud-format';

export type TestKey = { userId: string; testId: string };

/** A stored summary. `data` is not validated, and `serverUpdatedAtUs` is its version. */
export type SummaryDocument = { testId: string; serverUpdatedAtUs: number; data: unknown };

/** Starts at `serverUpdatedAtUs`, or with a `testId`, just after that document. */
export type PageStart = { serverUpdatedAtUs: number; testId?: string };

export type SummaryWrite = {
  summary: CloudSummary;
  /** The version that the write replaces; null when the document must not exist. */
  expectedServerUpdatedAtUs: number | null;
  deletedChunkIndexes: readonly number[];
};

/** The cloud copy of each account's tests. Requests have no timeout, and reject with a BackendError. */
export type SyncBackend = {
  /** Ordered by `(serverUpdatedAtUs, testId)`. */
  listSummaries: (userId: string, start: PageStart, pageSize: number) => Promise<SummaryDocument[]>;
  readSummary: (key: TestKey) => Promise<SummaryDocument | null>;
  /** One transaction. It writes nothing when the stored version is not the expected one. */
  writeSummary: (key: TestKey, write: SummaryWrite) => Promise<'written' | 'conflict'>;
  listChunkIndexes: (key: TestKey) => Promise<number[]>;
  readChunk: (key: TestKey, chunkIndex: number) => Promise<string | null>;
  writeChunk: (key: TestKey, chunkIndex: number, text: string) => Promise<void>;
};

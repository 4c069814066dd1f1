import type { Unsubscribe } from '@/lib/utils/subscription';
import type { SyncState } from '@/modules/model/test-record';

/** The fields that sync reads. It carries all others unchanged. */
export type SyncRecord = {
  schemaVersion: number;
  id: string;
  userId: string | null;
  updatedAt: number;
  deleted: boolean;
  syncState: SyncState;
  /** Sync sets it when it uploads damaged chunks. */
  wasUploadedIncomplete?: boolean;
};

/**
 * This phone's copy of one cloud collection. A record's chunks are immutable, so replaceable data
 * needs a record of its own, with a new ID for each replacement.
 */
export type SyncCollection<Item extends SyncRecord = SyncRecord> = {
  name: string;
  /** Stored as document fields, which firestore.rules lists, instead of in `content`. */
  documentFieldNames: readonly string[];
  /** Migrates `value`. Returns null when it is invalid or needs a newer app. */
  parseRecord(value: unknown): Item | null;
  /** Whether the stored records have been read. */
  getStatus(): 'loading' | 'ready' | 'error';
  /** Calls `listener` whenever the status or the records may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** Includes tombstones. Takes constant time, and an unchanged record keeps its identity. */
  getRecordsById(): ReadonlyMap<string, Item>;
  /** Whether a newer app stored a record under `id` on this phone. */
  hasUnsupportedRecord(id: string): boolean;
  listUnsupportedRecords(): Pick<SyncRecord, 'id' | 'userId'>[];
  /** Whether `record` is still being recorded. Its `syncState` is then `local`. */
  isInProgress?(record: Item): boolean;
  saveRecords(records: readonly Item[]): void;
  /** Removes records, unsupported ones too, from this phone only. No tombstone remains. */
  removeRecords(ids: readonly string[]): void;
  /** Called when a pass has saved every change of the account `userId`. */
  onReconciled?(userId: string): void;
  /** Whether this phone has lost some of the record's chunks, as a power cut can cause. */
  hasDamagedChunks(record: Item): Promise<boolean>;
  readChunks(id: string): Promise<string[]>;
  /** Replaces the chunks, completely or not at all. The record is saved afterwards. */
  saveChunks(record: Item, chunks: readonly string[]): 'saved' | 'unreadable';
};

/** The records and tombstones of `userId` whose latest version may be missing from the cloud. */
export function listUnsyncedRecords<Item extends SyncRecord>(
  recordsById: ReadonlyMap<string, Item>,
  userId: string,
): Item[] {
  return [...recordsById.values()].filter(
    (record) =>
      record.userId === userId && (record.syncState === 'pending' || record.syncState === 'error'),
  );
}

/** Resolves when the status of `collection` is `ready`. */
export function waitUntilLoaded(collection: SyncCollection): Promise<void> {
  if (collection.getStatus() === 'ready') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = collection.subscribe(() => {
      if (collection.getStatus() !== 'ready') return;
      unsubscribe();
      resolve();
    });
  });
}

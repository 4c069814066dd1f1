import type { Clock } from '@/lib/utils/clock';

import type { SyncCollection, SyncRecord } from './sync-collection';

/** A batch is due when it reaches this share of the collection's records. */
const BATCH_SIZE_RATIO = 0.1;
const MAX_BATCH_AGE_MS = 2000;

/**
 * Defers a pass's saves. Each save costs the store and its subscribers time in proportion to the
 * collection, so batches that grow with the collection keep a first sync linear.
 */
export type SaveBatch = {
  /** `record` is discarded if the local version is no longer `replacedRecord` when it is saved. */
  addRecord: (record: SyncRecord, replacedRecord: SyncRecord | undefined) => void;
  hasRecord: (id: string) => boolean;
  isDue: () => boolean;
  /** Saves and empties the batch, and returns the IDs that it held. */
  flushRecords: () => string[];
};

export function createSaveBatch(collection: SyncCollection, clock: Clock): SaveBatch {
  const entriesById = new Map<string, { record: SyncRecord; replacedRecord?: SyncRecord }>();
  let flushedAtMs = clock.getMonotonicTimeMs();

  return {
    addRecord: (record, replacedRecord) => {
      entriesById.set(record.id, { record, replacedRecord });
    },

    hasRecord: (id) => entriesById.has(id),

    isDue: () =>
      entriesById.size >= collection.getRecordsById().size * BATCH_SIZE_RATIO ||
      clock.getMonotonicTimeMs() - flushedAtMs >= MAX_BATCH_AGE_MS,

    flushRecords: () => {
      const entries = [...entriesById.values()];
      entriesById.clear();
      const recordsById = collection.getRecordsById();
      const records = entries
        .filter(({ record, replacedRecord }) => recordsById.get(record.id) === replacedRecord)
        .map(({ record }) => record);
      if (records.length > 0) collection.saveRecords(records);
      flushedAtMs = clock.getMonotonicTimeMs();
      return entries.map(({ record }) => record.id);
    },
  };
}

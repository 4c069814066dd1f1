import { isTombstoneDocument } from './cloud-format';
import type { CollectionContext } from './pass-context';
import type { CloudDocument } from './sync-backend';

/** How many of an account's records, without tombstones, are the same here and in the cloud. */
export type TransferProgress = { syncedCount: number; totalCount: number };

/**
 * Returns which of `ids` have yet to be downloaded or uploaded, and the account's record count.
 * Counting the whole account keeps the figures when an interrupted pass starts again.
 */
export function findPendingTransfers(
  { collection, userId }: CollectionContext,
  ids: readonly string[],
  documentsById: ReadonlyMap<string, CloudDocument>,
): { pendingIds: Set<string>; totalCount: number } {
  const recordsById = collection.getRecordsById();
  const records = [...recordsById.values()].filter(
    (record) => record.userId === userId && !record.deleted,
  );
  const uploadIds = records.filter(({ syncState }) => syncState !== 'synced').map(({ id }) => id);
  const downloadIds = ids.filter(
    (id) => !recordsById.has(id) && !isTombstoneDocument(documentsById.get(id)?.data),
  );
  return {
    pendingIds: new Set([...uploadIds, ...downloadIds]),
    totalCount: records.length + downloadIds.length,
  };
}

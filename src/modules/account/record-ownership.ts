import type { SyncCollection, SyncRecord } from '@/modules/sync/sync-collection';

type Collections = readonly SyncCollection[];

/** An edit syncs to the record's owner, so only that account may make one. */
export function canEditRecord(
  record: Pick<SyncRecord, 'userId'>,
  activeUserId: string | null,
): boolean {
  return record.userId === null || record.userId === activeUserId;
}

/** A record without an owner can still go to any account. */
export function mayShareOwner(firstUserId: string | null, secondUserId: string | null): boolean {
  return firstUserId === null || secondUserId === null || firstUserId === secondUserId;
}

function listRecordsOfOwner(collection: SyncCollection, userId: string | null): SyncRecord[] {
  return [...collection.getRecordsById().values()].filter((record) => record.userId === userId);
}

/** Assigns every complete record without an owner to `userId`. Ownership is not an edit. */
export function assignOwner(collections: Collections, userId: string): void {
  for (const collection of collections) {
    const records = listRecordsOfOwner(collection, null)
      .filter((record) => !record.deleted && !collection.isInProgress?.(record))
      .map((record): SyncRecord => ({ ...record, userId, syncState: 'pending' }));
    if (records.length > 0) collection.saveRecords(records);
  }
}

/** Turns the records of the deleted account `userId` into local records. */
export function clearOwner(collections: Collections, userId: string): void {
  for (const collection of collections) {
    const records = listRecordsOfOwner(collection, userId).map((record): SyncRecord => ({
      ...record,
      userId: null,
      syncState: 'local',
    }));
    if (records.length > 0) collection.saveRecords(records);
  }
}

/** Removes the complete records of `userId` from this phone, including those of a newer app. */
export function removeAccountRecords(collections: Collections, userId: string): void {
  for (const collection of collections) {
    const records = [
      ...listRecordsOfOwner(collection, userId).filter(
        (record) => !collection.isInProgress?.(record),
      ),
      ...collection.listUnsupportedRecords().filter((record) => record.userId === userId),
    ];
    collection.removeRecords(records.map(({ id }) => id));
  }
}

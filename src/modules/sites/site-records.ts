import type { Logger } from '@/modules/device/logger';
import {
  createSiteTombstone,
  type Floor,
  type FloorImage,
  type LiveRecordFields,
  type RecordOfKind,
  type SiteRecord,
  type SiteRecordKind,
  siteRecordSchema,
  type StoredFloor,
} from '@/modules/model/site';
import type { FileStore } from '@/modules/storage/file-store';
import { createRecordStore, type RecordStore } from '@/modules/storage/record-store';

import { deleteImageFile, listImageFileIds } from './floor-image-files';

/** The stored records behind `siteStore`, which sync also writes. */
export type SiteRecordStore = RecordStore<SiteRecord>;

export function isRecordOfKind<Kind extends SiteRecordKind>(
  record: SiteRecord | undefined,
  kind: Kind,
): record is RecordOfKind<Kind> {
  return record?.deleted === false && record.kind === kind;
}

/** Oldest first, in the same order on every phone. */
export function listRecordsOfKind<Kind extends SiteRecordKind>(
  store: SiteRecordStore,
  kind: Kind,
): RecordOfKind<Kind>[] {
  return [...store.getState().recordsById.values()]
    .filter((record) => isRecordOfKind(record, kind))
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
}

function getNewestImagesByFloorId(store: SiteRecordStore): Map<string, FloorImage> {
  return new Map(listRecordsOfKind(store, 'floorImage').map((image) => [image.floorId, image]));
}

export function attachImage(floor: StoredFloor, image: FloorImage | null): Floor {
  return { ...floor, image, aspectRatio: (image ?? floor).aspectRatio };
}

/** Returns the floors of the sites that are not deleted, oldest first. */
export function listFloors(store: SiteRecordStore): Floor[] {
  const imagesByFloorId = getNewestImagesByFloorId(store);
  return listRecordsOfKind(store, 'floor')
    .filter(({ siteId }) => isRecordOfKind(store.getState().recordsById.get(siteId), 'site'))
    .map((floor) => attachImage(floor, imagesByFloorId.get(floor.id) ?? null));
}

/** Returns the floors and images below the site or floor `parentId`, each before its parent. */
export function listDescendants(store: SiteRecordStore, parentId: string): LiveRecordFields[] {
  return [
    ...listRecordsOfKind(store, 'floorImage').filter(({ floorId }) => floorId === parentId),
    ...listRecordsOfKind(store, 'floor')
      .filter(({ siteId }) => siteId === parentId)
      .flatMap((floor) => [...listDescendants(store, floor.id), floor]),
  ];
}

export function deleteRecords(
  store: SiteRecordStore,
  records: readonly LiveRecordFields[],
  nowMs: number,
): void {
  store.getState().saveRecords(records.map((record) => createSiteTombstone(record, nowMs)));
}

/**
 * Deletes the floors and images of `userId` that are replaced or have a deleted parent, as concurrent
 * edits or a crash leave them. The records must be up to date, since a parent can be restored.
 */
export function deleteOrphanedRecords(
  store: SiteRecordStore,
  userId: string | null,
  nowMs: number,
): void {
  const { recordsById } = store.getState();
  const imagesByFloorId = getNewestImagesByFloorId(store);
  const floors = listRecordsOfKind(store, 'floor').filter(
    ({ siteId }) => recordsById.get(siteId)?.deleted,
  );
  const images = listRecordsOfKind(store, 'floorImage').filter(
    (image) =>
      image !== imagesByFloorId.get(image.floorId) ||
      recordsById.get(image.floorId)?.deleted ||
      floors.some(({ id }) => id === image.floorId),
  );
  const orphans = [...images, ...floors].filter((record) => record.userId === userId);
  deleteRecords(store, orphans, nowMs);
}

/** An image's file goes when its record is deleted or removed, by the user or by sync. */
export function createSiteRecordStore(dependencies: {
  fileStore: FileStore;
  logger: Logger;
}): SiteRecordStore {
  const { fileStore, logger } = dependencies;
  const store = createRecordStore(dependencies, 'sites', {
    schema: siteRecordSchema,
    createTombstone: createSiteTombstone,
  });

  store.subscribe(({ status, recordsById, unsupportedRecordsById }, previousState) => {
    if (status !== 'ready') return;

    function isUnused(id: string): boolean {
      if (recordsById.get(id)?.deleted === false || unsupportedRecordsById.has(id)) return false;
      // After launch, a file that has never had a record belongs to a download in progress.
      const hadRecord =
        previousState.recordsById.has(id) || previousState.unsupportedRecordsById.has(id);
      return hadRecord || previousState.status !== 'ready';
    }

    try {
      for (const id of listImageFileIds(fileStore).filter(isUnused)) deleteImageFile(fileStore, id);
    } catch (error) {
      // The records are saved, and the next launch retries.
      logger.logError('Deleting unused floor image files failed', error);
    }
  });
  return store;
}

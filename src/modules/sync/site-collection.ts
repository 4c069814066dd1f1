import type { Clock } from '@/lib/utils/clock';
import { type SiteRecord, siteRecordSchema } from '@/modules/model/site';
import { readImageFile, writeImageFile } from '@/modules/sites/floor-image-files';
import {
  deleteOrphanedRecords,
  isRecordOfKind,
  type SiteRecordStore,
} from '@/modules/sites/site-records';
import type { FileStore } from '@/modules/storage/file-store';

import type { SyncCollection } from './sync-collection';

/** About the size of a test's chunk, for which the request timeout is set. */
const IMAGE_CHUNK_LENGTH = 150_000;

/** Sites, floors and images share a collection, because each collection costs every pass a read. */
export function createSiteCollection({
  clock,
  fileStore,
  siteRecordStore,
}: {
  clock: Clock;
  fileStore: FileStore;
  siteRecordStore: SiteRecordStore;
}): SyncCollection<SiteRecord> {
  const { getState, subscribe } = siteRecordStore;
  return {
    name: 'sites',
    documentFieldNames: [],
    parseRecord: (value) => siteRecordSchema.safeParse(value).data ?? null,
    getStatus: () => getState().status,
    subscribe,
    getRecordsById: () => getState().recordsById,
    hasUnsupportedRecord: (id) => getState().unsupportedRecordsById.has(id),
    listUnsupportedRecords: () => [...getState().unsupportedRecordsById.values()],
    saveRecords: getState().saveRecords,
    removeRecords: getState().removeRecords,
    onReconciled: (userId) => deleteOrphanedRecords(siteRecordStore, userId, clock.getWallTimeMs()),

    hasDamagedChunks: async (record) =>
      isRecordOfKind(record, 'floorImage') && (await readImageFile(fileStore, record)) === null,

    readChunks: async (id) => {
      const record = getState().recordsById.get(id);
      if (!isRecordOfKind(record, 'floorImage')) return [];
      const base64 = await readImageFile(fileStore, record);
      if (base64 === null) throw new Error(`The file of imageId=${id} is missing or damaged`);
      return Array.from({ length: Math.ceil(base64.length / IMAGE_CHUNK_LENGTH) }, (_, index) =>
        base64.slice(index * IMAGE_CHUNK_LENGTH, (index + 1) * IMAGE_CHUNK_LENGTH),
      );
    },

    saveChunks: (record, chunks) => {
      if (!isRecordOfKind(record, 'floorImage')) return 'saved';
      const base64 = chunks.join('');
      if (base64.length !== record.base64Length) return 'unreadable';
      writeImageFile(fileStore, record.id, base64);
      return 'saved';
    },
  };
}

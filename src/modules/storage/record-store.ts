import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Logger } from '@/modules/device/logger';

import type { FileStore } from './file-store';
import { parseJson, serializeJsonLines, splitLines } from './json-codec';
import { readReplacedFile, replaceFile } from './replace-file';

/** The fields that every later release writes. */
const anyVersionSchema = z.looseObject({
  schemaVersion: z.number(),
  id: z.string(),
  userId: z.string().nullable().catch(null),
});
type UnsupportedRecord = z.infer<typeof anyVersionSchema>;

/** Every write reaches the disk before the state. It throws when the disk refuses it. */
type RecordState<Item> = {
  status: 'loading' | 'ready' | 'error';
  /** Includes tombstones. */
  recordsById: ReadonlyMap<string, Item>;
  /** Records that only a later release can read. */
  unsupportedRecordsById: ReadonlyMap<string, UnsupportedRecord>;
  loadRecords: () => Promise<void>;
  saveRecords: (records: readonly Item[]) => void;
  /** Removes records, unsupported ones too, without leaving a tombstone. */
  removeRecords: (ids: readonly string[]) => void;
};
export type RecordStore<Item> = StoreApi<RecordState<Item>>;

/**
 * Stores a small collection as one file for each record, with one version a line. The last complete
 * line wins, so a crash loses at most the version that was being written.
 */
export function createRecordStore<Item extends { id: string; deleted: boolean }>(
  { fileStore, logger }: { fileStore: FileStore; logger: Logger },
  directoryPath: string,
  schema: z.ZodType<Item>,
): RecordStore<Item> {
  function getPath(id: string): string {
    return `${directoryPath}/${id}.jsonl`;
  }

  async function readLastVersion(id: string): Promise<UnsupportedRecord | undefined> {
    return splitLines(await readReplacedFile(fileStore, getPath(id)))
      .map((line) => parseJson(line, anyVersionSchema))
      .filter((version) => version !== null)
      .pop();
  }

  async function readRecords(): Promise<Partial<RecordState<Item>>> {
    // A record whose replacement was interrupted has only its temporary file.
    const fileNames = fileStore.listFileNames(directoryPath);
    const ids = new Set(fileNames.map((fileName) => fileName.replace(/\..*/, '')));
    const recordsById = new Map<string, Item>();
    const unsupportedRecordsById = new Map<string, UnsupportedRecord>();

    for (const version of await Promise.all([...ids].map(readLastVersion))) {
      if (version === undefined) continue;
      const { data: record } = schema.safeParse(version);
      if (record === undefined) unsupportedRecordsById.set(version.id, version);
      else recordsById.set(record.id, record);
    }
    return { recordsById, unsupportedRecordsById };
  }

  function writeRecord(record: Item): void {
    const line = serializeJsonLines([record]);
    // A tombstone replaces the earlier versions, which hold the deleted names.
    if (record.deleted) replaceFile(fileStore, getPath(record.id), line);
    else fileStore.appendText(getPath(record.id), line);
  }

  return createStore<RecordState<Item>>((set, get) => ({
    status: 'loading',
    recordsById: new Map(),
    unsupportedRecordsById: new Map(),

    loadRecords: async () => {
      set({ status: 'loading' });
      try {
        set({ ...(await readRecords()), status: 'ready' });
      } catch (error) {
        logger.logError(`Loading directoryPath=${directoryPath} failed`, error);
        set({ status: 'error' });
      }
    },

    saveRecords: (records) => {
      const recordsById = new Map(get().recordsById);
      try {
        for (const record of records) {
          writeRecord(record);
          recordsById.set(record.id, record);
        }
      } finally {
        if (records.some((record) => recordsById.get(record.id) === record)) set({ recordsById });
      }
    },

    removeRecords: (ids) => {
      const recordsById = new Map(get().recordsById);
      const unsupportedRecordsById = new Map(get().unsupportedRecordsById);
      for (const id of ids) {
        fileStore.deleteFile(getPath(id));
        recordsById.delete(id);
        unsupportedRecordsById.delete(id);
      }
      set({ recordsById, unsupportedRecordsById });
    },
  }));
}

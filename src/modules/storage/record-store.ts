import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '@/lib/utils/storage-error';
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
  /** Replacing a record with its tombstone works on a full disk. */
  saveRecords: (records: readonly Item[]) => void;
  /** Removes records, unsupported ones too, without leaving a tombstone. */
  removeRecords: (ids: readonly string[]) => void;
};
export type RecordStore<Item> = StoreApi<RecordState<Item>>;

type RecordFormat<Item> = {
  schema: z.ZodType<Item>;
  createTombstone: (record: Item, deletedAt: number) => Item;
};

/** An empty file named `{id}.deleted.{time}` replaces a tombstone that a full disk refused. */
const MARKER_INFIX = '.deleted.';

/**
 * Stores a small collection as one file for each record, with one version a line. The last complete
 * line wins, so a crash loses at most the version that was being written.
 */
export function createRecordStore<Item extends { id: string; deleted: boolean; updatedAt: number }>(
  { fileStore, logger }: { fileStore: FileStore; logger: Logger },
  directoryPath: string,
  { schema, createTombstone }: RecordFormat<Item>,
): RecordStore<Item> {
  function getPath(id: string): string {
    return `${directoryPath}/${id}.jsonl`;
  }

  /** Deletes the record's marker and temporary file, which would otherwise apply at the next launch. */
  function deleteAuxiliaryFiles(id: string): void {
    const paths = fileStore
      .listFileNames(directoryPath)
      .filter((fileName) => fileName.startsWith(`${id}.`))
      .map((fileName) => `${directoryPath}/${fileName}`);
    for (const path of paths) if (path !== getPath(id)) fileStore.deleteFile(path);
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

    for (const fileName of fileNames.filter((name) => name.includes(MARKER_INFIX))) {
      const [id = '', deletedAt] = fileName.split(MARKER_INFIX);
      const record = recordsById.get(id);
      if (record === undefined) continue;
      const tombstone = record.deleted ? record : createTombstone(record, Number(deletedAt));
      writeDeletion(tombstone);
      recordsById.set(id, tombstone);
    }
    return { recordsById, unsupportedRecordsById };
  }

  function writeRecord(record: Item): void {
    const line = serializeJsonLines([record]);
    // A tombstone replaces the earlier versions, which hold the deleted names.
    if (record.deleted) replaceFile(fileStore, getPath(record.id), line);
    else fileStore.appendText(getPath(record.id), line);
    deleteAuxiliaryFiles(record.id);
  }

  function writeDeletion(tombstone: Item): void {
    try {
      writeRecord(tombstone);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      const { id, updatedAt } = tombstone;
      fileStore.writeText(`${directoryPath}/${id}${MARKER_INFIX}${updatedAt}`, '');
    }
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
          if (record.deleted && recordsById.get(record.id)?.deleted === false)
            writeDeletion(record);
          else writeRecord(record);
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
        deleteAuxiliaryFiles(id);
        fileStore.deleteFile(getPath(id));
        recordsById.delete(id);
        unsupportedRecordsById.delete(id);
      }
      set({ recordsById, unsupportedRecordsById });
    },
  }));
}

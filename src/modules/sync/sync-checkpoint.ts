import { z } from 'zod';

import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

import type { PassDependencies } from './pass-context';

const CHECKPOINT_SCHEMA_VERSION = 2;

const idSetSchema = z.codec(z.array(z.string()), z.set(z.string()), {
  decode: (ids) => new Set(ids),
  encode: (ids) => [...ids],
});

const collectionCheckpointSchema = z.object({
  /** The newest cloud change that this phone has listed. */
  cursor: z.object({ serverUpdatedAtUs: z.number(), id: z.string() }).nullable().default(null),
  /** Unix milliseconds on this phone. */
  cursorMovedAt: z.number().default(0),
  /** The same on this launch's monotonic clock, so that setting the date cannot settle the cursor. */
  cursorMovedAtMonotonicMs: z.number().default(0),
  /** Whether every change before the cursor is known to have been listed. */
  isCursorSettled: z.boolean().default(false),
  /** Records that a pass has yet to reconcile, so that the cursor can move past them. */
  queuedIds: idSetSchema.prefault([]),
  /** Cloud records that `appVersion` cannot parse. */
  unreadableIds: idSetSchema.prefault([]),
  /** How many chunks of each unfinished upload the cloud has, while `fingerprint` is unchanged. */
  uploadsById: z
    .record(z.string(), z.object({ fingerprint: z.string(), chunkCount: z.int() }))
    .prefault({}),
});
export type CollectionCheckpoint = z.infer<typeof collectionCheckpointSchema>;

const checkpointSchema = z.object({
  schemaVersion: z.literal(CHECKPOINT_SCHEMA_VERSION),
  appVersion: z.string(),
  lastSyncedAt: z.number().nullable().default(null),
  collections: z.record(z.string(), collectionCheckpointSchema).prefault({}),
});
/** How far this phone has synced one account. A pass updates it in place. */
export type SyncCheckpoint = z.infer<typeof checkpointSchema>;

const format1Schema = z.looseObject({
  schemaVersion: z.literal(1),
  cursor: z.looseObject({ testId: z.string() }).nullable(),
  queuedTestIds: z.array(z.string()),
  unreadableTestIds: z.array(z.string()),
});

/** Format 1 describes only tests. Those that it could not read may be of format 2, so are queued. */
function migrateCheckpoint(value: unknown): unknown {
  const { data } = format1Schema.safeParse(value);
  if (data === undefined) return value;
  const tests = {
    ...data,
    cursor: data.cursor && { ...data.cursor, id: data.cursor.testId },
    queuedIds: [...data.queuedTestIds, ...data.unreadableTestIds],
  };
  return { ...data, schemaVersion: 2, collections: { tests } };
}

function getCheckpointPath(userId: string): string {
  return `sync/${userId}.json`;
}

export function ensureCollectionCheckpoint(
  { collections }: SyncCheckpoint,
  collectionName: string,
): CollectionCheckpoint {
  return (collections[collectionName] ??= collectionCheckpointSchema.parse({}));
}

/** A missing, damaged or newer checkpoint costs one full listing and loses nothing. */
export async function loadCheckpoint(
  { appVersion, clock, fileStore }: Pick<PassDependencies, 'appVersion' | 'clock' | 'fileStore'>,
  userId: string,
): Promise<SyncCheckpoint> {
  const text = await readReplacedFile(fileStore, getCheckpointPath(userId));
  const checkpoint =
    parseJson(text ?? '', z.preprocess(migrateCheckpoint, checkpointSchema)) ??
    checkpointSchema.parse({ schemaVersion: CHECKPOINT_SCHEMA_VERSION, appVersion });

  for (const collection of Object.values(checkpoint.collections)) {
    const cursorAgeMs = Math.max(0, clock.getWallTimeMs() - collection.cursorMovedAt);
    collection.cursorMovedAtMonotonicMs = clock.getMonotonicTimeMs() - cursorAgeMs;
    if (checkpoint.appVersion !== appVersion) {
      for (const id of collection.unreadableIds) collection.queuedIds.add(id);
    }
  }
  return { ...checkpoint, appVersion };
}

export function saveCheckpoint(
  fileStore: FileStore,
  userId: string,
  checkpoint: SyncCheckpoint,
): void {
  const text = serializeJson(checkpointSchema.encode(checkpoint));
  replaceFile(fileStore, getCheckpointPath(userId), text);
}

/** The account's next pass then lists every record. */
export function deleteSyncCheckpoint(fileStore: FileStore, userId: string): void {
  fileStore.deleteFile(getCheckpointPath(userId));
}

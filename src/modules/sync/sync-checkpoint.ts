import { z } from 'zod';

import type { Clock } from '@/lib/utils/clock';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

const SCHEMA_VERSION = 1;

const testIdSetSchema = z.codec(z.array(z.string()), z.set(z.string()), {
  decode: (testIds) => new Set(testIds),
  encode: (testIds) => [...testIds],
});

const storedCheckpointSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  appVersion: z.string(),
  /** The newest cloud change that this phone has listed. */
  cursor: z.object({ serverUpdatedAtUs: z.number(), testId: z.string() }).nullable(),
  /** Unix milliseconds on this phone. */
  cursorMovedAt: z.number(),
  /** Whether every change before the cursor is known to have been listed. */
  isCursorSettled: z.boolean(),
  /** Tests that a pass has yet to reconcile, so that the cursor can move past them. */
  queuedTestIds: testIdSetSchema,
  /** Cloud tests that `appVersion` cannot parse. */
  unreadableTestIds: testIdSetSchema,
  lastSyncedAt: z.number().nullable(),
});
type StoredCheckpoint = z.infer<typeof storedCheckpointSchema>;

/** How far this phone has synced one account. A pass updates it in place. */
export type SyncCheckpoint = StoredCheckpoint & {
  /** `cursorMovedAt` on the monotonic clock, so that setting the date cannot settle the cursor. */
  cursorMovedAtMonotonicMs: number;
};

type CheckpointDependencies = { appVersion: string; clock: Clock; fileStore: FileStore };

function getCheckpointPath(userId: string): string {
  return `sync/${userId}.json`;
}

function createEmptyCheckpoint(appVersion: string): StoredCheckpoint {
  return {
    schemaVersion: SCHEMA_VERSION,
    appVersion,
    cursor: null,
    cursorMovedAt: 0,
    isCursorSettled: false,
    queuedTestIds: new Set(),
    unreadableTestIds: new Set(),
    lastSyncedAt: null,
  };
}

/** A missing or damaged checkpoint costs one full listing and loses nothing. */
export async function loadCheckpoint(
  { appVersion, clock, fileStore }: CheckpointDependencies,
  userId: string,
): Promise<SyncCheckpoint> {
  const text = await readReplacedFile(fileStore, getCheckpointPath(userId));
  const checkpoint =
    parseJson(text ?? '', storedCheckpointSchema) ?? createEmptyCheckpoint(appVersion);
  if (checkpoint.appVersion !== appVersion) {
    for (const testId of checkpoint.unreadableTestIds) checkpoint.queuedTestIds.add(testId);
  }
  const cursorAgeMs = Math.max(0, clock.getWallTimeMs() - checkpoint.cursorMovedAt);
  return {
    ...checkpoint,
    appVersion,
    cursorMovedAtMonotonicMs: clock.getMonotonicTimeMs() - cursorAgeMs,
  };
}

export function saveCheckpoint(
  fileStore: FileStore,
  userId: string,
  checkpoint: SyncCheckpoint,
): void {
  const text = serializeJson(storedCheckpointSchema.encode(checkpoint));
  replaceFile(fileStore, getCheckpointPath(userId), text);
}

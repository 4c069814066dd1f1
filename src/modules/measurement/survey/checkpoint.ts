import { z } from 'zod';

import { serverSchema } from '@/modules/model/server';
import { stallEventSchema } from '@/modules/model/survey-events';
import { driveModeSchema } from '@/modules/model/survey-summary';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

import type { SurveyRequest } from './survey-state';

const CHECKPOINT_PATH = 'survey-checkpoint.json';
const CHECKPOINT_SCHEMA_VERSION = 1;

const requestSchema: z.ZodType<SurveyRequest> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('coverage') }),
  z.object({ type: z.literal('room'), spotName: z.string() }),
  z.object({
    type: z.literal('drive'),
    driveMode: driveModeSchema,
    server: serverSchema.nullable(),
    cellularLimitBytes: z.number().nullable(),
    shouldSpeakAlerts: z.boolean(),
  }),
]);

/** What an unfinished run needs after a crash and its events do not hold. */
const checkpointSchema = z.object({
  testId: z.string(),
  request: requestSchema,
  probeRegion: z.string().nullable(),
  bytesUsed: z.number(),
  cellularBytesUsed: z.number(),
  hasStreamPlayed: z.boolean(),
  stallStart: stallEventSchema.omit({ kind: true, durationMs: true }).nullable().default(null),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Release 1.0.0 wrote version 1 without a `schemaVersion`. */
const storedCheckpointSchema = checkpointSchema.extend({
  schemaVersion: z.literal(CHECKPOINT_SCHEMA_VERSION).default(1),
});

export function writeCheckpoint(
  fileStore: FileStore,
  {
    testId,
    request,
    probeRegion,
    bytesUsed,
    cellularBytesUsed,
    hasStreamPlayed,
    stallStart,
  }: Checkpoint,
): void {
  const text = serializeJson({
    schemaVersion: CHECKPOINT_SCHEMA_VERSION,
    testId,
    request,
    probeRegion,
    bytesUsed,
    cellularBytesUsed,
    hasStreamPlayed,
    stallStart,
  });
  replaceFile(fileStore, CHECKPOINT_PATH, text);
}

/** Resolves to null when the file is missing, damaged or of a newer version. */
export async function readCheckpoint(fileStore: FileStore): Promise<Checkpoint | null> {
  const text = await readReplacedFile(fileStore, CHECKPOINT_PATH);
  return text === null ? null : parseJson(text, storedCheckpointSchema);
}

export function deleteCheckpoint(fileStore: FileStore): void {
  fileStore.deleteFile(CHECKPOINT_PATH);
}

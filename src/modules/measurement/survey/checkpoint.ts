import { z } from 'zod';

import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

import { SURVEY_DEFINITIONS, type SurveyRequest, type SurveyRun } from './survey-definitions';

const CHECKPOINT_PATH = 'survey-checkpoint.json';
const CHECKPOINT_SCHEMA_VERSION = 1;

const baseCheckpointSchema = z.object({
  testId: z.string(),
  probeRegion: z.string().nullable(),
  bytesUsed: z.number(),
  cellularBytesUsed: z.number(),
});

/**
 * What an unfinished run needs after a crash and its events do not hold. A stored one also has the
 * fields of its type's `checkpointSchema`.
 */
export type Checkpoint = z.infer<typeof baseCheckpointSchema> & { request: SurveyRequest };

/** Release 1.0.0 wrote version 1 without a `schemaVersion`. */
const storedCheckpointSchema = baseCheckpointSchema
  .extend({ schemaVersion: z.literal(CHECKPOINT_SCHEMA_VERSION).default(1) })
  .and(z.union(Object.values(SURVEY_DEFINITIONS).map(({ checkpointSchema }) => checkpointSchema)));

export function writeCheckpoint(fileStore: FileStore, run: SurveyRun): void {
  const { checkpointSchema } = SURVEY_DEFINITIONS[run.type];
  const storedEntries = Object.entries(run).filter(
    ([key]) => key in baseCheckpointSchema.shape || key in checkpointSchema.shape,
  );
  const text = serializeJson({
    schemaVersion: CHECKPOINT_SCHEMA_VERSION,
    ...Object.fromEntries(storedEntries),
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

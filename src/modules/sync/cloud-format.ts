import { z } from 'zod';

import { storedTestSchema } from '@/modules/model/migrations';
import { speedResultSchema } from '@/modules/model/speed-result';
import {
  driveModeSchema,
  roomSummarySchema,
  surveySummarySchema,
} from '@/modules/model/survey-summary';
import { type TestEvent, testEventSchema } from '@/modules/model/test-event';
import { baseTestSchema, TEST_TYPES, type TestRecord } from '@/modules/model/test-record';
import { parseJson } from '@/modules/storage/json-codec';

const EVENTS_PER_CHUNK = 500;

// firestore.rules repeats these two limits.
export const MAX_CHUNK_COUNT = 400;
export const MAX_CHUNK_LENGTH = 300_000;

/** A finished test as the cloud stores it. The backend adds `serverUpdatedAt`. */
export const cloudSummarySchema = z
  .object(baseTestSchema.shape)
  .omit({ syncState: true })
  .extend({
    schemaVersion: z.literal(1),
    type: z.enum(TEST_TYPES),
    driveMode: driveModeSchema.nullable(),
    speedResult: speedResultSchema.nullable(),
    surveySummary: surveySummarySchema.nullable(),
    roomSummary: roomSummarySchema.nullable(),
    deleted: z.boolean(),
    status: baseTestSchema.shape.status.exclude(['running', 'paused']),
    userId: z.string(),
    chunkCount: z.int().min(0).max(MAX_CHUNK_COUNT),
  });
export type CloudSummary = z.infer<typeof cloudSummarySchema>;

const chunkSchema = z.array(testEventSchema);

/** Throws unless `test` is finished and has an owner. */
export function convertToCloudSummary(test: TestRecord, chunkCount: number): CloudSummary {
  const nullFields = Object.keys(cloudSummarySchema.shape).map((key) => [key, null] as const);
  return cloudSummarySchema.parse({
    ...Object.fromEntries(nullFields),
    ...test,
    schemaVersion: 1,
    chunkCount,
  });
}

export function convertToSyncedTest({ chunkCount, ...summary }: CloudSummary): TestRecord {
  return storedTestSchema.parse({ ...summary, syncState: 'synced' });
}

export function countChunks(events: readonly TestEvent[]): number {
  return Math.ceil(events.length / EVENTS_PER_CHUNK);
}

export function serializeChunk(events: readonly TestEvent[], chunkIndex: number): string {
  const startIndex = chunkIndex * EVENTS_PER_CHUNK;
  return JSON.stringify(events.slice(startIndex, startIndex + EVENTS_PER_CHUNK));
}

/** Returns null when any event in `text` is invalid. */
export function parseChunk(text: string): TestEvent[] | null {
  return parseJson(text, chunkSchema);
}

import { z } from 'zod';

import { type NetworkState, networkTypeSchema } from './network';
import { failureReasonSchema, speedResultSchema } from './speed-result';
import { driveModeSchema, roomSummarySchema, surveySummarySchema } from './survey-summary';

export const SCHEMA_VERSION = 1;

/** The longest name of a test, spot or server. */
export const MAX_NAME_LENGTH = 80;

export const TEST_TYPES = ['speed', 'coverage', 'drive', 'room'] as const;
export type TestType = (typeof TEST_TYPES)[number];
export type SurveyType = Exclude<TestType, 'speed'>;

/** A test's summary. Times are Unix milliseconds, and a value that was not measured is null. */
export const testSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Also the name of the test's event file, so it cannot hold a path separator. */
  id: z.string().regex(/^[\w-]{1,64}$/),
  type: z.enum(TEST_TYPES),
  name: z.string().nullable(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  status: z.enum(['running', 'paused', 'completed', 'cancelled', 'failed']),
  failureReason: failureReasonSchema.nullable(),
  networkType: networkTypeSchema,
  carrierOrSsid: z.string().nullable(),
  serverId: z.string().nullable(),
  driveMode: driveModeSchema.nullable(),
  bytesUsed: z.number(),
  cellularBytesUsed: z.number(),
  speedResult: speedResultSchema.nullable(),
  surveySummary: surveySummarySchema.nullable(),
  roomSummary: roomSummarySchema.nullable(),
  userId: z.string().nullable(),
  syncState: z.enum(['local', 'pending', 'synced', 'error']),
  updatedAt: z.number(),
  deleted: z.boolean(),
});
export type Test = z.infer<typeof testSchema>;
export type SyncState = Test['syncState'];

/** The fields that a new test lacks and a tombstone drops. */
const EMPTY_CONTENT = {
  name: null,
  failureReason: null,
  carrierOrSsid: null,
  serverId: null,
  driveMode: null,
  speedResult: null,
  surveySummary: null,
  roomSummary: null,
} satisfies Partial<Test>;

type NewTestFields = Pick<Test, 'id' | 'type' | 'startedAt'> & { network: NetworkState };

/** A new test has no owner. Sync assigns one once the test has finished. */
export function createRunningTest({ id, type, startedAt, network }: NewTestFields): Test {
  return {
    schemaVersion: SCHEMA_VERSION,
    id,
    type,
    ...EMPTY_CONTENT,
    startedAt,
    endedAt: null,
    status: 'running',
    networkType: network.type,
    carrierOrSsid: network.carrierOrSsid,
    bytesUsed: 0,
    cellularBytesUsed: 0,
    userId: null,
    syncState: 'local',
    updatedAt: startedAt,
    deleted: false,
  };
}

export function isFinishedTest(test: Test): boolean {
  return test.status !== 'running' && test.status !== 'paused';
}

/** Returns the next version of `test`, which is newer even when the phone's clock is behind. */
export function reviseTest(test: Test, changes: Partial<Test>, nowMs: number): Test {
  const revisedTest = { ...test, ...changes };
  return {
    ...revisedTest,
    updatedAt: Math.max(nowMs, test.updatedAt + 1),
    syncState: revisedTest.userId === null ? 'local' : 'pending',
  };
}

/** A tombstone keeps its byte counts, because deleting a test does not undo its data use. */
export function createTombstone(test: Test, nowMs: number): Test {
  return reviseTest(test, { ...EMPTY_CONTENT, deleted: true }, nowMs);
}

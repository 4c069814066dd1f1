import { z } from 'zod';

import { floorPlanSummarySchema } from './measurement-point';
import { monitorSummarySchema } from './monitor-summary';
import { type NetworkState, networkTypeSchema } from './network';
import { failureReasonSchema, speedResultSchema } from './speed-result';
import { createStoredObjectSchema } from './stored-object';
import {
  type DriveMode,
  driveModeSchema,
  roomSummarySchema,
  surveySummarySchema,
} from './survey-summary';
import { reviseRecord, SYNCED_RECORD_SHAPE } from './synced-record';

export const TEST_SCHEMA_VERSION = 2;

/** The longest name of a test, spot or server. */
export const MAX_NAME_LENGTH = 80;

/** The fields that outlive a test's deletion. Times are Unix milliseconds. */
const baseRecordSchema = createStoredObjectSchema({
  schemaVersion: z.literal(TEST_SCHEMA_VERSION),
  ...SYNCED_RECORD_SHAPE,
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  status: z.enum(['running', 'paused', 'completed', 'cancelled', 'failed']),
  networkType: networkTypeSchema,
  bytesUsed: z.number(),
  cellularBytesUsed: z.number(),
});

const eventCountsSchema = createStoredObjectSchema({
  sampleCount: z.number(),
  speedSampleCount: z.number(),
  pointEventCount: z.number(),
});
export type EventCounts = z.infer<typeof eventCountsSchema>;

/** The fields of every test type. */
const baseTestSchema = baseRecordSchema.extend({
  name: z.string().nullable(),
  failureReason: failureReasonSchema.nullable(),
  /** As the phone reported it. Screens and files use `getNetworkName`. */
  carrierOrSsid: z.string().nullable(),
  /** The user's name for the carrier of the test's time on cellular. */
  chosenCarrier: z.string().nullable().default(null),
  serverId: z.string().nullable(),
  /** The site chosen for the test. `createSiteResolver` also finds the site of a test without one. */
  siteId: z.string().nullable().default(null),
  /** What a survey's recorder wrote. Null for a speed test, and for a survey of release 1.0.0. */
  eventCounts: eventCountsSchema.nullable().default(null),
  /** Whether events were already missing at the upload, so the account has no complete copy. */
  wasUploadedIncomplete: z.boolean().default(false),
  deleted: z.literal(false),
});
export type BaseTest = z.infer<typeof baseTestSchema>;

const baseSurveySchema = baseTestSchema.extend({ surveySummary: surveySummarySchema });

/** A test's summary. A value that was not measured is null. */
export const testSchema = z.discriminatedUnion('type', [
  baseTestSchema.extend({
    type: z.literal('speed'),
    speedResult: speedResultSchema,
    /** Whether the test ran beside the router. */
    isReferenceMeasurement: z.boolean().default(false),
    /** The test that a reference measurement repeats. */
    originalTestId: z.string().nullable().default(null),
  }),
  baseSurveySchema.extend({ type: z.literal('coverage') }),
  baseSurveySchema.extend({ type: z.literal('drive'), driveMode: driveModeSchema }),
  baseSurveySchema.extend({
    type: z.literal('room'),
    roomSummary: roomSummarySchema,
    /** Whether the spot is beside the router. */
    isReferenceMeasurement: z.boolean().default(false),
  }),
  baseSurveySchema.extend({
    type: z.literal('floorPlan'),
    floorId: z.string(),
    floorPlanSummary: floorPlanSummarySchema,
  }),
  baseSurveySchema.extend({ type: z.literal('monitor'), monitorSummary: monitorSummarySchema }),
]);
export type Test = z.infer<typeof testSchema>;
export type TestType = Test['type'];
export type SyncState = Test['syncState'];

export type SpeedTest = Extract<Test, { type: 'speed' }>;
export type RoomSurvey = Extract<Test, { type: 'room' }>;
export type FloorPlanSurvey = Extract<Test, { type: 'floorPlan' }>;
export type MonitorSurvey = Extract<Test, { type: 'monitor' }>;
export type RouteSurvey = Extract<Test, { type: 'coverage' | 'drive' }>;
export type SurveyTest = Exclude<Test, SpeedTest>;
export type SurveyType = SurveyTest['type'];

export const TEST_TYPES = testSchema.options.map(({ shape }) => shape.type.value);

/** A deleted test. It keeps the byte counts, because deleting a test does not undo its data use. */
const tombstoneSchema = baseRecordSchema.extend({
  type: z.enum(TEST_TYPES),
  deleted: z.literal(true),
});
type Tombstone = z.infer<typeof tombstoneSchema>;

/** What storage and sync hold under a test's ID. Screens receive only a `Test`. */
export const testRecordSchema = z.discriminatedUnion('deleted', [testSchema, tombstoneSchema]);
export type TestRecord = Test | Tombstone;

type NewTestFields = Pick<Test, 'id' | 'startedAt'> & { network: NetworkState };

/** Unless the caller sets an owner, sync assigns one once the test has finished. */
export function createRunningTest({ id, startedAt, network }: NewTestFields): BaseTest {
  return {
    schemaVersion: TEST_SCHEMA_VERSION,
    id,
    name: null,
    startedAt,
    endedAt: null,
    status: 'running',
    failureReason: null,
    networkType: network.type,
    carrierOrSsid: network.carrierOrSsid,
    chosenCarrier: null,
    serverId: null,
    siteId: null,
    eventCounts: null,
    wasUploadedIncomplete: false,
    bytesUsed: 0,
    cellularBytesUsed: 0,
    userId: null,
    syncState: 'local',
    updatedAt: startedAt,
    deleted: false,
  };
}

export function isFinishedTest({ status }: Pick<Test, 'status'>): boolean {
  return status !== 'running' && status !== 'paused';
}

/** Whether `test` has a distance, degraded segments, and a route to map and export. */
export function isRouteSurvey(test: Test): test is RouteSurvey {
  switch (test.type) {
    case 'coverage':
    case 'drive':
      return true;
    case 'speed':
    case 'room':
    case 'floorPlan':
    case 'monitor':
      return false;
  }
}

export function getDriveMode(test: Test): DriveMode | null {
  return test.type === 'drive' ? test.driveMode : null;
}

/** Like `reviseRecord`, but an unfinished test stays `local`, because only finished tests sync. */
export function reviseTest<Variant extends BaseTest | Tombstone>(
  test: Variant,
  nowMs: number,
): Variant {
  const revisedTest = reviseRecord(test, {}, nowMs);
  return isFinishedTest(test) ? revisedTest : { ...revisedTest, syncState: 'local' };
}

export function createTombstone(record: TestRecord, nowMs: number): Tombstone {
  // `z.object` strips every other field, including those of a later release.
  const tombstone = z.object(tombstoneSchema.shape).parse({ ...record, deleted: true });
  return reviseTest(tombstone, nowMs);
}

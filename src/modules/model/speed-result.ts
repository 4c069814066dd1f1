import { z } from 'zod';

import { positionSchema } from './position';
import { createStoredObjectSchema } from './stored-object';

export const STREAM_COUNT_RANGE = { min: 1, max: 8 } as const;
export const DURATION_RANGE_S = { min: 5, max: 60 } as const;

export const TRANSFER_DIRECTIONS = ['download', 'upload'] as const;
export const transferDirectionSchema = z.enum(TRANSFER_DIRECTIONS);
export type TransferDirection = z.infer<typeof transferDirectionSchema>;

export const speedTestOptionsSchema = createStoredObjectSchema({
  mode: z.enum(['tcp', 'udp']),
  streamCount: z.int().min(STREAM_COUNT_RANGE.min).max(STREAM_COUNT_RANGE.max),
  /** The total for all directions. */
  durationS: z.int().min(DURATION_RANGE_S.min).max(DURATION_RANGE_S.max),
  direction: z.enum(['both', 'download', 'upload']),
  /** The total for all streams. Null searches for the link's rate. */
  udpTargetMbps: z.number().positive().nullable(),
});
export type SpeedTestOptions = z.infer<typeof speedTestOptionsSchema>;

export function listDirections({ direction }: SpeedTestOptions): TransferDirection[] {
  return direction === 'both' ? ['download', 'upload'] : [direction];
}

/** Why a speed test, or a drive's speed sample, failed or was cancelled. */
export const failureReasonSchema = z.enum([
  'busy',
  'refused',
  'unknownHost',
  'unreachable',
  'timeout',
  'protocolError',
  'serverError',
  'connectionLost',
  'noConnection',
  'udpBlocked',
  'userCancelled',
  'networkChanged',
  'appBackgrounded',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** What the server counted, over all streams. A count that it did not report is null. */
const serverCountsSchema = createStoredObjectSchema({
  retransmitCount: z.number().nullable(),
  sentDatagramCount: z.number().nullable(),
  receivedDatagramCount: z.number().nullable(),
  lostDatagramCount: z.number().nullable(),
});
export type ServerCounts = z.infer<typeof serverCountsSchema>;

export const NO_SERVER_COUNTS: ServerCounts = {
  retransmitCount: null,
  sentDatagramCount: null,
  receivedDatagramCount: null,
  lostDatagramCount: null,
};

/** From this `udpLossRatio`, which is shown as 1%, a transfer also measures `udpHalfRateLossRatio`. */
export const MIN_VERIFIED_LOSS_RATIO = 0.0095;

const transferDetailsSchema = createStoredObjectSchema({
  /** Set when something other than the network limited the speed, which makes it a lower bound. */
  limitedBy: z.enum(['device', 'udpTarget', 'rampUp']).nullable(),
  loadedLatencyMs: z.number().nullable(),
  loadedRouterRttMs: z.number().nullable(),
  udpTargetMbps: z.number().nullable(),
  udpLossRatio: z.number().nullable(),
  /** The loss at half the delivered rate, where the test cannot have filled the link. */
  udpHalfRateLossRatio: z.number().nullable().default(null),
  udpJitterMs: z.number().nullable(),
  /** How long a UDP transfer ran when it had to end before its duration was over. */
  udpEarlyEndMs: z.number().nullable().default(null),
  serverCounts: serverCountsSchema.default(NO_SERVER_COUNTS),
});
export type TransferDetails = z.infer<typeof transferDetailsSchema>;

export const speedResultSchema = speedTestOptionsSchema.extend({
  downMbps: z.number().nullable(),
  upMbps: z.number().nullable(),
  latencyMs: z.number().nullable(),
  jitterMs: z.number().nullable(),
  routerRttMs: z.number().nullable(),
  download: transferDetailsSchema.nullable(),
  upload: transferDetailsSchema.nullable(),
  serverName: z.string(),
  serverHost: z.string(),
  serverPort: z.number(),
  isBuiltInServer: z.boolean(),
});
export type SpeedResult = z.infer<typeof speedResultSchema>;

/** `value` is in Mbit/s or milliseconds, and null when it was not measured. */
export type Measurement = { value: number | null; isLowerBound: boolean };

export function getTransferSpeed(result: SpeedResult, direction: TransferDirection): Measurement {
  return {
    value: direction === 'download' ? result.downMbps : result.upMbps,
    isLowerBound: Boolean(result[direction]?.limitedBy),
  };
}

/** `elapsedMs` counts from the start of the direction's transfer. */
const throughputPointSchema = z.object({ elapsedMs: z.number(), mbps: z.number() });
export type ThroughputPoint = z.infer<typeof throughputPointSchema>;

export const throughputSeriesSchema = z.object({
  kind: z.literal('throughput'),
  direction: transferDirectionSchema,
  points: z.array(throughputPointSchema),
});
export type ThroughputSeries = z.infer<typeof throughputSeriesSchema>;

/** Where a speed test ran. Stored only when location access was already granted. */
export const speedTestPositionSchema = positionSchema.extend({
  kind: z.literal('position'),
  timestamp: z.number(),
});

import { z } from 'zod';

import { gradeSchema, gradeSharesSchema } from './grade';
import { failureReasonSchema, type Measurement, type TransferDirection } from './speed-result';
import { createStoredObjectSchema } from './stored-object';

export const driveModeSchema = z.enum(['quality', 'speed30', 'stream']);
export type DriveMode = z.infer<typeof driveModeSchema>;

/** Null when it does not apply to the survey, or when release 1.0.0 stored the survey. */
const totalSchema = z.number().nullable().default(null);

/** What History shows of a survey without reading its events. Covers gradable samples only. */
export const surveySummarySchema = createStoredObjectSchema({
  activeDurationMs: z.number(),
  distanceM: z.number().nullable(),
  probeCount: z.number(),
  lostProbeCount: z.number(),
  /** Read these three through `getConnectionTotals`, which replaces a null. */
  outageCount: totalSchema,
  outageDurationMs: totalSchema,
  /** Recording time in which the probe service failed, so the network was not measured. */
  unmeasuredDurationMs: totalSchema,
  gradeShares: gradeSharesSchema.nullable(),
  medianLatencyMs: z.number().nullable(),
  p95LatencyMs: z.number().nullable(),
  probeRegion: z.string().nullable(),
  /** Measured in drive mode `speed30`, and by a room's single speed sample. */
  medianDownMbps: z.number().nullable(),
  medianUpMbps: z.number().nullable(),
  /** Whether speed samples that are lower bounds hold that median down. */
  isDownLowerBound: z.boolean(),
  isUpLowerBound: z.boolean(),
  /** Includes the failed and the refused samples. */
  speedSampleCount: totalSchema,
  /** Samples that lack a direction for lack of connection. That direction counts as 0 Mbit/s. */
  failedSpeedSampleCount: totalSchema,
  /** Samples that lack a direction because of the server. The medians exclude that direction. */
  refusedSpeedSampleCount: totalSchema,
  /** The server of the speed samples. */
  serverName: z.string().nullable(),
  /** Measured only in drive mode `stream`. */
  stallCount: z.number().nullable(),
  stallDurationMs: totalSchema,
  /** Whether the cellular limit stopped a drive's transfers, so they cover only part of it. */
  wasDataLimitReached: z.boolean(),
  /** Whether the video service failed or refused, so the stalls cover only part of the drive. */
  hadVideoServiceError: z.boolean().default(false),
});
export type SurveySummary = z.infer<typeof surveySummarySchema>;

export function getMedianSpeed(summary: SurveySummary, direction: TransferDirection): Measurement {
  return direction === 'download'
    ? { value: summary.medianDownMbps, isLowerBound: summary.isDownLowerBound }
    : { value: summary.medianUpMbps, isLowerBound: summary.isUpLowerBound };
}

/**
 * Grades are null when the survey was too short to grade. A grade with a null latency is a window
 * without a reply.
 */
export const roomSummarySchema = createStoredObjectSchema({
  spotName: z.string(),
  bestGrade: gradeSchema.nullable(),
  bestLatencyMs: z.number().nullable(),
  lastGrade: gradeSchema.nullable(),
  lastLatencyMs: z.number().nullable(),
  worstGrade: gradeSchema.nullable(),
  worstLatencyMs: z.number().nullable(),
  /** The median of all probes, with a lost probe as its timeout. */
  typicalLatencyMs: z.number().nullable().default(null),
  medianRouterRttMs: z.number().nullable(),
  wasWifiLost: z.boolean(),
  /** Why the speed sample lacks a direction. */
  speedFailureReason: failureReasonSchema.nullable().default(null),
  /** Whether the speed sample measured the local network only. */
  isLocalServer: z.boolean().default(false),
});
export type RoomSummary = z.infer<typeof roomSummarySchema>;

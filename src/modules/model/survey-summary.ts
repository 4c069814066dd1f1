import { z } from 'zod';

import { gradeSchema, gradeSharesSchema } from './grade';
import { createStoredObjectSchema } from './stored-object';

export const driveModeSchema = z.enum(['quality', 'speed30', 'stream']);
export type DriveMode = z.infer<typeof driveModeSchema>;

/** What History shows of a survey without reading its events. Covers gradable samples only. */
export const surveySummarySchema = createStoredObjectSchema({
  activeDurationMs: z.number(),
  distanceM: z.number().nullable(),
  probeCount: z.number(),
  lostProbeCount: z.number(),
  gradeShares: gradeSharesSchema.nullable(),
  medianLatencyMs: z.number().nullable(),
  p95LatencyMs: z.number().nullable(),
  probeRegion: z.string().nullable(),
  /** Measured only in drive mode `speed30`. */
  medianDownMbps: z.number().nullable(),
  medianUpMbps: z.number().nullable(),
  /** Whether speed samples that are lower bounds hold that median down. */
  isDownLowerBound: z.boolean(),
  isUpLowerBound: z.boolean(),
  /** The speed server of drive mode `speed30`. */
  serverName: z.string().nullable(),
  /** Measured only in drive mode `stream`. */
  stallCount: z.number().nullable(),
  /** Whether the cellular limit stopped a drive's transfers, so they cover only part of it. */
  wasDataLimitReached: z.boolean(),
});
export type SurveySummary = z.infer<typeof surveySummarySchema>;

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
  medianRouterRttMs: z.number().nullable(),
  wasWifiLost: z.boolean(),
});
export type RoomSummary = z.infer<typeof roomSummarySchema>;

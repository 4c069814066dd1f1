import { z } from 'zod';

import { eventTimeSchema } from './event-time';
import { gradeSchema } from './grade';
import type { PointEvent } from './measurement-point';
import { networkTypeSchema } from './network';
import { positionSchema } from './position';
import { failureReasonSchema, transferDirectionSchema } from './speed-result';

const positionedEventSchema = eventTimeSchema.extend(positionSchema.shape);

/** `serviceError` is a fault of the probe service; every other value is a fault of the network. */
const probeFailureSchema = z.enum([
  'timeout',
  'networkError',
  'unexpectedResponse',
  'offline',
  'serviceError',
]);
export type ProbeFailure = z.infer<typeof probeFailureSchema>;

/** One latency probe, with the time and position at which it was sent. */
export const sampleSchema = positionedEventSchema.extend({
  kind: z.literal('sample'),
  latencyMs: z.number().nullable(),
  lost: z.boolean(),
  probeFailure: probeFailureSchema.nullable(),
  /** The grade of the last five probes; null when the sample is not gradable or they are too few. */
  grade: gradeSchema.nullable(),
  networkType: networkTypeSchema,
  /** Whether the app's own speed test was loading the link. */
  isTransferActive: z.boolean(),
  /** Measured only by room surveys and monitors, on Wi-Fi. */
  routerRttMs: z.number().nullable(),
  /** Whether a monitor's second region replied during a `serviceError`, so the link was online. */
  hasBackupReply: z.boolean().optional(),
  /** Present when a room or monitor had moved to a Wi-Fi that it does not measure. */
  isOnOtherWifi: z.boolean().optional(),
});
export type Sample = z.infer<typeof sampleSchema>;

/** One short speed test of a drive, with the time and position at which it started. */
export const speedSampleSchema = positionedEventSchema.extend({
  kind: z.literal('speedSample'),
  speedDownMbps: z.number().nullable(),
  speedUpMbps: z.number().nullable(),
  /** Whether the phone limited that direction, or its rate was still rising. */
  isDownLowerBound: z.boolean(),
  isUpLowerBound: z.boolean(),
  /** The lower bounds whose cause is a rising rate. Absent means none. */
  risingDirections: z.array(transferDirectionSchema).optional(),
  failureReason: failureReasonSchema.nullable(),
  networkType: networkTypeSchema,
});
export type SpeedSample = z.infer<typeof speedSampleSchema>;

/** One interruption of a drive's video stream, with the time and position at which it began. */
export const stallEventSchema = positionedEventSchema.extend({
  kind: z.literal('stall'),
  durationMs: z.number(),
});
export type StallEvent = z.infer<typeof stallEventSchema>;

const pauseReasonSchema = z.enum(['user', 'background', 'crash', 'storageError']);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

export const pauseEventSchema = eventTimeSchema.extend({
  kind: z.literal('pause'),
  reason: pauseReasonSchema,
});

export const resumeEventSchema = eventTimeSchema.extend({ kind: z.literal('resume') });

export type SurveyEvent =
  | Sample
  | SpeedSample
  | StallEvent
  | PointEvent
  | z.infer<typeof pauseEventSchema>
  | z.infer<typeof resumeEventSchema>;

/** Whether `sample` describes the network. Grades, summaries and analysis use only these. */
export function isGradableSample(sample: Sample): boolean {
  return !sample.isTransferActive && sample.probeFailure !== 'serviceError';
}

import { z } from 'zod';

import { failureReasonSchema } from './speed-result';
import { createStoredObjectSchema } from './stored-object';

/** `findOutageCause` defines the evidence for each. */
export const OUTAGE_CAUSES = ['wifi', 'beyondRouter', 'captivePortal', 'unknown'] as const;
export type OutageCause = (typeof OUTAGE_CAUSES)[number];

/** Unix milliseconds. */
const timeSpanSchema = createStoredObjectSchema({
  startTimestamp: z.number(),
  endTimestamp: z.number(),
});
export type TimeSpan = z.infer<typeof timeSpanSchema>;

const periodSchema = timeSpanSchema.extend({
  /** Above 1 when neighbouring periods were merged to bound the summary's size. */
  count: z.number(),
  /** The sum over the merged periods, without the time between them. */
  durationMs: z.number(),
});
export type Period = z.infer<typeof periodSchema>;

const degradedPeriodSchema = periodSchema.extend({ cause: z.enum(OUTAGE_CAUSES) });
/** An outage or a slow period. Merged periods with different causes have the cause `unknown`. */
export type DegradedPeriod = z.infer<typeof degradedPeriodSchema>;

const monitorSpeedSampleSchema = createStoredObjectSchema({
  timestamp: z.number(),
  downMbps: z.number().nullable(),
  upMbps: z.number().nullable(),
  isDownLowerBound: z.boolean(),
  isUpLowerBound: z.boolean(),
  /** `noConnection` is a failure of the network. Any other reason says nothing about it. */
  failureReason: failureReasonSchema.nullable(),
});
export type MonitorSpeedSample = z.infer<typeof monitorSpeedSampleSchema>;

/**
 * What a timeline and trends need of a monitor without its events. Lists are ordered oldest first, and
 * the sums of their `count` and `durationMs` are exact.
 */
export const monitorSummarySchema = createStoredObjectSchema({
  plannedDurationMs: z.number(),
  /** From the first sample to the end of the last. Null without a sample. */
  timeSpan: timeSpanSchema.nullable(),
  /** The time that is known to be online or offline. */
  monitoredDurationMs: z.number(),
  /** The fraction of `monitoredDurationMs` outside outages. Null when that is 0. */
  availabilityRatio: z.number().nullable(),
  outageCountsByCause: createStoredObjectSchema({
    wifi: z.number(),
    beyondRouter: z.number(),
    captivePortal: z.number(),
    unknown: z.number(),
  }),
  outages: z.array(degradedPeriodSchema),
  slowPeriods: z.array(degradedPeriodSchema),
  /** Pauses, and recording time in which the probes say nothing about the network. */
  unmonitoredPeriods: z.array(periodSchema),
  speedSamples: z.array(monitorSpeedSampleSchema),
  /** Whether `speedSamples` describe the local network only. */
  isLocalServer: z.boolean(),
  /** Null when no router answered. */
  medianRouterRttMs: z.number().nullable(),
  /** Whether a low battery ended the run. */
  wasBatteryLow: z.boolean(),
});
export type MonitorSummary = z.infer<typeof monitorSummarySchema>;

export type MonitorPeriods = Pick<
  MonitorSummary,
  'timeSpan' | 'outages' | 'slowPeriods' | 'unmonitoredPeriods'
>;

export function sumPeriods(periods: readonly Period[]): Pick<Period, 'count' | 'durationMs'> {
  return {
    count: periods.reduce((total, { count }) => total + count, 0),
    durationMs: periods.reduce((total, { durationMs }) => total + durationMs, 0),
  };
}

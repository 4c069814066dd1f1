import { z } from 'zod';

import { eventTimeSchema } from './event-time';
import { aspectRatioSchema, type PlanPosition, planPositionSchema } from './site';
import { failureReasonSchema } from './speed-result';
import { createStoredObjectSchema } from './stored-object';

/** The most points that one floor-plan survey holds. */
export const MAX_POINT_COUNT = 200;

/** In GHz. */
const wifiBandSchema = z.enum(['2.4', '5', '6']);

/** What was measured at one point. A value that was not measured is null. */
const pointReadingSchema = z.object({
  /** The median round trip to the speed server. */
  latencyMs: z.number().nullable(),
  lossRatio: z.number().nullable(),
  routerRttMs: z.number().nullable(),
  downMbps: z.number().nullable(),
  upMbps: z.number().nullable(),
  isDownLowerBound: z.boolean(),
  isUpLowerBound: z.boolean(),
  /**
   * `noConnection` means that Wi-Fi was missing, disconnected or carried no data. Any other reason is
   * a fault beyond the Wi-Fi, and says nothing about the point.
   */
  failureReason: failureReasonSchema.nullable(),
  /** The access point's BSSID. */
  accessPointId: z.string().nullable(),
  band: wifiBandSchema.nullable(),
});
export type PointReading = z.infer<typeof pointReadingSchema>;

export type MeasurementPoint = PointReading & {
  /** Counts from 1, identifies the point within its survey, and is shown to the user. */
  pointNumber: number;
  position: PlanPosition;
  label: string | null;
  /** Whether the point is beside the router. */
  isReferenceMeasurement: boolean;
  /** The point of `previousTestId` that this one repeats. */
  previousPointNumber: number | null;
  /** When the reading was taken, in Unix milliseconds. */
  timestamp: number;
};

const pointEditSchema = eventTimeSchema.extend({ pointNumber: z.int().positive() });

export const pointEventSchema = z.discriminatedUnion('kind', [
  pointEditSchema.extend({
    kind: z.literal('pointAdd'),
    position: planPositionSchema,
    label: z.string().nullable(),
    isReferenceMeasurement: z.boolean(),
    previousPointNumber: z.int().positive().nullable(),
    reading: pointReadingSchema,
  }),
  pointEditSchema.extend({
    kind: z.literal('pointMove'),
    position: planPositionSchema,
    isReferenceMeasurement: z.boolean(),
  }),
  pointEditSchema.extend({ kind: z.literal('pointLabel'), label: z.string().nullable() }),
  pointEditSchema.extend({ kind: z.literal('pointRepeat'), reading: pointReadingSchema }),
  pointEditSchema.extend({ kind: z.literal('pointDelete') }),
  eventTimeSchema.extend({
    kind: z.literal('routerMove'),
    /** What an undo restores. */
    previousPosition: planPositionSchema.nullable(),
    /** The points that are beside the router after the move. */
    referencePointNumbers: z.array(z.int().positive()),
  }),
  /** Cancels the last point event that is still in effect. */
  eventTimeSchema.extend({ kind: z.literal('pointUndo') }),
]);
export type PointEvent = z.infer<typeof pointEventSchema>;

/** What History shows of a floor-plan survey without reading its events. */
export const floorPlanSummarySchema = createStoredObjectSchema({
  /** The floor as it was during the survey. It can later be renamed, changed or deleted. */
  floorName: z.string(),
  aspectRatio: aspectRatioSchema,
  routerPosition: planPositionSchema.nullable(),
  /** The survey whose points this one repeats. */
  previousTestId: z.string().nullable(),
  /** Labels that were changed after the survey finished, when its events no longer can. */
  labelsByPointNumber: z.record(z.string(), z.string().nullable()).default({}),
  pointCount: z.number(),
  noConnectionCount: z.number(),
  /** A point without a connection counts as 0 Mbit/s. */
  minDownMbps: z.number().nullable(),
  maxDownMbps: z.number().nullable(),
  isMinDownLowerBound: z.boolean().default(false),
  minUpMbps: z.number().nullable().default(null),
  maxLatencyMs: z.number().nullable().default(null),
  maxLossRatio: z.number().nullable().default(null),
  /** The points that lack a speed because of a fault beyond the Wi-Fi. */
  unmeasuredCount: z.number().default(0),
  /** The points that had a problem in `previousTestId` and were not measured again. */
  skippedWeakPointCount: z.number().default(0),
});
export type FloorPlanSummary = z.infer<typeof floorPlanSummarySchema>;

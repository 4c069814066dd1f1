import { z } from 'zod';

import { speedSampleSchema } from '@/modules/model/survey-events';
import type { RouteSurvey } from '@/modules/model/test-record';

/** Raise it when the schema, `buildTripRecord` or the outage rule changes: caches then rebuild. */
export const TRIP_RECORD_VERSION = 1;

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

const tripPointSchema = coordinatesSchema.extend({ timestamp: z.number() });
export type TripPoint = z.infer<typeof tripPointSchema>;

const tripOutageSchema = z.object({
  startTimestamp: z.number(),
  startElapsedMs: z.number(),
  durationMs: z.number(),
  /** Empty when the outage has no position. */
  path: z.array(coordinatesSchema),
  isPositionEstimated: z.boolean(),
});
export type TripOutage = z.infer<typeof tripOutageSchema>;

/** Consecutive samples within the match tolerance of their middle, which is its position. */
const tripSectionSchema = coordinatesSchema.extend({
  distanceM: z.number(),
  durationMs: z.number(),
  /** A section lies wholly inside or wholly outside an outage. */
  isInOutage: z.boolean(),
  /** Whether the phone reported no network for all of it. */
  isOffline: z.boolean(),
  /** One entry for each gradable probe; null is a lost probe. */
  latenciesMs: z.array(z.number().nullable()),
});
export type TripSection = z.infer<typeof tripSectionSchema>;

/** What a walk or drive measured on cellular, with estimated positions where GPS had none. */
export const tripRecordSchema = z.compile(
  z.object({
    version: z.literal(TRIP_RECORD_VERSION),
    /** The simplified route, outages included. A pause, Wi-Fi or unmeasured time ends a path. */
    paths: z.array(z.array(tripPointSchema)),
    sections: z.array(tripSectionSchema),
    outages: z.array(tripOutageSchema),
    speedSamples: z.array(speedSampleSchema.extend(coordinatesSchema.shape)),
  }),
);
export type TripRecord = z.infer<typeof tripRecordSchema>;

/** `test` is never cached, because its name and carrier can change. */
export type Trip = TripRecord & { test: RouteSurvey };

import { mapInSteps, type Steps } from '@/lib/utils/steps';
import { findDegradedSegmentsInSteps } from '@/modules/analysis/outages/degraded-segments';
import { type DriveResult, locateEvent } from '@/modules/location/located-events';
import { buildTrackInSteps, type TrackPoint } from '@/modules/location/track';
import { listRouteSegmentsInSteps } from '@/modules/map/route-segments';
import { getNetworkName } from '@/modules/model/carrier';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import { type ExportRecord, roundDegrees } from './export-fields';
import { formatIsoTime } from './iso-time';
import { createDegradedSegmentRecord, createEventRecord } from './survey-records';

type LonLat = [lon: number, lat: number];

/** One position is a point, and more are a line. A feature without any has no geometry. */
export type RouteFeature = { positions: LonLat[]; record: ExportRecord };

export type MapFileMetadata = { name: string; description: string };

type RouteFeatures = {
  track: readonly TrackPoint[];
  /** One line for each segment of one grade. No line crosses a pause. */
  lines: RouteFeature[];
  /** Includes those without a position, so that a file never looks better than its survey. */
  degradedSegments: RouteFeature[];
  speedSamples: RouteFeature[];
  stalls: RouteFeature[];
};

export function createFeature(path: readonly Coordinates[], record: ExportRecord): RouteFeature {
  // A phone that stands still repeats its position, and a line without length is invalid.
  const positions = path
    .filter(({ lat, lon }, index) => lat !== path[index - 1]?.lat || lon !== path[index - 1]?.lon)
    .map(({ lat, lon }): LonLat => [roundDegrees(lon), roundDegrees(lat)]);
  return { positions, record };
}

export function createEventFeature(
  track: readonly TrackPoint[],
  storedEvent: Sample | DriveResult,
): RouteFeature {
  const event = locateEvent(track, storedEvent);
  return createFeature(hasCoordinates(event) ? [event] : [], createEventRecord(event));
}

export function* listRouteFeaturesInSteps(
  test: Test,
  events: readonly TestEvent[],
): Steps<RouteFeatures> {
  const track = yield* buildTrackInSteps(events);
  const lines: RouteFeature[] = [];
  for (const { grade, isEstimated, coordinates } of yield* listRouteSegmentsInSteps(track)) {
    lines.push(
      createFeature(coordinates, { record_type: 'route', grade, position_estimated: isEstimated }),
    );
    yield;
  }
  const degradedSegments: RouteFeature[] = [];
  for (const segment of yield* findDegradedSegmentsInSteps(test, events, track)) {
    degradedSegments.push(createFeature(segment.path, createDegradedSegmentRecord(segment)));
    yield;
  }
  const listResults = (kind: DriveResult['kind']): Steps<RouteFeature[]> =>
    mapInSteps(filterEvents(events, kind), (event) => createEventFeature(track, event));
  const speedSamples = yield* listResults('speedSample');
  const stalls = yield* listResults('stall');
  return { track, lines, degradedSegments, speedSamples, stalls };
}

/** Says when and on which network a route was recorded, for a reader who has only the file. */
export function describeRoute(test: Test): string {
  const { startedAt, networkType } = test;
  const name = getNetworkName(test);
  const carrier = networkType === 'cellular' && name !== null ? ` (${name})` : '';
  return `Recorded with Wayping at ${formatIsoTime(startedAt)} on ${networkType}${carrier}`;
}

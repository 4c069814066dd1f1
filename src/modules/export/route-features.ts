import { findDegradedSegments } from '@/modules/analysis/outages/degraded-segments';
import type { LocatedEvent } from '@/modules/location/located-events';
import { listRouteSegments } from '@/modules/map/route-segments';
import { getNetworkName } from '@/modules/model/carrier';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { type ExportRecord, roundDegrees } from './export-fields';
import { formatIsoTime } from './iso-time';
import { createDegradedSegmentRecord, createEventRecord } from './survey-records';

type LonLat = [lon: number, lat: number];

/** One position is a point, and more are a line. A feature without any has no geometry. */
export type RouteFeature = { positions: LonLat[]; record: ExportRecord };

export type MapFileMetadata = { name: string; description: string };

export function createFeature(path: readonly Coordinates[], record: ExportRecord): RouteFeature {
  // A phone that stands still repeats its position, and a line without length is invalid.
  const positions = path
    .filter(({ lat, lon }, index) => lat !== path[index - 1]?.lat || lon !== path[index - 1]?.lon)
    .map(({ lat, lon }): LonLat => [roundDegrees(lon), roundDegrees(lat)]);
  return { positions, record };
}

/** One line for each segment of one grade. No line crosses a pause. */
export function listLineFeatures(test: Test, events: readonly TestEvent[]): RouteFeature[] {
  if (!isRouteSurvey(test)) return [];
  return listRouteSegments(events).map(({ grade, isEstimated, coordinates }) =>
    createFeature(coordinates, { record_type: 'route', grade, position_estimated: isEstimated }),
  );
}

/** Includes weak spots without a position, so that a file never looks better than its survey. */
export function listDegradedFeatures(test: Test, events: readonly TestEvent[]): RouteFeature[] {
  if (!isRouteSurvey(test)) return [];
  return findDegradedSegments(test, events).map((segment) =>
    createFeature(segment.path, createDegradedSegmentRecord(segment)),
  );
}

/** One point for each event of `kind`. Only samples are left out when they have no position. */
export function listEventFeatures(
  events: readonly LocatedEvent[],
  kind: 'sample' | 'speedSample' | 'stall',
): RouteFeature[] {
  return filterEvents(events, kind)
    .filter((event) => kind !== 'sample' || hasCoordinates(event))
    .map((event) => createFeature(hasCoordinates(event) ? [event] : [], createEventRecord(event)));
}

/** Says when and on which network a route was recorded, for a reader who has only the file. */
export function describeRoute(test: Test): string {
  const { startedAt, networkType } = test;
  const name = getNetworkName(test);
  const carrier = networkType === 'cellular' && name !== null ? ` (${name})` : '';
  return `Recorded with Wayping at ${formatIsoTime(startedAt)} on ${networkType}${carrier}`;
}

import type { Coordinates } from '@/modules/model/position';
import type { RouteSurvey } from '@/modules/model/test-record';

import { calculateDistanceM, interpolateCoordinates, METRES_PER_DEGREE_LAT } from './distance';
import type { TrackPoint } from './track';

const WALK_TOLERANCE_M = 30;

/** Two phones in one vehicle can lie 85 m apart while each reports an accuracy of 9 m. */
const VEHICLE_TOLERANCE_M = 100;
const MAX_WALKING_SPEED_MPS = 3;

/** Waypoints are about this many times closer to each other than the tolerance. */
export const WAYPOINTS_PER_TOLERANCE = 4;

/** Exceeds the number of buckets around the equator at any tolerance from 10 m. */
const BUCKETS_PER_ROW = 2 ** 22;

/** `index` counts waypoints in the order in which their ground was first covered. */
export type Waypoint = Coordinates & { index: number };

export type RouteIndex = {
  waypoints: readonly Waypoint[];
  /** Returns the nearest waypoint within the tolerance. */
  findWaypoint: (position: Coordinates) => Waypoint | null;
};

/** Returns the largest distance between two positions that are the same ground for `survey`. */
export function getMatchToleranceM({ type, surveySummary }: RouteSurvey): number {
  const speedMps = (surveySummary.distanceM ?? 0) / (surveySummary.activeDurationMs / 1000);
  const isInVehicle = type === 'drive' || speedMps > MAX_WALKING_SPEED_MPS;
  return isInVehicle ? VEHICLE_TOLERANCE_M : WALK_TOLERANCE_M;
}

function getLonScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns positions along `track`, estimates included, at most `stepM` apart except at a pause. */
function listPathPositions(track: readonly TrackPoint[], stepM: number): Coordinates[] {
  const path: Coordinates[] = [];
  for (const { position } of track) {
    if (position === null) continue;
    const to = position.coordinates;
    const from = position.isStart ? to : (path.at(-1) ?? to);
    const stepCount = Math.ceil(calculateDistanceM(from, to) / stepM);
    for (let step = 1; step < stepCount; step++) {
      path.push(interpolateCoordinates(from, to, step / stepCount));
    }
    path.push(to);
  }
  return path;
}

/**
 * Indexes the ground that `tracks` cover, whatever their direction and speed. Ground that is covered
 * again adds no waypoint, so the cost of a search does not grow with laps, stops or trips.
 */
export function createRouteIndex(
  tracks: readonly (readonly TrackPoint[])[],
  toleranceM: number,
): RouteIndex {
  // Buckets as wide as the tolerance only limit the search. The distance decides each match.
  const buckets = new Map<number, Waypoint[]>();
  const bucketDegrees = toleranceM / METRES_PER_DEGREE_LAT;
  const waypoints: Waypoint[] = [];
  const spacingM = toleranceM / WAYPOINTS_PER_TOLERANCE;

  function getBucketKey({ lat, lon }: Coordinates, rowOffset: number): number {
    const row = Math.floor(lat / bucketDegrees) + rowOffset;
    return (
      row * BUCKETS_PER_ROW + Math.floor((lon * getLonScale(row * bucketDegrees)) / bucketDegrees)
    );
  }

  function findNearestWaypoint(position: Coordinates, radiusM: number): Waypoint | null {
    const lonScale = getLonScale(position.lat);
    let nearestWaypoint: Waypoint | null = null;
    let minDegrees = radiusM / METRES_PER_DEGREE_LAT;

    function checkWaypoint(waypoint: Waypoint): void {
      const degrees = Math.hypot(
        waypoint.lat - position.lat,
        (waypoint.lon - position.lon) * lonScale,
      );
      if (degrees > minDegrees) return;
      nearestWaypoint = waypoint;
      minDegrees = degrees;
    }

    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      const centerKey = getBucketKey(position, rowOffset);
      for (let key = centerKey - 1; key <= centerKey + 1; key++)
        buckets.get(key)?.forEach(checkWaypoint);
    }
    return nearestWaypoint;
  }

  for (const position of tracks.flatMap((track) => listPathPositions(track, 2 * spacingM))) {
    if (findNearestWaypoint(position, spacingM) !== null) continue;
    const { lat, lon } = position;
    const waypoint = { lat, lon, index: waypoints.length };
    waypoints.push(waypoint);
    const key = getBucketKey(waypoint, 0);
    buckets.set(key, (buckets.get(key) ?? []).concat(waypoint));
  }

  return { waypoints, findWaypoint: (position) => findNearestWaypoint(position, toleranceM) };
}

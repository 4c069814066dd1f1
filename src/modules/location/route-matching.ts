import type { Coordinates } from '@/modules/model/position';
import type { RouteSurvey } from '@/modules/model/test-record';

import { calculateDistanceM, interpolateCoordinates, METRES_PER_DEGREE_LAT } from './distance';
import type { TrackPoint } from './track';

const WALK_TOLERANCE_M = 30;

/** Two phones in one vehicle can lie 85 m apart while each reports an accuracy of 9 m. */
export const VEHICLE_TOLERANCE_M = 100;
const MAX_WALKING_SPEED_MPS = 3;

/** Waypoints are about this many times closer to each other than the tolerance. */
export const WAYPOINTS_PER_TOLERANCE = 4;

/** Exceeds the number of buckets around the equator at any tolerance from 10 m. */
const BUCKETS_PER_ROW = 2 ** 22;

/** `index` counts waypoints in the order in which their ground was first covered. */
export type Waypoint = Coordinates & { index: number };

export type RouteIndex = {
  waypoints: readonly Waypoint[];
  addPath: (path: readonly Coordinates[]) => void;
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

/** Returns the positions of `track`, estimates included. A pause starts another path. */
export function listTrackPaths(track: readonly TrackPoint[]): Coordinates[][] {
  const paths: Coordinates[][] = [];
  for (const { position } of track) {
    if (position === null) continue;
    if (position.isStart) paths.push([]);
    paths[paths.length - 1]?.push(position.coordinates);
  }
  return paths;
}

/**
 * Indexes the ground that `paths` cover, whatever their direction and speed. Ground that is covered
 * again adds no waypoint, so the cost of a search does not grow with laps, stops or trips.
 */
export function createRouteIndex(
  paths: readonly (readonly Coordinates[])[],
  toleranceM: number,
): RouteIndex {
  // A search reads at most four buckets. They only limit it: the distance decides each match.
  const buckets = new Map<number, Waypoint[]>();
  const bucketDegrees = (2 * toleranceM) / METRES_PER_DEGREE_LAT;
  const waypoints: Waypoint[] = [];
  const spacingM = toleranceM / WAYPOINTS_PER_TOLERANCE;

  function getBucketKey(row: number, scaledLon: number): number {
    return row * BUCKETS_PER_ROW + Math.floor(scaledLon / bucketDegrees);
  }

  function findNearestWaypoint({ lat, lon }: Coordinates, radiusM: number): Waypoint | null {
    const lonScale = getLonScale(lat);
    const latRadius = radiusM / METRES_PER_DEGREE_LAT;
    const lonRadius = latRadius / lonScale;
    const lastRow = (lat + latRadius) / bucketDegrees;
    let nearestWaypoint: Waypoint | null = null;
    let minSquaredDegrees = latRadius * latRadius;

    for (let row = Math.floor((lat - latRadius) / bucketDegrees); row <= lastRow; row++) {
      const rowLonScale = getLonScale(row * bucketDegrees);
      const lastKey = getBucketKey(row, (lon + lonRadius) * rowLonScale);
      for (let key = getBucketKey(row, (lon - lonRadius) * rowLonScale); key <= lastKey; key++) {
        const bucket = buckets.get(key);
        if (bucket === undefined) continue;
        for (const waypoint of bucket) {
          const northDegrees = waypoint.lat - lat;
          const eastDegrees = (waypoint.lon - lon) * lonScale;
          const squaredDegrees = northDegrees * northDegrees + eastDegrees * eastDegrees;
          if (squaredDegrees > minSquaredDegrees) continue;
          nearestWaypoint = waypoint;
          minSquaredDegrees = squaredDegrees;
        }
      }
    }
    return nearestWaypoint;
  }

  function addWaypoint({ lat, lon }: Coordinates): Waypoint {
    const waypoint = { lat, lon, index: waypoints.length };
    waypoints.push(waypoint);
    const row = Math.floor(lat / bucketDegrees);
    const key = getBucketKey(row, lon * getLonScale(row * bucketDegrees));
    buckets.set(key, (buckets.get(key) ?? []).concat(waypoint));
    return waypoint;
  }

  // Consecutive positions usually share a waypoint, which saves the search.
  let lastWaypoint: Waypoint | null = null;

  function addPosition(position: Coordinates): void {
    if (lastWaypoint !== null && calculateDistanceM(lastWaypoint, position) <= spacingM) return;
    lastWaypoint = findNearestWaypoint(position, spacingM) ?? addWaypoint(position);
  }

  function addPath(path: readonly Coordinates[]): void {
    path.forEach((to, index) => {
      const from = path[index - 1] ?? to;
      const stepCount = Math.ceil(calculateDistanceM(from, to) / (2 * spacingM));
      for (let step = 1; step < stepCount; step++) {
        addPosition(interpolateCoordinates(from, to, step / stepCount));
      }
      addPosition(to);
    });
  }

  paths.forEach(addPath);
  return {
    waypoints,
    addPath,
    findWaypoint: (position) => findNearestWaypoint(position, toleranceM),
  };
}

import RBush from 'rbush';

import type { Steps } from '@/lib/utils/steps';
import { calculateDistanceM } from '@/modules/location/distance';
import {
  calculatePathLengthM,
  createSearchBox,
  findPathMiddle,
  projectOntoPath,
  resamplePath,
  type SearchBox,
} from '@/modules/location/path-geometry';
import { getMatchToleranceM, WAYPOINTS_PER_TOLERANCE } from '@/modules/location/route-matching';
import type { Coordinates } from '@/modules/model/position';
import type { RouteSurvey } from '@/modules/model/test-record';
import type { TripOutage } from '@/modules/trips/trip-record';

const MIN_OVERLAP_M = 1;

export type RecordedOutage = TripOutage & { test: RouteSurvey };

/** Outages of at least two trips on the same ground. A long outage can be in several clusters. */
export type OutageCluster = {
  path: Coordinates[];
  middle: Coordinates;
  toleranceM: number;
  outages: Set<RecordedOutage>;
};

/** A position on some outage, and the distance to each outage within the tolerance of it. */
type OutageWaypoint = SearchBox & {
  position: Coordinates;
  distancesM: Map<RecordedOutage, number>;
};

export function countTrips(items: Iterable<{ test: RouteSurvey }>): number {
  const testIds = new Set<string>();
  for (const { test } of items) testIds.add(test.id);
  return testIds.size;
}

function getSpacingM({ test }: RecordedOutage): number {
  return getMatchToleranceM(test) / WAYPOINTS_PER_TOLERANCE;
}

/** Ground that fails again adds no waypoint, so the cost is linear in the number of outages. */
function* listWaypoints(outages: readonly RecordedOutage[]): Steps<OutageWaypoint[]> {
  const tree = new RBush<OutageWaypoint>();
  for (const outage of outages) {
    const spacingM = getSpacingM(outage);
    for (const position of resamplePath(outage.path, spacingM)) {
      if (tree.collides(createSearchBox(position, position, spacingM / 2))) continue;
      tree.insert({ ...createSearchBox(position, position, 0), position, distancesM: new Map() });
    }
    yield;
  }

  for (const outage of outages) {
    const toleranceM = getMatchToleranceM(outage.test);
    outage.path.forEach((to, index) => {
      const from = outage.path[index - 1] ?? to;
      for (const { position, distancesM } of tree.search(createSearchBox(from, to, toleranceM))) {
        const { distanceM } = projectOntoPath(position, [from, to]);
        if (distanceM <= (distancesM.get(outage) ?? toleranceM)) distancesM.set(outage, distanceM);
      }
    });
    yield;
  }
  return tree.all();
}

/** Returns the waypoints that two trips share, most trips first. */
function* listSharedWaypoints(outages: readonly RecordedOutage[]): Steps<OutageWaypoint[]> {
  const groups = [];
  for (const waypoint of yield* listWaypoints(outages)) {
    const { distancesM } = waypoint;
    groups.push({
      tripCount: countTrips(distancesM.keys()),
      maxDistanceM: Math.max(...distancesM.values()),
      waypoint,
    });
    yield;
  }
  return groups
    .filter(({ tripCount }) => tripCount > 1)
    .sort(
      (first, second) =>
        second.tripCount - first.tripCount || first.maxDistanceM - second.maxDistanceM,
    )
    .map(({ waypoint }) => waypoint);
}

function sortOutagesByDistance({ distancesM }: OutageWaypoint): RecordedOutage[] {
  return [...distancesM].sort((first, second) => first[1] - second[1]).map(([outage]) => outage);
}

function takeFirstOfEachTrip(outages: readonly RecordedOutage[]): RecordedOutage[] {
  return [...new Map([...outages].reverse().map((outage) => [outage.test.id, outage])).values()];
}

/**
 * The ground is that of the outage of median length, where another trip's outage confirms it. The
 * union of the outages would let one long outage join two clusters.
 */
function* createCluster(
  newOutages: readonly RecordedOutage[],
  nearbyOutages: readonly RecordedOutage[],
): Steps<OutageCluster | null> {
  const medianOutage = newOutages
    .map((outage) => ({ outage, lengthM: calculatePathLengthM(outage.path) }))
    .sort((first, second) => first.lengthM - second.lengthM)
    .at(Math.floor((newOutages.length - 1) / 2))?.outage;
  if (medianOutage === undefined) return null;

  const toleranceM = Math.max(...nearbyOutages.map(({ test }) => getMatchToleranceM(test)));
  const isNear = (position: Coordinates, { path }: RecordedOutage): boolean =>
    projectOntoPath(position, path).distanceM <= toleranceM;
  const positions = resamplePath(medianOutage.path, getSpacingM(medianOutage));
  // Two outages near one waypoint can be twice the tolerance from each other.
  const outages = takeFirstOfEachTrip([...newOutages, ...nearbyOutages]).filter((outage) =>
    positions.some((position) => isNear(position, outage)),
  );
  yield;
  const confirmations = positions.map((position) =>
    outages.some((outage) => outage !== medianOutage && isNear(position, outage)),
  );
  const path = positions.slice(confirmations.indexOf(true), confirmations.lastIndexOf(true) + 1);
  const middle = findPathMiddle(path);
  if (middle === null) return null;

  return {
    path,
    middle,
    toleranceM,
    outages: new Set(outages),
  };
}

function containsPosition({ path, toleranceM }: OutageCluster, position: Coordinates): boolean {
  return projectOntoPath(position, path).distanceM <= toleranceM;
}

/** Whether `outage` reaches the middle of `cluster` and runs beside it, not only up to it. */
function hasOverlap(cluster: OutageCluster, { path }: RecordedOutage): boolean {
  if (projectOntoPath(cluster.middle, path).distanceM > cluster.toleranceM) return false;
  const ends = [...path.slice(0, 1), ...path.slice(-1)];
  return cluster.path.some((position) => {
    const { coordinates, distanceM } = projectOntoPath(position, path);
    return (
      distanceM <= cluster.toleranceM &&
      ends.every((end) => calculateDistanceM(end, coordinates) > MIN_OVERLAP_M)
    );
  });
}

/** Starts at the ground where most trips failed, and continues with the outages that remain. */
export function* clusterOutagesInSteps(outages: readonly RecordedOutage[]): Steps<OutageCluster[]> {
  const tree = new RBush<SearchBox & { cluster: OutageCluster }>();
  const clusteredOutages = new Set<RecordedOutage>();

  function findCluster(position: Coordinates): OutageCluster | undefined {
    return tree
      .search(createSearchBox(position, position, 0))
      .find(({ cluster }) => containsPosition(cluster, position))?.cluster;
  }

  /** Returns null if `candidate` rests only on being near the end of another cluster's outages. */
  function insertCluster(candidate: OutageCluster): OutageCluster | null {
    for (const outage of candidate.outages) {
      if (clusteredOutages.has(outage) && !hasOverlap(candidate, outage))
        candidate.outages.delete(outage);
    }
    if (candidate.outages.size < 2) return null;

    const { middle, path, toleranceM } = candidate;
    const radiusM = calculatePathLengthM(path) / 2 + toleranceM;
    tree.insert({ ...createSearchBox(middle, middle, radiusM), cluster: candidate });
    return candidate;
  }

  /** Takes one outage of each trip at a time, because a trip's next outage can be another zone. */
  function* assignOutages(nearbyOutages: readonly RecordedOutage[]): Steps {
    yield;
    const newOutages = nearbyOutages.filter((outage) => !clusteredOutages.has(outage));
    const candidate = yield* createCluster(takeFirstOfEachTrip(newOutages), nearbyOutages);
    const cluster = candidate && (findCluster(candidate.middle) ?? insertCluster(candidate));
    if (candidate === null || cluster === null) return;

    for (const outage of candidate.outages) {
      cluster.outages.add(outage);
      clusteredOutages.add(outage);
    }
    yield* assignOutages(nearbyOutages);
  }

  for (const waypoint of yield* listSharedWaypoints(outages)) {
    const isClustered = [...waypoint.distancesM.keys()].every((outage) =>
      clusteredOutages.has(outage),
    );
    if (!isClustered) yield* assignOutages(sortOutagesByDistance(waypoint));
    yield;
  }
  return tree.all().map(({ cluster }) => cluster);
}

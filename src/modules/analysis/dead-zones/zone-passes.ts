import RBush from 'rbush';
import { chunk } from 'simple-statistics';

import type { Steps } from '@/lib/utils/steps';
import { calculateDistanceM } from '@/modules/location/distance';
import {
  calculatePathLengthM,
  createSearchBox,
  projectOntoPath,
  type SearchBox,
} from '@/modules/location/path-geometry';
import { getMatchToleranceM, VEHICLE_TOLERANCE_M } from '@/modules/location/route-matching';
import type { Coordinates } from '@/modules/model/position';
import type { RouteSurvey } from '@/modules/model/test-record';
import type { Trip, TripPoint } from '@/modules/trips/trip-record';

import type { OutageCluster, RecordedOutage } from './outage-clusters';

/** A trip that only crosses a zone, or turns off or pauses at it, advances less along it. */
const MIN_TRAVERSED_RATIO = 0.5;

/** A tree search costs more than comparing these edges with each of its results. */
const EDGES_PER_SEARCH = 12;

/** One traversal of a zone by a trip that was measuring. A round trip has two. */
export type ZonePass = {
  test: RouteSurvey;
  timestamp: number;
  /** Empty when the connection held. */
  outages: RecordedOutage[];
};

/** A cluster's surroundings, and the passes found in them so far. */
type ClusterArea = SearchBox & {
  cluster: OutageCluster;
  start: Coordinates;
  end: Coordinates;
  minTraversedM: number;
  passes: ZonePass[];
  /** The points of the latest approach, which the next edge of a path can continue. */
  lastPoints: TripPoint[] | null;
};

/** Consecutive points of a trip in one area. */
type Approach = { area: ClusterArea; points: TripPoint[] };

type TripEdge = { from: TripPoint; to: TripPoint; box: SearchBox };

function createClusterArea(cluster: OutageCluster): ClusterArea {
  const { middle, path } = cluster;
  const start = path[0] ?? middle;
  const end = path.at(-1) ?? middle;
  return {
    ...createSearchBox(middle, middle, calculatePathLengthM(path) / 2),
    cluster,
    start,
    end,
    minTraversedM: calculateDistanceM(start, end) * MIN_TRAVERSED_RATIO,
    passes: [],
    lastPoints: null,
  };
}

function listEdges(path: readonly TripPoint[]): TripEdge[] {
  return path.map((to, index) => {
    const from = path[index - 1] ?? to;
    return { from, to, box: createSearchBox(from, to, VEHICLE_TOLERANCE_M) };
  });
}

function calculateBoundingBox(edges: readonly TripEdge[]): SearchBox {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { box } of edges) {
    if (box.minX < bounds.minX) bounds.minX = box.minX;
    if (box.minY < bounds.minY) bounds.minY = box.minY;
    if (box.maxX > bounds.maxX) bounds.maxX = box.maxX;
    if (box.maxY > bounds.maxY) bounds.maxY = box.maxY;
  }
  return bounds;
}

function listApproaches(path: readonly TripPoint[], tree: RBush<ClusterArea>): Approach[] {
  const approaches: Approach[] = [];
  for (const edges of chunk(listEdges(path), EDGES_PER_SEARCH)) {
    for (const area of tree.search(calculateBoundingBox(edges))) {
      const { minX, minY, maxX, maxY } = area;
      for (const { from, to, box } of edges) {
        if (box.minX > maxX || box.maxX < minX || box.minY > maxY || box.maxY < minY) continue;
        const { lastPoints } = area;
        if (lastPoints?.[lastPoints.length - 1] === from) {
          lastPoints.push(to);
        } else {
          area.lastPoints = [from, to];
          approaches.push({ area, points: area.lastPoints });
        }
      }
    }
  }
  return approaches;
}

function isTraversal({ area: { start, end, minTraversedM }, points }: Approach): boolean {
  const traversedM = calculateDistanceM(
    projectOntoPath(start, points).coordinates,
    projectOntoPath(end, points).coordinates,
  );
  return traversedM >= minTraversedM;
}

/** Adds a pass for each visit to within `toleranceM` of the cluster's middle. */
function addVisits({ area, points }: Approach, test: RouteSurvey, toleranceM: number): void {
  const { middle } = area.cluster;
  let isVisiting = false;
  let from: TripPoint | undefined;
  for (const to of points) {
    if (from !== undefined) {
      // The hysteresis keeps GPS noise at the tolerance from counting as another visit.
      isVisiting &&= calculateDistanceM(middle, from) <= 2 * toleranceM;
      const projection = isVisiting ? null : projectOntoPath(middle, [from, to]);
      if (projection !== null && projection.distanceM <= toleranceM) {
        const offsetMs = (to.timestamp - from.timestamp) * projection.fraction;
        area.passes.push({ test, timestamp: Math.round(from.timestamp + offsetMs), outages: [] });
        isVisiting = true;
      }
    }
    from = to;
  }
}

function findNearestPass(
  passes: readonly ZonePass[],
  outage: RecordedOutage,
): ZonePass | undefined {
  const getGapMs = ({ timestamp }: ZonePass): number =>
    Math.abs(timestamp - outage.startTimestamp - outage.durationMs / 2);
  return [...passes].sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}

/** Adds each outage to its trip's pass. An outage is a pass even if its trip ended in it. */
function addOutages(passes: ZonePass[], outages: ReadonlySet<RecordedOutage>): void {
  const passesByTest = new Map([...outages].map(({ test }) => [test, new Array<ZonePass>()]));
  for (const pass of passes) passesByTest.get(pass.test)?.push(pass);

  for (const outage of outages) {
    const tripPasses = passesByTest.get(outage.test) ?? [];
    let pass = findNearestPass(tripPasses, outage);
    if (pass === undefined) {
      pass = { test: outage.test, timestamp: outage.startTimestamp, outages: [] };
      tripPasses.push(pass);
      passes.push(pass);
    }
    pass.outages.push(outage);
  }
}

/** Returns the passes of each cluster, newest first. Reads each trip's route once. */
export function* findPassesInSteps(
  clusters: readonly OutageCluster[],
  trips: readonly Trip[],
): Steps<Map<OutageCluster, ZonePass[]>> {
  const areas = clusters.map(createClusterArea);
  const tree = new RBush<ClusterArea>().load(areas);

  for (const trip of trips) {
    const tripToleranceM = getMatchToleranceM(trip.test);
    const approaches = trip.paths.flatMap((path) => listApproaches(path, tree));
    for (const approach of approaches.filter(isTraversal)) {
      addVisits(approach, trip.test, Math.max(approach.area.cluster.toleranceM, tripToleranceM));
    }
    yield;
  }
  for (const { cluster, passes } of areas) {
    addOutages(passes, cluster.outages);
    passes.sort((first, second) => second.timestamp - first.timestamp);
    yield;
  }
  return new Map(areas.map(({ cluster, passes }) => [cluster, passes]));
}

import RBush from 'rbush';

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

/** One traversal of a zone by a trip that was measuring. A round trip has two. */
export type ZonePass = {
  test: RouteSurvey;
  timestamp: number;
  /** Empty when the connection held. */
  outages: RecordedOutage[];
};

type ClusterTree = RBush<SearchBox & { cluster: OutageCluster }>;

/** Consecutive points of a trip in the surroundings of one cluster. */
type Approach = { cluster: OutageCluster; points: TripPoint[] };

function listApproaches(trip: Trip, tree: ClusterTree): Approach[] {
  const approaches: Approach[] = [];
  const lastApproaches = new Map<OutageCluster, Approach>();
  for (const path of trip.paths) {
    let from: TripPoint | undefined;
    for (const to of path) {
      from ??= to;
      for (const { cluster } of tree.search(createSearchBox(from, to, VEHICLE_TOLERANCE_M))) {
        const lastPoints = lastApproaches.get(cluster)?.points;
        if (lastPoints?.[lastPoints.length - 1] === from) {
          lastPoints.push(to);
        } else {
          const approach = { cluster, points: [from, to] };
          approaches.push(approach);
          lastApproaches.set(cluster, approach);
        }
      }
      from = to;
    }
  }
  return approaches;
}

function isTraversal({ cluster: { path, middle }, points }: Approach): boolean {
  const start = path[0] ?? middle;
  const end = path.at(-1) ?? middle;
  const project = (position: Coordinates): Coordinates =>
    projectOntoPath(position, points).coordinates;
  const traversedM = calculateDistanceM(project(start), project(end));
  return traversedM >= calculateDistanceM(start, end) * MIN_TRAVERSED_RATIO;
}

/** Returns the time of each visit to within `toleranceM` of the cluster's middle. */
function listVisitTimestamps({ cluster, points }: Approach, toleranceM: number): number[] {
  const timestamps: number[] = [];
  let isVisiting = false;
  let from: TripPoint | undefined;
  for (const to of points) {
    if (from !== undefined) {
      // The hysteresis keeps GPS noise at the tolerance from counting as another visit.
      isVisiting &&= calculateDistanceM(cluster.middle, from) <= 2 * toleranceM;
      const projection = isVisiting ? null : projectOntoPath(cluster.middle, [from, to]);
      if (projection !== null && projection.distanceM <= toleranceM) {
        const offsetMs = (to.timestamp - from.timestamp) * projection.fraction;
        timestamps.push(Math.round(from.timestamp + offsetMs));
        isVisiting = true;
      }
    }
    from = to;
  }
  return timestamps;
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

function createClusterTree(clusters: readonly OutageCluster[]): ClusterTree {
  const tree: ClusterTree = new RBush();
  return tree.load(
    clusters.map((cluster) => {
      const { middle, path } = cluster;
      const radiusM = calculatePathLengthM(path) / 2;
      return { ...createSearchBox(middle, middle, radiusM), cluster };
    }),
  );
}

/** Returns the passes of each cluster, newest first. Reads each trip's route once. */
export function* findPassesInSteps(
  clusters: readonly OutageCluster[],
  trips: readonly Trip[],
): Steps<Map<OutageCluster, ZonePass[]>> {
  const tree = createClusterTree(clusters);
  const passesByCluster = new Map(clusters.map((cluster) => [cluster, new Array<ZonePass>()]));

  for (const trip of trips) {
    const { test } = trip;
    for (const approach of listApproaches(trip, tree).filter(isTraversal)) {
      const toleranceM = Math.max(approach.cluster.toleranceM, getMatchToleranceM(test));
      for (const timestamp of listVisitTimestamps(approach, toleranceM)) {
        passesByCluster.get(approach.cluster)?.push({ test, timestamp, outages: [] });
      }
    }
    yield;
  }
  for (const [cluster, passes] of passesByCluster) {
    addOutages(passes, cluster.outages);
    passes.sort((first, second) => second.timestamp - first.timestamp);
    yield;
  }
  return passesByCluster;
}

import { median, sum } from 'simple-statistics';

import { completeSteps, type Steps } from '@/lib/utils/steps';
import { calculatePathLengthM } from '@/modules/location/path-geometry';
import type { Coordinates } from '@/modules/model/position';
import type { Trip } from '@/modules/trips/trip-record';

import {
  clusterOutagesInSteps,
  countTrips,
  type OutageCluster,
  type RecordedOutage,
} from './outage-clusters';
import { findPassesInSteps, type ZonePass } from './zone-passes';

/** Below this share of its trips, a zone can be unrelated outages that met by chance. */
const MIN_FREQUENT_TRIP_RATIO = 0.2;

/** Ground where at least two trips lost connection. `lat` and `lon` are its middle. */
export type DeadZone = Coordinates & {
  /** Evenly spaced positions from one end to the other, in no particular direction. */
  path: Coordinates[];
  lengthM: number;
  outageTripCount: number;
  /** The trips that measured this ground on cellular, with or without an outage. */
  tripCount: number;
  /** The median time without connection of the passes that lost it. */
  typicalDurationMs: number;
  lastOutageTimestamp: number;
  /** Whether every outage here lacked GPS for part of its length, as in a tunnel. */
  isPositionEstimated: boolean;
  /** Newest first. */
  passes: ZonePass[];
};

export type DeadZoneAnalysis = {
  /** Worst first. A zone's number on screen is its index plus one. */
  zones: DeadZone[];
  /** The outages that are in no zone, longest first. */
  oneOffOutages: RecordedOutage[];
  tripCount: number;
  /** The distance measured on cellular. */
  distanceM: number;
  outageDurationMs: number;
};

export function hasOutage({ outages }: ZonePass): boolean {
  return outages.length > 0;
}

export function isFrequentZone({ outageTripCount, tripCount }: DeadZone): boolean {
  return outageTripCount / tripCount >= MIN_FREQUENT_TRIP_RATIO;
}

export function sumOutageDurationsMs(outages: readonly RecordedOutage[]): number {
  return sum(outages.map(({ durationMs }) => durationMs));
}

function createZone({ middle, path, outages }: OutageCluster, passes: ZonePass[]): DeadZone {
  const failedPasses = passes.filter(hasOutage);
  return {
    ...middle,
    path,
    lengthM: calculatePathLengthM(path),
    outageTripCount: countTrips(failedPasses),
    tripCount: countTrips(passes),
    typicalDurationMs: median(failedPasses.map((pass) => sumOutageDurationsMs(pass.outages))),
    lastOutageTimestamp: Math.max(...[...outages].map(({ startTimestamp }) => startTimestamp)),
    isPositionEstimated: [...outages].every(({ isPositionEstimated }) => isPositionEstimated),
    passes,
  };
}

/** One more failed trip never lowers a zone's rank. */
function compareSeverity(first: DeadZone, second: DeadZone): number {
  return (
    Number(isFrequentZone(second)) - Number(isFrequentZone(first)) ||
    second.outageTripCount - first.outageTripCount ||
    first.tripCount - second.tripCount ||
    second.typicalDurationMs - first.typicalDurationMs
  );
}

/** The result does not depend on the order of `trips`. */
export function* findDeadZonesInSteps(trips: readonly Trip[]): Steps<DeadZoneAnalysis> {
  const sortedTrips = [...trips].sort((first, second) => (first.test.id < second.test.id ? -1 : 1));
  const outages = sortedTrips.flatMap((trip) =>
    trip.outages.map((outage) => ({ ...outage, test: trip.test })),
  );
  const clusters = yield* clusterOutagesInSteps(outages);
  const recurringOutages = new Set(clusters.flatMap((cluster) => [...cluster.outages]));
  const zones: DeadZone[] = [];
  for (const [cluster, passes] of yield* findPassesInSteps(clusters, sortedTrips)) {
    zones.push(createZone(cluster, passes));
    yield;
  }
  let totalDistanceM = 0;
  for (const { sections } of sortedTrips) {
    totalDistanceM += sections.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
    yield;
  }

  return {
    zones: zones.sort(compareSeverity),
    oneOffOutages: outages
      .filter((outage) => !recurringOutages.has(outage))
      .sort((first, second) => second.durationMs - first.durationMs),
    tripCount: trips.length,
    distanceM: totalDistanceM,
    outageDurationMs: sumOutageDurationsMs(outages),
  };
}

export function findDeadZones(trips: readonly Trip[]): DeadZoneAnalysis {
  return completeSteps(findDeadZonesInSteps(trips));
}

/** Returns the worst zone that holds the outage which began at `startElapsedMs` of a test. */
export function findZoneOfOutage(
  zones: readonly DeadZone[],
  testId: string,
  startElapsedMs: number,
): DeadZone | null {
  const includesOutage = ({ test, outages }: ZonePass): boolean =>
    test.id === testId && outages.some((outage) => outage.startElapsedMs === startElapsedMs);
  return zones.find(({ passes }) => passes.some(includesOutage)) ?? null;
}

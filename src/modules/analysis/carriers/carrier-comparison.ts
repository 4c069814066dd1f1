import { mean, sum } from 'simple-statistics';

import type { TimeSlicer } from '@/lib/utils/time-slicer';
import type { ComparisonOutcome } from '@/modules/analysis/comparison/comparison';
import {
  type Change,
  compareEstimates,
  type EstimateComparison,
  type Estimates,
} from '@/modules/analysis/comparison/comparison-rule';
import { compareSection, type SectionResult } from '@/modules/analysis/comparison/route-comparison';
import { calculateDistanceM } from '@/modules/location/distance';
import {
  createRouteIndex,
  getMatchToleranceM,
  type RouteIndex,
  type Waypoint,
} from '@/modules/location/route-matching';
import { getTestCarrier, isSameCarrier } from '@/modules/model/carrier';
import type { TimeSpan } from '@/modules/model/monitor-summary';
import type { Coordinates } from '@/modules/model/position';
import { TRANSFER_DIRECTIONS } from '@/modules/model/speed-result';
import type { Trip, TripSection } from '@/modules/trips/trip-record';

import { estimateCellProbes, estimateSharedSpeeds } from './carrier-estimates';
import {
  type CellFinder,
  type CellPass,
  createCellFinder,
  groupPassesByCell,
  listSharedRuns,
  sumDistancesM,
} from './route-cells';

/** In match tolerances. A cell is longer than a section, so each pass leaves one in it. */
const CELL_LENGTH_FACTOR = 3;

/** Speed samples are 30 s apart, which is about this far on a motorway. */
const SPEED_CELL_LENGTH_M = 1000;

export type CarrierPair = [string, string];

export type CarrierSide = {
  carrier: string;
  /** The trips that measured shared ground. */
  tripCount: number;
  /** The distance of all passes over shared ground, and over other ground. */
  sharedDistanceM: number;
  unsharedDistanceM: number;
};

export type ChangePath = { change: Change; path: Coordinates[] };

/** `after` is compared with `before`, and is the better carrier if there is one. */
export type CarrierComparison = Omit<EstimateComparison, 'outcome'> & {
  outcome: ComparisonOutcome;
  before: CarrierSide;
  after: CarrierSide;
  /** Of the trips on shared ground; null without any. */
  timeSpan: TimeSpan | null;
  /** The mean time that a trip on either carrier spent on shared ground. */
  meanTripDurationMs: number;
  /** The shared ground. `distancesM` counts each road once. */
  changePaths: ChangePath[];
  distancesM: Record<Change, number>;
};

type IndexedCarrier = { carrier: string; trips: Trip[]; routeIndex: RouteIndex };

type MatchedCarrier = {
  side: CarrierSide;
  trips: Trip[];
  sections: TripSection[];
  passesByCell: Map<Waypoint, CellPass[]>;
  speedSamples: Trip['speedSamples'];
};

type MatchOptions = { toleranceM: number; timeSlicer: TimeSlicer };
type CellOptions = MatchOptions & { findCell: CellFinder };

function filterByCarrier(trips: readonly Trip[], carrier: string): Trip[] {
  return trips.filter(({ test }) => isSameCarrier(getTestCarrier(test), carrier));
}

async function indexCarrier(
  trips: readonly Trip[],
  carrier: string,
  { toleranceM, timeSlicer }: MatchOptions,
): Promise<IndexedCarrier> {
  const carrierTrips = filterByCarrier(trips, carrier);
  const paths = carrierTrips.flatMap((trip) => trip.paths);
  const routeIndex = createRouteIndex([], toleranceM);
  await timeSlicer.mapItems(paths, routeIndex.addPath);
  return { carrier, trips: carrierTrips, routeIndex };
}

async function matchCarrier(
  { carrier, trips }: IndexedCarrier,
  otherIndex: RouteIndex,
  { toleranceM, timeSlicer, findCell }: CellOptions,
): Promise<MatchedCarrier> {
  const tripRuns = await timeSlicer.mapItems(trips, (trip) => ({
    trip,
    runs: listSharedRuns(trip, otherIndex, toleranceM),
  }));
  const matches = tripRuns.filter(({ runs }) => runs.length > 0);
  const runs = matches.flatMap((match) => match.runs);
  const sections = runs.flat();
  const sharedDistanceM = sumDistancesM(sections);
  const unsharedDistanceM =
    sum(trips.map((trip) => sumDistancesM(trip.sections))) - sharedDistanceM;
  return {
    side: { carrier, tripCount: matches.length, sharedDistanceM, unsharedDistanceM },
    trips: matches.map(({ trip }) => trip),
    sections,
    passesByCell: await groupPassesByCell(runs, findCell, timeSlicer),
    speedSamples: matches
      .flatMap(({ trip }) => trip.speedSamples)
      .filter((sample) => otherIndex.findWaypoint(sample) !== null),
  };
}

function estimateCarriers(
  before: MatchedCarrier,
  after: MatchedCarrier,
  routeIndex: RouteIndex,
): [Estimates, Estimates] {
  const findCell = createCellFinder(routeIndex, SPEED_CELL_LENGTH_M);
  const [download, upload] = TRANSFER_DIRECTIONS.map((direction) =>
    estimateSharedSpeeds(before.speedSamples, after.speedSamples, { direction, findCell }),
  );
  const estimateSide = ({ passesByCell }: MatchedCarrier, side: 'before' | 'after'): Estimates => ({
    ...estimateCellProbes([...passesByCell.values()]),
    download: download?.[side],
    upload: upload?.[side],
  });
  return [estimateSide(before, 'before'), estimateSide(after, 'after')];
}

/** A cell has an outage when at least half of its passes do. */
function summarizeCell(passes: readonly CellPass[]): SectionResult {
  const failedPasses = passes.filter((pass) => pass.some(({ isInOutage }) => isInOutage));
  return {
    hasOutage: failedPasses.length >= passes.length / 2,
    latenciesMs: passes.flat().flatMap(({ latenciesMs }) => latenciesMs),
  };
}

function mapChanges(
  [before, after]: readonly [MatchedCarrier, MatchedCarrier],
  waypoints: readonly Waypoint[],
  { toleranceM, findCell }: CellOptions,
): Pick<CarrierComparison, 'changePaths' | 'distancesM'> {
  const changesByCell = new Map<Waypoint | null, Change>();
  const distancesM = { better: 0, same: 0, worse: 0 };
  after.passesByCell.forEach((afterPasses, cell) => {
    const beforePasses = before.passesByCell.get(cell);
    if (beforePasses === undefined) return;
    const change = compareSection(summarizeCell(beforePasses), summarizeCell(afterPasses));
    changesByCell.set(cell, change);
    distancesM[change] += mean([...beforePasses, ...afterPasses].map(sumDistancesM));
  });

  const changePaths: ChangePath[] = [];
  waypoints.forEach((to, index) => {
    const from = waypoints[index - 1];
    const change = changesByCell.get(findCell(to));
    if (!from || !change || calculateDistanceM(from, to) > toleranceM) return;
    const lastPath = changePaths.at(-1);
    if (lastPath?.change === change && lastPath.path.at(-1) === from) lastPath.path.push(to);
    else changePaths.push({ change, path: [from, to] });
  });
  return { changePaths, distancesM };
}

function getTimeSpan(trips: readonly Trip[]): TimeSpan | null {
  if (trips.length === 0) return null;
  return {
    startTimestamp: Math.min(...trips.map(({ test }) => test.startedAt)),
    endTimestamp: Math.max(...trips.map(({ test }) => test.endedAt ?? test.startedAt)),
  };
}

/** Compares two carriers on the ground that both measured, whatever the order of the arguments. */
export async function compareCarriers(
  allTrips: readonly Trip[],
  carriers: CarrierPair,
  timeSlicer: TimeSlicer,
): Promise<CarrierComparison> {
  if (carriers[0] > carriers[1])
    return compareCarriers(allTrips, [carriers[1], carriers[0]], timeSlicer);

  const trips = carriers
    .flatMap((carrier) => filterByCarrier(allTrips, carrier))
    .sort((first, second) => first.test.startedAt - second.test.startedAt);
  const toleranceM = Math.max(...trips.map(({ test }) => getMatchToleranceM(test)));
  const firstIndexed = await indexCarrier(trips, carriers[0], { toleranceM, timeSlicer });
  const secondIndexed = await indexCarrier(trips, carriers[1], { toleranceM, timeSlicer });
  const { routeIndex } = firstIndexed;
  const findCell = createCellFinder(routeIndex, CELL_LENGTH_FACTOR * toleranceM);
  const options = { toleranceM, timeSlicer, findCell };
  const first = await matchCarrier(firstIndexed, secondIndexed.routeIndex, options);
  const second = await matchCarrier(secondIndexed, routeIndex, options);

  const [firstEstimates, secondEstimates] = estimateCarriers(first, second, routeIndex);
  await timeSlicer.yieldIfDue();
  const result = compareEstimates(firstEstimates, secondEstimates);
  const isFirstBetter = result.outcome === 'worse';
  const [before, after] = isFirstBetter ? [second, first] : [first, second];
  const hasOverlap = first.side.tripCount > 0 && second.side.tripCount > 0;
  const durationMs = sum(
    first.sections.concat(second.sections).map((section) => section.durationMs),
  );
  const sharedWaypoints = routeIndex.waypoints.filter(secondIndexed.routeIndex.findWaypoint);

  return {
    ...(isFirstBetter ? compareEstimates(secondEstimates, firstEstimates) : result),
    ...(!hasOverlap && { outcome: 'noOverlap', metrics: [], evidence: [] }),
    before: before.side,
    after: after.side,
    timeSpan: getTimeSpan([...first.trips, ...second.trips]),
    meanTripDurationMs: durationMs / (first.side.tripCount + second.side.tripCount || 1),
    ...mapChanges([before, after], sharedWaypoints, options),
  };
}

import { calculateReplyMedianMs, gradeLatency } from '@/modules/grading/grade';
import { isDriveResult, locateEvent } from '@/modules/location/located-events';
import {
  createRouteIndex,
  getMatchToleranceM,
  listTrackPaths,
  type RouteIndex,
  WAYPOINTS_PER_TOLERANCE,
} from '@/modules/location/route-matching';
import { buildTrack, type TrackPoint } from '@/modules/location/track';
import { hasCoordinates } from '@/modules/model/position';
import { filterEvents } from '@/modules/model/test-event';
import type { RouteSurvey } from '@/modules/model/test-record';

import {
  type Change,
  compareEstimates,
  type EstimateComparison,
  type Estimates,
} from './comparison-rule';
import { type ComparedProbe, estimateProbes } from './estimates';
import { type ComparedRun, estimateSurveyTransfers, listProbes } from './run-estimates';

/** Routes that only cross share up to three sections. Short routes overlap by ratio instead. */
export const MIN_SHARED_SECTION_COUNT = 4;
export const MIN_SHARED_RATIO = 0.5;

/** A section holds few probes, so its latency must change grade, and by this factor. */
const MIN_SECTION_LATENCY_FACTOR = 1.5;

/** `change` is null where only one run measured. */
export type ComparedTrackPoint = TrackPoint & { change: Change | null };

export type RouteOverlap = {
  /** The later run's track. */
  track: ComparedTrackPoint[];
  distancesM: Record<Change, number>;
  /** The share of each run's samples that lie on the other's route. */
  sharedRatios: { before: number; after: number };
};

type IndexedRun = ComparedRun<RouteSurvey> & {
  track: readonly TrackPoint[];
  routeIndex: RouteIndex;
  /** Excludes the ground after the data limit stopped the speed samples. */
  transferIndex: RouteIndex;
  /** One entry for each point of `track`. */
  probes: (ComparedProbe | null)[];
};

/** One entry for each point of a track. */
type SectionIndices = readonly (number | null)[];

export type SectionResult = { hasOutage: boolean; latenciesMs: (number | null)[] };

function indexRun(run: ComparedRun<RouteSurvey>, toleranceM: number): IndexedRun {
  const track = buildTrack(run.events);
  const routeIndex = createRouteIndex(listTrackPaths(track), toleranceM);
  const endMs = filterEvents(run.events, 'speedSample').at(-1)?.elapsedMs ?? Infinity;
  const transferIndex = run.test.surveySummary.wasDataLimitReached
    ? createRouteIndex(
        listTrackPaths(track.filter(({ sample }) => sample.elapsedMs <= endMs)),
        toleranceM,
      )
    : routeIndex;
  return { ...run, track, routeIndex, transferIndex, probes: listProbes(run) };
}

/** Returns the section of `routeIndex` in which each point lies, or null for a point off it. */
function matchTrack({ track }: IndexedRun, routeIndex: RouteIndex): SectionIndices {
  return track.map(({ position }) => {
    const waypoint = position && routeIndex.findWaypoint(position.coordinates);
    return waypoint && Math.floor(waypoint.index / WAYPOINTS_PER_TOLERANCE);
  });
}

function selectMatches<Item>(items: readonly Item[], sectionIndices: SectionIndices): Item[] {
  return items.filter((_, index) => sectionIndices[index] !== null);
}

function groupBySection(
  { probes }: IndexedRun,
  sectionIndices: SectionIndices,
): Map<number, SectionResult> {
  const sections = new Map<number, SectionResult>();
  sectionIndices.forEach((sectionIndex, index) => {
    const probe = probes[index];
    if (sectionIndex === null || !probe) return;
    const section = sections.get(sectionIndex) ?? { hasOutage: false, latenciesMs: [] };
    section.hasOutage ||= probe.isInOutage;
    section.latenciesMs.push(probe.latencyMs);
    sections.set(sectionIndex, section);
  });
  return sections;
}

/** Colors the map in the rule's order, connection and then delay. It has no part in the outcome. */
export function compareSection(before: SectionResult, after: SectionResult): Change {
  if (before.hasOutage !== after.hasOutage) return after.hasOutage ? 'worse' : 'better';

  const beforeMs = calculateReplyMedianMs(before.latenciesMs);
  const afterMs = calculateReplyMedianMs(after.latenciesMs);
  if (beforeMs === null || afterMs === null || gradeLatency(beforeMs) === gradeLatency(afterMs))
    return 'same';
  if (afterMs >= beforeMs * MIN_SECTION_LATENCY_FACTOR) return 'worse';
  return beforeMs >= afterMs * MIN_SECTION_LATENCY_FACTOR ? 'better' : 'same';
}

function sumDistancesM(track: readonly ComparedTrackPoint[]): Record<Change, number> {
  const distancesM = { better: 0, same: 0, worse: 0 };
  let previousDistanceM = 0;
  for (const { position, change } of track) {
    if (position === null) continue;
    if (change !== null) distancesM[change] += position.distanceM - previousDistanceM;
    previousDistanceM = position.distanceM;
  }
  return distancesM;
}

function estimateOverlap(
  run: IndexedRun,
  matches: SectionIndices,
  otherRun: IndexedRun,
): Estimates {
  const samples = selectMatches(run.track, matches).map(({ sample }) => sample);
  const results = run.events
    .filter(isDriveResult)
    .map((event) => locateEvent(run.track, event))
    .filter((event) => hasCoordinates(event) && otherRun.transferIndex.findWaypoint(event));
  return {
    ...estimateProbes(selectMatches(run.probes, matches).filter((probe) => probe !== null)),
    ...estimateSurveyTransfers({ test: run.test, events: [...samples, ...results] }),
  };
}

/** Compares the ground that both runs cover. Returns null when they share too little. */
export function compareRoutes(
  beforeRun: ComparedRun<RouteSurvey>,
  afterRun: ComparedRun<RouteSurvey>,
): (EstimateComparison & { overlap: RouteOverlap }) | null {
  const toleranceM = Math.max(
    getMatchToleranceM(beforeRun.test),
    getMatchToleranceM(afterRun.test),
  );
  const before = indexRun(beforeRun, toleranceM);
  const after = indexRun(afterRun, toleranceM);
  const beforeMatches = matchTrack(before, after.routeIndex);
  const afterMatches = matchTrack(after, before.routeIndex);
  const sharedRatios = {
    before: selectMatches(before.track, beforeMatches).length / before.track.length,
    after: selectMatches(after.track, afterMatches).length / after.track.length,
  };
  const beforeSections = groupBySection(before, beforeMatches);
  const hasOverlap =
    beforeSections.size >= MIN_SHARED_SECTION_COUNT ||
    Math.min(sharedRatios.before, sharedRatios.after) >= MIN_SHARED_RATIO;
  if (!hasOverlap) return null;

  // Both runs are grouped by the sections of the later route.
  const ownSectionIndices = matchTrack(after, after.routeIndex).map((sectionIndex, index) =>
    afterMatches[index] === null ? null : sectionIndex,
  );
  const changes = new Map<number | null, Change>();
  groupBySection(after, ownSectionIndices).forEach((afterSection, sectionIndex) => {
    const beforeSection = beforeSections.get(sectionIndex);
    if (beforeSection) changes.set(sectionIndex, compareSection(beforeSection, afterSection));
  });

  const track = after.track.map(({ sample, position }, index) => ({
    sample,
    position,
    change: changes.get(ownSectionIndices[index] ?? null) ?? null,
  }));
  return {
    ...compareEstimates(
      estimateOverlap(before, beforeMatches, after),
      estimateOverlap(after, afterMatches, before),
    ),
    overlap: { track, distancesM: sumDistancesM(track), sharedRatios },
  };
}

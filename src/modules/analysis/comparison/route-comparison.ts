import { forEachBatchInSteps, forEachInSteps, mapInSteps, type Steps } from '@/lib/utils/steps';
import { calculateReplyMedianMs, gradeLatency } from '@/modules/grading/grade';
import { isDriveResult, locateEvent } from '@/modules/location/located-events';
import {
  createRouteIndex,
  getMatchToleranceM,
  listTrackPaths,
  type RouteIndex,
  WAYPOINTS_PER_TOLERANCE,
} from '@/modules/location/route-matching';
import { buildTrackInSteps, type TrackPoint } from '@/modules/location/track';
import { hasCoordinates } from '@/modules/model/position';
import { filterEvents } from '@/modules/model/test-event';
import type { RouteSurvey } from '@/modules/model/test-record';

import {
  type Change,
  compareEstimates,
  type EstimateComparison,
  type Estimates,
} from './comparison-rule';
import { type ComparedProbe, estimateProbesInSteps } from './estimates';
import { type ComparedRun, estimateSurveyTransfers, listProbesInSteps } from './run-estimates';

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
  /** The share of each run's samples that were compared. */
  sharedRatios: { before: number; after: number };
  /** Whether the outcome depends on where the samples without a position were. */
  isAmbiguous: boolean;
};

/** The samples to compare: those on the other route, also those without a position, or all. */
type SampleScope = 'matched' | 'matchedOrUnlocated' | 'all';

type ScopedComparison = EstimateComparison & Pick<RouteOverlap, 'sharedRatios'>;

type IndexedRun = ComparedRun<RouteSurvey> & {
  track: readonly TrackPoint[];
  routeIndex: RouteIndex;
  /** Excludes the track after the data limit stopped the speed samples. */
  transferIndex: RouteIndex;
  /** One entry for each point of `track`. */
  probes: (ComparedProbe | null)[];
};

/** One entry for each point of a track. */
type SectionIndices = readonly (number | null)[];

export type SectionResult = { hasOutage: boolean; latenciesMs: (number | null)[] };

function* indexTrack(track: readonly TrackPoint[], toleranceM: number): Steps<RouteIndex> {
  const routeIndex = createRouteIndex([], toleranceM);
  for (const path of listTrackPaths(track)) {
    // Each part starts at the last position of the one before it.
    yield* forEachBatchInSteps(path, ({ length }, startIndex) =>
      routeIndex.addPath(path.slice(Math.max(startIndex - 1, 0), startIndex + length)),
    );
  }
  return routeIndex;
}

function* indexRun(run: ComparedRun<RouteSurvey>, toleranceM: number): Steps<IndexedRun> {
  const track = yield* buildTrackInSteps(run.events);
  const routeIndex = yield* indexTrack(track, toleranceM);
  const endMs = filterEvents(run.events, 'speedSample').at(-1)?.elapsedMs ?? Infinity;
  const transferIndex = run.test.surveySummary.wasDataLimitReached
    ? yield* indexTrack(
        track.filter(({ sample }) => sample.elapsedMs <= endMs),
        toleranceM,
      )
    : routeIndex;
  return { ...run, track, routeIndex, transferIndex, probes: yield* listProbesInSteps(run) };
}

/** Returns the section of `routeIndex` in which each point lies, or null for a point off it. */
function matchTrack({ track }: IndexedRun, routeIndex: RouteIndex): Steps<SectionIndices> {
  return mapInSteps(track, ({ position }) => {
    const waypoint = position && routeIndex.findWaypoint(position.coordinates);
    return waypoint && Math.floor(waypoint.index / WAYPOINTS_PER_TOLERANCE);
  });
}

function calculateMatchedRatio(matches: SectionIndices): number {
  return matches.filter((sectionIndex) => sectionIndex !== null).length / matches.length;
}

function* groupBySection(
  { probes }: IndexedRun,
  sectionIndices: SectionIndices,
): Steps<Map<number, SectionResult>> {
  const sections = new Map<number, SectionResult>();
  yield* forEachInSteps(sectionIndices, (sectionIndex, index) => {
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

function hasUnlocatedSample({ track }: IndexedRun): boolean {
  return track.some(({ position }) => position === null);
}

function isInScope(scope: SampleScope, hasPosition: boolean, isMatched: boolean): boolean {
  return isMatched || scope === 'all' || (scope === 'matchedOrUnlocated' && !hasPosition);
}

function* estimateOverlap(
  run: IndexedRun,
  matches: SectionIndices,
  otherRun: IndexedRun,
  scope: SampleScope,
): Steps<{ estimates: Estimates; sharedRatio: number }> {
  const isIncluded = (_: unknown, index: number): boolean =>
    isInScope(scope, run.track[index]?.position !== null, matches[index] !== null);
  yield;
  const samples = run.track.filter(isIncluded).map(({ sample }) => sample);
  yield;
  const results = yield* mapInSteps(run.events.filter(isDriveResult), (storedEvent) => {
    const event = locateEvent(run.track, storedEvent);
    const isMatched = hasCoordinates(event) && otherRun.transferIndex.findWaypoint(event) !== null;
    return isInScope(scope, hasCoordinates(event), isMatched) ? [event] : [];
  });
  yield;
  const transfers = estimateSurveyTransfers({
    test: run.test,
    events: [...samples, ...results.flat()],
  });
  yield;
  const probes = run.probes.filter(isIncluded).filter((probe) => probe !== null);
  yield;
  return {
    estimates: { ...(yield* estimateProbesInSteps(probes)), ...transfers },
    sharedRatio: samples.length / run.track.length,
  };
}

/**
 * A tunnel or garage takes the fix and the connection together, so samples without a position count.
 * They may lie outside the overlap, so the matched samples or the whole runs must confirm the outcome.
 */
function* findConfirmedComparison(
  compareScope: (scope: SampleScope) => Steps<ScopedComparison>,
): Steps<ScopedComparison & Pick<RouteOverlap, 'isAmbiguous'>> {
  const comparison = yield* compareScope('matchedOrUnlocated');
  const matched = yield* compareScope('matched');
  const isConfirmed =
    matched.outcome === comparison.outcome ||
    (yield* compareScope('all')).outcome === comparison.outcome;
  if (isConfirmed) return { ...comparison, isAmbiguous: false };

  const metrics = matched.metrics.map((metric) =>
    metric.change === 'better' ? { ...metric, change: 'same' as const } : metric,
  );
  return { ...matched, outcome: 'inconclusive', metrics, evidence: [], isAmbiguous: true };
}

/** Compares the sections that both runs cover. Returns null when they share too little. */
export function* compareRoutesInSteps(
  beforeRun: ComparedRun<RouteSurvey>,
  afterRun: ComparedRun<RouteSurvey>,
): Steps<(EstimateComparison & { overlap: RouteOverlap }) | null> {
  const toleranceM = Math.max(
    getMatchToleranceM(beforeRun.test),
    getMatchToleranceM(afterRun.test),
  );
  const before = yield* indexRun(beforeRun, toleranceM);
  const after = yield* indexRun(afterRun, toleranceM);
  const beforeMatches = yield* matchTrack(before, after.routeIndex);
  const afterMatches = yield* matchTrack(after, before.routeIndex);
  const minMatchedRatio = Math.min(
    calculateMatchedRatio(beforeMatches),
    calculateMatchedRatio(afterMatches),
  );
  const beforeSections = yield* groupBySection(before, beforeMatches);
  const hasOverlap =
    beforeSections.size >= MIN_SHARED_SECTION_COUNT || minMatchedRatio >= MIN_SHARED_RATIO;
  if (!hasOverlap) return null;

  // Both runs are grouped by the sections of the later route.
  const ownMatches = yield* matchTrack(after, after.routeIndex);
  const ownSectionIndices = ownMatches.map((sectionIndex, index) =>
    afterMatches[index] === null ? null : sectionIndex,
  );
  const changes = new Map<number | null, Change>();
  const afterSections = yield* groupBySection(after, ownSectionIndices);
  yield* forEachInSteps([...afterSections], ([sectionIndex, afterSection]) => {
    const beforeSection = beforeSections.get(sectionIndex);
    if (beforeSection) changes.set(sectionIndex, compareSection(beforeSection, afterSection));
  });

  const track = yield* mapInSteps(after.track, ({ sample, position }, index) => ({
    sample,
    position,
    change: changes.get(ownSectionIndices[index] ?? null) ?? null,
  }));

  function* compareScope(scope: SampleScope): Steps<ScopedComparison> {
    const first = yield* estimateOverlap(before, beforeMatches, after, scope);
    const second = yield* estimateOverlap(after, afterMatches, before, scope);
    return {
      ...compareEstimates(first.estimates, second.estimates),
      sharedRatios: { before: first.sharedRatio, after: second.sharedRatio },
    };
  }

  const { sharedRatios, isAmbiguous, ...comparison } = [before, after].some(hasUnlocatedSample)
    ? yield* findConfirmedComparison(compareScope)
    : { ...(yield* compareScope('matched')), isAmbiguous: false };
  return {
    ...comparison,
    overlap: { track, distancesM: sumDistancesM(track), sharedRatios, isAmbiguous },
  };
}

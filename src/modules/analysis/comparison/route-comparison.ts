import { calculateReplyMedianMs, gradeLatency } from '@/modules/grading/grade';
import { isDriveResult, locateEvent } from '@/modules/location/located-events';
import {
  createRouteIndex,
  getMatchToleranceM,
  type RouteIndex,
  WAYPOINTS_PER_TOLERANCE,
} from '@/modules/location/route-matching';
import { buildTrack, type TrackPoint } from '@/modules/location/track';
import { hasCoordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import { filterEvents } from '@/modules/model/test-event';
import type { RouteSurvey } from '@/modules/model/test-record';

import {
  type Change,
  compareEstimates,
  type EstimateComparison,
  type Estimates,
} from './comparison-rule';
import { type ComparedProbe, estimateProbes } from './estimates';
import { type ComparedRun, createProbeSelector, estimateSurveyTransfers } from './run-estimates';

/** Routes that only cross share up to three sections. Short routes overlap by ratio instead. */
const MIN_SHARED_SECTION_COUNT = 4;
const MIN_SHARED_RATIO = 0.5;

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
  selectProbes: ReturnType<typeof createProbeSelector>;
};

function indexRun(run: ComparedRun<RouteSurvey>, toleranceM: number): IndexedRun {
  const track = buildTrack(run.events);
  const routeIndex = createRouteIndex([track], toleranceM);
  const endMs = filterEvents(run.events, 'speedSample').at(-1)?.elapsedMs ?? Infinity;
  const transferIndex = run.test.surveySummary.wasDataLimitReached
    ? createRouteIndex([track.filter(({ sample }) => sample.elapsedMs <= endMs)], toleranceM)
    : routeIndex;
  return { ...run, track, routeIndex, transferIndex, selectProbes: createProbeSelector(run) };
}

/** Returns the samples that lie on `routeIndex`, each with the index of its section there. */
function matchSamples({ track }: IndexedRun, routeIndex: RouteIndex): Map<Sample, number> {
  const sectionIndices = new Map<Sample, number>();
  for (const { sample, position } of track) {
    const waypoint = position && routeIndex.findWaypoint(position.coordinates);
    if (waypoint) sectionIndices.set(sample, Math.floor(waypoint.index / WAYPOINTS_PER_TOLERANCE));
  }
  return sectionIndices;
}

function groupBySection(sectionIndices: Map<Sample, number>): Map<number, Sample[]> {
  const sections = new Map<number, Sample[]>();
  sectionIndices.forEach((sectionIndex, sample) => {
    const samples = sections.get(sectionIndex) ?? [];
    samples.push(sample);
    sections.set(sectionIndex, samples);
  });
  return sections;
}

/** Colors the map in the rule's order, connection and then delay. It has no part in the outcome. */
function compareSection(before: ComparedProbe[], after: ComparedProbe[]): Change {
  const [hadOutage, hasOutage] = [before, after].map((probes) =>
    probes.some(({ isInOutage }) => isInOutage),
  );
  if (hadOutage !== hasOutage) return hasOutage ? 'worse' : 'better';

  const beforeMs = calculateReplyMedianMs(before.map(({ latencyMs }) => latencyMs));
  const afterMs = calculateReplyMedianMs(after.map(({ latencyMs }) => latencyMs));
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

function estimateOverlap(run: IndexedRun, samples: Sample[], otherRun: IndexedRun): Estimates {
  const results = run.events
    .filter(isDriveResult)
    .map((event) => locateEvent(run.track, event))
    .filter((event) => hasCoordinates(event) && otherRun.transferIndex.findWaypoint(event));
  return {
    ...estimateProbes(run.selectProbes(samples)),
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
  const beforeMatches = matchSamples(before, after.routeIndex);
  const afterMatches = matchSamples(after, before.routeIndex);
  const sharedRatios = {
    before: beforeMatches.size / before.track.length,
    after: afterMatches.size / after.track.length,
  };
  const beforeSections = groupBySection(beforeMatches);
  const hasOverlap =
    beforeSections.size >= MIN_SHARED_SECTION_COUNT ||
    Math.min(sharedRatios.before, sharedRatios.after) >= MIN_SHARED_RATIO;
  if (!hasOverlap) return null;

  const changes = new Map<Sample, Change>();
  groupBySection(matchSamples(after, after.routeIndex)).forEach((samples, sectionIndex) => {
    const sharedSamples = samples.filter((sample) => afterMatches.has(sample));
    const beforeProbes = before.selectProbes(beforeSections.get(sectionIndex) ?? []);
    const afterProbes = after.selectProbes(sharedSamples);
    if (beforeProbes.length === 0 || afterProbes.length === 0) return;
    const change = compareSection(beforeProbes, afterProbes);
    for (const sample of sharedSamples) changes.set(sample, change);
  });

  const track = after.track.map((point) => ({
    ...point,
    change: changes.get(point.sample) ?? null,
  }));
  return {
    ...compareEstimates(
      estimateOverlap(before, [...beforeMatches.keys()], after),
      estimateOverlap(after, [...afterMatches.keys()], before),
    ),
    overlap: { track, distancesM: sumDistancesM(track), sharedRatios },
  };
}

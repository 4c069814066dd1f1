import { completeSteps, forEachInSteps, type Steps } from '@/lib/utils/steps';
import type { Coordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';

import { interpolateCoordinates } from './distance';
import { createMovementFilter, hasSameCoordinates, type RouteFix } from './movement-filter';

export type TrackPosition = {
  /** The sample's own fix, or the estimate that replaces it. */
  coordinates: Coordinates;
  /** Where the route's line passes. It does not move with standing-still noise. */
  vertex: Coordinates;
  /** The survey's distance so far. */
  distanceM: number;
  /** Whether the position is interpolated by time between the fixes at the ends of a gap. */
  isEstimated: boolean;
  /** Whether the route does not connect to the previous position, as after a pause. */
  isStart: boolean;
};

/** `position` is null in a gap that lacks a fix at either end. */
export type TrackPoint = { sample: Sample; position: TrackPosition | null };

type TrackBuilder = {
  /** Takes a survey's events in stored order, at a constant amortized cost. */
  addEvent: (event: TestEvent) => void;
  /** Call after the last event. Adds the samples that were waiting for another fix. */
  flushSamples: () => void;
  /**
   * One point for each sample up to the last fix on the route. Points are appended, except that
   * those of a start which proves wrong are replaced.
   */
  points: readonly TrackPoint[];
};

function createFixPosition({ fix, vertex, distanceM }: RouteFix, isStart: boolean): TrackPosition {
  return { coordinates: fix.coordinates, vertex, distanceM, isEstimated: false, isStart };
}

function estimatePosition(from: RouteFix, to: RouteFix, { elapsedMs }: Sample): TrackPosition {
  const fraction = (elapsedMs - from.fix.elapsedMs) / (to.fix.elapsedMs - from.fix.elapsedMs || 1);
  return {
    coordinates: interpolateCoordinates(from.fix.coordinates, to.fix.coordinates, fraction),
    vertex: interpolateCoordinates(from.vertex, to.vertex, fraction),
    distanceM: from.distanceM + (to.distanceM - from.distanceM) * fraction,
    isEstimated: true,
    isStart: false,
  };
}

/** Positions the samples between two consecutive fixes of the route. */
function locateSamples(samples: readonly Sample[], from?: RouteFix, to?: RouteFix): TrackPoint[] {
  if (from === undefined) return samples.map((sample) => ({ sample, position: null }));

  const isRepeated = (sample: Sample): boolean => hasSameCoordinates(sample, from.fix.coordinates);
  const isClosedGap = to !== undefined && !to.isStart && !samples.every(isRepeated);
  return samples.map((sample) => {
    if (isClosedGap) return { sample, position: estimatePosition(from, to, sample) };
    return { sample, position: isRepeated(sample) ? createFixPosition(from, false) : null };
  });
}

export function createTrackBuilder(): TrackBuilder {
  const { addSample, breakRoute, routeFixes } = createMovementFilter();
  const samples: Sample[] = [];
  const points: TrackPoint[] = [];
  const appliedFixes: RouteFix[] = [];

  function addPendingSamples(nextFix?: RouteFix): void {
    const endIndex = nextFix?.fix.sampleIndex ?? samples.length;
    if (endIndex <= points.length) return;
    const pendingSamples = samples.slice(points.length, endIndex);
    const previousFix = appliedFixes.at(-1);
    for (const point of locateSamples(pendingSamples, previousFix, nextFix)) points.push(point);
  }

  function applyFix(routeFix: RouteFix): void {
    addPendingSamples(routeFix);
    const sample = samples[routeFix.fix.sampleIndex];
    if (sample) points.push({ sample, position: createFixPosition(routeFix, routeFix.isStart) });
    appliedFixes.push(routeFix);
  }

  function revertRemovedFixes(): void {
    while (appliedFixes.at(-1) !== routeFixes[appliedFixes.length - 1]) {
      appliedFixes.pop();
      points.length = (appliedFixes.at(-1)?.fix.sampleIndex ?? -1) + 1;
    }
  }

  return {
    addEvent: (event) => {
      if (event.kind === 'pause') {
        breakRoute();
        addPendingSamples();
      } else if (event.kind === 'sample') {
        samples.push(event);
        addSample(event);
        revertRemovedFixes();
        routeFixes.slice(appliedFixes.length).forEach(applyFix);
      }
    },
    flushSamples: () => addPendingSamples(),
    points,
  };
}

/** Returns one point for each sample of a finished survey, in order. */
export function* buildTrackInSteps(events: readonly TestEvent[]): Steps<readonly TrackPoint[]> {
  const builder = createTrackBuilder();
  yield* forEachInSteps(events, builder.addEvent);
  builder.flushSamples();
  return builder.points;
}

export function buildTrack(events: readonly TestEvent[]): readonly TrackPoint[] {
  return completeSteps(buildTrackInSteps(events));
}

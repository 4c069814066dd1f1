import { type Coordinates, hasCoordinates, type Position } from '@/modules/model/position';
import type { SurveyType } from '@/modules/model/test-record';

import { calculateDistanceM } from './distance';
import { createJumpDetector, type TimedFix } from './jump-detector';
import { createRoutePoint, type RoutePoint } from './route-point';

/** A fix with a larger accuracy radius is kept, and drawn hollow. */
const MAX_PRECISE_ACCURACY_M = 50;

/** Receivers understate their noise below this radius. It also replaces a missing radius. */
const MIN_ACCURACY_M = 4;

/**
 * What one sample adds to the route. `coordinates` is where the sample belongs on the route.
 *
 * - `start`: the first point, or one that does not connect to the previous point.
 * - `moved`: a point `distanceM` from the previous point.
 * - `stationary`: noise around the previous point, whose coordinates it repeats.
 * - `outlier`: an impossible jump.
 * - `noFix`: the sample has no position.
 */
export type RouteStep =
  | { kind: 'start' | 'moved' | 'stationary'; coordinates: Coordinates; distanceM: number }
  | { kind: 'outlier' | 'noFix'; coordinates: null; distanceM: 0 };

type MovementFilter = {
  /** Takes every sample of a survey in order, gradable or not, at a constant cost. */
  addSample: (sample: Position & { elapsedMs: number }) => RouteStep;
  /** Call at each pause event. The next point is a `start`, so paused distance is not counted. */
  breakRoute: () => void;
};

const NO_FIX_STEP: RouteStep = { kind: 'noFix', coordinates: null, distanceM: 0 };
const OUTLIER_STEP: RouteStep = { kind: 'outlier', coordinates: null, distanceM: 0 };

export function hasPreciseAccuracy({ accuracyM }: Pick<Position, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) <= MAX_PRECISE_ACCURACY_M;
}

export function createMovementFilter(surveyType: SurveyType): MovementFilter {
  let jumpDetector = createJumpDetector(surveyType);
  let lastPoint: RoutePoint | null = null;

  function addPoint(kind: 'start' | 'moved', fix: TimedFix, distanceM: number): RouteStep {
    lastPoint = createRoutePoint(fix);
    return { kind, coordinates: fix.coordinates, distanceM };
  }

  function addPlausibleFix(fix: TimedFix, previousPoint: RoutePoint): RouteStep {
    if (!previousPoint.isWithinNoise(fix)) {
      return addPoint('moved', fix, calculateDistanceM(previousPoint.coordinates, fix.coordinates));
    }

    const isCorrection =
      previousPoint.accuracyM > MAX_PRECISE_ACCURACY_M &&
      fix.accuracyM < previousPoint.accuracyM / 2;
    if (isCorrection) return addPoint('start', fix, 0);

    previousPoint.addStationaryFix(fix);
    return { kind: 'stationary', coordinates: previousPoint.coordinates, distanceM: 0 };
  }

  return {
    addSample: (sample) => {
      if (!hasCoordinates(sample)) return NO_FIX_STEP;

      const fix = {
        coordinates: { lat: sample.lat, lon: sample.lon },
        accuracyM: Math.max(sample.accuracyM ?? 0, MIN_ACCURACY_M),
        elapsedMs: sample.elapsedMs,
      };
      const plausibility = jumpDetector.classifyFix(fix);
      if (plausibility === 'outlier') return OUTLIER_STEP;
      if (plausibility === 'relocated' || lastPoint === null) return addPoint('start', fix, 0);
      return addPlausibleFix(fix, lastPoint);
    },

    breakRoute: () => {
      jumpDetector = createJumpDetector(surveyType);
      lastPoint = null;
    },
  };
}

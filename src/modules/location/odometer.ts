import type { Coordinates } from '@/modules/model/position';

import { calculateDistanceM, interpolateCoordinates } from './distance';
import { createPositionSmoother } from './position-smoother';
import { hasPreciseAccuracy, type TimedFix } from './timed-fix';

/** A step's length in accuracy radii. Short steps follow corners, and long ones span noise. */
const MIN_STEP_RADII = 1;
const MAX_STEP_RADII = 3;

/** Fixes within this many accuracy radii of the mean position are treated as noise. */
const RESTING_THRESHOLD_RADII = 3.5;

/** For each fix. Without this limit, the mean position would follow a phone that walks away. */
const MAX_CENTROID_SHIFT_M = 0.5;

/** A phone that is slower than this to leave a vertex is at rest. */
const MIN_WALKING_SPEED_MPS = 0.5;

/** Fixes that advance this smoothly at walking speed end the stationary state early. */
const MIN_LINE_FIX_COUNT = 5;
const MIN_LINE_SMOOTHNESS = 0.98;

/** `vertex` is the last fix at which the phone had moved, and `distanceM` the distance up to it. */
export type OdometerReading = { vertex: Coordinates; distanceM: number };

export type Odometer = {
  addFix: (fix: TimedFix) => OdometerReading;
  /** The distance since the last vertex, or 0 at rest. It completes a route that ends in motion. */
  getRemainderM: () => number;
};

/** Measures a sequence of plausible fixes in steps that are too long to be noise. */
export function createOdometer(firstFix: TimedFix): Odometer {
  const smoothPosition = createPositionSmoother(firstFix.coordinates);
  let vertexFix = firstFix;
  let vertexPosition = firstFix.coordinates;
  let position = firstFix.coordinates;
  let centroid = firstFix.coordinates;
  // Both cover the fixes from the vertex on.
  let fixCount = 0;
  let accuracySumM = 0;
  let distanceM = 0;
  let isAtRest = true;

  function addVertex(fix: TimedFix, stepM: number): void {
    distanceM += stepM;
    vertexFix = fix;
    vertexPosition = position;
    centroid = position;
    fixCount = 1;
    accuracySumM = fix.accuracyM;
    isAtRest = stepM === 0;
  }

  function addToCentroid(): void {
    const maxFraction = MAX_CENTROID_SHIFT_M / calculateDistanceM(centroid, position);
    centroid = interpolateCoordinates(centroid, position, Math.min(1 / fixCount, maxFraction));
  }

  return {
    addFix: (fix) => {
      const smoothed = smoothPosition(fix);
      position = smoothed.position;
      const stepM = calculateDistanceM(vertexPosition, position);
      fixCount += 1;
      accuracySumM += fix.accuracyM;
      const radiusM = Math.max(vertexFix.accuracyM, fix.accuracyM, accuracySumM / fixCount);
      const thresholdM =
        (MAX_STEP_RADII - (MAX_STEP_RADII - MIN_STEP_RADII) * smoothed.smoothness) * radiusM;
      const durationS = (fix.elapsedMs - vertexFix.elapsedMs) / 1000;
      const minWalkingDistanceM = durationS * MIN_WALKING_SPEED_MPS;
      const isStraightLine =
        fixCount >= MIN_LINE_FIX_COUNT && smoothed.smoothness > MIN_LINE_SMOOTHNESS;
      if (isStraightLine && stepM > minWalkingDistanceM + radiusM) isAtRest = false;
      else if (minWalkingDistanceM > thresholdM) isAtRest = true;

      const isCorrection =
        !hasPreciseAccuracy(vertexFix) && fix.accuracyM < vertexFix.accuracyM / 2;
      const hasMoved =
        stepM > thresholdM &&
        (!isAtRest || calculateDistanceM(centroid, position) > RESTING_THRESHOLD_RADII * radiusM);
      if (hasMoved) addVertex(fix, stepM);
      else if (isCorrection) addVertex(fix, 0);
      else addToCentroid();
      return { vertex: vertexFix.coordinates, distanceM };
    },

    getRemainderM: () => (isAtRest ? 0 : calculateDistanceM(vertexPosition, position)),
  };
}

import type { Coordinates } from '@/modules/model/position';

import { calculateDistanceM, interpolateCoordinates } from './distance';
import type { TimedFix } from './timed-fix';

/** The weight that earlier fixes keep at each new one, so that about the last 20 s count. */
const DECAY_FACTOR = 0.9;

/** Two steps of pure noise span half of their summed length, and two in a line span all of it. */
const NOISE_SPAN_RATIO = 0.5;

/** The weight of a new fix when the fixes only scatter. */
const MIN_GAIN = 0.25;

/** In accuracy radii. A larger difference is movement, not noise. */
const MAX_LAG_RADII = 2;

/** `smoothness` is 1 for fixes that advance in a line, and 0 for fixes that only scatter. */
type SmoothedPosition = { position: Coordinates; smoothness: number };

/** Returns a function that takes each fix in order, and averages fixes as far as they zigzag. */
export function createPositionSmoother(start: Coordinates): (fix: TimedFix) => SmoothedPosition {
  let [secondLastFix, lastFix, position] = [start, start, start];
  let lastStepM = 0;
  let spanSumM = 0;
  let lengthSumM = 0;

  return ({ coordinates, accuracyM }) => {
    const stepM = calculateDistanceM(lastFix, coordinates);
    spanSumM = DECAY_FACTOR * spanSumM + calculateDistanceM(secondLastFix, coordinates);
    lengthSumM = DECAY_FACTOR * lengthSumM + lastStepM + stepM;
    secondLastFix = lastFix;
    lastFix = coordinates;
    lastStepM = stepM;

    const spanRatio = lengthSumM === 0 ? 1 : spanSumM / lengthSumM;
    const smoothness = Math.max((spanRatio - NOISE_SPAN_RATIO) / (1 - NOISE_SPAN_RATIO), 0) ** 2;
    const lagGain = 1 - (MAX_LAG_RADII * accuracyM) / calculateDistanceM(position, coordinates);
    position = interpolateCoordinates(
      position,
      coordinates,
      Math.max(smoothness, lagGain, MIN_GAIN),
    );
    return { position, smoothness };
  };
}

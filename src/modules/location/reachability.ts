// Whether a phone can have travelled between two fixes. The limits hold for every means of travel.
import { calculateDistanceM } from './distance';
import type { TimedFix } from './timed-fix';

/** About 400 km/h, which covers a high-speed train. */
const MAX_SPEED_MPS = 110;
const MAX_ACCELERATION_MPS2 = 2;

/** A fix has the time of its sample, so a duration, and a speed derived from it, are inexact. */
const DURATION_TOLERANCE_S = 2;
const SPEED_TOLERANCE_FACTOR = 1.5;

/** An accuracy radius holds only 68% of fixes. */
const ACCURACY_TOLERANCE_FACTOR = 1.5;

function calculateMaxDurationS(from: TimedFix, to: TimedFix): number {
  return (to.elapsedMs - from.elapsedMs) / 1000 + DURATION_TOLERANCE_S;
}

function calculateMaxSpeedMps(from: TimedFix, to: TimedFix): number {
  const durationS = Math.max((to.elapsedMs - from.elapsedMs) / 1000, 1);
  return (
    (SPEED_TOLERANCE_FACTOR * calculateDistanceM(from.coordinates, to.coordinates)) / durationS
  );
}

export function isReachable(from: TimedFix, to: TimedFix, speedMps = MAX_SPEED_MPS): boolean {
  const rangeM =
    Math.min(speedMps, MAX_SPEED_MPS) * calculateMaxDurationS(from, to) +
    ACCURACY_TOLERANCE_FACTOR * (from.accuracyM + to.accuracyM);
  return calculateDistanceM(from.coordinates, to.coordinates) <= rangeM;
}

/** Whether `fix` is reachable by accelerating from the speed at the end of `sequence`. */
export function canExtendSequence(sequence: readonly TimedFix[], fix: TimedFix): boolean {
  const lastFix = sequence.at(-1);
  const previousFix = sequence[sequence.length - 2];
  if (lastFix === undefined) return true;
  if (previousFix === undefined) return isReachable(lastFix, fix);

  const meanSpeedGainMps = (MAX_ACCELERATION_MPS2 * calculateMaxDurationS(lastFix, fix)) / 2;
  return isReachable(lastFix, fix, calculateMaxSpeedMps(previousFix, lastFix) + meanSpeedGainMps);
}

/** The first fix of a sequence has no preceding speed, so it is checked against the next one. */
export function hasStaleFirstFix([first, second, third]: readonly TimedFix[]): boolean {
  if (first === undefined || second === undefined || third === undefined) return false;
  return !isReachable(first, second, calculateMaxSpeedMps(second, third));
}

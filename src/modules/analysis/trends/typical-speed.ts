import {
  type BoundedMedian,
  calculateBoundedMedian,
  UNBOUNDED_VALUE,
} from '@/lib/utils/statistics';
import { roundRatio, roundSpeedMbps } from '@/modules/format/display-precision';
import type { Measurement } from '@/modules/model/speed-result';

import type { TrendPoint } from './trend-points';

/** A statement about speed needs this many points, on this many days. */
export const MIN_POINT_COUNT = 5;
export const MIN_DAY_COUNT = 2;

const GOOD_MIN_CONTRACTED_RATIO = 0.8;
const FAIR_MIN_CONTRACTED_RATIO = 0.5;

export type TrendGrade = 'good' | 'fair' | 'poor';

/** In Mbit/s. Only `maxValue`, the most that lower bounds could make it, can count as slow. */
export type TypicalSpeed = BoundedMedian;

export function hasEnoughPoints(points: readonly TrendPoint[]): boolean {
  if (points.length < MIN_POINT_COUNT) return false;
  const dayIndexes = new Set<number>();
  for (const { dayIndex } of points) {
    dayIndexes.add(dayIndex);
    if (dayIndexes.size >= MIN_DAY_COUNT) return true;
  }
  return false;
}

/** `points` must not be empty. */
export function calculateTypicalSpeed(points: readonly TrendPoint[]): TypicalSpeed {
  return calculateBoundedMedian(points, ({ kind }) => kind === 'lowerBound');
}

/** Uses the speed as it is shown, so that the two figures agree. */
export function calculateContractedRatio(mbps: number, contractedMbps: number): number {
  return roundSpeedMbps(mbps) / contractedMbps;
}

function gradeSpeed(mbps: number, contractedMbps: number): TrendGrade {
  const ratio = roundRatio(calculateContractedRatio(mbps, contractedMbps));
  if (ratio >= GOOD_MIN_CONTRACTED_RATIO) return 'good';
  return ratio >= FAIR_MIN_CONTRACTED_RATIO ? 'fair' : 'poor';
}

/** Returns null without either speed, and for a lower bound that is not good. */
export function gradeMeasuredSpeed(
  { value, isLowerBound }: Measurement,
  contractedMbps: number | null,
): TrendGrade | null {
  if (value === null) return null;
  const maxValue = isLowerBound ? UNBOUNDED_VALUE : value;
  return gradeAgainstContract({ value, maxValue, isLowerBound }, contractedMbps);
}

/** Returns null without `contractedMbps`, and when only lower bounds keep `speed` from being good. */
export function gradeAgainstContract(
  speed: TypicalSpeed,
  contractedMbps: number | null,
): TrendGrade | null {
  if (contractedMbps === null) return null;
  const bestGrade = gradeSpeed(speed.maxValue, contractedMbps);
  const isUndecided = bestGrade === 'good' && gradeSpeed(speed.value, contractedMbps) !== 'good';
  return isUndecided ? null : bestGrade;
}

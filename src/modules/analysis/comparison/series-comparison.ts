import { maxSorted, mean, sum } from 'simple-statistics';

import type { Change } from './change';

/** Fewer values say too little about their own variation. */
const MIN_SERIES_LENGTH = 5;

/** Even a series that drifts from start to end shows two independent levels. */
const MIN_EFFECTIVE_COUNT = 2;

/** Student's t for a two-sided significance level of 1%, ordered by descending degrees of freedom. */
const CRITICAL_T_VALUES = [
  { degreesOfFreedom: 60, t: 2.66 },
  { degreesOfFreedom: 20, t: 2.85 },
  { degreesOfFreedom: 10, t: 3.17 },
  { degreesOfFreedom: 7, t: 3.5 },
  { degreesOfFreedom: 5, t: 4.03 },
  { degreesOfFreedom: 4, t: 4.6 },
  { degreesOfFreedom: 3, t: 5.84 },
  { degreesOfFreedom: 2, t: 9.92 },
];

/**
 * Networks err on one side, with delay spikes and throughput dips. The better half of a series is
 * steadier than the whole, and still reaches to its median.
 */
export const BETTER_HALF_RATIO = 0.5;

type LevelEstimate = { level: number; levelVariance: number; effectiveCount: number };

/** Returns how many independent values a series of correlated `deviations` is worth. */
function calculateEffectiveCount(deviations: readonly number[], squareSum: number): number {
  const count = deviations.length;
  if (squareSum === 0) return count;

  const lagProductSum = sum(deviations.map((value, index) => value * (deviations[index - 1] ?? 0)));
  // A short series underestimates its lag-1 autocorrelation by about (1 + 4r) / count.
  const measuredCorrelation = lagProductSum / squareSum;
  const correlation = Math.max(0, measuredCorrelation + (1 + 4 * measuredCorrelation) / count);
  return Math.max(MIN_EFFECTIVE_COUNT, (count * (1 - correlation)) / (1 + correlation));
}

/** The level is the trimmed mean. Its variance comes from the winsorized series. */
function estimateLevel(series: readonly number[], keptRatio: number): LevelEstimate {
  const keptValues = [...series]
    .sort((first, second) => first - second)
    .slice(0, Math.ceil(series.length * keptRatio));
  const maxValue = maxSorted(keptValues);
  const winsorizedSeries = series.map((value) => Math.min(value, maxValue));
  const winsorizedMean = mean(winsorizedSeries);
  const deviations = winsorizedSeries.map((value) => value - winsorizedMean);
  const squareSum = sum(deviations.map((deviation) => deviation ** 2));
  const effectiveCount = calculateEffectiveCount(deviations, squareSum);
  const valueVariance = (squareSum * series.length) / keptValues.length ** 2;

  return {
    level: mean(keptValues),
    levelVariance: valueVariance / (effectiveCount - 1),
    effectiveCount,
  };
}

function getCriticalT(degreesOfFreedom: number): number {
  return CRITICAL_T_VALUES.find((row) => row.degreesOfFreedom <= degreesOfFreedom)?.t ?? Infinity;
}

/**
 * Tests whether two time series, in which lower is better, differ by more than their own variation
 * explains. This is Yuen's t-test on the means of the lowest `keptRatio` of each. A series counts
 * by its effective length, because successive values are correlated. Returns null when a series is
 * too short to show its variation.
 */
export function compareSeries(
  beforeSeries: readonly number[],
  afterSeries: readonly number[],
  keptRatio = 1,
): Change | null {
  if (Math.min(beforeSeries.length, afterSeries.length) < MIN_SERIES_LENGTH) return null;

  const before = estimateLevel(beforeSeries, keptRatio);
  const after = estimateLevel(afterSeries, keptRatio);
  const standardError = Math.sqrt(before.levelVariance + after.levelVariance);
  const criticalT = getCriticalT(before.effectiveCount + after.effectiveCount - 2);
  if (Math.abs(after.level - before.level) <= criticalT * standardError) return 'same';
  return after.level < before.level ? 'better' : 'worse';
}

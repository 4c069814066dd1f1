import { mean, quantile } from 'simple-statistics';

/** Returns null for no values. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : mean(values);
}

/** `probability` is from 0 to 1. Interpolates between ranks; returns null for no values. */
export function calculateQuantile(values: readonly number[], probability: number): number | null {
  return values.length === 0 ? null : quantile(values, probability);
}

/** Returns null for no values. */
export function calculateMedian(values: readonly number[]): number | null {
  return calculateQuantile(values, 0.5);
}

/** A typed array sorts without calling a comparator, which is slow on Hermes. */
export function sortAscending(values: readonly number[]): number[] {
  return Array.from(new Float64Array(values).sort());
}

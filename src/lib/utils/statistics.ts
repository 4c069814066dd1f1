import { mean, median, quantile } from 'simple-statistics';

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

/** Finite, because a median interpolates. */
export const UNBOUNDED_VALUE = Number.MAX_SAFE_INTEGER;

/** `maxValue` is the highest median that the lower bounds among the values allow. */
export type BoundedMedian = { value: number; maxValue: number; isLowerBound: boolean };

/** `items` must not be empty. The result is a lower bound when higher lower bounds would raise it. */
export function calculateBoundedMedian<Item extends { value: number }>(
  items: readonly Item[],
  isLowerBound: (item: Item) => boolean,
): BoundedMedian {
  const value = median(items.map((item) => item.value));
  const maxValue = items.some(isLowerBound)
    ? median(items.map((item) => (isLowerBound(item) ? UNBOUNDED_VALUE : item.value)))
    : value;
  return { value, maxValue, isLowerBound: maxValue > value };
}

/** A typed array sorts without calling a comparator, which is slow on Hermes. */
export function sortAscending(values: readonly number[]): number[] {
  return Array.from(new Float64Array(values).sort());
}

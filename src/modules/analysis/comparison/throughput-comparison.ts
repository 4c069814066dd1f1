import { compareSpeeds, confirmChange, type MetricChange } from './change';
import { BETTER_HALF_RATIO, compareSeries } from './series-comparison';

/** A run's speed in one direction, and the series that it summarizes, which can be empty. */
export type Throughput = { mbps: number; isLowerBound: boolean; seriesMbps: readonly number[] };

/** Speed varies by factors. The negation makes lower better, as `compareSeries` requires. */
function listNegatedLogSpeeds({ seriesMbps }: Throughput): number[] {
  return seriesMbps.map((mbps) => -Math.log1p(mbps));
}

/** Whether the speeds differ by `minFactor`, with one of them beyond the other's whole series. */
function isLargeChange(slower: Throughput, faster: Throughput, minFactor: number): boolean {
  if (faster.mbps < slower.mbps * minFactor) return false;
  return (
    slower.seriesMbps.every((mbps) => mbps < faster.mbps) ||
    faster.seriesMbps.every((mbps) => mbps > slower.mbps)
  );
}

/**
 * A change by `largeChangeFactor` needs no t-test, which a short or stepped series cannot pass.
 * Returns null when a lower bound leaves the order of the speeds unknown.
 */
export function compareThroughputs(
  before: Throughput,
  after: Throughput,
  largeChangeFactor: number,
): MetricChange | null {
  const change = compareSpeeds(before.mbps, after.mbps);
  if (before.isLowerBound && change !== 'worse') return null;
  if (after.isLowerBound && change !== 'better') return null;

  const [slower, faster] = change === 'better' ? [before, after] : [after, before];
  if (isLargeChange(slower, faster, largeChangeFactor)) return change;

  const seriesChange = compareSeries(
    listNegatedLogSpeeds(before),
    listNegatedLogSpeeds(after),
    BETTER_HALF_RATIO,
  );
  return confirmChange(change, seriesChange);
}

import type { LatencyBucket } from '@/modules/grading/latency-series';

/** The share of the plot's height below the poor threshold. */
const LINEAR_HEIGHT_RATIO = 0.6;

/** Converts between a series and positions in its plot, measured from the top left. */
export type LatencyScale = {
  width: number;
  height: number;
  /** The distance between two buckets. */
  bucketWidth: number;
  /** The slowest reply when it sets the top of the plot, otherwise null. */
  topLatencyMs: number | null;
  getX: (bucketIndex: number) => number;
  getY: (latencyMs: number) => number;
  getBucketIndex: (x: number) => number;
};

type PlotSize = { width: number; height: number };

export function listPeakLatencies(buckets: readonly LatencyBucket[]): (number | null)[] {
  return buckets.map((bucket) => bucket.peakSample?.latencyMs ?? null);
}

export function findPeakLatency(buckets: readonly LatencyBucket[]): number | null {
  const latenciesMs = listPeakLatencies(buckets).filter((latencyMs) => latencyMs !== null);
  return latenciesMs.length === 0 ? null : Math.max(...latenciesMs);
}

/**
 * Only the range above `poorThresholdMs` is compressed to fit the peak. On a linear scale, one
 * reply of 2 s would flatten the good and fair ranges into a few points.
 */
export function createLatencyScale(
  buckets: readonly LatencyBucket[],
  poorThresholdMs: number,
  { width, height }: PlotSize,
): LatencyScale {
  const peakMs = findPeakLatency(buckets) ?? 0;
  const maxMs = Math.max(peakMs, poorThresholdMs / LINEAR_HEIGHT_RATIO);
  const lastIndex = buckets.length - 1;
  const bucketWidth = width / Math.max(lastIndex, 1);

  function getHeightRatio(latencyMs: number): number {
    if (latencyMs <= poorThresholdMs) return (latencyMs / poorThresholdMs) * LINEAR_HEIGHT_RATIO;
    const excessRatio = (latencyMs - poorThresholdMs) / (maxMs - poorThresholdMs);
    return LINEAR_HEIGHT_RATIO + excessRatio * (1 - LINEAR_HEIGHT_RATIO);
  }

  return {
    width,
    height,
    bucketWidth,
    topLatencyMs: peakMs === maxMs ? peakMs : null,
    getX: (bucketIndex) => bucketIndex * bucketWidth,
    getY: (latencyMs) => height * (1 - getHeightRatio(latencyMs)),
    getBucketIndex: (x) => Math.max(0, Math.min(lastIndex, Math.round(x / bucketWidth))),
  };
}

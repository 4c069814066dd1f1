import { max, mean } from 'simple-statistics';

import type { ThroughputPoint } from '@/modules/model/speed-result';

/** gifted-charts creates views for every point, and is reported to fail from 250 of them. */
const MAX_POINT_COUNT = 60;
const SECTION_COUNT = 3;
const ROUND_FACTORS = [1, 1.5, 2, 3, 4, 5, 6, 8];
const MIN_TICK_INTERVAL_MBPS = 0.04;

/** Returns 0 at the start of the transfer, then the mean of each group of `points` at its end. */
export function downsampleThroughput(points: readonly ThroughputPoint[]): ThroughputPoint[] {
  const groupSize = Math.ceil(points.length / MAX_POINT_COUNT);
  const meanPoints = [{ elapsedMs: 0, mbps: 0 }];
  for (let index = 0; index < points.length; index += groupSize) {
    const group = points.slice(index, index + groupSize);
    meanPoints.push({
      elapsedMs: max(group.map((point) => point.elapsedMs)),
      mbps: mean(group.map((point) => point.mbps)),
    });
  }
  return meanPoints;
}

/** Returns evenly spaced round values in ascending order. The last is at least `peakMbps`. */
export function calculateAxisTicks(peakMbps: number): number[] {
  const minIntervalMbps = Math.max(peakMbps / SECTION_COUNT, MIN_TICK_INTERVAL_MBPS);
  const magnitude = 10 ** Math.floor(Math.log10(minIntervalMbps));
  const factor = ROUND_FACTORS.find((value) => value * magnitude >= minIntervalMbps) ?? 10;
  return Array.from({ length: SECTION_COUNT }, (_, index) => (index + 1) * factor * magnitude);
}

import type { ThroughputSeries, TransferDirection } from '@/modules/model/speed-result';

import { type ByteSample, calculateByteCount, calculateMbps } from './throughput';
import { POINTS_PER_LIVE_WINDOW } from './transfer-monitor';

/** A point is the mean of the second before it. A download's points overlap; the server's do not. */
const POINTS_PER_INTERVAL: Record<TransferDirection, number> = {
  download: POINTS_PER_LIVE_WINDOW,
  upload: 1,
};
const START_SAMPLE: ByteSample = { elapsedMs: 0, byteCount: 0 };

export type TransferInterval = { startMs: number; endMs: number; byteCount: number; mbps: number };

/** Splits a transfer into consecutive intervals of about a second, as iperf3 prints them. */
export function listTransferIntervals({ direction, points }: ThroughputSeries): TransferInterval[] {
  const pointsPerInterval = POINTS_PER_INTERVAL[direction];
  const samples: ByteSample[] = [];
  for (const { elapsedMs, mbps } of points) {
    const windowStart = samples.at(-pointsPerInterval) ?? START_SAMPLE;
    const windowByteCount = calculateByteCount(mbps, elapsedMs - windowStart.elapsedMs);
    samples.push({ elapsedMs, byteCount: windowStart.byteCount + windowByteCount });
  }

  const endSamples = samples.filter(
    (_, index) => (index + 1) % pointsPerInterval === 0 || index === samples.length - 1,
  );
  return endSamples.map((end, index) => {
    const start = endSamples[index - 1] ?? START_SAMPLE;
    // The points' times are rounded, which can make an idle last interval slightly negative.
    const byteCount = Math.max(0, end.byteCount - start.byteCount);
    const mbps = calculateMbps(byteCount, end.elapsedMs - start.elapsedMs);
    return { startMs: start.elapsedMs, endMs: end.elapsedMs, byteCount, mbps };
  });
}

import type { ThroughputPoint } from '@/modules/model/speed-result';
import type { ServerInterval, ServerResults } from '@/modules/network/iperf3/server-results';

/** The server's last interval can be shorter than this, which makes its rate unreliable. */
const MIN_INTERVAL_MS = 400;

/** The bytes transferred from the start of a test until `elapsedMs`. */
export type ByteSample = { elapsedMs: number; byteCount: number };

export function calculateMbps(byteCount: number, durationMs: number): number {
  return (byteCount * 8) / (durationMs * 1000);
}

export function calculateByteCount(mbps: number, durationMs: number): number {
  return (mbps * durationMs * 1000) / 8;
}

export function calculateMbpsBetween(start: ByteSample, end: ByteSample): number {
  return calculateMbps(end.byteCount - start.byteCount, end.elapsedMs - start.elapsedMs);
}

/** The speed that the server received in each interval of an upload. */
export function convertIntervalsToPoints(intervals: readonly ServerInterval[]): ThroughputPoint[] {
  const points: ThroughputPoint[] = [];
  let previousEndMs = 0;
  for (const { endMs, byteCount } of intervals) {
    const elapsedMs = Math.round(endMs);
    const intervalMs = elapsedMs - previousEndMs;
    if (intervalMs >= MIN_INTERVAL_MS) {
      points.push({ elapsedMs, mbps: calculateMbps(byteCount, intervalMs) });
    }
    previousEndMs = elapsedMs;
  }
  return points;
}

/**
 * What the server had received at the end of each interval of an upload. Its clock starts a round
 * trip before data can arrive; leaving that out never makes its time shorter than `sendingMs`.
 */
export function convertResultsToSamples(
  results: ServerResults,
  { sendingMs, rttMs }: { sendingMs: number; rttMs: number },
): ByteSample[] {
  const total = { elapsedMs: results.durationMs ?? sendingMs, byteCount: results.byteCount };
  const originMs = Math.max(0, Math.min(rttMs, total.elapsedMs - sendingMs));
  const samples: ByteSample[] = [{ elapsedMs: originMs, byteCount: 0 }];
  let byteCount = 0;
  for (const interval of results.intervals) {
    // The server's log has three significant digits, and only `total` is exact.
    byteCount = Math.min(byteCount + interval.byteCount, total.byteCount);
    if (interval.endMs > originMs && interval.endMs < total.elapsedMs) {
      samples.push({ elapsedMs: interval.endMs, byteCount });
    }
  }
  return [...samples, total];
}

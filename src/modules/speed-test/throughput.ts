import type { ServerInterval } from '@/modules/iperf3/server-results';
import type { ThroughputPoint } from '@/modules/model/speed-result';

/** How long after the ramp-up a download's window may start, as a share of the ramp-up. */
const START_RANGE_RATIO = { min: 0.25, max: 0.75 };

/** Servers end a test with a fragment of an interval, whose rate is mostly noise. */
const MIN_INTERVAL_MS = 400;
const INTERVAL_END_TOLERANCE_MS = 50;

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

/** The start of a TCP transfer that a result leaves out. A server can omit only whole seconds. */
export function getRampUpMs(durationMs: number): number {
  return durationMs < 5000 ? 1000 : 2000;
}

/**
 * The mean rate from the end of the ramp-up until `durationMs`, so an outage lowers it in full.
 *
 * TCP withholds everything behind a lost packet until the retransmission arrives. A window that
 * starts at such a moment counts earlier bytes, and one that ends at such a moment misses some. The
 * window therefore starts at the sample shortly after the ramp-up that gives the lowest rate, and
 * ends at the sample from `durationMs` on that gives the highest.
 */
export function estimateDownloadMbps(samples: readonly ByteSample[], durationMs: number): number {
  const rampUpMs = getRampUpMs(durationMs);
  const ends = samples.filter(({ elapsedMs }) => elapsedMs >= durationMs);

  // Samples continue through the exchange of results, which takes about as long as a retransmission.
  const exchangeMs = Math.max(...ends.map(({ elapsedMs }) => elapsedMs)) - durationMs;
  const startRangeMs = Math.min(
    Math.max(exchangeMs, rampUpMs * START_RANGE_RATIO.min),
    rampUpMs * START_RANGE_RATIO.max,
  );
  const earlySamples = samples.filter(({ elapsedMs }) => elapsedMs <= rampUpMs + startRangeMs);
  const settledSamples = earlySamples.filter(({ elapsedMs }) => elapsedMs >= rampUpMs);
  // A blocked JavaScript thread can leave no sample in the preferred range.
  const starts = settledSamples.length > 0 ? settledSamples : earlySamples.slice(-1);

  return Math.min(
    ...starts.map((start) => Math.max(...ends.map((end) => calculateMbpsBetween(start, end)))),
  );
}

/** The speed that the server received in each interval of an upload. */
export function convertIntervalsToPoints(
  intervals: readonly ServerInterval[],
  omittedMs: number,
): ThroughputPoint[] {
  const points: ThroughputPoint[] = [];
  let previousEndMs = 0;
  for (const { endMs, byteCount, isOmitted } of intervals) {
    const originMs = isOmitted ? 0 : omittedMs;
    const elapsedMs = Math.round(originMs + endMs);
    const intervalMs = elapsedMs - Math.max(previousEndMs, originMs);
    if (intervalMs >= MIN_INTERVAL_MS) {
      points.push({ elapsedMs, mbps: calculateMbps(byteCount, intervalMs) });
    }
    previousEndMs = elapsedMs;
  }
  return points;
}

/** The bytes that `points` add up to at each of their ends, counted from `startMs`. */
function accumulatePoints(points: readonly ThroughputPoint[], startMs: number): ByteSample[] {
  const samples: ByteSample[] = [];
  let byteCount = 0;
  let previousEndMs = startMs;
  for (const { elapsedMs, mbps } of points) {
    byteCount += calculateByteCount(mbps, elapsedMs - previousEndMs);
    previousEndMs = elapsedMs;
    samples.push({ elapsedMs: elapsedMs - startMs, byteCount });
  }
  return samples;
}

/**
 * The server's mean rate after the ramp-up, with the same care for retransmissions as a download.
 * `total` covers that time and the draining of the link's queue after `durationMs`.
 *
 * The first interval counts for no more than the fastest of the others in `points`, and the window
 * ends at the interval from `durationMs` on that gives the highest rate.
 */
export function estimateUploadMbps(
  total: ByteSample,
  points: readonly ThroughputPoint[],
  durationMs: number,
): number {
  const rampUpMs = getRampUpMs(durationMs);
  const countedPoints = points.filter(({ elapsedMs }) => elapsedMs >= rampUpMs + MIN_INTERVAL_MS);
  const [first, second] = countedPoints;
  if (first === undefined || second === undefined) {
    return calculateMbps(total.byteCount, total.elapsedMs);
  }

  const otherRatesMbps = points.filter((point) => point !== first).map(({ mbps }) => mbps);
  const excessMbps = Math.max(0, first.mbps - Math.max(...otherRatesMbps));
  const excessByteCount = calculateByteCount(excessMbps, first.elapsedMs - rampUpMs);
  const intervalEnds = accumulatePoints(countedPoints, rampUpMs).filter(
    ({ elapsedMs }) => rampUpMs + elapsedMs >= durationMs - INTERVAL_END_TOLERANCE_MS,
  );
  const ratesMbps = [...intervalEnds, total].map(({ byteCount, elapsedMs }) =>
    calculateMbps(byteCount - excessByteCount, elapsedMs),
  );
  return Math.max(0, ...ratesMbps);
}

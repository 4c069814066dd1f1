import { median } from 'simple-statistics';

import { calculateSlowStartMs, INITIAL_WINDOW_BYTES, type TcpTransfer } from './tcp-rate';
import {
  type ByteSample,
  calculateByteCount,
  calculateMbps,
  calculateMbpsBetween,
} from './throughput';

/** Covers a traffic shaper's initial burst. */
const MIN_RAMP_UP_MS = 100;
const RAMP_UP_MARGIN_RTT_COUNT = 2;
const MIN_WINDOW_MS = 600;
const MIN_WINDOW_RTT_COUNT = 10;
const SAMPLES_PER_INTERVAL = 3;
const MAX_MEDIAN_DEVIATION_RATIO = 0.02;
const LATEST_INTERVAL_COUNT = 3;
const MAX_LATEST_DEVIATION_RATIO = 0.05;

/** How far a stable link's byte count can be ahead of its mean rate, as time at that rate. */
const MAX_LEAD_MS = 25;

/** A pending retransmission lowers one of the server's counts by up to this share. */
const MAX_UPLOAD_DEVIATION_RATIO = 0.15;

/** The error of an intermediate count: the server's rounding, and a larger share of slow start. */
const INTERMEDIATE_ERROR_RATIO = 0.02;

/** False for an `expected` of 0, so that a stalled transfer is never stable. */
function isWithinRatio(value: number, expected: number, ratio: number): boolean {
  return Math.abs(value - expected) < expected * ratio;
}

/** The rates of overlapping intervals of SAMPLES_PER_INTERVAL samples, oldest first. */
function listIntervalRatesMbps(samples: readonly ByteSample[]): number[] {
  return samples.flatMap((start, index) => {
    const end = samples[index + SAMPLES_PER_INTERVAL];
    return end === undefined ? [] : calculateMbpsBetween(start, end);
  });
}

function listSamplesAfterRampUp(transfer: TcpTransfer): ByteSample[] {
  const { samples, rttMs } = transfer;
  const slowStartMs = calculateSlowStartMs(transfer, listIntervalRatesMbps(samples).at(-1) ?? 0);
  const rampUpMs = Math.max(MIN_RAMP_UP_MS, slowStartMs + RAMP_UP_MARGIN_RTT_COUNT * rttMs);
  return samples.filter(({ elapsedMs }) => elapsedMs >= rampUpMs);
}

/**
 * The mean rate since the ramp-up, or null while that is not yet the rate of a stable link.
 *
 * The mean must match the median interval, which loss recovery does not move, and the latest
 * intervals. Loss recovery only delays bytes, so a count ahead of the mean is a change of rate.
 */
export function findStableDownloadMbps(transfer: TcpTransfer): number | null {
  const samples = listSamplesAfterRampUp(transfer);
  const ratesMbps = listIntervalRatesMbps(samples);
  const [start, end] = [samples.at(0), samples.at(-1)];
  if (start === undefined || end === undefined || ratesMbps.length < LATEST_INTERVAL_COUNT)
    return null;
  const minWindowMs = Math.max(MIN_WINDOW_MS, MIN_WINDOW_RTT_COUNT * transfer.rttMs);
  if (end.elapsedMs - start.elapsedMs < minWindowMs) return null;

  const meanMbps = calculateMbpsBetween(start, end);
  const hasCountAheadOfMean = samples.some(
    ({ elapsedMs, byteCount }) =>
      byteCount - start.byteCount >
      calculateByteCount(meanMbps, elapsedMs - start.elapsedMs + MAX_LEAD_MS),
  );
  const isStable =
    !hasCountAheadOfMean &&
    isWithinRatio(median(ratesMbps), meanMbps, MAX_MEDIAN_DEVIATION_RATIO) &&
    ratesMbps
      .slice(-LATEST_INTERVAL_COUNT)
      .every((mbps) => isWithinRatio(mbps, meanMbps, MAX_LATEST_DEVIATION_RATIO));
  return isStable ? meanMbps : null;
}

/** How long a link of `mbps` is idle during slow start, whose windows sum to the last one. */
function calculateSlowStartIdleMs(transfer: TcpTransfer, mbps: number): number {
  const { rttMs, streamCount } = transfer;
  const initialWindowMs = (streamCount * INITIAL_WINDOW_BYTES) / calculateByteCount(mbps, 1);
  return calculateSlowStartMs(transfer, mbps) - Math.max(0, rttMs - initialWindowMs);
}

/**
 * The rate of a finished short upload, or null when the server's counts show that it varied.
 *
 * The server counts only once a second, so no window can start after slow start. Its idle time is
 * subtracted instead. The count with the fewest bytes withheld gives the rate.
 */
export function findStableUploadMbps(transfer: TcpTransfer): number | null {
  const [origin, ...samples] = transfer.samples;
  const ratesMbps = samples.map(({ elapsedMs, byteCount }) => {
    const receivingMs = elapsedMs - (origin?.elapsedMs ?? 0);
    const idleMs = calculateSlowStartIdleMs(transfer, calculateMbps(byteCount, receivingMs));
    return calculateMbps(byteCount, receivingMs - idleMs);
  });
  const finalMbps = ratesMbps.at(-1) ?? 0;
  const isStable = ratesMbps.every((mbps) =>
    isWithinRatio(mbps, finalMbps, MAX_UPLOAD_DEVIATION_RATIO),
  );
  const intermediateMbps = Math.max(...ratesMbps) * (1 - INTERMEDIATE_ERROR_RATIO);
  return isStable ? Math.max(finalMbps, intermediateMbps) : null;
}

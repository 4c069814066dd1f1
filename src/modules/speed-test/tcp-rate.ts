import { type ByteSample, calculateByteCount, calculateMbpsBetween } from './throughput';

/** Ten segments (RFC 6928). */
const INITIAL_WINDOW_BYTES = 14_480;

/** A slow start below this share of the transfer stays in the mean. */
const NEGLIGIBLE_SLOW_START_RATIO = 0.02;

/** Covers slow start, the recovery from its overshoot, and CUBIC's growth after an early exit. */
const RAMP_UP_RTT_COUNT = 20;
const MIN_RAMP_UP_MS = 1000;
const MAX_RAMP_UP_RATIO = 0.6;
const MAX_EXTENDED_DURATION_MS = 20_000;

/** A rate is still rising when the window's second half exceeds its first by this factor. */
const RISING_RATE_RATIO = 1.1;

/** How long a retransmission can take through a full queue. */
const RETRANSMISSION_RTT_COUNT = 3;

type TcpTransfer = {
  /** The receiver's counts in order of time, from the first moment at which data could arrive. */
  samples: readonly ByteSample[];
  durationMs: number;
  rttMs: number;
  streamCount: number;
};

/** `rampUp` means that the rate was still rising, which makes `mbps` a lower bound. */
type TcpRate = { mbps: number; limitedBy: 'rampUp' | null };

/** Lengthens `durationMs`, in whole seconds, until the ramp-up at `rttMs` fits into it. */
export function extendDurationMs(durationMs: number, rttMs: number): number {
  const requiredMs = Math.round((RAMP_UP_RTT_COUNT * rttMs) / MAX_RAMP_UP_RATIO / 1000) * 1000;
  return Math.max(durationMs, Math.min(requiredMs, MAX_EXTENDED_DURATION_MS));
}

function findNearestSample(samples: readonly ByteSample[], timeMs: number): ByteSample {
  const getDistanceMs = ({ elapsedMs }: ByteSample): number => Math.abs(elapsedMs - timeMs);
  return samples.reduce((nearest, sample) =>
    getDistanceMs(sample) < getDistanceMs(nearest) ? sample : nearest,
  );
}

/** TCP withholds all that follows a lost packet. The lowest rate marks the start with least of it. */
function findWindowStart(
  { samples, durationMs, rttMs }: TcpTransfer,
  timeMs: number,
  latestMs: number,
): ByteSample {
  const end = findNearestSample(samples, durationMs);
  const candidates = samples.filter(
    ({ elapsedMs }, index) => index === 0 || elapsedMs < Math.min(latestMs, end.elapsedMs),
  );
  const earliestMs = findNearestSample(candidates, timeMs).elapsedMs;
  const rangeMs = RETRANSMISSION_RTT_COUNT * rttMs;
  return candidates
    .filter(({ elapsedMs }) => elapsedMs >= earliestMs && elapsedMs <= earliestMs + rangeMs)
    .reduce((start, sample) =>
      calculateMbpsBetween(sample, end) < calculateMbpsBetween(start, end) ? sample : start,
    );
}

/** Of the samples from `durationMs` on, the one that gives the highest rate has least withheld. */
function findWindowEnd({ samples, durationMs }: TcpTransfer, start: ByteSample): ByteSample {
  return samples.reduceRight((end, sample) =>
    sample.elapsedMs >= durationMs &&
    calculateMbpsBetween(start, sample) > calculateMbpsBetween(start, end)
      ? sample
      : end,
  );
}

/** How long the streams take to reach `mbps` by doubling their windows every round trip. */
function calculateSlowStartMs({ rttMs, streamCount }: TcpTransfer, mbps: number): number {
  const windowRatio = calculateByteCount(mbps, rttMs) / (streamCount * INITIAL_WINDOW_BYTES);
  return rttMs * Math.log2(Math.max(1, windowRatio));
}

function isSecondHalfFaster(transfer: TcpTransfer, start: ByteSample, end: ByteSample): boolean {
  const middle = findWindowStart(transfer, (start.elapsedMs + end.elapsedMs) / 2, end.elapsedMs);
  return (
    middle.elapsedMs > start.elapsedMs &&
    calculateMbpsBetween(middle, end) > calculateMbpsBetween(start, middle) * RISING_RATE_RATIO
  );
}

/**
 * The bytes that the receiver counted in a window, over that window's length.
 *
 * The window is the whole transfer unless slow start matters. A slow link is full from its first
 * packet, and a window that started later would count earlier bytes that TCP had withheld.
 */
export function estimateTcpRate(transfer: TcpTransfer): TcpRate {
  const { samples, durationMs, rttMs } = transfer;
  const origin = findNearestSample(samples, 0);
  const overallMbps = calculateMbpsBetween(origin, findWindowEnd(transfer, origin));
  const slowStartMs = calculateSlowStartMs(transfer, overallMbps);
  if (slowStartMs < durationMs * NEGLIGIBLE_SLOW_START_RATIO) {
    return { mbps: overallMbps, limitedBy: null };
  }

  const rampUpMs = Math.max(MIN_RAMP_UP_MS, RAMP_UP_RTT_COUNT * rttMs);
  const start = findWindowStart(transfer, rampUpMs, durationMs * MAX_RAMP_UP_RATIO);
  const end = findWindowEnd(transfer, start);
  const isSlowStartCounted = slowStartMs > start.elapsedMs - origin.elapsedMs;
  const isRising = isSlowStartCounted || isSecondHalfFaster(transfer, start, end);
  return { mbps: calculateMbpsBetween(start, end), limitedBy: isRising ? 'rampUp' : null };
}

import { type ByteSample, calculateByteCount, calculateMbpsBetween } from './throughput';

/** Ten segments (RFC 6928). */
export const INITIAL_WINDOW_BYTES = 14_480;

/** A slow start below this share of the transfer stays in the mean. */
const NEGLIGIBLE_SLOW_START_RATIO = 0.02;

/** From this rate on, the phone's own start-up also holds back the first second. */
const FAST_LINK_MBPS = 40;

/** Covers slow start, the recovery from its overshoot, and CUBIC's growth after an early exit. */
const RAMP_UP_RTT_COUNT = 24;
const MIN_RAMP_UP_MS = 1000;
const MAX_RAMP_UP_RATIO = 0.6;
const MAX_EXTENDED_DURATION_MS = 35_000;

/**
 * From this round trip on, slow start's bursts overflow a typical queue long before the link is
 * full. CUBIC then stays near that window for a time that is set in seconds, not in round trips.
 */
const HIGH_RTT_MS = 450;
const MIN_HIGH_RTT_RAMP_UP_MS = 21_000;

/** A rate is still rising when the window's second half exceeds the earlier rates by this factor. */
const RISING_RATE_RATIO = 1.1;

/** How long a retransmission can take through a full queue. */
const RETRANSMISSION_RTT_COUNT = 3;

export type TcpTransfer = {
  /** The receiver's counts in order of time, from the first moment at which data could arrive. */
  samples: readonly ByteSample[];
  durationMs: number;
  rttMs: number;
  streamCount: number;
};

/** `rampUp` means that the rate was still rising, which makes `mbps` a lower bound. */
type TcpRate = { mbps: number; limitedBy: 'rampUp' | null };

function calculateRampUpMs(rttMs: number): number {
  const minRampUpMs = rttMs < HIGH_RTT_MS ? MIN_RAMP_UP_MS : MIN_HIGH_RTT_RAMP_UP_MS;
  return Math.max(minRampUpMs, RAMP_UP_RTT_COUNT * rttMs);
}

/** Lengthens `durationMs`, in whole seconds, until the ramp-up at `rttMs` fits into it. */
export function extendDurationMs(durationMs: number, rttMs: number): number {
  const requiredMs = Math.round(calculateRampUpMs(rttMs) / MAX_RAMP_UP_RATIO / 1000) * 1000;
  return Math.max(durationMs, Math.min(requiredMs, MAX_EXTENDED_DURATION_MS));
}

function findNearestSample(samples: readonly ByteSample[], timeMs: number): ByteSample {
  const getDistanceMs = ({ elapsedMs }: ByteSample): number => Math.abs(elapsedMs - timeMs);
  return samples.reduce((nearest, sample) =>
    getDistanceMs(sample) < getDistanceMs(nearest) ? sample : nearest,
  );
}

/**
 * TCP withholds everything behind a lost packet until the retransmission arrives, which distorts a
 * window with an edge at that moment. The highest mean since `origin` has the fewest bytes withheld.
 */
function findSettledSample(origin: ByteSample, candidates: readonly ByteSample[]): ByteSample {
  return candidates.reduce((settled, sample) =>
    calculateMbpsBetween(origin, sample) > calculateMbpsBetween(origin, settled) ? sample : settled,
  );
}

/** The settled sample at `timeMs` or shortly before it. */
function findWindowEdge({ samples, durationMs, rttMs }: TcpTransfer, timeMs: number): ByteSample {
  const origin = findNearestSample(samples, 0);
  const samplesBeforeEnd = samples.slice(0, -1).filter(({ elapsedMs }) => elapsedMs < durationMs);
  const nearest = findNearestSample([origin, ...samplesBeforeEnd], timeMs);
  const earliestMs = nearest.elapsedMs - RETRANSMISSION_RTT_COUNT * rttMs;
  const earlierSamples = samples
    .slice(1)
    .filter(({ elapsedMs }) => elapsedMs >= earliestMs && elapsedMs < nearest.elapsedMs);
  return findSettledSample(origin, [nearest, ...earlierSamples]);
}

/** The settled sample from `durationMs` on. Samples continue while the link's queue drains. */
function findWindowEnd({ samples, durationMs }: TcpTransfer, start: ByteSample): ByteSample {
  const candidates = samples.filter(
    ({ elapsedMs }, index) => elapsedMs >= durationMs || index === samples.length - 1,
  );
  return findSettledSample(start, candidates);
}

/** How long the streams take to reach `mbps` by doubling their windows every round trip. */
export function calculateSlowStartMs({ rttMs, streamCount }: TcpTransfer, mbps: number): number {
  const windowRatio = calculateByteCount(mbps, rttMs) / (streamCount * INITIAL_WINDOW_BYTES);
  return rttMs * Math.log2(Math.max(1, windowRatio));
}

/** Also compares the rate before `start`, so that recovery from an outage is not a ramp-up. */
function isSecondHalfFaster(transfer: TcpTransfer, start: ByteSample, end: ByteSample): boolean {
  const halfMs = (end.elapsedMs - start.elapsedMs) / 2;
  const earlier = findWindowEdge(transfer, start.elapsedMs - halfMs);
  const middle = findWindowEdge(transfer, start.elapsedMs + halfMs);
  if (earlier.elapsedMs >= start.elapsedMs || middle.elapsedMs <= start.elapsedMs) return false;

  const previousMbps = Math.max(
    calculateMbpsBetween(earlier, start),
    calculateMbpsBetween(start, middle),
  );
  return calculateMbpsBetween(middle, end) > previousMbps * RISING_RATE_RATIO;
}

/**
 * The bytes that the receiver counted in a window, over that window's length.
 *
 * The window is the whole transfer unless the ramp-up matters. A slow link is full from its first
 * packet, and a window that started later would count earlier bytes that TCP had withheld.
 */
export function estimateTcpRate(transfer: TcpTransfer): TcpRate {
  const { samples, durationMs, rttMs } = transfer;
  const origin = findNearestSample(samples, 0);
  const overallMbps = calculateMbpsBetween(origin, findWindowEnd(transfer, origin));
  const slowStartMs = calculateSlowStartMs(transfer, overallMbps);
  if (overallMbps < FAST_LINK_MBPS && slowStartMs < durationMs * NEGLIGIBLE_SLOW_START_RATIO) {
    return { mbps: overallMbps, limitedBy: null };
  }

  const rampUpMs = calculateRampUpMs(rttMs);
  const start = findWindowEdge(transfer, Math.min(rampUpMs, durationMs * MAX_RAMP_UP_RATIO));
  const end = findWindowEnd(transfer, start);
  const isSlowStartCounted = slowStartMs > start.elapsedMs - origin.elapsedMs;
  const isRising = isSlowStartCounted || isSecondHalfFaster(transfer, start, end);
  return { mbps: calculateMbpsBetween(start, end), limitedBy: isRising ? 'rampUp' : null };
}

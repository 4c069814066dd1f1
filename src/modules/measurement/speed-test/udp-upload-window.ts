import { sum } from 'simple-statistics';

import type { ServerResults } from '@/modules/network/iperf3/server-results';

import type { ByteSample } from './throughput';

const TIMING_TOLERANCE_MS = 5;
const MIN_RETRANSMISSION_MS = 200;

/** `endDelayMs` is the time from the last datagram to TEST_END. */
type UploadTiming = { sendingMs: number; endDelayMs: number; idleRttMs: number };

/**
 * Returns the bytes of a UDP upload and the time over which they arrived. The server's clock starts
 * one round trip before the first datagram reaches it, and stops at TEST_END.
 */
export function findReceivingWindow(
  { byteCount, durationMs, intervals }: Omit<ServerResults, 'udpStreams'>,
  { sendingMs, endDelayMs, idleRttMs }: UploadTiming,
): ByteSample {
  const drainMs = (durationMs ?? 0) - idleRttMs - sendingMs;
  if (drainMs <= endDelayMs + TIMING_TOLERANCE_MS) return { byteCount, elapsedMs: sendingMs };

  // A retransmitted TEST_END looks like a long queue. Earlier intervals are right in both cases.
  const earlierIntervals = intervals.filter(({ endMs }) => endMs <= idleRttMs + sendingMs);
  const earlierMs = (earlierIntervals.at(-1)?.endMs ?? 0) - idleRttMs;
  if (drainMs >= MIN_RETRANSMISSION_MS && earlierMs > 0) {
    return {
      byteCount: sum(earlierIntervals.map((interval) => interval.byteCount)),
      elapsedMs: earlierMs,
    };
  }
  return { byteCount, elapsedMs: sendingMs + drainMs };
}

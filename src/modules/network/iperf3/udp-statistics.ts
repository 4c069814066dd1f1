import { sum } from 'simple-statistics';

import { calculateMean } from '@/lib/utils/statistics';

import type { DatagramHeader } from './udp-datagram';

/** The smoothing divisor of RFC 3550's interarrival jitter. */
const JITTER_DIVISOR = 16;

/** The share of a test's datagrams that can still be unread when the receiver stops counting. */
const MAX_IN_FLIGHT_RATIO = 0.05;

/** What the receiver of one UDP stream observed. */
export type UdpStreamStatistics = {
  highestSequenceNumber: number;
  /** Datagrams below `highestSequenceNumber` that have not arrived. */
  lostCount: number;
  jitterMs: number;
};

export type UdpStreamReceiver = {
  statistics: UdpStreamStatistics;
  recordDatagram: (header: DatagramHeader, arrivalTimeMs: number) => void;
};

/** Counts loss and jitter as an iperf3 server does, so both directions are comparable. */
export function createUdpStreamReceiver(): UdpStreamReceiver {
  const statistics = { highestSequenceNumber: 0, lostCount: 0, jitterMs: 0 };
  let previousTransitMs: number | null = null;

  return {
    statistics,
    recordDatagram: ({ sequenceNumber, sendTimeMs }, arrivalTimeMs) => {
      if (sequenceNumber > statistics.highestSequenceNumber) {
        statistics.lostCount += sequenceNumber - statistics.highestSequenceNumber - 1;
        statistics.highestSequenceNumber = sequenceNumber;
      } else if (statistics.lostCount > 0) {
        statistics.lostCount -= 1;
      }

      const transitMs = arrivalTimeMs - sendTimeMs;
      if (previousTransitMs !== null) {
        const deviationMs = Math.abs(transitMs - previousTransitMs);
        statistics.jitterMs += (deviationMs - statistics.jitterMs) / JITTER_DIVISOR;
      }
      previousTransitMs = transitMs;
    },
  };
}

/**
 * Sequence gaps miss whatever was lost after a stream's last arrival. Those datagrams count as lost
 * too when, by the sender's `sentCount`, they are too many to have been in flight.
 */
export function calculateLossRatio(
  streams: readonly UdpStreamStatistics[],
  sentCount: number,
): number | null {
  const observedCount = sum(streams.map((stream) => stream.highestSequenceNumber));
  const gapCount = sum(streams.map((stream) => stream.lostCount));
  const trailingCount = sentCount - observedCount;
  if (trailingCount > sentCount * MAX_IN_FLIGHT_RATIO)
    return (gapCount + trailingCount) / sentCount;
  return observedCount === 0 ? null : gapCount / observedCount;
}

/** The mean over the streams that received at least two datagrams. */
export function calculateUdpJitterMs(streams: readonly UdpStreamStatistics[]): number | null {
  return calculateMean(
    streams
      .filter((stream) => stream.highestSequenceNumber - stream.lostCount >= 2)
      .map((stream) => stream.jitterMs),
  );
}

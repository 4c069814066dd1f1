import type { ThroughputPoint } from '@/modules/model/speed-result';
import type { TestParameters } from '@/modules/network/iperf3/protocol';
import { DATAGRAM_BYTES } from '@/modules/network/iperf3/udp-datagram';
import type { UdpStreamStatistics } from '@/modules/network/iperf3/udp-statistics';

import type { TransferRequest } from './transfer';

/** One iperf3 UDP test at a fixed bitrate. `targetMbps` is the total for all streams. */
export type UdpTestRequest = TransferRequest & { targetMbps: number; idleRttMs: number };

export type UdpTestResult = {
  mbps: number;
  /** The time over which `mbps` is the mean. */
  receivingMs: number;
  points: ThroughputPoint[];
  streams: UdpStreamStatistics[];
  sentCount: number;
  endedEarlyAtMs: number | null;
  isDeviceLimited: boolean;
};

export function createUdpParameters(request: UdpTestRequest): TestParameters {
  const { streamCount, durationMs, targetMbps } = request;
  return {
    udp: true,
    time: Math.ceil(durationMs / 1000),
    parallel: streamCount,
    len: DATAGRAM_BYTES,
    // Rounded up, because 0 means unlimited.
    bandwidth: Math.ceil((targetMbps * 1_000_000) / streamCount),
  };
}

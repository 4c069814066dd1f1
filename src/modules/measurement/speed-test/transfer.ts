import type { Clock } from '@/lib/utils/clock';
import type { ThroughputPoint, TransferDetails } from '@/modules/model/speed-result';
import type { Iperf3Client } from '@/modules/network/iperf3/client';
import type { Endpoint } from '@/modules/network/sockets/sockets';

import type { TcpTransfer } from './tcp-rate';

export type TransferDependencies = { client: Iperf3Client; clock: Clock };

export type ActiveTransfer = {
  server: Endpoint;
  durationMs: number;
  /** Aborts when the transfer's time is up or it fails. */
  signal: AbortSignal;
};

/** One direction of a speed test. */
export type TransferRequest = {
  streamCount: number;
  durationMs: number;
  onStart?: (transfer: ActiveTransfer) => void;
  /** Receives the live speed four times a second. */
  onPoint?: (point: ThroughputPoint) => void;
};

export type TcpTransferRequest = TransferRequest & {
  /**
   * Receives the receiver's counts so far: after each sample of a download, which `endTransfer`
   * ends early, and once after an upload.
   */
  onReceiverSamples?: (transfer: TcpTransfer, endTransfer: () => void) => void;
};

export type TransferResult = Omit<TransferDetails, 'loadedLatencyMs' | 'loadedRouterRttMs'> & {
  mbps: number;
  /** The receiver's speed over time. Empty when the server did not report an upload's intervals. */
  points: ThroughputPoint[];
};

export const NO_UDP_DETAILS = {
  udpTargetMbps: null,
  udpLossRatio: null,
  udpHalfRateLossRatio: null,
  udpJitterMs: null,
  udpEarlyEndMs: null,
};

import { hasFailure, Iperf3Error } from '@/modules/iperf3/iperf3-error';
import { calculateLossRatio, calculateUdpJitterMs } from '@/modules/iperf3/udp-statistics';
import type { TransferDirection } from '@/modules/model/speed-result';

import type { TransferDependencies, TransferRequest, TransferResult } from './transfer';
import { runUdpDownload } from './udp-download';
import { searchTarget, type UdpTarget } from './udp-target-search';
import type { UdpTestResult } from './udp-test';
import { runUdpUpload } from './udp-upload';

/** A test that delivers this share of its target says nothing about the link's limit. */
const FULL_DELIVERY_RATIO = 0.95;

const MIN_MEASUREMENT_MS = 2000;

/** At 5% loss, over half of the attempts to open eight streams lose a handshake. */
const MAX_HANDSHAKE_ATTEMPT_COUNT = 12;

/** This many consecutive attempts without any reply mean that UDP is blocked. */
const MAX_SILENT_ATTEMPT_COUNT = 3;

export type UdpTransferRequest = TransferRequest & {
  direction: TransferDirection;
  /** Null searches for the link's rate first, within `durationMs`. */
  targetMbps: number | null;
  idleRttMs: number;
  onSearchStep: (receivedMbps: number) => void;
};

/** A handshake cannot be retransmitted, so one lost datagram means starting the test again. */
async function retryHandshake(runTest: () => Promise<UdpTestResult>): Promise<UdpTestResult> {
  let silentAttemptCount = 0;
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runTest();
    } catch (error) {
      if (!hasFailure(error, 'udpBlocked', 'udpHandshakeLost')) throw error;
      silentAttemptCount = error.failure === 'udpBlocked' ? silentAttemptCount + 1 : 0;
      if (silentAttemptCount === MAX_SILENT_ATTEMPT_COUNT) throw error;
      if (attempt === MAX_HANDSHAKE_ATTEMPT_COUNT)
        throw new Iperf3Error('udpHandshakeLost', { host: error.host, port: error.port }, error);
    }
  }
}

export async function measureUdpTransfer(
  dependencies: TransferDependencies,
  request: UdpTransferRequest,
): Promise<TransferResult> {
  const { client, clock } = dependencies;
  const { direction, streamCount, idleRttMs } = request;
  const deadlineMs = clock.getMonotonicTimeMs() + request.durationMs;

  function runTest(transfer: TransferRequest, targetMbps: number): Promise<UdpTestResult> {
    const runDirection = direction === 'download' ? runUdpDownload : runUdpUpload;
    return retryHandshake(() => runDirection(dependencies, { ...transfer, targetMbps, idleRttMs }));
  }

  function createNoDataError(): Iperf3Error {
    return new Iperf3Error('udpBlocked', client.getEndpoint(), `no ${direction} datagram arrived`);
  }

  async function runSearchStep(targetMbps: number, durationMs: number): Promise<UdpTestResult> {
    const result = await runTest({ streamCount, durationMs }, targetMbps);
    request.onSearchStep(result.mbps);
    return result;
  }

  const { targetMbps, limitedBy }: UdpTarget =
    request.targetMbps === null
      ? await searchTarget(runSearchStep)
      : { targetMbps: request.targetMbps, limitedBy: 'udpTarget' };
  if (targetMbps === 0) throw createNoDataError();

  const remainingMs = Math.round(deadlineMs - clock.getMonotonicTimeMs());
  const durationMs = Math.max(MIN_MEASUREMENT_MS, remainingMs);
  const result = await runTest({ ...request, durationMs }, targetMbps);
  if (result.mbps === 0) throw createNoDataError();

  const targetLimit = result.mbps >= targetMbps * FULL_DELIVERY_RATIO ? limitedBy : null;
  return {
    mbps: result.mbps,
    points: result.points,
    limitedBy: result.isDeviceLimited ? 'device' : targetLimit,
    udpTargetMbps: targetMbps,
    udpLossRatio: calculateLossRatio(result.streams, result.sentCount),
    udpJitterMs: calculateUdpJitterMs(result.streams),
  };
}

import { hasFailure, Iperf3Error } from '@/modules/iperf3/iperf3-error';
import { calculateLossRatio, calculateUdpJitterMs } from '@/modules/iperf3/udp-statistics';
import type { TransferDirection } from '@/modules/model/speed-result';

import type { TransferDependencies, TransferRequest, TransferResult } from './transfer';
import { runUdpDownload } from './udp-download';
import type { UdpTestResult } from './udp-test';
import { runUdpUpload } from './udp-upload';

const SEARCH_TARGETS_MBPS = [5, 25, 125, 625];
const SEARCH_STEP_MS = 500;

/** A search step that delivers less than this share of its target has filled the link. */
const SATURATED_DELIVERY_RATIO = 0.8;

/** A test that delivers this share of its target says nothing about the link's limit. */
const FULL_DELIVERY_RATIO = 0.95;

const MIN_MEASUREMENT_MS = 2000;
const HANDSHAKE_ATTEMPT_COUNT = 3;

export type UdpTransferRequest = TransferRequest & {
  direction: TransferDirection;
  /** Null searches for the link's rate first, within `durationMs`. */
  targetMbps: number | null;
  idleRttMs: number;
  onSearchStep: (receivedMbps: number) => void;
};

/** `limitedBy` is what the result means if the link delivers all of `targetMbps`. */
type Target = { targetMbps: number; limitedBy: TransferResult['limitedBy'] };

/** A handshake cannot be retransmitted, so one lost datagram means starting the test again. */
async function retryHandshake(runTest: () => Promise<UdpTestResult>): Promise<UdpTestResult> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runTest();
    } catch (error) {
      if (!hasFailure(error, 'udpBlocked') || attempt === HANDSHAKE_ATTEMPT_COUNT) throw error;
    }
  }
}

async function searchTarget(
  runStep: (targetMbps: number) => Promise<UdpTestResult>,
): Promise<Target> {
  let deliveredTargetMbps = 0;
  for (const targetMbps of SEARCH_TARGETS_MBPS) {
    try {
      const { mbps, isDeviceLimited } = await runStep(targetMbps);
      if (mbps < targetMbps * SATURATED_DELIVERY_RATIO) {
        return { targetMbps: mbps, limitedBy: isDeviceLimited ? 'device' : null };
      }
      deliveredTargetMbps = targetMbps;
    } catch (error) {
      // A server with a bitrate limit rejects a step above it.
      if (deliveredTargetMbps === 0 || !hasFailure(error, 'serverError')) throw error;
      break;
    }
  }
  return { targetMbps: deliveredTargetMbps, limitedBy: 'udpTarget' };
}

export async function measureUdpTransfer(
  dependencies: TransferDependencies,
  request: UdpTransferRequest,
): Promise<TransferResult> {
  const { clock } = dependencies;
  const { direction, streamCount, idleRttMs } = request;
  const deadlineMs = clock.getMonotonicTimeMs() + request.durationMs;

  async function runTest(transfer: TransferRequest, targetMbps: number): Promise<UdpTestResult> {
    const runDirection = direction === 'download' ? runUdpDownload : runUdpUpload;
    const result = await retryHandshake(() =>
      runDirection(dependencies, { ...transfer, targetMbps, idleRttMs }),
    );
    if (result.mbps === 0) throw new Iperf3Error('udpBlocked');
    return result;
  }

  async function runSearchStep(targetMbps: number): Promise<UdpTestResult> {
    const result = await runTest({ streamCount, durationMs: SEARCH_STEP_MS }, targetMbps);
    request.onSearchStep(result.mbps);
    return result;
  }

  const { targetMbps, limitedBy }: Target =
    request.targetMbps === null
      ? await searchTarget(runSearchStep)
      : { targetMbps: request.targetMbps, limitedBy: 'udpTarget' };

  const remainingMs = Math.round(deadlineMs - clock.getMonotonicTimeMs());
  const durationMs = Math.max(MIN_MEASUREMENT_MS, remainingMs);
  const result = await runTest({ ...request, durationMs }, targetMbps);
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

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

type StepRunner = (targetMbps: number) => Promise<UdpTestResult>;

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

/** A short dropout looks like a full link, so a step must fall short twice. Returns the faster run. */
async function findSaturatedStep(
  runStep: StepRunner,
  targetMbps: number,
): Promise<UdpTestResult | null> {
  const saturationMbps = targetMbps * SATURATED_DELIVERY_RATIO;
  const first = await runStep(targetMbps);
  if (first.mbps >= saturationMbps) return null;
  const second = await runStep(targetMbps);
  if (second.mbps >= saturationMbps) return null;
  return first.mbps > second.mbps ? first : second;
}

async function searchTarget(runStep: StepRunner): Promise<Target> {
  let deliveredTargetMbps = 0;
  for (const targetMbps of SEARCH_TARGETS_MBPS) {
    try {
      const step = await findSaturatedStep(runStep, targetMbps);
      if (step !== null) {
        return { targetMbps: step.mbps, limitedBy: step.isDeviceLimited ? 'device' : null };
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

  function runTest(transfer: TransferRequest, targetMbps: number): Promise<UdpTestResult> {
    const runDirection = direction === 'download' ? runUdpDownload : runUdpUpload;
    return retryHandshake(() => runDirection(dependencies, { ...transfer, targetMbps, idleRttMs }));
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
  if (targetMbps === 0) throw new Iperf3Error('udpBlocked');

  const remainingMs = Math.round(deadlineMs - clock.getMonotonicTimeMs());
  const durationMs = Math.max(MIN_MEASUREMENT_MS, remainingMs);
  const result = await runTest({ ...request, durationMs }, targetMbps);
  if (result.mbps === 0) throw new Iperf3Error('udpBlocked');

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

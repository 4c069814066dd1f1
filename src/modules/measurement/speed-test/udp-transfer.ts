import { sum } from 'simple-statistics';

import {
  MIN_VERIFIED_LOSS_RATIO,
  NO_SERVER_COUNTS,
  type ServerCounts,
  type TransferDirection,
} from '@/modules/model/speed-result';
import { hasFailure, Iperf3Error } from '@/modules/network/iperf3/iperf3-error';
import { calculateLossRatio, calculateUdpJitterMs } from '@/modules/network/iperf3/udp-statistics';

import type { TransferDependencies, TransferRequest, TransferResult } from './transfer';
import { runUdpDownload } from './udp-download';
import {
  createFixedTarget,
  searchBelowOverflow,
  searchTarget,
  type UdpTarget,
} from './udp-target-search';
import type { UdpTestResult } from './udp-test';
import { runUdpUpload } from './udp-upload';

/** A test that delivers this share of its target gives only a lower bound of the link's rate. */
const FULL_DELIVERY_RATIO = 0.95;

const MIN_MEASUREMENT_MS = 2000;
const HALF_RATE_STEP_DURATION_MS = 1000;

/** At 24% loss each way, only one in nine attempts to open four streams loses no handshake. */
const MAX_HANDSHAKE_ATTEMPT_COUNT = 30;

/** UDP is blocked when consecutive attempts get no reply for this long. */
const BLOCKED_TIMEOUT_MS = 8000;

/** A target just above the link's rate passes the short steps, and overflows only in a full test. */
const MAX_OVERFLOW_ATTEMPT_COUNT = 3;

type UdpTransferRequest = TransferRequest & {
  direction: TransferDirection;
  /** Null searches for the link's rate first, within `durationMs`. */
  targetMbps: number | null;
  idleRttMs: number;
  onSearchStep: (receivedMbps: number) => void;
};

/** A handshake cannot be retransmitted, so one lost datagram means starting the test again. */
async function retryHandshake(
  { client, clock }: TransferDependencies,
  runTest: (attempt: number) => Promise<UdpTestResult>,
): Promise<UdpTestResult> {
  const blockedDeadlineMs = clock.getMonotonicTimeMs() + BLOCKED_TIMEOUT_MS;
  let hasReply = false;
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runTest(attempt);
    } catch (error) {
      if (!hasFailure(error, 'udpBlocked', 'udpHandshakeLost')) throw error;
      hasReply ||= error.failure === 'udpHandshakeLost';
      if (!hasReply && clock.getMonotonicTimeMs() >= blockedDeadlineMs) throw error;
      if (attempt === MAX_HANDSHAKE_ATTEMPT_COUNT) {
        throw new Iperf3Error('udpHandshakeLost', client.getEndpoint(), error);
      }
    }
  }
}

/** The server knows only its own side: what it sent in a download, or received in an upload. */
function getServerCounts(
  direction: TransferDirection,
  { streams, sentCount }: UdpTestResult,
): ServerCounts {
  if (direction === 'download') {
    return { ...NO_SERVER_COUNTS, sentDatagramCount: Math.round(sentCount) };
  }
  const expectedCount = sum(streams.map((stream) => stream.highestSequenceNumber));
  const lostDatagramCount = sum(streams.map((stream) => stream.lostCount));
  const receivedDatagramCount = expectedCount - lostDatagramCount;
  return { ...NO_SERVER_COUNTS, receivedDatagramCount, lostDatagramCount };
}

export async function measureUdpTransfer(
  dependencies: TransferDependencies,
  request: UdpTransferRequest,
): Promise<TransferResult> {
  const { client, clock } = dependencies;
  const { direction, streamCount, idleRttMs } = request;
  const deadlineMs = clock.getMonotonicTimeMs() + request.durationMs;

  const runDirection = direction === 'download' ? runUdpDownload : runUdpUpload;

  function createNoDataError(): Iperf3Error {
    return new Iperf3Error('udpBlocked', client.getEndpoint(), `no ${direction} datagram arrived`);
  }

  function runStep(targetMbps: number, durationMs: number): Promise<UdpTestResult> {
    const step = { targetMbps, durationMs, idleRttMs };
    // A retry opens one stream, which carries the same bitrate with fewer handshakes to lose.
    return retryHandshake(dependencies, (attempt) =>
      runDirection(dependencies, { ...step, streamCount: attempt === 1 ? streamCount : 1 }),
    );
  }

  async function runSearchStep(targetMbps: number, durationMs: number): Promise<UdpTestResult> {
    const result = await runStep(targetMbps, durationMs);
    request.onSearchStep(result.mbps);
    return result;
  }

  /** Returns null when the step fails, because the transfer's own result is still valid. */
  async function measureHalfRateLossRatio(deliveredMbps: number): Promise<number | null> {
    try {
      const { streams } = await runStep(deliveredMbps / 2, HALF_RATE_STEP_DURATION_MS);
      return calculateLossRatio(streams, 0);
    } catch (error) {
      if (!(error instanceof Iperf3Error) || error.failure === 'aborted') throw error;
      return null;
    }
  }

  async function runMeasurement({
    targetMbps,
    expectedMbps,
    limitedBy,
  }: UdpTarget): Promise<TransferResult> {
    if (targetMbps === 0) throw createNoDataError();
    const remainingMs = Math.round(deadlineMs - clock.getMonotonicTimeMs());
    const durationMs = Math.max(MIN_MEASUREMENT_MS, remainingMs);
    const result = await retryHandshake(dependencies, () =>
      runDirection(dependencies, { ...request, durationMs, targetMbps }),
    );
    if (result.mbps === 0) throw createNoDataError();

    const udpLossRatio = calculateLossRatio(result.streams, result.sentCount);
    const shouldVerifyLoss = udpLossRatio !== null && udpLossRatio >= MIN_VERIFIED_LOSS_RATIO;
    const targetLimit = result.mbps >= expectedMbps * FULL_DELIVERY_RATIO ? limitedBy : null;
    return {
      mbps: result.mbps,
      points: result.points,
      limitedBy: result.isDeviceLimited ? 'device' : targetLimit,
      udpTargetMbps: targetMbps,
      udpLossRatio,
      udpHalfRateLossRatio: shouldVerifyLoss ? await measureHalfRateLossRatio(result.mbps) : null,
      udpJitterMs: calculateUdpJitterMs(result.streams),
      udpEarlyEndMs: result.endedEarlyAtMs,
      serverCounts: getServerCounts(direction, result),
    };
  }

  let target =
    request.targetMbps === null
      ? await searchTarget(runSearchStep)
      : createFixedTarget(request.targetMbps);
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runMeasurement(target);
    } catch (error) {
      if (attempt === MAX_OVERFLOW_ATTEMPT_COUNT || !hasFailure(error, 'udpSendOverflow'))
        throw error;
      target = await searchBelowOverflow(runSearchStep, target.targetMbps);
    }
  }
}

import { hasFailure } from '@/modules/network/iperf3/iperf3-error';
import { calculateLossRatio } from '@/modules/network/iperf3/udp-statistics';

import type { TransferResult } from './transfer';
import type { UdpTestResult } from './udp-test';

const STEP_TARGETS_MBPS = [5, 25, 125, 625] as const;
const STEP_DURATION_MS = 500;
const SHORT_STEP_DURATION_MS = 200;

/** A step that delivers less than this share of its target, apart from random loss, has filled the link. */
const SATURATED_DELIVERY_RATIO = 0.8;

/** Two steps agree this closely behind a traffic shaper, and rarely on a radio link. */
const CONSTANT_RATE_RATIO = 0.97;

/** Random loss up to this does not affect the search. */
const NEGLIGIBLE_LOSS_RATIO = 0.02;

/** A short step shows whether there is random loss, and a long one counts it exactly. */
const LOSS_STEP_DURATIONS_MS = [STEP_DURATION_MS, 2000];

/** Includes one interval of the server's log, which a retransmitted TEST_END does not distort. */
const LOSSY_STEP_DURATION_MS = 1100;

/** The bisection below an overflow starts this factor lower, and ends at this resolution. */
const OVERFLOW_BACKOFF_FACTOR = 5;
const OVERFLOW_RESOLUTION_RATIO = 1.1;
const MIN_TARGET_MBPS = 0.05;

/** `limitedBy` is what the result means if the link delivers all of `expectedMbps`. */
export type UdpTarget = {
  targetMbps: number;
  /** The target, less the link's random loss. */
  expectedMbps: number;
  limitedBy: TransferResult['limitedBy'];
};

type ReceivedRate = Omit<UdpTarget, 'targetMbps'>;
type Step = Pick<UdpTestResult, 'mbps' | 'receivingMs' | 'isDeviceLimited' | 'streams'>;
type StepRunner = (targetMbps: number, durationMs: number) => Promise<Step>;

/**
 * A shaper passes a burst above its rate first, and a target that included it would cause loss. The
 * burst is the same in a step of any length, so the difference of two steps excludes it.
 */
function calculateSustainedMbps(step: Step, shortStep: Step): number {
  const extraKilobits = step.mbps * step.receivingMs - shortStep.mbps * shortStep.receivingMs;
  const mbps = extraKilobits / (step.receivingMs - shortStep.receivingMs);
  return mbps > 0 ? Math.min(mbps, step.mbps) : step.mbps;
}

/** Counts sequence gaps only, because datagrams still queued at the end of a step are not lost. */
function getGapRatio({ streams }: Step): number {
  const gapRatio = calculateLossRatio(streams, 0) ?? 0;
  return gapRatio > NEGLIGIBLE_LOSS_RATIO ? gapRatio : 0;
}

/** Loss that remains at half the rate that `step` delivered is not caused by a full link. */
async function measureRandomLossRatio(runStep: StepRunner, step: Step): Promise<number> {
  let lossRatio = getGapRatio(step);
  for (const durationMs of LOSS_STEP_DURATIONS_MS) {
    if (lossRatio === 0 || step.mbps === 0) return 0;
    lossRatio = getGapRatio(await runStep(step.mbps / 2, durationMs));
  }
  return lossRatio;
}

/** Returns null unless `targetMbps` fills the link twice, because a short dropout looks the same. */
async function findLinkRate(
  runStep: StepRunner,
  first: Step,
  targetMbps: number,
  randomLossRatio: number,
): Promise<ReceivedRate | null> {
  const saturationMbps = targetMbps * (1 - randomLossRatio) * SATURATED_DELIVERY_RATIO;
  if (first.mbps >= saturationMbps) return null;
  const durationMs = randomLossRatio > 0 ? LOSSY_STEP_DURATION_MS : STEP_DURATION_MS;
  const second = await runStep(targetMbps, durationMs);
  if (second.mbps >= saturationMbps) return null;

  const [slower, faster] = first.mbps > second.mbps ? [second, first] : [first, second];
  if (faster.isDeviceLimited) return { expectedMbps: faster.mbps, limitedBy: 'device' };
  const isRateConstant = slower.mbps > faster.mbps * CONSTANT_RATE_RATIO;
  if (!isRateConstant) return { expectedMbps: faster.mbps, limitedBy: null };

  const shortStep = await runStep(targetMbps, SHORT_STEP_DURATION_MS);
  return { expectedMbps: calculateSustainedMbps(faster, shortStep), limitedBy: null };
}

/**
 * Bisects between `sentMbps`, which the phone could send, and `overflowMbps`, which closed a socket
 * and so measured nothing. The result is a lower bound, because no step may fill the link for long.
 */
export async function searchBelowOverflow(
  runStep: StepRunner,
  overflowMbps: number,
  sentMbps = 0,
): Promise<UdpTarget> {
  let [lowerMbps, upperMbps] = [sentMbps, overflowMbps];
  let receivedMbps = sentMbps;
  while (upperMbps > lowerMbps * OVERFLOW_RESOLUTION_RATIO) {
    const targetMbps =
      lowerMbps === 0 ? upperMbps / OVERFLOW_BACKOFF_FACTOR : Math.sqrt(lowerMbps * upperMbps);
    try {
      const { mbps } = await runStep(targetMbps, STEP_DURATION_MS);
      receivedMbps = Math.max(receivedMbps, Math.min(mbps, targetMbps));
      lowerMbps = targetMbps;
    } catch (error) {
      if (targetMbps < MIN_TARGET_MBPS || !hasFailure(error, 'udpSendOverflow')) throw error;
      upperMbps = targetMbps;
    }
  }
  return createFixedTarget(receivedMbps);
}

export function createFixedTarget(targetMbps: number, randomLossRatio = 0): UdpTarget {
  return { targetMbps, expectedMbps: targetMbps * (1 - randomLossRatio), limitedBy: 'udpTarget' };
}

/** Finds the link's rate with short tests at rising targets. */
export async function searchTarget(runStep: StepRunner): Promise<UdpTarget> {
  let deliveredTargetMbps = 0;
  let randomLossRatio: number | undefined;
  for (const targetMbps of STEP_TARGETS_MBPS) {
    try {
      const step = await runStep(targetMbps, STEP_DURATION_MS);
      randomLossRatio ??= await measureRandomLossRatio(runStep, step);
      const rate = await findLinkRate(runStep, step, targetMbps, randomLossRatio);
      if (rate !== null) return { ...rate, targetMbps: rate.expectedMbps / (1 - randomLossRatio) };
      deliveredTargetMbps = targetMbps;
    } catch (error) {
      if (hasFailure(error, 'udpSendOverflow')) {
        return searchBelowOverflow(runStep, targetMbps, deliveredTargetMbps);
      }
      // A server with a bitrate limit rejects a step above it.
      if (deliveredTargetMbps === 0 || !hasFailure(error, 'serverError')) throw error;
      break;
    }
  }
  return createFixedTarget(deliveredTargetMbps, randomLossRatio);
}

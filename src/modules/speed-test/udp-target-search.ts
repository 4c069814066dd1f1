import { hasFailure } from '@/modules/iperf3/iperf3-error';

import type { TransferResult } from './transfer';
import type { UdpTestResult } from './udp-test';

const STEP_TARGETS_MBPS = [5, 25, 125, 625];
const STEP_DURATION_MS = 500;
const SHORT_STEP_DURATION_MS = 200;

/** A step that delivers less than this share of its target has filled the link. */
const SATURATED_DELIVERY_RATIO = 0.8;

/** Two steps agree this closely behind a traffic shaper, and rarely on a radio link. */
const CONSTANT_RATE_RATIO = 0.97;

/** `limitedBy` is what the result means if the link delivers all of `targetMbps`. */
export type UdpTarget = { targetMbps: number; limitedBy: TransferResult['limitedBy'] };

type Step = Pick<UdpTestResult, 'mbps' | 'receivingMs' | 'isDeviceLimited'>;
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

/** Returns null unless `targetMbps` fills the link twice, because a short dropout looks the same. */
async function findLinkRate(runStep: StepRunner, targetMbps: number): Promise<UdpTarget | null> {
  const saturationMbps = targetMbps * SATURATED_DELIVERY_RATIO;
  const first = await runStep(targetMbps, STEP_DURATION_MS);
  if (first.mbps >= saturationMbps) return null;
  const second = await runStep(targetMbps, STEP_DURATION_MS);
  if (second.mbps >= saturationMbps) return null;

  const [slower, faster] = first.mbps > second.mbps ? [second, first] : [first, second];
  if (faster.isDeviceLimited) return { targetMbps: faster.mbps, limitedBy: 'device' };
  const isRateConstant = slower.mbps > faster.mbps * CONSTANT_RATE_RATIO;
  if (!isRateConstant) return { targetMbps: faster.mbps, limitedBy: null };

  const shortStep = await runStep(targetMbps, SHORT_STEP_DURATION_MS);
  return { targetMbps: calculateSustainedMbps(faster, shortStep), limitedBy: null };
}

/** Finds the link's rate with short tests at rising targets. */
export async function searchTarget(runStep: StepRunner): Promise<UdpTarget> {
  let deliveredTargetMbps = 0;
  for (const targetMbps of STEP_TARGETS_MBPS) {
    try {
      const linkRate = await findLinkRate(runStep, targetMbps);
      if (linkRate !== null) return linkRate;
      deliveredTargetMbps = targetMbps;
    } catch (error) {
      // A server with a bitrate limit rejects a step above it.
      if (deliveredTargetMbps === 0 || !hasFailure(error, 'serverError')) throw error;
      break;
    }
  }
  return { targetMbps: deliveredTargetMbps, limitedBy: 'udpTarget' };
}

import { GRADES, type GradeShares } from '@/modules/model/grade';
import type { SurveySummary } from '@/modules/model/survey-summary';

import { getConnectionTotals } from './connection-totals';

export const TIME_SHARE_KEYS = [...GRADES, 'unmeasured'] as const;

/** Fractions of a survey's recording time. The five values sum to 1. */
export type TimeShares = GradeShares & { unmeasured: number };

/**
 * Sets the share of `none` to `outageRatio`. A probe that times out while the phone has a network is
 * graded poor, so outage time is subtracted from `poor` first. The online shares are scaled to the rest.
 */
export function applyOutageRatio(
  shares: GradeShares,
  outageRatio: number,
  probeCount: number,
): GradeShares {
  const degradedRatio = shares.none + shares.poor;
  // A remainder below half a probe is a rounding error, which `formatShares` would print in full.
  const hasPoorProbes = (degradedRatio - outageRatio) * probeCount >= 0.5;
  const gradedOutageRatio = hasPoorProbes ? Math.max(outageRatio, shares.none) : degradedRatio;
  if (gradedOutageRatio === 1) return { good: 0, fair: 0, poor: 0, none: 1 };

  const scale = (1 - outageRatio) / (1 - gradedOutageRatio);
  return {
    good: shares.good * scale,
    fair: shares.fair * scale,
    poor: (degradedRatio - gradedOutageRatio) * scale,
    none: outageRatio,
  };
}

/** Returns null for a survey that graded nothing. */
export function getTimeShares(summary: SurveySummary): TimeShares | null {
  const { gradeShares, outageDurationMs, probeCount } = summary;
  if (gradeShares === null) return null;

  const { outageRatio, unmeasuredRatio } = getConnectionTotals(summary);
  // Without stored outage totals, `outageRatio` is an upper bound and the conclusion states only loss.
  const shares =
    outageDurationMs === null
      ? gradeShares
      : applyOutageRatio(gradeShares, outageRatio, probeCount);
  const measuredRatio = 1 - unmeasuredRatio;
  return {
    good: shares.good * measuredRatio,
    fair: shares.fair * measuredRatio,
    poor: shares.poor * measuredRatio,
    none: shares.none * measuredRatio,
    unmeasured: unmeasuredRatio,
  };
}

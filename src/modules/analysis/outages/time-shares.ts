import { GRADES, type GradeShares } from '@/modules/model/grade';
import type { SurveySummary } from '@/modules/model/survey-summary';

import { getConnectionTotals } from './connection-totals';

export const TIME_SHARE_KEYS = [...GRADES, 'unmeasured'] as const;

/** Fractions of a survey's recording time. The five values sum to 1. */
export type TimeShares = GradeShares & { unmeasured: number };

/** Returns null for a survey that graded nothing. */
export function getTimeShares(summary: SurveySummary): TimeShares | null {
  const { gradeShares } = summary;
  if (gradeShares === null) return null;

  const { unmeasuredRatio } = getConnectionTotals(summary);
  const measuredRatio = 1 - unmeasuredRatio;
  return {
    good: gradeShares.good * measuredRatio,
    fair: gradeShares.fair * measuredRatio,
    poor: gradeShares.poor * measuredRatio,
    none: gradeShares.none * measuredRatio,
    unmeasured: unmeasuredRatio,
  };
}

import type { SurveySummary } from '@/modules/model/survey-summary';

/** Says which part of the drive the stall count covers. */
export function getStallCountLabel(summary: SurveySummary): string {
  if (summary.wasDataLimitReached) return 'Stalls until the limit';
  return summary.hadVideoServiceError ? 'Stalls while measured' : 'Stalls';
}

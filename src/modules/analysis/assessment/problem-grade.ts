import type { TransferDirection } from '@/modules/model/speed-result';

/** docs/analysis.md explains these limits. */
export const MAX_SPEEDS_MBPS = { download: { fair: 15, poor: 5 }, upload: { fair: 3, poor: 1.5 } };

/** Ordered worst first. */
export const PROBLEM_GRADES = ['poor', 'fair'] as const;
export type ProblemGrade = (typeof PROBLEM_GRADES)[number];

export function gradeRatio(
  ratio: number,
  minRatios: Record<ProblemGrade, number>,
): ProblemGrade | null {
  if (ratio >= minRatios.poor) return 'poor';
  return ratio >= minRatios.fair ? 'fair' : null;
}

export function gradeMbps(mbps: number, direction: TransferDirection): ProblemGrade | null {
  if (mbps < MAX_SPEEDS_MBPS[direction].poor) return 'poor';
  return mbps < MAX_SPEEDS_MBPS[direction].fair ? 'fair' : null;
}

import { roundLatencyMs, roundSpeedMbps } from '@/modules/format/display-precision';
import { gradeLatency } from '@/modules/grading/grade';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { type PointTotals, summarizePoints } from '@/modules/model/point-totals';
import type { TransferDirection } from '@/modules/model/speed-result';

import {
  gradeMbps,
  gradeRatio,
  PROBLEM_GRADES,
  type ProblemGrade,
} from '../assessment/problem-grade';

/** docs/floor-plans.md explains these limits. */
export const MIN_GRADED_POINT_COUNT = 4;
const MIN_LOSS_RATIOS = { fair: 0.2, poor: 0.4 };

/** Ordered from worst to mildest. */
const FLOOR_PROBLEMS = ['noConnection', 'loss', 'lowDownload', 'lowUpload', 'delay'] as const;
export type FloorProblem = (typeof FLOOR_PROBLEMS)[number];

export type FloorAssessment = {
  /** `problem`, or else why the floor has no grade. */
  finding: FloorProblem | 'pointsUnmeasured' | 'weakPointsSkipped' | 'tooFewPoints' | 'noProblem';
  /** The first problem of the worst grade. */
  problem: FloorProblem | null;
  /** Null when what was not measured could be worse. */
  grade: ProblemGrade | 'good' | null;
};

function gradeSpeed(mbps: number | null, direction: TransferDirection): ProblemGrade | null {
  return mbps === null ? null : gradeMbps(roundSpeedMbps(mbps), direction);
}

/** Returns null when no point has `problem`. */
export function gradeProblem(totals: PointTotals, problem: FloorProblem): ProblemGrade | null {
  switch (problem) {
    case 'noConnection':
      return totals.noConnectionCount > 0 ? 'poor' : null;
    case 'loss':
      return gradeRatio(totals.maxLossRatio ?? 0, MIN_LOSS_RATIOS);
    case 'lowDownload':
      return gradeSpeed(totals.minDownMbps, 'download');
    case 'lowUpload':
      return gradeSpeed(totals.minUpMbps, 'upload');
    case 'delay': {
      const grade = gradeLatency(roundLatencyMs(totals.maxLatencyMs ?? 0));
      return grade === 'fair' || grade === 'poor' ? grade : null;
    }
  }
}

/** Reads only the totals of a survey's summary, so History needs no event file. */
export function assessFloor(totals: PointTotals): FloorAssessment {
  const isComplete = totals.unmeasuredCount === 0 && totals.skippedWeakPointCount === 0;
  for (const grade of PROBLEM_GRADES) {
    const problem = FLOOR_PROBLEMS.find((candidate) => gradeProblem(totals, candidate) === grade);
    if (problem === undefined) continue;
    return { finding: problem, problem, grade: isComplete || grade === 'poor' ? grade : null };
  }
  if (!isComplete) {
    const finding = totals.unmeasuredCount > 0 ? 'pointsUnmeasured' : 'weakPointsSkipped';
    return { finding, problem: null, grade: null };
  }
  return totals.pointCount < MIN_GRADED_POINT_COUNT
    ? { finding: 'tooFewPoints', problem: null, grade: null }
    : { finding: 'noProblem', problem: null, grade: 'good' };
}

export function isWeakPoint(point: MeasurementPoint): boolean {
  return assessFloor(summarizePoints([point])).problem !== null;
}

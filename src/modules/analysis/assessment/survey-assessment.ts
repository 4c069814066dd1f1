import { GRADE_THRESHOLDS } from '@/modules/model/grade';
import { TRANSFER_DIRECTIONS, type TransferDirection } from '@/modules/model/speed-result';
import { getMedianSpeed, type SurveySummary } from '@/modules/model/survey-summary';
import { getDriveMode, type SurveyTest } from '@/modules/model/test-record';

import { gradeMbps, gradeRatio, MAX_SPEEDS_MBPS, type ProblemGrade } from './problem-grade';
import { getConnectionTotals } from '../outages/connection-totals';

/** docs/analysis.md explains these limits. */
const POOR_INTERRUPTION = { minDurationMs: 60_000, minRatio: 0.05 };
const MIN_LOSS_RATIOS = { fair: 0.02, poor: 0.1 };
const POOR_MIN_FAILED_SAMPLE_RATIO = 0.25;
const MIN_POOR_SHARES = { fair: 0.05, poor: 0.25 };
const GOOD_MIN_GOOD_SHARE = 0.8;
const MAX_UNMEASURED_RATIO = 0.25;

/** Ordered from worst to mildest: connection, then speed and stalls, then delay. */
export const SURVEY_PROBLEMS = [
  'outage',
  'loss',
  'failedSpeedSamples',
  'stalls',
  'lowDownload',
  'lowUpload',
  'delay',
] as const;
export type SurveyProblem = (typeof SURVEY_PROBLEMS)[number];

/** Why a survey cannot be graded good, even if it found no problem. */
export type MeasurementGap =
  | 'tooShort'
  | 'probesUnmeasured'
  | 'dataLimit'
  | 'speedUnmeasured'
  | 'streamUnmeasured'
  | 'streamInterrupted';

export type SurveyFinding = SurveyProblem | MeasurementGap | 'noProblem';

export type SurveyAssessment = {
  /** The first of `problems`, or else `gap`. */
  finding: SurveyFinding;
  /** The worst grade of `problems`. Null when there is only a `gap`. */
  grade: ProblemGrade | 'good' | null;
  /** In the order of `SURVEY_PROBLEMS`. */
  problems: { problem: SurveyProblem; grade: ProblemGrade }[];
  gap: MeasurementGap | null;
};

function gradeInterruption(durationMs: number, ratio: number): ProblemGrade {
  const { minDurationMs, minRatio } = POOR_INTERRUPTION;
  return durationMs >= minDurationMs || ratio >= minRatio ? 'poor' : 'fair';
}

function gradeOutages(summary: SurveySummary): ProblemGrade | null {
  const { outageDurationMs, outageRatio } = getConnectionTotals(summary);
  return outageDurationMs > 0 ? gradeInterruption(outageDurationMs, outageRatio) : null;
}

function gradeLoss(summary: SurveySummary): ProblemGrade | null {
  if (summary.lostProbeCount < GRADE_THRESHOLDS.poorMinLostCount) return null;
  return gradeRatio(getConnectionTotals(summary).lossRatio, MIN_LOSS_RATIOS);
}

function gradeFailedSpeedSamples(summary: SurveySummary): ProblemGrade | null {
  const { failedSpeedSampleCount: failedCount, speedSampleCount } = summary;
  if (!failedCount || !speedSampleCount) return null;
  return failedCount / speedSampleCount >= POOR_MIN_FAILED_SAMPLE_RATIO ? 'poor' : 'fair';
}

function gradeStalls(summary: SurveySummary): ProblemGrade | null {
  if (!summary.stallCount) return null;
  // Stalls that were stored without their duration get the worst one possible.
  const durationMs = summary.stallDurationMs ?? summary.activeDurationMs;
  return gradeInterruption(durationMs, durationMs / summary.activeDurationMs);
}

function gradeSpeed(summary: SurveySummary, direction: TransferDirection): ProblemGrade | null {
  const { value: mbps, isLowerBound } = getMedianSpeed(summary, direction);
  // A lower bound proves no low speed, unless failed samples have pulled the median down to it.
  if (mbps === null || (isLowerBound && !summary.failedSpeedSampleCount)) return null;
  return gradeMbps(mbps, direction);
}

/** Uses the grade shares, because the median of the replies falls when slow probes are lost. */
function gradeDelay({ gradeShares, probeCount }: SurveySummary): ProblemGrade | null {
  if (gradeShares === null || probeCount < GRADE_THRESHOLDS.windowProbeCount) return null;
  const poorShareGrade = gradeRatio(gradeShares.poor + gradeShares.none, MIN_POOR_SHARES);
  return poorShareGrade ?? (gradeShares.good < GOOD_MIN_GOOD_SHARE ? 'fair' : null);
}

/** Each returns null when the survey does not have that problem. */
const PROBLEM_GRADERS: Record<SurveyProblem, (summary: SurveySummary) => ProblemGrade | null> = {
  outage: gradeOutages,
  loss: gradeLoss,
  failedSpeedSamples: gradeFailedSpeedSamples,
  stalls: gradeStalls,
  lowDownload: (summary) => gradeSpeed(summary, 'download'),
  lowUpload: (summary) => gradeSpeed(summary, 'upload'),
  delay: gradeDelay,
};

function hasEnoughSpeedSamples(summary: SurveySummary): boolean {
  const { speedSampleCount, refusedSpeedSampleCount } = summary;
  if (!speedSampleCount || refusedSpeedSampleCount === null) return false;
  return refusedSpeedSampleCount / speedSampleCount <= MAX_UNMEASURED_RATIO;
}

/** Whether a room's speed sample lacks a direction, or has a lower bound that could be too slow. */
function hasIncompleteSpeedSample(summary: SurveySummary): boolean {
  if (summary.speedSampleCount === null) return false;
  return TRANSFER_DIRECTIONS.some((direction) => {
    const { value, isLowerBound } = getMedianSpeed(summary, direction);
    return value === null || (isLowerBound && value < MAX_SPEEDS_MBPS[direction].fair);
  });
}

/** Returns null when the probes cover enough of the survey to rule out a problem. */
export function findProbeGap(summary: SurveySummary): MeasurementGap | null {
  const { unmeasuredDurationMs, unmeasuredRatio } = getConnectionTotals(summary);
  if (unmeasuredDurationMs > 0 && unmeasuredRatio > MAX_UNMEASURED_RATIO) return 'probesUnmeasured';
  return summary.probeCount < GRADE_THRESHOLDS.windowProbeCount ? 'tooShort' : null;
}

function findMeasurementGap(test: SurveyTest): MeasurementGap | null {
  const summary = test.surveySummary;
  const driveMode = getDriveMode(test);
  if (summary.wasDataLimitReached) return 'dataLimit';
  const hasSpeedSamples =
    driveMode === 'speed30' || (test.type === 'monitor' && Boolean(summary.speedSampleCount));
  if (hasSpeedSamples && !hasEnoughSpeedSamples(summary)) return 'speedUnmeasured';
  if (test.type === 'room' && hasIncompleteSpeedSample(summary))
    return findProbeGap(summary) ?? 'speedUnmeasured';
  if (driveMode === 'stream' && summary.stallCount === null) return 'streamUnmeasured';
  if (summary.hadVideoServiceError) return 'streamInterrupted';
  return findProbeGap(summary);
}

/** Reads only the summary, so History needs no event file. */
export function assessSurvey(test: SurveyTest): SurveyAssessment {
  const gap = findMeasurementGap(test);
  const problems = SURVEY_PROBLEMS.flatMap((problem) => {
    const grade = PROBLEM_GRADERS[problem](test.surveySummary);
    return grade === null ? [] : { problem, grade };
  });

  const [firstProblem] = problems;
  if (firstProblem === undefined) {
    return { finding: gap ?? 'noProblem', grade: gap === null ? 'good' : null, problems, gap };
  }
  const isPoor = problems.some(({ grade }) => grade === 'poor');
  return { finding: firstProblem.problem, grade: isPoor ? 'poor' : 'fair', problems, gap };
}

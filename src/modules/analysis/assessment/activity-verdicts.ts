import { type Grade, GRADES } from '@/modules/model/grade';
import type { Measurement, SpeedResult } from '@/modules/model/speed-result';

import { type Activity, ACTIVITY_THRESHOLDS, type Threshold } from './activity-thresholds';
import {
  getMeasurement,
  isDeviceLimitedMetric,
  isThroughputMetric,
  type SpeedMetric,
} from './speed-metrics';

export type VerdictGrade = Exclude<Grade, 'none'>;

/** `grade` is null when the value was not measured, or is a lower bound short of good. */
export type Requirement = Threshold &
  Measurement & { grade: VerdictGrade | null; isDeviceLimited: boolean };

export type ActivityVerdict = {
  activity: Activity;
  /** Null when a requirement without a grade could change it. */
  grade: VerdictGrade | null;
  /** The weakest requirement, or the one that prevents a verdict. */
  decidingRequirement: Requirement;
  requirements: Requirement[];
};

function meetsLimit(metric: SpeedMetric, value: number, limit: number): boolean {
  return isThroughputMetric(metric) ? value >= limit : value < limit;
}

/** Returns the lowest grade that is possible given `value`, which is `poor` for null. */
function getGuaranteedGrade(threshold: Threshold, value: number | null): VerdictGrade {
  const { metric, goodLimit, fairLimit } = threshold;
  if (value === null || !meetsLimit(metric, value, fairLimit)) return 'poor';
  return meetsLimit(metric, value, goodLimit) ? 'good' : 'fair';
}

function gradeRequirement(threshold: Threshold, result: SpeedResult): Requirement {
  const { value, isLowerBound } = getMeasurement(result, threshold.metric);
  const grade = getGuaranteedGrade(threshold, value);
  const couldBeBetter = value === null || (isLowerBound && grade !== 'good');
  const isDeviceLimited = isDeviceLimitedMetric(result, threshold.metric);
  return {
    ...threshold,
    value,
    isLowerBound,
    isDeviceLimited,
    grade: couldBeBetter ? null : grade,
  };
}

/** 1 is exactly at the limit for good, and more is better. */
function calculateMarginRatio({ metric, value, goodLimit }: Requirement): number {
  if (value === null) return 0;
  return isThroughputMetric(metric) ? value / goodLimit : goodLimit / value;
}

/** A graded requirement takes precedence over an ungraded one that cannot be worse. */
function selectWeakerRequirement(first: Requirement, second: Requirement): Requirement {
  const firstRank = GRADES.indexOf(getGuaranteedGrade(first, first.value));
  const secondRank = GRADES.indexOf(getGuaranteedGrade(second, second.value));
  if (firstRank !== secondRank) return firstRank > secondRank ? first : second;
  if (first.grade !== second.grade) return first.grade === null ? second : first;
  return calculateMarginRatio(first) <= calculateMarginRatio(second) ? first : second;
}

export function gradeActivity(activity: Activity, result: SpeedResult): ActivityVerdict {
  const requirements = ACTIVITY_THRESHOLDS[activity].map((threshold) =>
    gradeRequirement(threshold, result),
  );
  const decidingRequirement = requirements.reduce(selectWeakerRequirement);
  return { activity, grade: decidingRequirement.grade, decidingRequirement, requirements };
}

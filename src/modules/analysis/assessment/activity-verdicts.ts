import { type Grade, GRADES } from '@/modules/model/grade';
import type { Measurement } from '@/modules/model/speed-result';

import { type Activity, ACTIVITY_THRESHOLDS, type Threshold } from './activity-thresholds';
import {
  type ConnectionMeasurements,
  type ConnectionMetric,
  getMetricKind,
  readMetric,
} from './connection-measurements';

export type VerdictGrade = Exclude<Grade, 'none'>;

/** `grade` is null when the value was not measured, or is a lower bound that leaves the grade open. */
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

function meetsLimit(metric: ConnectionMetric, value: number, limit: number): boolean {
  return getMetricKind(metric) === 'speed' ? value >= limit : value < limit;
}

function gradeValue({ metric, goodLimit, fairLimit }: Threshold, value: number): VerdictGrade {
  if (!meetsLimit(metric, value, fairLimit)) return 'poor';
  return meetsLimit(metric, value, goodLimit) ? 'good' : 'fair';
}

function gradeMeasurement(
  threshold: Threshold,
  { value, isLowerBound }: Measurement,
): VerdictGrade | null {
  if (value === null) return null;
  const grade = gradeValue(threshold, value);
  return isLowerBound && grade !== gradeValue(threshold, Infinity) ? null : grade;
}

/** Returns the lowest grade that `requirement` could have. */
export function getGuaranteedGrade(requirement: Requirement): VerdictGrade {
  const { metric, value, grade } = requirement;
  if (value !== null && getMetricKind(metric) === 'speed') return gradeValue(requirement, value);
  return grade ?? 'poor';
}

/** Returns null when `measurements` omits the metric of `threshold`. */
function gradeRequirement(
  threshold: Threshold,
  measurements: ConnectionMeasurements,
): Requirement | null {
  const measurement = readMetric(measurements, threshold.metric);
  if (measurement === null) return null;
  return {
    ...threshold,
    ...measurement,
    isDeviceLimited: measurements.deviceLimitedMetrics?.includes(threshold.metric) ?? false,
    grade: gradeMeasurement(threshold, measurement),
  };
}

/** 1 is exactly at the limit for good, and more is better. */
function calculateMarginRatio({ metric, value, goodLimit }: Requirement): number {
  if (value === null) return 0;
  return getMetricKind(metric) === 'speed' ? value / goodLimit : goodLimit / value;
}

/** A graded requirement takes precedence over an ungraded one that cannot be worse. */
export function selectWeakerRequirement(first: Requirement, second: Requirement): Requirement {
  const firstRank = GRADES.indexOf(getGuaranteedGrade(first));
  const secondRank = GRADES.indexOf(getGuaranteedGrade(second));
  if (firstRank !== secondRank) return firstRank > secondRank ? first : second;
  if (first.grade !== second.grade) return first.grade === null ? second : first;
  return calculateMarginRatio(first) <= calculateMarginRatio(second) ? first : second;
}

export function gradeActivity(
  activity: Activity,
  measurements: ConnectionMeasurements,
): ActivityVerdict {
  const requirements = ACTIVITY_THRESHOLDS[activity].flatMap(
    (threshold) => gradeRequirement(threshold, measurements) ?? [],
  );
  const decidingRequirement = requirements.reduce(selectWeakerRequirement);
  return { activity, grade: decidingRequirement.grade, decidingRequirement, requirements };
}

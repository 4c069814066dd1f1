import type { TransferDirection } from '@/modules/model/speed-result';

import { DAY_PARTS } from './local-time';
import { partitionByDayPart, type SpeedPattern } from './speed-pattern';
import type { Trends } from './trends';
import {
  calculateTypicalSpeed,
  gradeAgainstContract,
  hasEnoughPoints,
  type TrendGrade,
  type TypicalSpeed,
} from './typical-speed';

const POOR_MIN_FAILURE_RATIO = 0.25;
const POOR_MIN_OUTAGE_RATIO = 0.01;

export type TrendConclusion = { grade: TrendGrade | null } & (
  | { code: 'slowDayPart'; pattern: SpeedPattern }
  | { code: 'outages' | 'failures' | 'noOutages' | 'tooFewTests' }
  | { code: 'typicalSpeed'; direction: TransferDirection; speed: TypicalSpeed }
);

function concludePattern({ pattern, contractedSpeeds }: Trends): TrendConclusion | null {
  if (pattern === null) return null;
  const grade = gradeAgainstContract(pattern.speed, contractedSpeeds.download) ?? 'fair';
  return { code: 'slowDayPart', pattern, grade };
}

function concludeOutages({ outageTotals }: Trends): TrendConclusion | null {
  const { count, durationMs, monitoredDurationMs } = outageTotals;
  if (monitoredDurationMs === 0) return null;
  if (count === 0) return { code: 'noOutages', grade: 'good' };
  const isPoor = durationMs / monitoredDurationMs >= POOR_MIN_OUTAGE_RATIO;
  return { code: 'outages', grade: isPoor ? 'poor' : 'fair' };
}

function hasPoorDayPart({ points, contractedSpeeds }: Trends): boolean {
  return DAY_PARTS.map((dayPart) => partitionByDayPart(points.download, dayPart).inside)
    .filter(hasEnoughPoints)
    .map(calculateTypicalSpeed)
    .some((speed) => gradeAgainstContract(speed, contractedSpeeds.download) === 'poor');
}

function concludeFailures(trends: Trends): TrendConclusion | null {
  const { failedTestCount, speedTestCount } = trends;
  if (failedTestCount === 0) return null;
  // Failures at other times can hide a day part's pattern, so they take the grade it would have.
  const isPoor =
    failedTestCount / speedTestCount >= POOR_MIN_FAILURE_RATIO || hasPoorDayPart(trends);
  return { code: 'failures', grade: isPoor ? 'poor' : 'fair' };
}

function concludeSpeed(trends: Trends, direction: TransferDirection): TrendConclusion | null {
  const points = trends.conclusivePoints[direction];
  if (!hasEnoughPoints(points)) return null;
  const speed = calculateTypicalSpeed(points);
  const grade = gradeAgainstContract(speed, trends.contractedSpeeds[direction]);
  return { code: 'typicalSpeed', direction, speed, grade };
}

/** Returns the first poor finding, else the first fair one, else the most informative one. */
export function concludeTrends(trends: Trends): TrendConclusion {
  const pattern = concludePattern(trends);
  const outages = concludeOutages(trends);
  const download = concludeSpeed(trends, 'download');
  const upload = concludeSpeed(trends, 'upload');
  const findings = [pattern, outages, concludeFailures(trends), download, upload];
  return (
    findings.find((finding) => finding?.grade === 'poor') ??
    findings.find((finding) => finding?.grade === 'fair') ??
    pattern ??
    download ??
    upload ??
    outages ?? { code: 'tooFewTests', grade: null }
  );
}

import { COMPARED_METRIC_PRESENTATIONS } from '@/components/domain/analysis/compared-metric-presentation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { MetricComparison } from '@/modules/analysis/comparison/comparison-rule';
import type { FloorComparison } from '@/modules/analysis/comparison/floor-comparison';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';
import type { Formatters } from '@/modules/format/formatters';

import { RUN_SIDES, type RunSide } from './run-labels';

/** Two runs of one route rarely start and end at the same position. */
const MIN_REPORTED_RATIO = 0.05;

const SURVEY_NAMES: Record<RunSide, string> = {
  before: 'the earlier survey',
  after: 'the later survey',
};

function describeOmittedMetric({ metric, before, after }: MetricComparison): string {
  const { subject } = COMPARED_METRIC_PRESENTATIONS[metric];
  if (before === null) return `${subject} is missing from the earlier test.`;
  if (after === null) return `${subject} is missing from the later test.`;
  if (metric === 'typicalLatency') return 'Latency needs 30 seconds of each survey.';
  if (metric === 'stallRatio')
    return 'A video played for only part of its drive, so it could have stalled more.';
  return before.isLowerBound || after.isLowerBound
    ? `${subject} has an “at least” result, so it could be higher.`
    : `${subject} has too few exact speed samples.`;
}

function listSurveyOmissions(
  { formatPercent, formatInteger }: Formatters,
  comparison: Exclude<Comparison, { kind: 'speed' }>,
  side: RunSide,
): string[] {
  const name = SURVEY_NAMES[side];
  const { surveySummary } = comparison[side];
  const { unmeasuredRatio } = getConnectionTotals(surveySummary);
  const refusedCount = surveySummary.refusedSpeedSampleCount ?? 0;
  const overlap = comparison.kind === 'route' ? comparison.overlap : null;
  const unsharedRatio = 1 - (overlap?.sharedRatios[side] ?? 1);

  return [
    unsharedRatio >= MIN_REPORTED_RATIO &&
      `${formatPercent(unsharedRatio)} of ${name} is off the shared route or has no position.`,
    unmeasuredRatio >= MIN_REPORTED_RATIO &&
      `${formatPercent(unmeasuredRatio)} of ${name} was not measured.`,
    refusedCount > 0 &&
      `The server refused or didn’t finish ${formatInteger(refusedCount)} of the speed samples in ${name}.`,
  ].filter((sentence) => sentence !== false);
}

function listFloorOmissions({ unpairedCounts, unmeasuredPairCount }: FloorComparison): string[] {
  return [
    ...RUN_SIDES.filter((side) => unpairedCounts[side] > 0).map(
      (side) => `Only ${SURVEY_NAMES[side]} has ${unpairedCounts[side]} of the points.`,
    ),
    unmeasuredPairCount > 0 &&
      `One survey couldn’t measure ${unmeasuredPairCount} of the repeated points.`,
  ].filter((sentence) => sentence !== false);
}

/** Returns one sentence for each metric, and each part of a survey, that was not compared. */
export function listOmissions(formatters: Formatters, comparison: Comparison): string[] {
  const metricSentences = comparison.metrics
    .filter(({ change }) => change === 'inconclusive')
    .map(describeOmittedMetric);
  if (comparison.kind === 'speed' || comparison.outcome === 'noOverlap') return metricSentences;
  if (comparison.kind === 'floor') return metricSentences.concat(listFloorOmissions(comparison));
  return metricSentences.concat(
    RUN_SIDES.flatMap((side) => listSurveyOmissions(formatters, comparison, side)),
  );
}

import {
  formatMeasurement,
  METRIC_PRESENTATIONS,
} from '@/components/domain/analysis/metric-presentation';
import { isThroughputMetric } from '@/modules/analysis/assessment/speed-metrics';
import type { MetricChange } from '@/modules/analysis/comparison/change';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { SpeedComparison } from '@/modules/analysis/comparison/speed-comparison';
import type { Formatters } from '@/modules/format/formatters';
import { formatReplyLatency, formatWindowLatency } from '@/modules/format/reply-latency';
import type { RoomSummary, SurveySummary } from '@/modules/model/survey-summary';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

/** A text is null when the run did not measure the metric. */
export type ComparisonRow = {
  label: string;
  before: string | null;
  after: string | null;
  change?: MetricChange | null;
};

type TextsByLabel = Record<string, string | null>;

/** Events that affect the interpretation of a survey's metrics. */
const INCIDENTS = [
  {
    label: 'Wi-Fi lost',
    hasOccurred: (test: Test) => test.type === 'room' && test.roomSummary.wasWifiLost,
  },
  {
    label: 'Hit data limit',
    hasOccurred: (test: Test) => test.type !== 'speed' && test.surveySummary.wasDataLimitReached,
  },
];

/** The speeds have their own card. */
function listDelayRows(formatters: Formatters, { metrics }: SpeedComparison): ComparisonRow[] {
  const delays = metrics.filter(({ metric }) => !isThroughputMetric(metric));
  return delays.map(({ metric, before, after, change }) => ({
    label: METRIC_PRESENTATIONS[metric].label,
    before: before.value === null ? null : formatMeasurement(formatters, metric, before),
    after: after.value === null ? null : formatMeasurement(formatters, metric, after),
    change,
  }));
}

function formatRoomMetrics(formatters: Formatters, room: RoomSummary): TextsByLabel {
  const { medianRouterRttMs } = room;
  return {
    Best: formatWindowLatency(formatters, room.bestGrade, room.bestLatencyMs).text,
    Worst: formatWindowLatency(formatters, room.worstGrade, room.worstLatencyMs).text,
    Router: medianRouterRttMs === null ? null : formatters.formatLatency(medianRouterRttMs).text,
  };
}

function formatRouteMetrics(
  { formatDistance, formatInteger, formatSpeed }: Formatters,
  summary: SurveySummary,
): TextsByLabel {
  const { distanceM, medianDownMbps, medianUpMbps, isDownLowerBound, isUpLowerBound, stallCount } =
    summary;
  return {
    Download: medianDownMbps === null ? null : formatSpeed(medianDownMbps, isDownLowerBound).text,
    Upload: medianUpMbps === null ? null : formatSpeed(medianUpMbps, isUpLowerBound).text,
    Stalls: stallCount === null ? null : formatInteger(stallCount),
    Distance: distanceM === null ? null : formatDistance(distanceM).text,
  };
}

function formatSurveyMetrics(formatters: Formatters, test: Test): TextsByLabel {
  if (test.type === 'speed') return {};
  const { medianLatencyMs, lostProbeCount, probeCount, gradeShares } = test.surveySummary;
  return {
    'Typical latency': formatReplyLatency(formatters, medianLatencyMs).text,
    'No reply': formatters.formatPercent(lostProbeCount / probeCount),
    'Rated good': gradeShares && formatters.formatPercent(gradeShares.good),
    ...(test.type === 'room' && formatRoomMetrics(formatters, test.roomSummary)),
    ...(isRouteSurvey(test) && formatRouteMetrics(formatters, test.surveySummary)),
  };
}

function listIncidentRows({ before, after }: Comparison): ComparisonRow[] {
  return INCIDENTS.filter(({ hasOccurred }) => hasOccurred(before) || hasOccurred(after)).map(
    ({ label, hasOccurred }) => ({
      label,
      before: hasOccurred(before) ? 'Yes' : 'No',
      after: hasOccurred(after) ? 'Yes' : 'No',
    }),
  );
}

function listSurveyRows(formatters: Formatters, comparison: Comparison): ComparisonRow[] {
  const { before, after } = comparison;
  const afterTexts = formatSurveyMetrics(formatters, after);
  const rows = Object.entries(formatSurveyMetrics(formatters, before)).map(
    ([label, beforeText]) => ({
      label,
      before: beforeText,
      after: afterTexts[label] ?? null,
    }),
  );
  return [...rows, ...listIncidentRows(comparison)];
}

/** Returns a row for each metric that at least one run measured. */
export function listComparisonRows(
  formatters: Formatters,
  comparison: Comparison,
): ComparisonRow[] {
  const rows =
    comparison.kind === 'speed'
      ? listDelayRows(formatters, comparison)
      : listSurveyRows(formatters, comparison);
  return rows.filter(({ before, after }) => before !== null || after !== null);
}

import type { Threshold } from '@/modules/analysis/assessment/activity-thresholds';
import type { Requirement } from '@/modules/analysis/assessment/activity-verdicts';
import {
  type ConnectionMetric,
  getMetricKind,
} from '@/modules/analysis/assessment/connection-measurements';
import type { Formatters } from '@/modules/format/formatters';
import type { Measurement } from '@/modules/model/speed-result';

type MetricPresentation = {
  label: string;
  /** The metric's name as the subject of a sentence. */
  subject: string;
};

export const METRIC_PRESENTATIONS: Record<ConnectionMetric, MetricPresentation> = {
  download: { label: 'Download', subject: 'Download speed' },
  upload: { label: 'Upload', subject: 'Upload speed' },
  latency: { label: 'Latency', subject: 'Latency' },
  loadedLatency: { label: 'While busy', subject: 'Latency while busy' },
  jitter: { label: 'Jitter', subject: 'Jitter' },
  loss: { label: 'Loss', subject: 'Packet loss' },
};

export function formatMeasurement(
  { formatSpeed, formatLatency, formatPercent }: Formatters,
  metric: ConnectionMetric,
  { value, isLowerBound }: Measurement,
): string {
  switch (getMetricKind(metric)) {
    case 'speed':
      return formatSpeed(value, isLowerBound).text;
    case 'delay':
      return formatLatency(value).text;
    case 'loss':
      return formatPercent(value);
  }
}

export function describeGoodLimit(
  formatters: Formatters,
  { metric, goodLimit }: Threshold,
): string {
  return getMetricKind(metric) === 'speed'
    ? `${formatters.formatNominalSpeed(goodLimit).text} or more`
    : `under ${formatMeasurement(formatters, metric, { value: goodLimit, isLowerBound: false })}`;
}

/** A clause such as "Latency was 12 ms", or one that says what was not measured. */
export function describeValue(formatters: Formatters, requirement: Requirement): string {
  const { metric, value, grade } = requirement;
  const { subject } = METRIC_PRESENTATIONS[metric];
  if (grade === null && metric === 'loss') return 'The connection’s own loss wasn’t fully measured';
  if (value === null) return `${subject} wasn’t measured`;
  if (grade === null && getMetricKind(metric) === 'delay')
    return `${subject} was measured in only one direction`;
  return `${subject} was ${formatMeasurement(formatters, metric, requirement)}`;
}

import type { Threshold } from '@/modules/analysis/assessment/activity-thresholds';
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

import type { Measurement, SpeedMetric } from '@/modules/analysis/speed-metrics';
import type { Formatters } from '@/modules/format/formatters';

type MetricPresentation = {
  label: string;
  /** The metric's name as the subject of a sentence. */
  subject: string;
  quantityKind: 'speed' | 'delay';
};

export const METRIC_PRESENTATIONS: Record<SpeedMetric, MetricPresentation> = {
  download: { label: 'Download', subject: 'Download speed', quantityKind: 'speed' },
  upload: { label: 'Upload', subject: 'Upload speed', quantityKind: 'speed' },
  latency: { label: 'Latency', subject: 'Latency', quantityKind: 'delay' },
  loadedLatency: { label: 'While busy', subject: 'Latency while busy', quantityKind: 'delay' },
  jitter: { label: 'Jitter', subject: 'Jitter', quantityKind: 'delay' },
};

export function formatMetricValue(
  formatters: Formatters,
  metric: SpeedMetric,
  value: number | null,
): string {
  return METRIC_PRESENTATIONS[metric].quantityKind === 'speed'
    ? formatters.formatSpeed(value).text
    : formatters.formatLatency(value).text;
}

export function formatMeasurement(
  formatters: Formatters,
  metric: SpeedMetric,
  { value, isLowerBound }: Measurement,
): string {
  const valueText = formatMetricValue(formatters, metric, value);
  return isLowerBound ? `at least ${valueText}` : valueText;
}

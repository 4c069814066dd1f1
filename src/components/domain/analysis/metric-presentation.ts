import type { SpeedMetric } from '@/modules/analysis/assessment/speed-metrics';
import type { Formatters } from '@/modules/format/formatters';
import type { Measurement } from '@/modules/model/speed-result';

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

export function formatMeasurement(
  { formatSpeed, formatLatency }: Formatters,
  metric: SpeedMetric,
  { value, isLowerBound }: Measurement,
): string {
  return METRIC_PRESENTATIONS[metric].quantityKind === 'speed'
    ? formatSpeed(value, isLowerBound).text
    : formatLatency(value).text;
}

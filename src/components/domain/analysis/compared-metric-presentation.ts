import type { ComparedMetric, Estimate } from '@/modules/analysis/comparison/comparison-rule';
import type { Formatters } from '@/modules/format/formatters';
import { formatReplyLatency } from '@/modules/format/reply-latency';
import { LOST_PROBE_LATENCY_MS } from '@/modules/grading/typical-latency';

import { METRIC_PRESENTATIONS } from './metric-presentation';

/** `subject` is the metric's name as the subject of a sentence. */
export const COMPARED_METRIC_PRESENTATIONS: Record<
  ComparedMetric,
  { label: string; subject: string }
> = {
  ...METRIC_PRESENTATIONS,
  outageRatio: { label: 'No connection', subject: 'Time without a connection' },
  lossRatio: { label: 'Loss', subject: 'Loss' },
  stallRatio: { label: 'Video stalled', subject: 'Time with stalled video' },
  typicalLatency: { label: 'Typical latency', subject: 'Typical latency' },
  slowRatio: { label: 'Slow or lost', subject: 'Time with slow or lost replies' },
};

/** Returns null for a metric that was not measured. */
export function formatEstimate(
  formatters: Formatters,
  metric: ComparedMetric,
  estimate: Estimate | null,
): string | null {
  if (estimate === null) return null;
  const { value, isLowerBound } = estimate;
  switch (metric) {
    case 'outageRatio':
    case 'lossRatio':
    case 'stallRatio':
    case 'slowRatio':
      return `${isLowerBound ? '≥' : ''}${formatters.formatPercent(value)}`;
    case 'download':
    case 'upload':
      return formatters.formatSpeed(value, isLowerBound).text;
    case 'typicalLatency':
      return formatReplyLatency(formatters, value < LOST_PROBE_LATENCY_MS ? value : null).text;
    case 'latency':
    case 'loadedLatency':
    case 'jitter':
      return formatters.formatLatency(value).text;
  }
}

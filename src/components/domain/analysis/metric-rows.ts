import type { MetricChange, MetricComparison } from '@/modules/analysis/comparison/comparison-rule';
import type { Formatters } from '@/modules/format/formatters';

import { COMPARED_METRIC_PRESENTATIONS, formatEstimate } from './compared-metric-presentation';

/** A text is null when its side did not measure the metric. */
export type ComparisonRow = {
  label: string;
  before: string | null;
  after: string | null;
  change?: MetricChange;
};

export function listMetricRows(
  formatters: Formatters,
  metrics: readonly MetricComparison[],
): ComparisonRow[] {
  return metrics.map(({ metric, before, after, change }) => ({
    label: COMPARED_METRIC_PRESENTATIONS[metric].label,
    before: formatEstimate(formatters, metric, before),
    after: formatEstimate(formatters, metric, after),
    change,
  }));
}

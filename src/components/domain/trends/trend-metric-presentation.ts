import { extent } from 'simple-statistics';

import type { TrendAxis } from '@/components/charts/trend-geometry';
import type { Tone } from '@/components/ui/theme';
import { calculateMedian } from '@/lib/utils/statistics';
import type { TrendMetric, TrendPoint } from '@/modules/analysis/trends/trend-points';
import type { Trends } from '@/modules/analysis/trends/trends';
import { calculateTypicalSpeed } from '@/modules/analysis/trends/typical-speed';
import type { Formatters } from '@/modules/format/formatters';
import type { Quantity } from '@/modules/format/number-formatters';

export const TREND_METRIC_PRESENTATIONS: Record<TrendMetric, { label: string; tone: Tone }> = {
  download: { label: 'Download', tone: 'accent' },
  upload: { label: 'Upload', tone: 'upload' },
  latency: { label: 'Latency', tone: 'accent' },
  outages: { label: 'Drops', tone: 'poor' },
};

export const TREND_AXIS_LABELS: Record<TrendAxis, string> = {
  date: 'By date',
  timeOfDay: 'By time of day',
};

export function getTrendChartTitle(formatters: Formatters, metric: TrendMetric): string {
  if (metric === 'outages') return 'Length of drops';
  const unit = metric === 'latency' ? 'ms' : formatters.formatNominalSpeed(0).unit;
  return `${TREND_METRIC_PRESENTATIONS[metric].label}, ${unit}`;
}

export function formatTrendTick(
  formatters: Formatters,
  metric: TrendMetric,
  value: number,
): string {
  if (metric === 'outages') return formatters.formatDuration(value);
  if (metric === 'latency') return formatters.formatLatency(value).value;
  return formatters.formatNominalSpeed(value).value;
}

export function formatTrendPoint(
  formatters: Formatters,
  metric: TrendMetric,
  { kind, value }: Pick<TrendPoint, 'kind' | 'value'>,
): string {
  if (kind === 'failed') return 'Failed';
  if (metric === 'outages') return formatters.formatDuration(value);
  if (metric === 'latency') return formatters.formatLatency(value).text;
  return formatters.formatSpeed(value, kind === 'lowerBound').text;
}

/** The typical speed or latency of the period. A dash when it was not measured. */
export function formatTypicalValue(
  { formatSpeed, formatLatency }: Formatters,
  trends: Trends,
  metric: Exclude<TrendMetric, 'outages'>,
): Quantity {
  if (metric === 'latency') {
    return formatLatency(calculateMedian(trends.points.latency.map(({ value }) => value)));
  }
  const points = trends.conclusivePoints[metric];
  if (points.length === 0) return formatSpeed(null);
  const { value, isLowerBound } = calculateTypicalSpeed(points);
  return formatSpeed(value, isLowerBound);
}

/** What a screen reader says in place of the chart. */
export function describeTrendChart(
  formatters: Formatters,
  points: readonly TrendPoint[],
  { metric, axis }: { metric: TrendMetric; axis: TrendAxis },
): string {
  const name = `${TREND_METRIC_PRESENTATIONS[metric].label} graph, ${TREND_AXIS_LABELS[axis].toLowerCase()}`;
  if (points.length === 0) return `${name}: no results`;
  const [lowest, highest] = extent(points.map(({ value }) => value)).map((value) =>
    formatTrendPoint(formatters, metric, { kind: 'exact', value }),
  );
  return `${name}: from ${lowest} to ${highest}`;
}

import { createClockTicks } from '@/components/charts/time-axis';
import { createTimeOfDayTicks } from '@/components/charts/time-of-day-axis';
import { createMarkPath, layOutTrend, type TrendAxis } from '@/components/charts/trend-geometry';
import {
  formatTrendTick,
  getTrendChartTitle,
  TREND_AXIS_LABELS,
  TREND_METRIC_PRESENTATIONS,
} from '@/components/domain/trends/trend-metric-presentation';
import { lightTheme } from '@/components/ui/theme';
import type { TrendPoint } from '@/modules/analysis/trends/trend-points';
import type { Trends } from '@/modules/analysis/trends/trends';
import type { Formatters } from '@/modules/format/formatters';
import type { TransferDirection } from '@/modules/model/speed-result';

import {
  type LegendItem,
  renderBlock,
  renderChart,
  renderHeading,
  renderLegend,
  renderTimeAxis,
} from '../document/blocks';
import { html, type Html } from '../document/html';
import { CONTENT_WIDTH } from '../document/report-styles';

const PLOT_SIZE = { width: CONTENT_WIDTH - 40, height: 130 };
const TOP_INSET = 8;
const AXIS_HEIGHT = 18;
const MAX_TICK_COUNT = 9;
const MARK_KINDS = [
  { kind: 'exact', label: 'One test' },
  { kind: 'lowerBound', label: 'At least this fast' },
  { kind: 'failed', label: 'Failed' },
] as const;

const { colors, tones } = lightTheme;

function renderMarks(
  metric: TransferDirection,
  kind: TrendPoint['kind'],
  positions: readonly { x: number; y: number }[],
): Html {
  const color = tones[kind === 'failed' ? 'poor' : TREND_METRIC_PRESENTATIONS[metric].tone].fill;
  const path = createMarkPath(kind, positions);
  return kind === 'exact'
    ? html`<path d="${path}" fill="${color}" fill-opacity="0.85" />`
    : html`<path d="${path}" fill="none" stroke="${color}" stroke-width="1.75" />`;
}

function renderContractedLine(y: number, width: number): Html {
  return html`<path d="M0 ${y}h${width}" stroke="${colors.text}" stroke-dasharray="4 3" />`;
}

/** Returns null when `metric` has no result. */
export function renderSpeedChart(
  formatters: Formatters,
  trends: Trends,
  { metric, axis }: { metric: TransferDirection; axis: TrendAxis },
): Html | null {
  if (trends.points[metric].length === 0) return null;

  const { width, height } = PLOT_SIZE;
  const { timeRange, gridLines, contractedY, marks } = layOutTrend(trends, {
    metric,
    axis,
    width,
    height,
  });
  const createTicks = axis === 'date' ? createClockTicks : createTimeOfDayTicks;
  const series = MARK_KINDS.map(({ kind, label }) => ({
    kind,
    label,
    positions: marks.filter(({ point }) => point.kind === kind),
  })).filter(({ positions }) => positions.length > 0);
  const plot = [
    gridLines.map(({ value, y }) => [
      html`<path d="M0 ${y}h${width}" stroke="${colors.border}" />`,
      html`<text class="secondary" x="${CONTENT_WIDTH}" y="${y + 4}" text-anchor="end"
        >${formatTrendTick(formatters, metric, value)}</text
      >`,
    ]),
    contractedY !== null && renderContractedLine(contractedY, width),
    series.map(({ kind, positions }) => renderMarks(metric, kind, positions)),
    renderTimeAxis(
      createTicks(timeRange, MAX_TICK_COUNT, formatters),
      width,
      height + AXIS_HEIGHT - 2,
    ),
  ];
  const legendItems = series.map(({ kind, label }): LegendItem => ({
    symbol: renderMarks(metric, kind, [{ x: 8, y: 8 }]),
    label,
  }));
  if (contractedY !== null)
    legendItems.push({ symbol: renderContractedLine(8, 16), label: 'Your plan' });

  return renderBlock(
    renderHeading(
      `${getTrendChartTitle(formatters, metric)}, ${TREND_AXIS_LABELS[axis].toLowerCase()}`,
    ),
    renderChart(
      TOP_INSET + height + AXIS_HEIGHT,
      html`<g transform="translate(0 ${TOP_INSET})">${plot}</g>`,
    ),
    renderLegend(legendItems),
  );
}

import type { TimelineRow } from '@/components/charts/status-timeline';
import {
  layOutTimeline,
  type TimelineRect,
  type TimelineStatus,
} from '@/components/charts/status-timeline-geometry';
import { createClockTicks } from '@/components/charts/time-axis';
import { createMonitorTimelineRows } from '@/components/domain/analysis/monitor-presentation';
import { lightTheme } from '@/components/ui/theme';
import type { Formatters } from '@/modules/format/formatters';
import { type MonitorPeriods, type Period, sumPeriods } from '@/modules/model/monitor-summary';

import { type LegendItem, renderChart, renderLegend, renderTimeAxis } from '../document/blocks';
import { html, type Html } from '../document/html';
import { CONTENT_WIDTH } from '../document/report-styles';

const LABEL_WIDTH = 56;
const BAR_WIDTH = CONTENT_WIDTH - LABEL_WIDTH;
const ROW_HEIGHT = 26;
const AXIS_HEIGHT = 16;
const MAX_TICK_COUNT = 9;

const { colors, tones } = lightTheme;
/** Each status has its own lightness and height, so a greyscale print tells them apart. */
const STATUS_STYLES: Record<TimelineStatus, { fill: string; stroke: string; height: number }> = {
  online: { fill: '#8FDBBF', stroke: 'none', height: 12 },
  unmonitored: { fill: colors.background, stroke: tones.none.fill, height: 12 },
  slow: { fill: '#E08E00', stroke: 'none', height: 15 },
  offline: { fill: '#A8142A', stroke: 'none', height: 20 },
};

function renderRect({ status, x, width }: TimelineRect, centerY: number): Html {
  const { fill, stroke, height } = STATUS_STYLES[status];
  return html`<rect
    x="${x}"
    y="${centerY - height / 2}"
    width="${width}"
    height="${height}"
    fill="${fill}"
    stroke="${stroke}"
    stroke-dasharray="2 2"
  />`;
}

function renderBar({ label, spans, range }: TimelineRow, rowIndex: number): Html {
  const centerY = (rowIndex + 0.5) * ROW_HEIGHT;
  const rects = layOutTimeline(spans, range, BAR_WIDTH).map((rect) => renderRect(rect, centerY));
  return html`<text class="secondary" x="${-LABEL_WIDTH}" y="${centerY + 4}">${label}</text
    >${rects}`;
}

function listLegendItems({ formatDuration }: Formatters, periods: MonitorPeriods): LegendItem[] {
  const createItem = (status: TimelineStatus, label: string): LegendItem => ({
    symbol: renderRect({ status, x: 3, width: 10 }, 8),
    label,
  });
  const listItems = (
    status: TimelineStatus,
    label: string,
    list: readonly Period[],
  ): LegendItem[] =>
    list.length === 0
      ? []
      : [createItem(status, `${formatDuration(sumPeriods(list).durationMs)} ${label}`)];

  return [
    createItem('online', 'Online'),
    ...listItems('offline', 'offline', periods.outages),
    ...listItems('slow', 'slow', periods.slowPeriods),
    ...listItems('unmonitored', 'not monitored', periods.unmonitoredPeriods),
  ];
}

export function renderTimelineChart(
  formatters: Formatters,
  periods: MonitorPeriods,
  isWifiMonitor: boolean,
): Html[] {
  if (periods.timeSpan === null) return [];

  const range = { startMs: periods.timeSpan.startTimestamp, endMs: periods.timeSpan.endTimestamp };
  const bars = createMonitorTimelineRows(periods, range, isWifiMonitor).map(renderBar);
  const height = bars.length * ROW_HEIGHT + AXIS_HEIGHT;
  const axis = renderTimeAxis(
    createClockTicks(range, MAX_TICK_COUNT, formatters),
    BAR_WIDTH,
    height - 3,
  );
  return [
    renderChart(height, html`<g transform="translate(${LABEL_WIDTH})">${bars}${axis}</g>`),
    renderLegend(listLegendItems(formatters, periods)),
  ];
}

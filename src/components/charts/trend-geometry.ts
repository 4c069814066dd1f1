import { max } from 'simple-statistics';

import { findMinBy } from '@/lib/utils/extremes';
import type { TrendMetric, TrendPoint } from '@/modules/analysis/trends/trend-points';
import type { Trends } from '@/modules/analysis/trends/trends';

import { calculateAxisTicks } from './throughput-scale';
import { getTimeRatio, type TimeRange } from './time-axis';
import { getReferenceDayRange } from './time-of-day-axis';

export const MARK_RADIUS = 4;

/** Beyond this count, points of one kind in one cell of GRID share a mark, which bounds the marks. */
const MAX_UNMERGED_POINT_COUNT = 400;
const GRID = { columnCount: 60, rowCount: 25 };

const OUTAGE_TICK_INTERVALS_S = [2, 5, 10, 20, 60, 120, 300, 600, 1200, 3600, 7200, 14_400, 28_800];

export type TrendAxis = 'date' | 'timeOfDay';
type PlotPosition = { x: number; y: number };
type TrendMark = PlotPosition & { point: TrendPoint };

/** Positions are measured from the top left of the plot. A mark can extend past its edge. */
type TrendLayout = {
  timeRange: TimeRange;
  gridLines: { value: number; y: number }[];
  contractedY: number | null;
  marks: TrendMark[];
};

type TrendLayoutOptions = { metric: TrendMetric; axis: TrendAxis; width: number; height: number };

function calculateOutageTicks(peakMs: number): number[] {
  const intervalS =
    OUTAGE_TICK_INTERVALS_S.find((candidateS) => 3000 * candidateS >= peakMs) ?? peakMs / 3000;
  return [1, 2, 3].map((index) => index * intervalS * 1000);
}

export function layOutTrend(trends: Trends, options: TrendLayoutOptions): TrendLayout {
  const { metric, axis, width, height } = options;
  const points = trends.points[metric];
  const contractedMbps =
    metric === 'download' || metric === 'upload' ? trends.contractedSpeeds[metric] : null;
  const peakValue = max([contractedMbps ?? 0, ...points.map(({ value }) => value)]);
  const ticks =
    metric === 'outages' ? calculateOutageTicks(peakValue) : calculateAxisTicks(peakValue);
  const topValue = max(ticks);
  // The range ends at the start of tomorrow, which must not get a tick.
  const dateRange = { ...trends.range, endMs: trends.range.endMs - 1 };
  const timeRange = axis === 'date' ? dateRange : getReferenceDayRange();
  const getY = (value: number): number => height * (1 - value / topValue);

  const marks: TrendMark[] = [];
  const occupiedCellKeys = new Set<string>();
  for (const point of points) {
    const timeMs = axis === 'date' ? point.timestamp : timeRange.startMs + point.timeOfDayMs;
    const timeRatio = getTimeRatio(timeRange, timeMs);
    const columnIndex = Math.round(timeRatio * GRID.columnCount);
    const rowIndex = Math.round((point.value / topValue) * GRID.rowCount);
    const cellKey = `${point.kind} ${columnIndex} ${rowIndex}`;
    if (points.length <= MAX_UNMERGED_POINT_COUNT || !occupiedCellKeys.has(cellKey)) {
      occupiedCellKeys.add(cellKey);
      marks.push({ x: timeRatio * width, y: getY(point.value), point });
    }
  }

  return {
    timeRange,
    gridLines: [0, ...ticks].map((value) => ({ value, y: getY(value) })),
    contractedY: contractedMbps === null ? null : getY(contractedMbps),
    marks,
  };
}

/** SVG path commands relative to a mark's centre: a circle, a triangle and a cross. */
const MARK_SHAPES: Record<TrendPoint['kind'], string> = {
  exact: 'm-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z',
  lowerBound: 'm0 -3.5l3.5 6.5h-7z',
  failed: 'm-3 -3l6 6m0 -6l-6 6',
};

/** Returns one SVG path that draws a mark of `kind` at each of `positions`. */
export function createMarkPath(
  kind: TrendPoint['kind'],
  positions: readonly PlotPosition[],
): string {
  return positions
    .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${MARK_SHAPES[kind]}`)
    .join('');
}

export function findNearestMark(
  marks: readonly TrendMark[],
  position: PlotPosition,
  maxDistance: number,
): TrendMark | null {
  return findMinBy(marks, ({ x, y }) => {
    const distance = Math.hypot(x - position.x, y - position.y);
    return distance < maxDistance ? distance : null;
  });
}

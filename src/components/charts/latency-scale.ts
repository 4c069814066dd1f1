import type { LatencyTimeline } from './latency-timeline';
import { getTimeRatio, type TimeRange } from './time-axis';

/** The share of the plot's height below the poor threshold. */
const LINEAR_HEIGHT_RATIO = 0.6;

/** Keeps one lost probe visible in a survey of hours. */
const MIN_COLUMN_WIDTH = 2;

/** Converts between a series and positions in its plot, measured from the top left. */
export type LatencyScale = {
  width: number;
  height: number;
  /** The slowest reply when it sets the top of the plot, otherwise null. */
  topLatencyMs: number | null;
  getX: (timeMs: number) => number;
  getY: (latencyMs: number) => number;
  getColumn: (range: TimeRange) => { x: number; width: number };
};

type PlotSize = { width: number; height: number };

export function findPeakLatency({ points }: LatencyTimeline): number | null {
  const latenciesMs = points.flatMap(({ latencyMs }) => latencyMs ?? []);
  return latenciesMs.length === 0 ? null : Math.max(...latenciesMs);
}

/**
 * Only the range above `poorThresholdMs` is compressed to fit the peak. On a linear scale, one
 * reply of 2 s would flatten the good and fair ranges into a few points.
 */
export function createLatencyScale(
  timeline: LatencyTimeline,
  poorThresholdMs: number,
  { width, height }: PlotSize,
): LatencyScale {
  const peakMs = findPeakLatency(timeline) ?? 0;
  const maxMs = Math.max(peakMs, poorThresholdMs / LINEAR_HEIGHT_RATIO);

  function getX(timeMs: number): number {
    return getTimeRatio(timeline.range, timeMs) * width;
  }

  function getHeightRatio(latencyMs: number): number {
    if (latencyMs <= poorThresholdMs) return (latencyMs / poorThresholdMs) * LINEAR_HEIGHT_RATIO;
    const excessRatio = (latencyMs - poorThresholdMs) / (maxMs - poorThresholdMs);
    return LINEAR_HEIGHT_RATIO + excessRatio * (1 - LINEAR_HEIGHT_RATIO);
  }

  return {
    width,
    height,
    topLatencyMs: peakMs === maxMs ? peakMs : null,
    getX,
    getY: (latencyMs) => height * (1 - getHeightRatio(latencyMs)),
    getColumn: ({ startMs, endMs }) => {
      const columnWidth = Math.max(getX(endMs) - getX(startMs), MIN_COLUMN_WIDTH);
      return { x: Math.min(getX(startMs), width - columnWidth), width: columnWidth };
    },
  };
}

import type { TimeFormatters } from '@/modules/format/time-formatters';
import type { DegradedPeriod, MonitorPeriods, TimeSpan } from '@/modules/model/monitor-summary';

import { createClockTicks, getTimeRatio, type TimeRange, type TimeTick } from './time-axis';

/** In drawing order, so that nothing covers an outage. */
const TIMELINE_STATUSES = ['online', 'unmonitored', 'slow', 'offline'] as const;
export type TimelineStatus = (typeof TIMELINE_STATUSES)[number];

/** A 4 s outage is a hundredth of a pixel in a day, and must still show. */
const MIN_WIDTHS: Record<TimelineStatus, number> = {
  online: 1,
  unmonitored: 0,
  slow: 2,
  offline: 3,
};

export type StatusSpan = TimeSpan & { status: TimelineStatus };
export type TimelineRect = { status: TimelineStatus; x: number; width: number };

function createSpans(status: TimelineStatus, spans: readonly TimeSpan[]): StatusSpan[] {
  return spans.map(({ startTimestamp, endTimestamp }) => ({
    status,
    startTimestamp,
    endTimestamp,
  }));
}

/** The spans overlap: `online` covers the whole run. */
export function listInternetSpans(periods: MonitorPeriods): StatusSpan[] {
  return [
    ...createSpans('online', periods.timeSpan === null ? [] : [periods.timeSpan]),
    ...createSpans('unmonitored', periods.unmonitoredPeriods),
    ...createSpans('slow', periods.slowPeriods),
    ...createSpans('offline', periods.outages),
  ];
}

/** During a problem of unknown cause, the state of the Wi-Fi is unknown too. */
export function listWifiSpans(periods: MonitorPeriods): StatusSpan[] {
  const { outages, slowPeriods, unmonitoredPeriods } = periods;
  const isWifiFault = ({ cause }: DegradedPeriod): boolean => cause === 'wifi';
  const unknownPeriods = [...outages, ...slowPeriods].filter(({ cause }) => cause === 'unknown');
  return listInternetSpans({
    timeSpan: periods.timeSpan,
    outages: outages.filter(isWifiFault),
    slowPeriods: slowPeriods.filter(isWifiFault),
    unmonitoredPeriods: [...unmonitoredPeriods, ...unknownPeriods],
  });
}

function createRect(span: StatusSpan, range: TimeRange, barWidth: number): TimelineRect {
  const startX = getTimeRatio(range, span.startTimestamp) * barWidth;
  const endX = getTimeRatio(range, span.endTimestamp) * barWidth;
  const width = Math.max(endX - startX, MIN_WIDTHS[span.status]);
  const x = Math.max(0, Math.min((startX + endX - width) / 2, barWidth - width));
  return { status: span.status, x, width };
}

function mergeOverlappingRects(rects: readonly TimelineRect[]): TimelineRect[] {
  const mergedRects: TimelineRect[] = [];
  for (const rect of [...rects].sort((first, second) => first.x - second.x)) {
    const previous = mergedRects.at(-1);
    if (previous === undefined || rect.x > previous.x + previous.width) mergedRects.push(rect);
    else previous.width = Math.max(previous.width, rect.x + rect.width - previous.x);
  }
  return mergedRects;
}

/** Returns the rectangles of a bar that shows `range`, in drawing order. Uncovered time is unmonitored. */
export function layOutTimeline(
  spans: readonly StatusSpan[],
  range: TimeRange,
  barWidth: number,
): TimelineRect[] {
  const rects = spans
    .filter((span) => span.endTimestamp > range.startMs && span.startTimestamp < range.endMs)
    .map((span) => createRect(span, range, barWidth));
  return TIMELINE_STATUSES.flatMap((status) =>
    mergeOverlappingRects(rects.filter((rect) => rect.status === status)),
  );
}

/** One round time gives no scale, so a bar that fits no more is labelled at both ends instead. */
export function createTimelineTicks(
  range: TimeRange,
  maxTickCount: number,
  formatters: TimeFormatters,
): TimeTick[] {
  const ticks = createClockTicks(range, maxTickCount, formatters);
  if (ticks.length > 1) return ticks;
  return [
    { ratio: 0, label: formatters.formatTime(range.startMs) },
    { ratio: 1, label: formatters.formatTime(range.endMs) },
  ];
}

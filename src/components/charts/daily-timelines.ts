import dayjs from 'dayjs';
import { max, min } from 'simple-statistics';

import { DAY_MS, HOUR_MS } from '@/lib/utils/durations';
import { getLocalTime } from '@/modules/analysis/trends/local-time';
import type { MonitorPeriods } from '@/modules/model/monitor-summary';

import { listInternetSpans, type StatusSpan } from './status-timeline-geometry';
import type { TimeRange } from './time-axis';
import { getReferenceTimestamp } from './time-of-day-axis';

/** `spans` have reference timestamps, so that all days share one axis. */
type DailyTimeline = { dayStartMs: number; spans: StatusSpan[] };

function clipToDay(span: StatusSpan, day: TimeRange): StatusSpan {
  const startTimestamp = Math.max(span.startTimestamp, day.startMs);
  const startMs = getLocalTime(startTimestamp).timeOfDayMs;
  const clockEndMs =
    span.endTimestamp >= day.endMs ? DAY_MS : getLocalTime(span.endTimestamp).timeOfDayMs;
  // When daylight-saving time ends during a span, the clock can read earlier at its end.
  const endMs = clockEndMs > startMs ? clockEndMs : startMs + span.endTimestamp - startTimestamp;
  return {
    status: span.status,
    startTimestamp: getReferenceTimestamp(startMs),
    endTimestamp: getReferenceTimestamp(endMs),
  };
}

/** Returns one timeline for each local day that `monitors` touch, newest first. */
export function createDailyTimelines(monitors: readonly MonitorPeriods[]): DailyTimeline[] {
  const timelinesByDay = new Map<number, DailyTimeline>();
  for (const span of monitors.flatMap(listInternetSpans)) {
    let startMs = dayjs(span.startTimestamp).startOf('day').valueOf();
    while (startMs < span.endTimestamp) {
      const endMs = dayjs(startMs).add(1, 'day').startOf('day').valueOf();
      const timeline = timelinesByDay.get(startMs) ?? { dayStartMs: startMs, spans: [] };
      timeline.spans.push(clipToDay(span, { startMs, endMs }));
      timelinesByDay.set(startMs, timeline);
      startMs = endMs;
    }
  }
  return [...timelinesByDay.values()].sort((first, second) => second.dayStartMs - first.dayStartMs);
}

/** Returns the whole hours that cover every span of at least one timeline. */
export function getSharedRange(timelines: readonly DailyTimeline[]): TimeRange {
  const originMs = getReferenceTimestamp(0);
  const hours = timelines
    .flatMap(({ spans }) => spans.flatMap((span) => [span.startTimestamp, span.endTimestamp]))
    .map((timestamp) => (timestamp - originMs) / HOUR_MS);
  return {
    startMs: originMs + Math.floor(min(hours)) * HOUR_MS,
    endMs: originMs + Math.ceil(max(hours)) * HOUR_MS,
  };
}

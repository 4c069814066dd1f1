import { DAY_MS } from '@/lib/utils/durations';
import type { TimeFormatters } from '@/modules/format/time-formatters';

import { getTimeRatio, listClockTickTimes, type TimeRange, type TimeTick } from './time-axis';

/** Returns the timestamp of `timeOfDayMs` on a fixed local day without a daylight-saving change. */
export function getReferenceTimestamp(timeOfDayMs: number): number {
  return new Date(2025, 0, 15).getTime() + timeOfDayMs;
}

export function getReferenceDayRange(): TimeRange {
  return { startMs: getReferenceTimestamp(0), endMs: getReferenceTimestamp(DAY_MS) };
}

/** Ticks for a range of reference timestamps. Midnight is labelled as a time, since it has no date. */
export function createTimeOfDayTicks(
  range: TimeRange,
  maxTickCount: number,
  { formatTime }: TimeFormatters,
): TimeTick[] {
  return listClockTickTimes(range, maxTickCount).map((timestamp) => ({
    ratio: getTimeRatio(range, timestamp),
    label: formatTime(timestamp),
  }));
}

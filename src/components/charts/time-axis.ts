import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/utils/durations';
import type { TimeFormatters } from '@/modules/format/time-formatters';

const SECOND_MS = 1000;

const CLOCK_INTERVALS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((minuteCount) => minuteCount * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((hourCount) => hourCount * HOUR_MS),
  ...[1, 2, 4, 7, 14, 28, 56, 91, 182, 364].map((dayCount) => dayCount * DAY_MS),
];
const ELAPSED_INTERVALS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((secondCount) => secondCount * SECOND_MS),
  ...CLOCK_INTERVALS_MS,
];

/** 5 January 1970, so that weekly ticks are on Mondays. */
const FIRST_MONDAY_MS = 4 * DAY_MS;

/** A graph of a longer period shows the time of day instead of the time since its start. */
export const MAX_ELAPSED_AXIS_MS = 5 * MINUTE_MS;

export type TimeRange = { startMs: number; endMs: number };

/** `ratio` is the position on the axis, from 0 to 1. */
export type TimeTick = { ratio: number; label: string };

type UtcOffsetGetter = (timestamp: number) => number;

function getLocalUtcOffsetMs(timestamp: number): number {
  return -new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
}

/** Returns the position of `timeMs` in `range`, clamped to between 0 and 1. */
export function getTimeRatio({ startMs, endMs }: TimeRange, timeMs: number): number {
  if (endMs <= startMs) return 0;
  return Math.max(0, Math.min(1, (timeMs - startMs) / (endMs - startMs)));
}

function selectInterval(intervalsMs: number[], range: TimeRange, maxTickCount: number): number {
  const durationMs = range.endMs - range.startMs;
  return (
    intervalsMs.find((intervalMs) => durationMs / intervalMs < maxTickCount) ??
    Math.max(...intervalsMs)
  );
}

function listMultiples({ startMs, endMs }: TimeRange, intervalMs: number, originMs = 0): number[] {
  const firstIndex = Math.ceil((startMs - originMs) / intervalMs);
  const lastIndex = Math.floor((endMs - originMs) / intervalMs);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => originMs + (firstIndex + index) * intervalMs,
  );
}

/**
 * Returns the timestamps in `range` at which the local clock shows a round time. A time that a
 * daylight-saving change skips has no tick, and one that it repeats can have two.
 */
export function listClockTickTimes(
  range: TimeRange,
  maxTickCount: number,
  getUtcOffsetMs: UtcOffsetGetter = getLocalUtcOffsetMs,
): number[] {
  const intervalMs = selectInterval(CLOCK_INTERVALS_MS, range, maxTickCount);
  const offsetsMs = new Set(
    [range.startMs, ...listMultiples(range, 7 * DAY_MS), range.endMs].map(getUtcOffsetMs),
  );
  const timestamps = [...offsetsMs]
    .flatMap((offsetMs) =>
      listMultiples(range, intervalMs, FIRST_MONDAY_MS - offsetMs).filter(
        (timestamp) => getUtcOffsetMs(timestamp) === offsetMs,
      ),
    )
    .sort((first, second) => first - second);
  // A change of offset can put two ticks too close for their labels.
  return timestamps.filter(
    (timestamp, index) => timestamp - (timestamps[index - 1] ?? -Infinity) > intervalMs / 2,
  );
}

/** Ticks for a range of Unix timestamps. Midnight is labelled with its date. */
export function createClockTicks(
  range: TimeRange,
  maxTickCount: number,
  { formatTime, formatShortDate }: TimeFormatters,
): TimeTick[] {
  return listClockTickTimes(range, maxTickCount).map((timestamp) => {
    const isMidnight = (timestamp + getLocalUtcOffsetMs(timestamp)) % DAY_MS === 0;
    const label = isMidnight ? formatShortDate(timestamp) : formatTime(timestamp);
    return { ratio: getTimeRatio(range, timestamp), label };
  });
}

/** Ticks for a range of times since a start: "20 s" up to a minute, and "1:30" beyond. */
export function createElapsedTicks(
  range: TimeRange,
  maxTickCount: number,
  { formatDuration, formatElapsedTime }: TimeFormatters,
): TimeTick[] {
  const formatLabel = range.endMs <= MINUTE_MS ? formatDuration : formatElapsedTime;
  const intervalMs = selectInterval(ELAPSED_INTERVALS_MS, range, maxTickCount);
  return listMultiples(range, intervalMs).map((elapsedMs) => ({
    ratio: getTimeRatio(range, elapsedMs),
    label: formatLabel(elapsedMs),
  }));
}

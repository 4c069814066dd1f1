import dayjs from 'dayjs';

import { DAY_MS, HOUR_MS } from '@/lib/utils/durations';

export const TREND_PERIODS = ['week', 'month', 'year'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const PERIOD_DAY_COUNTS: Record<TrendPeriod, number> = { week: 7, month: 30, year: 365 };

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export const DAY_PART_HOURS: Record<DayPart, { startHour: number; endHour: number }> = {
  morning: { startHour: 6, endHour: 12 },
  afternoon: { startHour: 12, endHour: 19 },
  evening: { startHour: 19, endHour: 23 },
  night: { startHour: 23, endHour: 6 },
};

/** Unix milliseconds. `endMs` is exclusive. */
export type DateRange = { startMs: number; endMs: number };

/** Returns whole local days, of which the last contains `nowMs`. */
export function getPeriodRange(period: TrendPeriod, nowMs: number): DateRange {
  const tomorrow = dayjs(nowMs).add(1, 'day');
  return {
    startMs: tomorrow.subtract(PERIOD_DAY_COUNTS[period], 'day').startOf('day').valueOf(),
    endMs: tomorrow.startOf('day').valueOf(),
  };
}

export type LocalTime = {
  /** Numbers local days that begin with the morning, so that one night is not two days. */
  dayIndex: number;
  /** The clock's reading. On a daylight-saving day, it differs from the time since midnight. */
  timeOfDayMs: number;
  dayPart: DayPart;
};

function getDayPart(hour: number): DayPart {
  const { morning, afternoon, evening } = DAY_PART_HOURS;
  if (hour < morning.startHour || hour >= evening.endHour) return 'night';
  if (hour < morning.endHour) return 'morning';
  return hour < afternoon.endHour ? 'afternoon' : 'evening';
}

export function getLocalTime(timestamp: number): LocalTime {
  const localTimeMs = timestamp - new Date(timestamp).getTimezoneOffset() * 60_000;
  const timeOfDayMs = localTimeMs % DAY_MS;
  return {
    dayIndex: Math.floor((localTimeMs - DAY_PART_HOURS.morning.startHour * HOUR_MS) / DAY_MS),
    timeOfDayMs,
    dayPart: getDayPart(timeOfDayMs / HOUR_MS),
  };
}

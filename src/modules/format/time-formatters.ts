import dayjs from 'dayjs';

import type { Locale } from '@/modules/device/device-state';

export type TimeFormatters = {
  /** "18:42" or "6:42 PM". */
  formatTime: (timestamp: number) => string;
  /** "18:42:07" or "6:42:07 PM". */
  formatTimeWithSeconds: (timestamp: number) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (timestamp: number, nowMs: number) => string;
  /** "8 Jan 2027". */
  formatDate: (timestamp: number) => string;
  /** "8 Jan". */
  formatShortDate: (timestamp: number) => string;
  /** "8 Jan 2027, 18:42". */
  formatDateTime: (timestamp: number) => string;
  /** "12:48" or "1:02:03". */
  formatElapsedTime: (elapsedMs: number) => string;
  /** "0.8 s", "3 min 38 s" or "2 h 5 min". */
  formatDuration: (durationMs: number) => string;
  /** "2–2.5 s". */
  formatSecondsRange: (startMs: number, endMs: number) => string;
};

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeFormatters({ languageTag, uses24HourClock }: Locale): TimeFormatters {
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  const timeFormat = new Intl.DateTimeFormat(languageTag, timeOptions);
  const timeWithSecondsFormat = new Intl.DateTimeFormat(languageTag, {
    ...timeOptions,
    second: '2-digit',
  });
  const dateFormat = new Intl.DateTimeFormat(languageTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const shortDateFormat = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'short' });
  const secondsFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

  return {
    formatTime: (timestamp) => timeFormat.format(timestamp),

    formatTimeWithSeconds: (timestamp) => timeWithSecondsFormat.format(timestamp),

    formatDate: (timestamp) => dateFormat.format(timestamp),

    formatShortDate: (timestamp) => shortDateFormat.format(timestamp),

    formatDay: (timestamp, nowMs) => {
      if (dayjs(nowMs).isSame(timestamp, 'day')) return 'Today';
      if (dayjs(nowMs).subtract(1, 'day').isSame(timestamp, 'day')) return 'Yesterday';
      return dateFormat.format(timestamp);
    },

    formatDateTime: (timestamp) =>
      `${dateFormat.format(timestamp)}, ${timeFormat.format(timestamp)}`,

    formatElapsedTime: (elapsedMs) => {
      const { hours, minutes, seconds } = splitSeconds(Math.floor(elapsedMs / 1000));
      return hours === 0
        ? `${minutes}:${padTwoDigits(seconds)}`
        : `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
    },

    formatSecondsRange: (startMs, endMs) =>
      `${secondsFormat.format(startMs / 1000)}–${secondsFormat.format(endMs / 1000)} s`,

    formatDuration: (durationMs) => {
      if (durationMs < 10_000) return `${secondsFormat.format(durationMs / 1000)} s`;
      const { hours, minutes, seconds } = splitSeconds(Math.round(durationMs / 1000));
      if (hours > 0) return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
      if (minutes > 0) return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
      return `${seconds} s`;
    },
  };
}

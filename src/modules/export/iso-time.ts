import { MINUTE_MS } from '@/lib/utils/durations';

function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${sign}${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/**
 * Returns ISO 8601 with the phone's UTC offset at that time. Without a JIT, dayjs's `format` would
 * take half of an export's time.
 */
export function formatIsoTime(timestamp: number): string {
  const offsetMinutes = -new Date(timestamp).getTimezoneOffset();
  const localTime = new Date(timestamp + offsetMinutes * MINUTE_MS).toISOString();
  return localTime.replace('Z', formatUtcOffset(offsetMinutes));
}

import { useFormatters, useServices } from '@/hooks/app-context';

/** Formats a timestamp like "Yesterday 12:20". */
export function useDayTimeFormatter(): (timestamp: number) => string {
  const { formatDay, formatTime } = useFormatters();
  const { clock } = useServices();
  return (timestamp) => `${formatDay(timestamp, clock.getWallTimeMs())} ${formatTime(timestamp)}`;
}

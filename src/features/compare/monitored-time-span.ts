import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { TimeSpan } from '@/modules/model/monitor-summary';

/** Returns the time from the first monitor's start to the second's end, or null for other tests. */
export function getMonitoredTimeSpan({ before, after }: Comparison): TimeSpan | null {
  if (after.type !== 'monitor' || after.endedAt === null) return null;
  return { startTimestamp: before.startedAt, endTimestamp: after.endedAt };
}

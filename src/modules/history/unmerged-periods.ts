import { findMonitorPeriods } from '@/modules/analysis/outages/period-tracker';
import type { MonitorPeriods } from '@/modules/model/monitor-summary';
import type { TestEvent } from '@/modules/model/test-event';
import type { MonitorSurvey } from '@/modules/model/test-record';

import { hasMissingEvents } from './missing-events';

export function hasMergedPeriods({ monitorSummary }: MonitorSurvey): boolean {
  const { outages, slowPeriods, unmonitoredPeriods } = monitorSummary;
  return [...outages, ...slowPeriods, ...unmonitoredPeriods].some(({ count }) => count > 1);
}

/** Returns the summary's periods, or those of the complete events if the summary merged any. */
export function listUnmergedPeriods(
  test: MonitorSurvey,
  events: readonly TestEvent[],
): MonitorPeriods {
  return hasMergedPeriods(test) && !hasMissingEvents(test, events)
    ? findMonitorPeriods(test, events)
    : test.monitorSummary;
}

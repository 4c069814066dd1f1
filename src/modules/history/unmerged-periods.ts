import { findMonitorPeriods } from '@/modules/analysis/outages/period-tracker';
import type { MonitorPeriods } from '@/modules/model/monitor-summary';
import type { TestEvent } from '@/modules/model/test-event';
import type { MonitorSurvey } from '@/modules/model/test-record';

import { hasMissingEvents } from './missing-events';

/** Returns the summary's periods, or those of the complete events if the summary merged any. */
export function listUnmergedPeriods(
  test: MonitorSurvey,
  events: readonly TestEvent[],
): MonitorPeriods {
  const { outages, slowPeriods, unmonitoredPeriods } = test.monitorSummary;
  const hasMergedPeriods = [...outages, ...slowPeriods, ...unmonitoredPeriods].some(
    ({ count }) => count > 1,
  );
  return hasMergedPeriods && !hasMissingEvents(test, events)
    ? findMonitorPeriods(test, events)
    : test.monitorSummary;
}

import { getCurrentPoints } from '@/modules/model/current-points';
import { isGradableSample } from '@/modules/model/survey-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import type { SpeedTest, SurveyTest, Test } from '@/modules/model/test-record';

function lacksThroughputSeries({ speedResult }: SpeedTest, events: readonly TestEvent[]): boolean {
  const measuredSpeeds = [speedResult.downMbps, speedResult.upMbps].filter((mbps) => mbps !== null);
  return filterEvents(events, 'throughput').length < measuredSpeeds.length;
}

/** The number that a survey's summary stores as `probeCount`. */
export function countGradableSamples(events: readonly TestEvent[]): number {
  return filterEvents(events, 'sample').filter(isGradableSample).length;
}

function lacksSurveyEvents({ surveySummary }: SurveyTest, events: readonly TestEvent[]): boolean {
  return (
    countGradableSamples(events) < surveySummary.probeCount ||
    filterEvents(events, 'stall').length < (surveySummary.stallCount ?? 0)
  );
}

/**
 * Whether `events` are fewer than the summary of `test` counted. This needs no stored flag, so it
 * also holds for format 1, and on every phone that downloads the test.
 */
export function hasMissingEvents(test: Test, events: readonly TestEvent[]): boolean {
  if (test.type === 'floorPlan') {
    return getCurrentPoints(events).length < test.floorPlanSummary.pointCount;
  }
  return test.type === 'speed'
    ? lacksThroughputSeries(test, events)
    : lacksSurveyEvents(test, events);
}

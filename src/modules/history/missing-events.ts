import { getCurrentPoints, isPointEvent } from '@/modules/model/current-points';
import { isGradableSample } from '@/modules/model/survey-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import type { EventCounts, SpeedTest, SurveyTest, Test } from '@/modules/model/test-record';

export function countEvents(events: readonly TestEvent[]): EventCounts {
  return {
    sampleCount: filterEvents(events, 'sample').length,
    speedSampleCount: filterEvents(events, 'speedSample').length,
    pointEventCount: events.filter(isPointEvent).length,
  };
}

function lacksCountedEvents(expectedCounts: EventCounts, events: readonly TestEvent[]): boolean {
  const counts = countEvents(events);
  return (
    counts.sampleCount < expectedCounts.sampleCount ||
    counts.speedSampleCount < expectedCounts.speedSampleCount ||
    counts.pointEventCount < expectedCounts.pointEventCount
  );
}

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

/** Whether `events` are fewer than `test` counted. Format 1 has only the totals of its results. */
export function hasMissingEvents(test: Test, events: readonly TestEvent[]): boolean {
  if (test.eventCounts !== null && lacksCountedEvents(test.eventCounts, events)) return true;
  if (test.type === 'floorPlan') {
    return getCurrentPoints(events).length < test.floorPlanSummary.pointCount;
  }
  return test.type === 'speed'
    ? lacksThroughputSeries(test, events)
    : lacksSurveyEvents(test, events);
}

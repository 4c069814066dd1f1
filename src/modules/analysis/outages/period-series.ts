import { convertToGradedEvent, type GradedSurvey } from '@/modules/grading/grade-window';
import { createLatencySeries, type LatencySeries } from '@/modules/grading/latency-series';
import type { TimeSpan } from '@/modules/model/monitor-summary';
import type { TestEvent } from '@/modules/model/test-event';

const MIN_MARGIN_MS = 150_000;

/** A series is null when there is nothing to draw. */
type PeriodSeries = { internet: LatencySeries | null; router: LatencySeries | null };

function convertToRouterEvent(event: TestEvent): TestEvent {
  if (event.kind !== 'sample') return event;
  const lost = event.routerRttMs === null;
  return { ...event, latencyMs: event.routerRttMs, lost, probeFailure: lost ? 'timeout' : null };
}

/** Returns the latencies during `span`, and for a quarter of its length before and after it. */
export function createPeriodSeries(
  survey: GradedSurvey,
  events: readonly TestEvent[],
  { startTimestamp, endTimestamp }: TimeSpan,
): PeriodSeries {
  const marginMs = Math.max(MIN_MARGIN_MS, (endTimestamp - startTimestamp) / 4);
  const nearbyEvents = events.filter(
    (event) =>
      'elapsedMs' in event &&
      event.timestamp >= startTimestamp - marginMs &&
      event.timestamp <= endTimestamp + marginMs,
  );
  const hasRouterReply = nearbyEvents.some(
    (event) => event.kind === 'sample' && event.routerRttMs !== null,
  );
  const gradedEvents = nearbyEvents.map((event) => convertToGradedEvent(survey, event));
  return {
    internet: nearbyEvents.length > 0 ? createLatencySeries(gradedEvents) : null,
    router: hasRouterReply ? createLatencySeries(nearbyEvents.map(convertToRouterEvent)) : null,
  };
}

import type { GradedSurvey } from '@/modules/grading/grade-window';
import { buildTrack, type TrackPoint } from '@/modules/location/track';
import type { OutageCause } from '@/modules/model/monitor-summary';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { type DegradedSegment, findDegradedSegments } from './degraded-segments';
import { findOutageCause } from './outage-cause';

export type Outage = DegradedSegment & { cause: OutageCause };

/** Only a survey that times the router reports a cause. */
export type ReportedSegment = DegradedSegment & { cause?: OutageCause };

/** Returns each period of a survey without any reply, or off the Wi-Fi that it tests, oldest first. */
export function listOutages(
  survey: GradedSurvey,
  events: readonly TestEvent[],
  track: readonly TrackPoint[] = buildTrack(events),
): Outage[] {
  const samples = filterEvents(events, 'sample');
  const indexesByElapsedMs = new Map(samples.map(({ elapsedMs }, index) => [elapsedMs, index]));

  function findCause(segment: DegradedSegment): OutageCause {
    const indexes = segment.samples.flatMap(
      ({ elapsedMs }) => indexesByElapsedMs.get(elapsedMs) ?? [],
    );
    return findOutageCause(survey, samples, {
      firstIndex: indexes[0] ?? 0,
      lastIndex: indexes.at(-1) ?? 0,
    });
  }

  return findDegradedSegments(survey, events, track)
    .filter(({ kind }) => kind === 'outage')
    .map((segment) => ({ ...segment, cause: findCause(segment) }));
}

/** The segments that screens and exports list. Without a route, only outages, with no geometry. */
export function listReportedSegments(test: Test, events: readonly TestEvent[]): ReportedSegment[] {
  if (isRouteSurvey(test)) return findDegradedSegments(test, events);
  return listOutages(test, events).map((outage) => ({
    ...outage,
    lengthM: null,
    path: [],
    isPositionEstimated: false,
  }));
}

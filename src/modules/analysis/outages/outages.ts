import { completeSteps, mapInSteps, type Steps } from '@/lib/utils/steps';
import type { GradedSurvey } from '@/modules/grading/grade-window';
import { buildTrack, type TrackPoint } from '@/modules/location/track';
import type { OutageCause } from '@/modules/model/monitor-summary';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { type DegradedSegment, findDegradedSegmentsInSteps } from './degraded-segments';
import { findOutageCause } from './outage-cause';

export type Outage = DegradedSegment & { cause: OutageCause };

/** Only a survey that times the router reports a cause. */
export type ReportedSegment = DegradedSegment & { cause?: OutageCause };

/** Returns each period of a survey without any reply, or off the Wi-Fi that it tests, oldest first. */
export function* listOutagesInSteps(
  survey: GradedSurvey,
  events: readonly TestEvent[],
  track: readonly TrackPoint[],
): Steps<Outage[]> {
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

  const segments = yield* findDegradedSegmentsInSteps(survey, events, track);
  return yield* mapInSteps(
    segments.filter(({ kind }) => kind === 'outage'),
    (segment) => ({ ...segment, cause: findCause(segment) }),
  );
}

export function listOutages(
  survey: GradedSurvey,
  events: readonly TestEvent[],
  track: readonly TrackPoint[] = buildTrack(events),
): Outage[] {
  return completeSteps(listOutagesInSteps(survey, events, track));
}

/** The segments that screens and exports list. Without a route, only outages, with no geometry. */
export function* listReportedSegmentsInSteps(
  test: Test,
  events: readonly TestEvent[],
  track: readonly TrackPoint[],
): Steps<ReportedSegment[]> {
  if (isRouteSurvey(test)) return yield* findDegradedSegmentsInSteps(test, events, track);
  const outages = yield* listOutagesInSteps(test, events, track);
  return outages.map((outage) => ({
    ...outage,
    lengthM: null,
    path: [],
    isPositionEstimated: false,
  }));
}

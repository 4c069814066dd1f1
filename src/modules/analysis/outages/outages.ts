import type { GradedSurvey } from '@/modules/grading/grade-window';
import type { TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { type DegradedSegment, findDegradedSegments } from './degraded-segments';

/** `captivePortal`: a response came from a host other than the probe service. */
export type OutageCause = 'captivePortal' | 'unknown';

export type Outage = DegradedSegment & { cause: OutageCause };

function findCause({ samples }: DegradedSegment): OutageCause {
  const hasPortalResponse = samples.some(
    ({ probeFailure }) => probeFailure === 'unexpectedResponse',
  );
  return hasPortalResponse ? 'captivePortal' : 'unknown';
}

/** Returns each period of a survey without any reply, or off a room's Wi-Fi, oldest first. */
export function listOutages(survey: GradedSurvey, events: readonly TestEvent[]): Outage[] {
  return findDegradedSegments(survey, events)
    .filter(({ kind }) => kind === 'outage')
    .map((segment) => ({ ...segment, cause: findCause(segment) }));
}

/** The segments that screens and exports list. Without a route, only outages, with no geometry. */
export function listReportedSegments(test: Test, events: readonly TestEvent[]): DegradedSegment[] {
  if (isRouteSurvey(test)) return findDegradedSegments(test, events);
  return listOutages(test, events).map((outage) => ({
    ...outage,
    lengthM: null,
    path: [],
    isPositionEstimated: false,
  }));
}

import type { GradedSurvey } from '@/modules/grading/grade-window';
import type { TestEvent } from '@/modules/model/test-event';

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

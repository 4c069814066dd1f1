import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';
import type { SurveyType } from '@/modules/model/test-record';

import { createEdgeTracer } from './route-edges';
import { createPointTracer } from './route-points';

/** A line of two or more positions with one grade, which is null where nothing was graded. */
export type RouteSegment = { grade: Grade | null; coordinates: Coordinates[] };

/** Returns the route at full detail, split at each gap and each change of grade. */
export function listRouteSegments(
  events: readonly TestEvent[],
  surveyType: SurveyType,
): RouteSegment[] {
  const tracePoint = createPointTracer(surveyType);
  const traceEdge = createEdgeTracer(0);
  const segments: RouteSegment[] = [];
  let openSegment: RouteSegment | null = null;

  for (const event of events) {
    const point = tracePoint(event);
    const edge = point && traceEdge(point);
    if (edge === null) continue;

    if (edge.kind === 'gap') {
      openSegment = null;
    } else if (openSegment !== null && openSegment.grade === edge.grade) {
      openSegment.coordinates.push(edge.to.coordinates);
    } else {
      openSegment = {
        grade: edge.grade,
        coordinates: [edge.from.coordinates, edge.to.coordinates],
      };
      segments.push(openSegment);
    }
  }
  return segments;
}

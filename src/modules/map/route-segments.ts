import { buildTrack } from '@/modules/location/track';
import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';

import { createEdgeTracer } from './route-edges';
import { createRoutePoint, type RoutePoint } from './route-points';

/** A line of two or more positions with one grade, which is null where nothing was graded. */
export type RouteSegment = {
  grade: Grade | null;
  isEstimated: boolean;
  coordinates: Coordinates[];
};

/** Returns the route at full detail, split at each pause, change of grade and end of an estimate. */
export function listRouteSegments(events: readonly TestEvent[]): RouteSegment[] {
  const traceEdge = createEdgeTracer(0);
  const segments: RouteSegment[] = [];
  let openSegment: RouteSegment | null = null;
  let point: RoutePoint | null = null;

  for (const { sample, position } of buildTrack(events)) {
    if (position === null) continue;
    point = createRoutePoint(sample, position, point);
    const edge = traceEdge(point);
    if (edge === null) continue;

    const { kind, grade, from, to } = edge;
    const isEstimated = kind === 'estimatedLine';
    if (kind === 'gap') {
      openSegment = null;
    } else if (
      openSegment !== null &&
      openSegment.grade === grade &&
      openSegment.isEstimated === isEstimated
    ) {
      openSegment.coordinates.push(to.coordinates);
    } else {
      openSegment = { grade, isEstimated, coordinates: [from.coordinates, to.coordinates] };
      segments.push(openSegment);
    }
  }
  return segments;
}

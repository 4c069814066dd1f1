import { forEachInSteps, type Steps } from '@/lib/utils/steps';
import type { TrackPoint } from '@/modules/location/track';
import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';

import { createEdgeTracer } from './route-edges';
import { createRoutePoint, type RoutePoint } from './route-points';

/** Bounds the time that serializing one segment blocks the screen. */
const MAX_POSITION_COUNT = 2000;

/** A line of two or more positions with one grade, which is null where nothing was graded. */
type RouteSegment = {
  grade: Grade | null;
  isEstimated: boolean;
  coordinates: Coordinates[];
};

/** Returns the route at full detail, split at each pause, change of grade and end of an estimate. */
export function* listRouteSegmentsInSteps(track: readonly TrackPoint[]): Steps<RouteSegment[]> {
  const traceEdge = createEdgeTracer(0);
  const segments: RouteSegment[] = [];
  let openSegment: RouteSegment | null = null;
  let point: RoutePoint | null = null;

  yield* forEachInSteps(track, ({ sample, position }) => {
    if (position === null) return;
    point = createRoutePoint(sample, position, point);
    const edge = traceEdge(point);
    if (edge === null) return;

    const { kind, grade, from, to } = edge;
    const isEstimated = kind === 'estimatedLine';
    if (kind === 'gap') {
      openSegment = null;
    } else if (
      openSegment !== null &&
      openSegment.grade === grade &&
      openSegment.isEstimated === isEstimated &&
      openSegment.coordinates.length < MAX_POSITION_COUNT
    ) {
      openSegment.coordinates.push(to.coordinates);
    } else {
      openSegment = { grade, isEstimated, coordinates: [from.coordinates, to.coordinates] };
      segments.push(openSegment);
    }
  });
  return segments;
}

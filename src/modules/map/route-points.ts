import { hasPreciseAccuracy } from '@/modules/location/timed-fix';
import type { TrackPosition } from '@/modules/location/track';
import type { Coordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';

import type { LineKind } from './route-overlay';
import { projectCoordinates, type WorldPoint } from './world-geometry';

export type Vertex = WorldPoint & { coordinates: Coordinates };

/** A sample's position on the track, projected onto the map. */
export type RoutePoint = {
  /** Where the line passes. It does not move with standing-still noise. */
  vertex: Vertex;
  /** The position that the phone reported, or the estimate that replaces it. */
  fix: Vertex;
  sample: Sample;
  isImprecise: boolean;
  isEstimated: boolean;
  /** How the previous point connects to this one. */
  lineKind: LineKind;
};

export function createVertex(coordinates: Coordinates): Vertex {
  const { x, y } = projectCoordinates(coordinates);
  return { x, y, coordinates };
}

function getLineKind(position: TrackPosition, previousPoint: RoutePoint | null): LineKind {
  if (position.isStart) return 'gap';
  return position.isEstimated || previousPoint?.isEstimated ? 'estimatedLine' : 'line';
}

export function createRoutePoint(
  sample: Sample,
  position: TrackPosition,
  previousPoint: RoutePoint | null,
): RoutePoint {
  const isStationary = position.vertex === previousPoint?.vertex.coordinates;
  const vertex = isStationary ? previousPoint.vertex : createVertex(position.vertex);
  return {
    vertex,
    fix: position.coordinates === position.vertex ? vertex : createVertex(position.coordinates),
    sample,
    isImprecise: !position.isEstimated && !hasPreciseAccuracy(sample),
    isEstimated: position.isEstimated,
    lineKind: getLineKind(position, previousPoint),
  };
}

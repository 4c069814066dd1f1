import type { Change } from '@/modules/analysis/comparison/comparison-rule';
import type { ComparedTrackPoint } from '@/modules/analysis/comparison/route-comparison';
import type { ChangePath } from '@/modules/carriers/carrier-comparison';
import type { Grade } from '@/modules/model/grade';

import { createLineLayer } from './line-layer';
import { createOverlaySource } from './overlay-source';
import { createPathSource } from './path-source';
import { EMPTY_ROUTE, type Route } from './route';
import { createRoutePoint, type RoutePoint } from './route-points';
import { EMPTY_BOX, extendWrappingBox, projectCoordinates } from './world-geometry';

/** Any grade takes priority over null in a merged edge, so a change stays visible at every zoom. */
const CHANGE_GRADES: Record<Change, Grade | null> = { better: 'good', same: null, worse: 'poor' };

/** Returns the line of `track`, colored by change. A part that was not compared is drawn as a gap. */
export function buildChangeRoute(track: readonly ComparedTrackPoint[]): Route {
  const points: RoutePoint[] = [];
  for (const { sample, position, change } of track) {
    if (position === null) continue;
    const grade = change && CHANGE_GRADES[change];
    const gradedSample = { ...sample, grade, isTransferActive: false };
    const point = createRoutePoint(gradedSample, position, points.at(-1) ?? null);
    points.push(change === null ? { ...point, lineKind: 'gap' } : point);
  }
  return {
    ...EMPTY_ROUTE,
    box: points.map(({ vertex }) => vertex).reduce(extendWrappingBox, EMPTY_BOX),
    overlaySources: [createOverlaySource(points, createLineLayer)],
    hasPositions: () => points.length > 0,
  };
}

/** Returns separate lines, colored by change. */
export function buildChangePathRoute(changePaths: readonly ChangePath[]): Route {
  const positions = changePaths.flatMap(({ path }) => path);
  return {
    ...EMPTY_ROUTE,
    box: positions.map(projectCoordinates).reduce(extendWrappingBox, EMPTY_BOX),
    overlaySources: [
      createPathSource(
        changePaths.map(({ path, change }) => ({ path, grade: CHANGE_GRADES[change] })),
      ),
    ],
    hasPositions: () => positions.length > 0,
  };
}

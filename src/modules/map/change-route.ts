import { forEachInSteps, type Steps } from '@/lib/utils/steps';
import type { ChangePath } from '@/modules/analysis/carriers/carrier-comparison';
import type { Change } from '@/modules/analysis/comparison/comparison-rule';
import type { ComparedTrackPoint } from '@/modules/analysis/comparison/route-comparison';
import type { Grade } from '@/modules/model/grade';

import { createLineLayer } from './line-layer';
import { createOverlaySource } from './overlay-source';
import { createPathSource } from './path-source';
import { EMPTY_ROUTE, type Route } from './route';
import { createRoutePoint, type RoutePoint } from './route-points';
import { prepareOverviewInSteps } from './visible-overlays';
import { EMPTY_BOX, extendWrappingBox, projectCoordinates } from './world-geometry';

/** Any grade takes priority over null in a merged edge, so a change stays visible at every zoom. */
const CHANGE_GRADES: Record<Change, Grade | null> = { better: 'good', same: null, worse: 'poor' };

/** Returns the line of `track`, colored by change. A part that was not compared is drawn as a gap. */
export function* buildChangeRouteInSteps(track: readonly ComparedTrackPoint[]): Steps<Route> {
  const points: RoutePoint[] = [];
  let box = EMPTY_BOX;
  yield* forEachInSteps(track, ({ sample, position, change }) => {
    if (position === null) return;
    const grade = change && CHANGE_GRADES[change];
    const gradedSample = { ...sample, grade, isTransferActive: false };
    const point = createRoutePoint(gradedSample, position, points.at(-1) ?? null);
    points.push(change === null ? { ...point, lineKind: 'gap' } : point);
    box = extendWrappingBox(box, point.vertex);
  });
  const route = {
    ...EMPTY_ROUTE,
    box,
    overlaySources: [createOverlaySource(points, createLineLayer)],
    hasPositions: () => points.length > 0,
  };
  yield* prepareOverviewInSteps(route);
  return route;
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

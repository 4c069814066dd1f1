import type { Change } from '@/modules/analysis/comparison/comparison-rule';
import type { ComparedTrackPoint } from '@/modules/analysis/comparison/route-comparison';
import type { Grade } from '@/modules/model/grade';

import { createLineLayer } from './line-layer';
import { createOverlaySource } from './overlay-source';
import { EMPTY_ROUTE, type Route } from './route';
import { createRoutePoint, type RoutePoint } from './route-points';
import { EMPTY_BOX, extendWrappingBox } from './world-geometry';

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

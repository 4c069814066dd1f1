import type { TestEvent } from '@/modules/model/test-event';
import type { TestType } from '@/modules/model/test-record';

import { createLineLayer } from './line-layer';
import { createMarkerLayer, type RouteMarker } from './marker-layer';
import { createOverlaySource, type OverlaySource } from './overlay-source';
import { correctResultPosition } from './result-position';
import { createResultMarker, listPointMarkers } from './route-markers';
import { createPointTracer, type RoutePoint } from './route-points';
import {
  EMPTY_BOX,
  extendWrappingBox,
  isEmptyBox,
  projectCoordinates,
  type WorldBox,
} from './world-geometry';

/** Everything that the map draws of one test. */
export type Route = {
  /** Excludes impossible jumps and standing-still noise. */
  box: WorldBox;
  lastPoint: RoutePoint | null;
  overlaySources: readonly OverlaySource[];
  hasPositions: () => boolean;
};

export type RouteBuilder = {
  /** Takes each event of a test in order, at a constant cost. */
  addEvent: (event: TestEvent) => void;
  /** Returns a new object on each call, so that memoized consumers see the new events. */
  createSnapshot: () => Route;
};

export const EMPTY_ROUTE: Route = {
  box: EMPTY_BOX,
  lastPoint: null,
  overlaySources: [],
  hasPositions: () => false,
};

export function createRouteBuilder(testType: TestType): RouteBuilder {
  const tracePoint = testType === 'speed' ? null : createPointTracer(testType);
  const points: RoutePoint[] = [];
  const markers: RouteMarker[] = [];
  const overlaySources = [
    createOverlaySource(points, createLineLayer),
    createOverlaySource(markers, createMarkerLayer),
  ];
  let lastPoint: RoutePoint | null = null;
  let box = EMPTY_BOX;

  function addPoint(point: RoutePoint): void {
    points.push(point);
    markers.push(...listPointMarkers(point, lastPoint));
    box = extendWrappingBox(box, point.vertex);
    lastPoint = point;
  }

  return {
    addEvent: (event) => {
      const point = tracePoint?.(event);
      if (point) addPoint(point);

      const content = createResultMarker(correctResultPosition(event, points));
      if (content !== null) markers.push({ content, minZoom: 0 });
      if (content?.kind === 'position')
        box = extendWrappingBox(box, projectCoordinates(content.coordinates));
    },
    createSnapshot: () => ({
      box,
      lastPoint,
      overlaySources,
      hasPositions: () => !isEmptyBox(box),
    }),
  };
}

export function buildRoute(events: readonly TestEvent[], testType: TestType): Route {
  const builder = createRouteBuilder(testType);
  events.forEach(builder.addEvent);
  return builder.createSnapshot();
}

import { completeSteps, forEachInSteps, type Steps } from '@/lib/utils/steps';
import { type DriveResult, isDriveResult, locateEvent } from '@/modules/location/located-events';
import { createTrackBuilder, type TrackPoint } from '@/modules/location/track';
import { hasCoordinates } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';

import { createLineLayer } from './line-layer';
import { createMarkerLayer, type RouteMarker } from './marker-layer';
import { createOverlaySource, type OverlaySource } from './overlay-source';
import { createPointMarker, createResultMarker } from './route-markers';
import { createRoutePoint, type RoutePoint } from './route-points';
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
  trackPoints: readonly TrackPoint[];
  overlaySources: readonly OverlaySource[];
  hasPositions: () => boolean;
};

type RouteBuilder = {
  /** Takes each event of a test in order, at a constant amortized cost. */
  addEvent: (event: TestEvent) => void;
  /** Call after the last event. Draws what was waiting for another fix. */
  flushEvents: () => void;
  /** Returns a new object on each call, so that memoized consumers see the new events. */
  createSnapshot: () => Route;
};

export const EMPTY_ROUTE: Route = {
  box: EMPTY_BOX,
  lastPoint: null,
  trackPoints: [],
  overlaySources: [],
  hasPositions: () => false,
};

/** What has been drawn of a track and its results so far. */
type RouteDrawing = {
  points: RoutePoint[];
  markers: RouteMarker[];
  overlaySources: readonly OverlaySource[];
  box: WorldBox;
  lastTrackPoint: TrackPoint | undefined;
  trackPointCount: number;
  resultCount: number;
};

function createDrawing(): RouteDrawing {
  const points: RoutePoint[] = [];
  const markers: RouteMarker[] = [];
  return {
    points,
    markers,
    overlaySources: [
      createOverlaySource(points, createLineLayer),
      createOverlaySource(markers, createMarkerLayer),
    ],
    box: EMPTY_BOX,
    lastTrackPoint: undefined,
    trackPointCount: 0,
    resultCount: 0,
  };
}

function drawTrackPoint(drawing: RouteDrawing, trackPoint: TrackPoint): void {
  drawing.lastTrackPoint = trackPoint;
  drawing.trackPointCount += 1;
  if (trackPoint.position === null) return;

  const previousPoint = drawing.points.at(-1) ?? null;
  const point = createRoutePoint(trackPoint.sample, trackPoint.position, previousPoint);
  drawing.points.push(point);
  drawing.markers.push(createPointMarker(point, previousPoint));
  drawing.box = extendWrappingBox(drawing.box, point.vertex);
}

export function createRouteBuilder(): RouteBuilder {
  const track = createTrackBuilder();
  const results: DriveResult[] = [];
  let drawing = createDrawing();

  /** Draws the new track points, and the results up to `untilMs`. */
  function updateDrawing(untilMs: number): void {
    // Layers cannot remove items. The track replaces points only just after a start or resume.
    const wasPointReplaced = track.points[drawing.trackPointCount - 1] !== drawing.lastTrackPoint;
    if (wasPointReplaced) drawing = createDrawing();
    for (const point of track.points.slice(drawing.trackPointCount)) drawTrackPoint(drawing, point);

    let result = results[drawing.resultCount];
    while (result !== undefined && result.elapsedMs <= untilMs) {
      const content = createResultMarker(locateEvent(track.points, result));
      if (content !== null) drawing.markers.push({ content, minZoom: 0 });
      drawing.resultCount += 1;
      result = results[drawing.resultCount];
    }
  }

  return {
    addEvent: (event) => {
      if (event.kind === 'position' && hasCoordinates(event)) {
        const coordinates = { lat: event.lat, lon: event.lon };
        drawing.markers.push({ content: { kind: 'position', coordinates }, minZoom: 0 });
        drawing.box = extendWrappingBox(drawing.box, projectCoordinates(coordinates));
      }
      if (isDriveResult(event)) results.push(event);
      track.addEvent(event);
      updateDrawing(track.points.at(-1)?.sample.elapsedMs ?? -Infinity);
    },
    flushEvents: () => {
      track.flushSamples();
      updateDrawing(Infinity);
    },
    createSnapshot: () => {
      const { box, points, overlaySources } = drawing;
      const lastPoint = points.at(-1) ?? null;
      return {
        box,
        lastPoint,
        trackPoints: track.points,
        overlaySources,
        hasPositions: () => !isEmptyBox(box),
      };
    },
  };
}

export function* buildRouteInSteps(events: readonly TestEvent[]): Steps<Route> {
  const builder = createRouteBuilder();
  yield* forEachInSteps(events, builder.addEvent);
  builder.flushEvents();
  return builder.createSnapshot();
}

export function buildRoute(events: readonly TestEvent[]): Route {
  return completeSteps(buildRouteInSteps(events));
}

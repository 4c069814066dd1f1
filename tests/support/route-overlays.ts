import type { TestEvent } from '@/modules/model/test-event';
import { fitCamera, type MapCamera } from '@/modules/route/map-camera';
import { buildRoute } from '@/modules/route/route';
import { annotateRoute, type RouteAnnotations } from '@/modules/route/route-annotations';
import type { RouteOverlay } from '@/modules/route/route-overlay';
import { selectVisibleOverlays } from '@/modules/route/visible-overlays';
import { buildSample } from '@dev/sample-data/record-builders';
import { convertToCoordinates } from '@dev/sample-data/street-grid';

export const MAP_SIZE = { width: 390, height: 600 };
export const PAUSE_EVENT: TestEvent = { kind: 'pause', timestamp: 0, elapsedMs: 0, reason: 'user' };

export function getPositionNorth(northM: number) {
  return convertToCoordinates({ eastM: 0, northM });
}

/** One sample for each entry, 2 s and 20 m north of the previous one. */
export function buildNorthboundSamples(overridesList: Parameters<typeof buildSample>[0][]) {
  return overridesList.map((overrides, index) =>
    buildSample({ ...getPositionNorth(20 * index), elapsedMs: 2000 * index, ...overrides }),
  );
}

/** The overlays of a drive. The camera fits the route, except for the fields in `camera`. */
export function selectOverlays(
  events: readonly TestEvent[],
  camera: Partial<MapCamera> = {},
  annotations: RouteAnnotations = {},
) {
  const { box, overlaySources } = annotateRoute(buildRoute(events, 'drive'), annotations);
  return selectVisibleOverlays(
    overlaySources,
    { ...fitCamera(box, MAP_SIZE)!, ...camera },
    MAP_SIZE,
  );
}

export function filterOverlays<Kind extends RouteOverlay['kind']>(
  overlays: readonly RouteOverlay[],
  kind: Kind,
) {
  return overlays.filter(
    (overlay): overlay is RouteOverlay & { kind: Kind } => overlay.kind === kind,
  );
}

import { fitCamera, type MapCamera } from '@/modules/map/map-camera';
import { buildRoute } from '@/modules/map/route';
import { annotateRoute, type RouteAnnotations } from '@/modules/map/route-annotations';
import type { RouteOverlay } from '@/modules/map/route-overlay';
import { selectVisibleOverlays } from '@/modules/map/visible-overlays';
import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';
import { buildSample, buildSpeedSample } from '@dev/sample-data/record-builders';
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

/** A northbound drive without fixes from 100 m to 280 m, and offline from 160 m to 220 m. */
export function buildTunnelDrive(): TestEvent[] {
  const offline = { latencyMs: null, lost: true, probeFailure: 'offline', grade: 'none' } as const;
  const samples = buildNorthboundSamples([
    ...Array(5).fill({}),
    ...Array(3).fill(UNKNOWN_POSITION),
    ...Array(4).fill({ ...UNKNOWN_POSITION, ...offline }),
    ...Array(3).fill(UNKNOWN_POSITION),
    ...Array(5).fill({}),
  ]);
  return [
    ...samples.slice(0, 13),
    { kind: 'stall', ...UNKNOWN_POSITION, timestamp: 0, elapsedMs: 17_000, durationMs: 7000 },
    buildSpeedSample({ ...UNKNOWN_POSITION, elapsedMs: 11_000 }),
    ...samples.slice(13),
  ];
}

/** The overlays of a drive. The camera fits the route, except for the fields in `camera`. */
export function selectOverlays(
  events: readonly TestEvent[],
  camera: Partial<MapCamera> = {},
  annotations: RouteAnnotations = {},
) {
  const { box, overlaySources } = annotateRoute(buildRoute(events), annotations);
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

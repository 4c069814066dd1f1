import { completeSteps, type Steps } from '@/lib/utils/steps';

import { removeCollidingLabels } from './label-collisions';
import { fitCamera, type MapCamera, type MapSize } from './map-camera';
import type { OverlaySource } from './overlay-source';
import type { Route } from './route';
import type { RouteOverlay } from './route-overlay';
import {
  convertToWorldLength,
  listWrappedBoxes,
  MAX_ZOOM,
  projectCoordinates,
  type WorldBox,
} from './world-geometry';

/** Each overlay is a native view. The marker of the current or selected position makes 300. */
const MAX_OVERLAY_COUNT = 299;

/** The searched region relative to the map's size. It covers a tilted view and a short pan. */
const OVERSCAN_FACTOR = 2.5;

/** In screen points. The region moves in steps, so that most searches repeat the previous one. */
const SEARCH_STEP = 64;

/** The size that a map assumes until its first layout. */
export const INITIAL_MAP_SIZE: MapSize = { width: 350, height: 220 };

function calculateSearchBox({ center, zoom }: MapCamera, { width, height }: MapSize): WorldBox {
  const step = convertToWorldLength(SEARCH_STEP, zoom);
  const point = projectCoordinates(center);
  const x = Math.round(point.x / step) * step;
  const y = Math.round(point.y / step) * step;
  const halfWidth = convertToWorldLength((OVERSCAN_FACTOR * width) / 2, zoom);
  const halfHeight = convertToWorldLength((OVERSCAN_FACTOR * height) / 2, zoom);
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

function* searchSources(
  sources: readonly OverlaySource[],
  boxes: WorldBox[],
  zoom: number,
): Steps<RouteOverlay[]> {
  let overlays: RouteOverlay[] = [];
  for (const box of boxes) {
    for (const findOverlays of sources) overlays = overlays.concat(yield* findOverlays(box, zoom));
  }
  if (boxes.length === 1) return overlays;
  // A line across the antimeridian is in both boxes.
  return [...new Map(overlays.map((overlay) => [overlay.id, overlay])).values()];
}

/** Returns the overlays around the camera, at the finest detail that stays within the limit. */
function* selectOverlaysInSteps(
  sources: readonly OverlaySource[],
  camera: MapCamera,
  size: MapSize,
): Steps<RouteOverlay[]> {
  const boxes = listWrappedBoxes(calculateSearchBox(camera, size));
  let detailZoom = Math.min(Math.round(camera.zoom), MAX_ZOOM);
  let overlays = yield* searchSources(sources, boxes, detailZoom);
  while (overlays.length > MAX_OVERLAY_COUNT) {
    detailZoom -= 1;
    overlays = yield* searchSources(sources, boxes, detailZoom);
  }
  return removeCollidingLabels(overlays, camera.zoom);
}

export function selectVisibleOverlays(
  sources: readonly OverlaySource[],
  camera: MapCamera,
  size: MapSize,
): RouteOverlay[] {
  return completeSteps(selectOverlaysInSteps(sources, camera, size));
}

/** Builds the layers that a map of the whole route needs, so that its first render is quick. */
export function* prepareOverviewInSteps({ box, overlaySources }: Route): Steps {
  const camera = fitCamera(box, INITIAL_MAP_SIZE);
  if (camera !== null) yield* selectOverlaysInSteps(overlaySources, camera, INITIAL_MAP_SIZE);
}

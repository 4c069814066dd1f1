import type { MapCamera, MapSize } from './map-camera';
import { getMarkerSeverity } from './marker-layer';
import type { OverlaySource } from './overlay-source';
import type { RouteOverlay } from './route-overlay';
import {
  convertToWorldLength,
  listWrappedBoxes,
  MAX_ZOOM,
  projectCoordinates,
  type WorldBox,
  type WorldPoint,
} from './world-geometry';

/** Each overlay is a native view. The marker of the current or selected position makes 300. */
const MAX_OVERLAY_COUNT = 299;

/** The searched region relative to the map's size. It covers a tilted view and a short pan. */
const OVERSCAN_FACTOR = 2.5;

/** In screen points. A few labels only avoid each other; more also leave the line visible. */
const TIGHT_LABEL_SPACING = { width: 56, height: 27 };
const WIDE_LABEL_SPACING = { width: 96, height: 60 };
const MAX_TIGHT_LABEL_COUNT = 6;

function calculateSearchBox({ center, zoom }: MapCamera, { width, height }: MapSize): WorldBox {
  const { x, y } = projectCoordinates(center);
  const halfWidth = convertToWorldLength((OVERSCAN_FACTOR * width) / 2, zoom);
  const halfHeight = convertToWorldLength((OVERSCAN_FACTOR * height) / 2, zoom);
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

function searchSources(
  sources: readonly OverlaySource[],
  boxes: WorldBox[],
  zoom: number,
): RouteOverlay[] {
  let overlays: RouteOverlay[] = [];
  for (const box of boxes) {
    for (const findOverlays of sources) overlays = overlays.concat(findOverlays(box, zoom));
  }
  if (boxes.length === 1) return overlays;
  // A line across the antimeridian is in both boxes.
  return [...new Map(overlays.map((overlay) => [overlay.id, overlay])).values()];
}

/** Where labels would cover each other, keeps the one with the worst result. */
function removeCollidingLabels(overlays: RouteOverlay[], zoom: number): RouteOverlay[] {
  const labels = overlays
    .filter((overlay) => overlay.kind === 'speedSample' || overlay.kind === 'stall')
    .sort((first, second) => getMarkerSeverity(second) - getMarkerSeverity(first));
  if (labels.length < 2) return overlays;

  const spacing = labels.length <= MAX_TIGHT_LABEL_COUNT ? TIGHT_LABEL_SPACING : WIDE_LABEL_SPACING;
  const width = convertToWorldLength(spacing.width, zoom);
  const height = convertToWorldLength(spacing.height, zoom);
  const keptPoints: WorldPoint[] = [];
  const collidingLabels = new Set<RouteOverlay>();

  for (const label of labels) {
    const point = projectCoordinates(label.coordinates);
    if (
      keptPoints.some(({ x, y }) => Math.abs(x - point.x) < width && Math.abs(y - point.y) < height)
    ) {
      collidingLabels.add(label);
    } else {
      keptPoints.push(point);
    }
  }
  return overlays.filter((overlay) => !collidingLabels.has(overlay));
}

/** Returns the overlays around the camera, at the finest detail that stays within the limit. */
export function selectVisibleOverlays(
  sources: readonly OverlaySource[],
  camera: MapCamera,
  size: MapSize,
): RouteOverlay[] {
  const boxes = listWrappedBoxes(calculateSearchBox(camera, size));
  let detailZoom = Math.min(Math.round(camera.zoom), MAX_ZOOM);
  let overlays = searchSources(sources, boxes, detailZoom);
  while (overlays.length > MAX_OVERLAY_COUNT) {
    detailZoom -= 1;
    overlays = searchSources(sources, boxes, detailZoom);
  }
  return removeCollidingLabels(overlays, camera.zoom);
}

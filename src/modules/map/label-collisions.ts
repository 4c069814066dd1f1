import { getMarkerSeverity } from './marker-layer';
import type { MarkerContent, RouteOverlay } from './route-overlay';
import { convertToWorldLength, projectCoordinates, type WorldPoint } from './world-geometry';

/** In screen points. A few labels only avoid each other; more also leave the line visible. */
const TIGHT_LABEL_SPACING = { width: 56, height: 27 };
const WIDE_LABEL_SPACING = { width: 96, height: 60 };
const MAX_TIGHT_LABEL_COUNT = 6;

function findCollidingLabels(
  labels: (RouteOverlay & MarkerContent)[],
  zoom: number,
): RouteOverlay[] {
  const spacing = labels.length <= MAX_TIGHT_LABEL_COUNT ? TIGHT_LABEL_SPACING : WIDE_LABEL_SPACING;
  const width = convertToWorldLength(spacing.width, zoom);
  const height = convertToWorldLength(spacing.height, zoom);
  const keptPoints: WorldPoint[] = [];
  const collidingLabels: RouteOverlay[] = [];

  labels.sort((first, second) => getMarkerSeverity(second) - getMarkerSeverity(first));
  for (const label of labels) {
    const point = projectCoordinates(label.coordinates);
    const isColliding = keptPoints.some(
      ({ x, y }) => Math.abs(x - point.x) < width && Math.abs(y - point.y) < height,
    );
    if (isColliding) collidingLabels.push(label);
    else keptPoints.push(point);
  }
  return collidingLabels;
}

/** Where labels would cover each other, keeps the one with the worst result. */
export function removeCollidingLabels(overlays: RouteOverlay[], zoom: number): RouteOverlay[] {
  const labels = overlays.filter(
    (overlay) =>
      overlay.kind === 'speedSample' ||
      overlay.kind === 'stall' ||
      overlay.kind === 'degradedSegment',
  );
  // Results and degraded segments are labelled on opposite sides of the route.
  const resultLabels = labels.filter(({ kind }) => kind !== 'degradedSegment');
  const segmentLabels = labels.filter(({ kind }) => kind === 'degradedSegment');
  const collidingLabels = new Set([
    ...findCollidingLabels(resultLabels, zoom),
    ...findCollidingLabels(segmentLabels, zoom),
  ]);
  if (collidingLabels.size === 0) return overlays;
  return overlays.filter((overlay) => !collidingLabels.has(overlay));
}

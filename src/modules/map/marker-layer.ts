import { getGradeSeverity } from './grade-severity';
import { createOverlayIndex } from './overlay-index';
import type { OverlayLayer } from './overlay-source';
import type { MarkerContent } from './route-overlay';
import {
  calculateBoundingBox,
  convertToWorldLength,
  createGridKey,
  projectCoordinates,
} from './world-geometry';

/** A marker is hidden below `minZoom`. */
export type RouteMarker = { content: MarkerContent; minZoom: number };

/** In screen points. */
const CELL_SIZE = 16;

/** Ranks markers of one kind. Higher is worse, and takes precedence where markers collide. */
export function getMarkerSeverity(content: MarkerContent): number {
  switch (content.kind) {
    case 'sample':
      return getGradeSeverity(content.grade);
    case 'speedSample':
      return -(content.downMbps ?? Number.MAX_VALUE);
    case 'stall':
      return content.durationMs;
    case 'degradedSegment':
      return content.isOutage ? 1 : 0;
    case 'deadZone':
      return -content.zoneNumber;
    case 'position':
      return 0;
  }
}

/** Keeps the worst marker of each kind in each cell of a grid. */
export function createMarkerLayer(zoom: number): OverlayLayer<RouteMarker> {
  const cellSize = convertToWorldLength(CELL_SIZE, zoom);
  const index = createOverlayIndex();
  const severitiesById = new Map<string, number>();

  return {
    addItem: ({ content, minZoom }) => {
      if (zoom < minZoom) return;

      const point = projectCoordinates(content.coordinates);
      const id = `${content.kind} ${createGridKey(point, cellSize)}`;
      const severity = getMarkerSeverity(content);
      if (severity <= (severitiesById.get(id) ?? -Infinity)) return;

      severitiesById.set(id, severity);
      index.insertOverlay({ ...content, id }, calculateBoundingBox([point]));
    },
    findOverlays: index.findOverlays,
  };
}

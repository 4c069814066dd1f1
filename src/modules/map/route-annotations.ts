import type { Coordinates } from '@/modules/model/position';

import { createCellLayer } from './cell-layer';
import { createMarkerLayer, type RouteMarker } from './marker-layer';
import { createOverlaySource } from './overlay-source';
import type { Route } from './route';
import type { ComparisonCell } from './route-overlay';
import { extendWrappingBox, projectCoordinates } from './world-geometry';

export type RouteAnnotations = {
  /** One position for each degraded segment. */
  degradedPositions?: readonly Coordinates[];
  cells?: readonly ComparisonCell[];
};

/** Returns the box and the overlay sources of `route` with the results of its analysis added. */
export function annotateRoute(
  route: Route,
  { degradedPositions = [], cells = [] }: RouteAnnotations,
): Pick<Route, 'box' | 'overlaySources'> {
  const markers = degradedPositions.map((coordinates): RouteMarker => ({
    content: { kind: 'degradedSegment', coordinates },
    minZoom: 0,
  }));
  return {
    box: cells
      .flatMap(({ southWest, northEast }) => [southWest, northEast])
      .map(projectCoordinates)
      .reduce(extendWrappingBox, route.box),
    overlaySources: [
      createOverlaySource(cells, createCellLayer),
      ...route.overlaySources,
      createOverlaySource(markers, createMarkerLayer),
    ],
  };
}

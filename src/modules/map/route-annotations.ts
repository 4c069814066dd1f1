import type { Coordinates } from '@/modules/model/position';

import { createMarkerLayer, type RouteMarker } from './marker-layer';
import { createOverlaySource } from './overlay-source';
import type { Route } from './route';

export type RouteAnnotations = {
  /** One position for each degraded segment. */
  degradedPositions?: readonly { coordinates: Coordinates; isOutage: boolean }[];
};

/** Returns the box and the overlay sources of `route` with the results of its analysis added. */
export function annotateRoute(
  route: Route,
  { degradedPositions = [] }: RouteAnnotations,
): Pick<Route, 'box' | 'overlaySources'> {
  const markers = degradedPositions.map((position): RouteMarker => ({
    content: { kind: 'degradedSegment', ...position },
    minZoom: 0,
  }));
  return {
    box: route.box,
    overlaySources: [...route.overlaySources, createOverlaySource(markers, createMarkerLayer)],
  };
}

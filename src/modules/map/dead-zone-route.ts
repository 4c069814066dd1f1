import RBush from 'rbush';

import type { DeadZoneAnalysis } from '@/modules/dead-zones/dead-zones';
import { interpolateCoordinates } from '@/modules/location/distance';
import { createSearchBox, projectOntoPath, type SearchBox } from '@/modules/location/path-geometry';
import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';
import type { Trip } from '@/modules/trips/trip-record';

import { createLineLayer } from './line-layer';
import { createMarkerLayer } from './marker-layer';
import { createOverlaySource, type OverlaySource } from './overlay-source';
import { EMPTY_ROUTE, type Route } from './route';
import type { LinePoint } from './route-edges';
import type { MarkerContent } from './route-overlay';
import { createVertex } from './route-points';
import { EMPTY_BOX, extendWrappingBox, projectCoordinates } from './world-geometry';

/** Trips this close to each other are drawn as one road. */
const SAME_ROAD_TOLERANCE_M = 25;

type Path = readonly Coordinates[];

/** Leaves out the edges that follow an earlier path, so that many trips on a road draw one line. */
function listDistinctPaths(paths: readonly Path[]): Path[] {
  const tree = new RBush<SearchBox & { edge: Path }>();
  const isDrawn = (position: Coordinates): boolean =>
    tree
      .search(createSearchBox(position, position, SAME_ROAD_TOLERANCE_M))
      .some(({ edge }) => projectOntoPath(position, edge).distanceM <= SAME_ROAD_TOLERANCE_M);

  const distinctPaths: Coordinates[][] = [];
  for (const path of paths) {
    const newEdges = path
      .map((to, index) => ({ from: path[index - 1] ?? to, to }))
      .filter(({ from, to }) => ![from, interpolateCoordinates(from, to, 0.5), to].every(isDrawn));
    for (const { from, to } of newEdges) {
      if (distinctPaths.at(-1)?.at(-1) !== from) distinctPaths.push([from]);
      distinctPaths.at(-1)?.push(to);
      tree.insert({ ...createSearchBox(from, to, 0), edge: [from, to] });
    }
  }
  return distinctPaths;
}

/** Draws no line from one path to the next. */
function createPathSource(paths: readonly Path[], grade: Grade | null): OverlaySource {
  const sample = { grade, isTransferActive: false };
  const points = paths.flatMap((path) =>
    path.map((coordinates, index): LinePoint => ({
      vertex: createVertex(coordinates),
      sample,
      lineKind: index === 0 ? 'gap' : 'line',
    })),
  );
  const findOverlays = createOverlaySource(points, createLineLayer);
  return (box, zoom) => findOverlays(box, zoom).filter(({ kind }) => kind !== 'gap');
}

/** Returns the ground that `trips` measured, with numbered zones and the one-off outages. */
export function buildDeadZoneRoute(
  trips: readonly Trip[],
  { zones, oneOffOutages }: DeadZoneAnalysis,
): Route {
  const paths = listDistinctPaths(trips.flatMap((trip) => trip.paths));
  const markers = [
    ...zones.map(({ lat, lon }, index): MarkerContent => ({
      kind: 'deadZone',
      coordinates: { lat, lon },
      zoneNumber: index + 1,
    })),
    ...oneOffOutages.flatMap(({ path: [coordinates] }): MarkerContent[] =>
      coordinates ? [{ kind: 'sample', coordinates, grade: 'none', isImprecise: false }] : [],
    ),
  ].map((content) => ({ content, minZoom: 0 }));

  return {
    ...EMPTY_ROUTE,
    box: paths.flat().map(projectCoordinates).reduce(extendWrappingBox, EMPTY_BOX),
    overlaySources: [
      createPathSource(paths, null),
      createPathSource(
        zones.map(({ path }) => path),
        'poor',
      ),
      createOverlaySource(markers, createMarkerLayer),
    ],
    hasPositions: () => paths.length > 0,
  };
}

import RBush from 'rbush';

import { forEachInSteps, type Steps } from '@/lib/utils/steps';
import type { DeadZoneAnalysis } from '@/modules/analysis/dead-zones/dead-zones';
import { interpolateCoordinates } from '@/modules/location/distance';
import { createSearchBox, projectOntoPath, type SearchBox } from '@/modules/location/path-geometry';
import type { Coordinates } from '@/modules/model/position';
import type { Trip } from '@/modules/trips/trip-record';

import { createMarkerLayer } from './marker-layer';
import { createOverlaySource } from './overlay-source';
import { createPathSource } from './path-source';
import { EMPTY_ROUTE, type Route } from './route';
import type { MarkerContent } from './route-overlay';
import { prepareOverviewInSteps } from './visible-overlays';
import { EMPTY_BOX, extendWrappingBox, projectCoordinates } from './world-geometry';

/** Trips this close to each other are drawn as one road. */
const SAME_ROAD_TOLERANCE_M = 25;

/** A cell is at most 22 m wide. */
const CELLS_PER_DEGREE = 5000;

type Path = readonly Coordinates[];

type Edge = [from: Coordinates, to: Coordinates];
type EdgeIndex = { addEdge: (edge: Edge) => void; isNearEdge: (position: Coordinates) => boolean };

/** Remembers the grid cells in which a search found an edge, because most trips repeat them. */
function createEdgeIndex(): EdgeIndex {
  const tree = new RBush<SearchBox & { edge: Edge }>();
  const matchedCellKeys = new Set<number>();
  return {
    addEdge: (edge) => tree.insert({ ...createSearchBox(...edge, 0), edge }),
    isNearEdge: (position) => {
      const row = Math.round(position.lat * CELLS_PER_DEGREE);
      const cellKey = row * 360 * CELLS_PER_DEGREE + Math.round(position.lon * CELLS_PER_DEGREE);
      if (matchedCellKeys.has(cellKey)) return true;
      const isNear = tree
        .search(createSearchBox(position, position, SAME_ROAD_TOLERANCE_M))
        .some(({ edge }) => projectOntoPath(position, edge).distanceM <= SAME_ROAD_TOLERANCE_M);
      if (isNear) matchedCellKeys.add(cellKey);
      return isNear;
    },
  };
}

/** Leaves out the edges that follow an earlier path, so that many trips on a road draw one line. */
function* listDistinctPaths(paths: readonly Path[]): Steps<Path[]> {
  const { addEdge, isNearEdge } = createEdgeIndex();
  const isNewEdge = ([from, to]: Edge): boolean =>
    !(isNearEdge(from) && isNearEdge(to) && isNearEdge(interpolateCoordinates(from, to, 0.5)));

  const distinctPaths: Coordinates[][] = [];
  for (const path of paths) {
    const newEdges = path.map((to, index): Edge => [path[index - 1] ?? to, to]).filter(isNewEdge);
    yield;
    yield* forEachInSteps(newEdges, ([from, to]) => {
      if (distinctPaths.at(-1)?.at(-1) !== from) distinctPaths.push([from]);
      distinctPaths.at(-1)?.push(to);
      addEdge([from, to]);
    });
  }
  return distinctPaths;
}

/** Returns the ground that `trips` measured, with numbered zones and the one-off outages. */
export function* buildDeadZoneRouteInSteps(
  trips: readonly Trip[],
  { zones, oneOffOutages }: DeadZoneAnalysis,
): Steps<Route> {
  const paths = yield* listDistinctPaths(trips.flatMap((trip) => trip.paths));
  const findLines = createPathSource([
    ...paths.map((path) => ({ path, grade: null })),
    ...zones.map(({ path }) => ({ path, grade: 'poor' as const })),
  ]);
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

  const route = {
    ...EMPTY_ROUTE,
    box: paths.flat().map(projectCoordinates).reduce(extendWrappingBox, EMPTY_BOX),
    overlaySources: [findLines, createOverlaySource(markers, createMarkerLayer)],
    hasPositions: () => paths.length > 0,
  };
  yield* prepareOverviewInSteps(route);
  return route;
}

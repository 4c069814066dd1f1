import simplify from 'simplify-js';

import type { Coordinates } from '@/modules/model/position';

import {
  calculateDistanceM,
  interpolateCoordinates,
  wrapLongitude,
  METRES_PER_DEGREE_LAT,
} from './distance';

/** In degrees, with the field names of RBush. */
export type SearchBox = { minX: number; minY: number; maxX: number; maxY: number };

function getMetresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

/** Returns the metres east (`x`) and north (`y`) of `origin`. */
export function getOffset(
  origin: Coordinates,
  { lat, lon }: Coordinates,
): { x: number; y: number } {
  return {
    x: wrapLongitude(lon - origin.lon) * getMetresPerDegreeLon(origin.lat),
    y: (lat - origin.lat) * METRES_PER_DEGREE_LAT,
  };
}

/** Returns a box that contains everything within `radiusM` of the line from `from` to `to`. */
export function createSearchBox(from: Coordinates, to: Coordinates, radiusM: number): SearchBox {
  const latRadius = radiusM / METRES_PER_DEGREE_LAT;
  const lonRadius = radiusM / getMetresPerDegreeLon(from.lat);
  return {
    minX: Math.min(from.lon, to.lon) - lonRadius,
    minY: Math.min(from.lat, to.lat) - latRadius,
    maxX: Math.max(from.lon, to.lon) + lonRadius,
    maxY: Math.max(from.lat, to.lat) + latRadius,
  };
}

export function calculatePathLengthM(path: readonly Coordinates[]): number {
  return path.reduce((sumM, to, index) => sumM + calculateDistanceM(path[index - 1] ?? to, to), 0);
}

/** Drops the points that lie within `toleranceM` of the remaining path. */
export function simplifyPath<Point extends Coordinates>(
  path: readonly Point[],
  toleranceM: number,
): Point[] {
  const vertices = path.map((point) => ({ ...getOffset(path[0] ?? point, point), point }));
  return (simplify(vertices, toleranceM) as typeof vertices).map(({ point }) => point);
}

/** Returns evenly spaced positions along `path`, at most `maxStepM` apart, with both ends. */
export function resamplePath(path: readonly Coordinates[], maxStepM: number): Coordinates[] {
  const lengthM = calculatePathLengthM(path);
  const stepCount = Math.ceil(lengthM / maxStepM);
  const positions: Coordinates[] = [];
  let edgeStartM = 0;
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const edgeLengthM = calculateDistanceM(from, to);
    while (positions.length < stepCount) {
      const offsetM = (positions.length * lengthM) / stepCount - edgeStartM;
      if (offsetM >= edgeLengthM || edgeLengthM === 0) break;
      positions.push(interpolateCoordinates(from, to, offsetM / edgeLengthM));
    }
    edgeStartM += edgeLengthM;
  });
  return [...positions, ...path.slice(-1)];
}

/** Returns the position halfway along `path`, or null if it is empty. */
export function findPathMiddle(path: readonly Coordinates[]): Coordinates | null {
  const [start = null, middle = start] = resamplePath(path, calculatePathLengthM(path) / 2 || 1);
  return middle;
}

export function projectOntoEdge(
  position: Coordinates,
  from: Coordinates,
  to: Coordinates,
): Coordinates {
  const edge = getOffset(from, to);
  const offset = getOffset(from, position);
  const fraction = (offset.x * edge.x + offset.y * edge.y) / (edge.x ** 2 + edge.y ** 2 || 1);
  return interpolateCoordinates(from, to, Math.min(Math.max(fraction, 0), 1));
}

/** Returns the point of `path` nearest to `position`. An empty `path` is infinitely far. */
export function projectOntoPath(
  position: Coordinates,
  path: readonly Coordinates[],
): { coordinates: Coordinates; distanceM: number } {
  let nearest = { coordinates: position, distanceM: Infinity };
  path.forEach((to, index) => {
    const coordinates = projectOntoEdge(position, path[index - 1] ?? to, to);
    const distanceM = calculateDistanceM(position, coordinates);
    if (distanceM < nearest.distanceM) nearest = { coordinates, distanceM };
  });
  return nearest;
}

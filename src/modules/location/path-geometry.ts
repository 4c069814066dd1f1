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

/** `fraction` is how far along its edge `coordinates` lies. */
type Projection = { coordinates: Coordinates; distanceM: number; fraction: number };

/**
 * Returns the point of `path` nearest to `position`. An empty `path` is infinitely far. It runs for
 * every trip in every dead zone, so the loop works on a local plane and allocates nothing.
 */
export function projectOntoPath(position: Coordinates, path: readonly Coordinates[]): Projection {
  const { lat, lon } = position;
  const lonScale = getMetresPerDegreeLon(lat);
  let minSquaredDistance = Infinity;
  let nearestX = 0;
  let nearestY = 0;
  let nearestFraction = 0;
  let fromX: number | undefined;
  let fromY: number | undefined;
  for (const to of path) {
    const toX = wrapLongitude(to.lon - lon) * lonScale;
    const toY = (to.lat - lat) * METRES_PER_DEGREE_LAT;
    fromX ??= toX;
    fromY ??= toY;
    const edgeX = toX - fromX;
    const edgeY = toY - fromY;
    let fraction = -(fromX * edgeX + fromY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    if (fraction <= 0) fraction = 0;
    else if (fraction > 1) fraction = 1;
    const x = fromX + edgeX * fraction;
    const y = fromY + edgeY * fraction;
    const squaredDistance = x * x + y * y;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestX = x;
      nearestY = y;
      nearestFraction = fraction;
    }
    fromX = toX;
    fromY = toY;
  }
  return {
    coordinates: { lat: lat + nearestY / METRES_PER_DEGREE_LAT, lon: lon + nearestX / lonScale },
    distanceM: Math.sqrt(minSquaredDistance),
    fraction: nearestFraction,
  };
}

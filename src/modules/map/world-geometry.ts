import type { Coordinates } from '@/modules/model/position';

/** The width of the Web Mercator world at zoom 0, in screen points. Each zoom level doubles it. */
const WORLD_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const MAX_ZOOM = 21;

/** A Web Mercator position at zoom 0. `x` grows eastwards and `y` southwards. */
export type WorldPoint = { x: number; y: number };
export type WorldBox = { minX: number; minY: number; maxX: number; maxY: number };

export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: WORLD_SIZE * (0.5 + lon / 360), y: WORLD_SIZE * (0.5 - mercatorY / (2 * Math.PI)) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (x / WORLD_SIZE - Math.floor(x / WORLD_SIZE) - 0.5) * 360,
  };
}

export function convertToWorldLength(screenLength: number, zoom: number): number {
  return screenLength / 2 ** zoom;
}

export function calculateWorldDistance(from: WorldPoint, to: WorldPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns a key that is equal for all points in one square of a grid. */
export function createGridKey({ x, y }: WorldPoint, cellSize: number): string {
  return `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`;
}

/** Contains nothing and intersects nothing. */
export const EMPTY_BOX: WorldBox = {
  minX: Infinity,
  minY: Infinity,
  maxX: -Infinity,
  maxY: -Infinity,
};

export function isEmptyBox(box: WorldBox): boolean {
  return box.minX > box.maxX;
}

function extendBox(box: WorldBox, { x, y }: WorldPoint): WorldBox {
  return {
    minX: Math.min(box.minX, x),
    minY: Math.min(box.minY, y),
    maxX: Math.max(box.maxX, x),
    maxY: Math.max(box.maxY, y),
  };
}

/** Extends `box` the shorter way round the world, which may take it past the antimeridian. */
export function extendWrappingBox(box: WorldBox, { x, y }: WorldPoint): WorldBox {
  const wrapCount = isEmptyBox(box) ? 0 : Math.round((box.minX - x) / WORLD_SIZE);
  return extendBox(box, { x: x + wrapCount * WORLD_SIZE, y });
}

/** Returns `box`, and its copy on the other side of the world if it crosses the antimeridian. */
export function listWrappedBoxes(box: WorldBox): WorldBox[] {
  if (box.minX >= 0 && box.maxX <= WORLD_SIZE) return [box];
  const offset = box.minX < 0 ? WORLD_SIZE : -WORLD_SIZE;
  return [box, { ...box, minX: box.minX + offset, maxX: box.maxX + offset }];
}

export function calculateBoundingBox(points: readonly WorldPoint[]): WorldBox {
  return points.reduce(extendBox, EMPTY_BOX);
}

export function hasIntersection(first: WorldBox, second: WorldBox): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

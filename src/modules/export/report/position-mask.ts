import RBush from 'rbush';

import { calculateDistanceM } from '@/modules/location/distance';
import { createSearchBox, resamplePath, type SearchBox } from '@/modules/location/path-geometry';
import type { Coordinates } from '@/modules/model/position';

export const MASK_RADIUS_M = 300;

const CLIP_STEP_M = 10;

/** A cell is at most 11 m wide. */
const CELLS_PER_DEGREE = 10_000;

type Circle = { center: Coordinates; radiusM: number };

export type PositionMask = {
  isMasked: (position: Coordinates) => boolean;
  /** Returns the parts of `path` outside the mask. */
  clipPath: (path: readonly Coordinates[]) => Coordinates[][];
};

/** Returns the first and last position of the trip that consists of `paths`. */
export function listTripEnds(paths: readonly (readonly Coordinates[])[]): Coordinates[] {
  return [paths[0]?.[0], paths.at(-1)?.at(-1)].filter((position) => position !== undefined);
}

/** Commutes share their ends, so the centers of one grid cell get one circle that covers them all. */
function listCircles(centers: readonly Coordinates[]): Circle[] {
  const circlesByCell = new Map<string, Circle>();
  for (const center of centers) {
    const cellKey = `${Math.round(center.lat * CELLS_PER_DEGREE)} ${Math.round(center.lon * CELLS_PER_DEGREE)}`;
    const circle = circlesByCell.get(cellKey) ?? { center, radiusM: MASK_RADIUS_M };
    circle.radiusM = Math.max(
      circle.radiusM,
      MASK_RADIUS_M + calculateDistanceM(circle.center, center),
    );
    circlesByCell.set(cellKey, circle);
  }
  return [...circlesByCell.values()];
}

/**
 * Masks a circle around each of `centers`. Trimming each trip by its own length would still show
 * an end that the same trip, or another one, passes later.
 */
export function createPositionMask(centers: readonly Coordinates[]): PositionMask {
  const tree = new RBush<SearchBox & Circle>().load(
    listCircles(centers).map((circle) => ({
      ...createSearchBox(circle.center, circle.center, circle.radiusM + CLIP_STEP_M),
      ...circle,
    })),
  );

  function isMasked(position: Coordinates): boolean {
    return tree
      .search(createSearchBox(position, position, 0))
      .some(({ center, radiusM }) => calculateDistanceM(center, position) <= radiusM);
  }

  function clipPath(path: readonly Coordinates[]): Coordinates[][] {
    const parts: Coordinates[][] = [[]];
    path.forEach((to, index) => {
      const from = path[index - 1] ?? to;
      const isNearMask = tree.collides(createSearchBox(from, to, 0));
      for (const position of isNearMask ? resamplePath([from, to], CLIP_STEP_M) : [to]) {
        if (isNearMask && isMasked(position)) parts.push([]);
        else parts.at(-1)?.push(position);
      }
    });
    return parts.filter((part) => part.length > 0);
  }

  return { isMasked, clipPath };
}

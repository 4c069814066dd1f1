// An endless schematic town. The map stand-in draws it, and fake routes follow its streets.
import type { Coordinates } from '@/modules/model/position';

import { createSeededRandom } from './seeded-random';

/** An intersection. Streets run north and east from it at every multiple of BLOCK_SIZE_M. */
export const GRID_ORIGIN: Coordinates = { lat: 52.37, lon: 4.89 };
export const BLOCK_SIZE_M = 80;

export type TravelMode = 'walk' | 'drive';
export const TRAVEL_SPEEDS_MPS: Record<TravelMode, number> = { walk: 1.4, drive: 14 };

const MAX_STRAIGHT_BLOCK_COUNTS: Record<TravelMode, number> = { walk: 2, drive: 7 };
const METRES_PER_DEGREE_LAT = 111_320;
const METRES_PER_DEGREE_LON = METRES_PER_DEGREE_LAT * Math.cos((GRID_ORIGIN.lat * Math.PI) / 180);

/** An offset from GRID_ORIGIN. */
export type GridPoint = { eastM: number; northM: number };

export function convertToCoordinates({ eastM, northM }: GridPoint): Coordinates {
  return {
    lat: GRID_ORIGIN.lat + northM / METRES_PER_DEGREE_LAT,
    lon: GRID_ORIGIN.lon + eastM / METRES_PER_DEGREE_LON,
  };
}

export function convertToGridPoint({ lat, lon }: Coordinates): GridPoint {
  return {
    eastM: (lon - GRID_ORIGIN.lon) * METRES_PER_DEGREE_LON,
    northM: (lat - GRID_ORIGIN.lat) * METRES_PER_DEGREE_LAT,
  };
}

/**
 * Returns a function that gives the position after `distanceM` along the streets from GRID_ORIGIN.
 * The path alternates between going north and going east or west, so it never crosses itself.
 */
export function createStreetPath(
  travelMode: TravelMode,
  seed: number,
): (distanceM: number) => Coordinates {
  const getRandom = createSeededRandom(seed);
  const intersections: GridPoint[] = [];
  let lastIntersection: GridPoint = { eastM: 0, northM: 0 };

  function appendStraight(eastStepM: number, northStepM: number): void {
    const blockCount = 1 + Math.floor(getRandom() * MAX_STRAIGHT_BLOCK_COUNTS[travelMode]);
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      intersections.push(lastIntersection);
      lastIntersection = {
        eastM: lastIntersection.eastM + eastStepM,
        northM: lastIntersection.northM + northStepM,
      };
    }
  }

  function getIntersection(index: number): GridPoint {
    while (intersections.length < index) {
      appendStraight(0, BLOCK_SIZE_M);
      appendStraight(getRandom() < 0.8 ? BLOCK_SIZE_M : -BLOCK_SIZE_M, 0);
    }
    return intersections[index] ?? lastIntersection;
  }

  return (distanceM) => {
    const blockIndex = Math.floor(distanceM / BLOCK_SIZE_M);
    const fraction = distanceM / BLOCK_SIZE_M - blockIndex;
    const start = getIntersection(blockIndex);
    const end = getIntersection(blockIndex + 1);
    return convertToCoordinates({
      eastM: start.eastM + fraction * (end.eastM - start.eastM),
      northM: start.northM + fraction * (end.northM - start.northM),
    });
  };
}

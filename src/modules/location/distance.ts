import getDistance from 'geolib/es/getDistance';

import type { Coordinates } from '@/modules/model/position';

const PRECISION_M = 0.01;

export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, PRECISION_M);
}

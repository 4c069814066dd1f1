import type { Coordinates } from '@/modules/model/position';

// Without a JIT, each `Math.sin` is a global lookup and a property lookup.
const { asin, cos, round, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/**
 * The haversine formula. It runs for every sample of a route, and geolib's `getDistance`, which
 * parses its arguments, is over 20 times slower on Hermes.
 */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const lonScale = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + lonScale * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * asin(haversine > 1 ? 1 : sqrt(haversine));
}

/** Moves `fraction` of the way from `from` to `to`, across the antimeridian if that is shorter. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : lon - 360 * round(lon / 360);
}

import type { Coordinates } from '@/modules/model/position';

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/**
 * The haversine formula. It runs for every sample of a route, and geolib's `getDistance`, which
 * parses its arguments, is over 20 times slower on Hermes.
 */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(latSine * latSine + lonScale * lonSine * lonSine, 1);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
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
  return lon - 360 * Math.round(lon / 360);
}

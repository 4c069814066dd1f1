import { calculateDistanceM } from './distance';
import type { TimedFix } from './jump-detector';

/** A phone that is slower than this to leave a point is at rest. */
const MIN_WALKING_SPEED_MPS = 0.5;

/** An accuracy radius holds 68% of fixes, and three radii hold practically all of them. */
const REST_RADIUS_FACTOR = 3;

/** The last point of a route, and the fixes that have scattered around it since. */
export type RoutePoint = TimedFix & {
  isWithinNoise: (fix: TimedFix) => boolean;
  addStationaryFix: (fix: TimedFix) => void;
};

export function createRoutePoint(firstFix: TimedFix): RoutePoint {
  const centroid = { ...firstFix.coordinates };
  let totalWeight = 1 / firstFix.accuracyM ** 2;

  return {
    ...firstFix,

    isWithinNoise: ({ coordinates, accuracyM, elapsedMs }) => {
      const overlapDistanceM = firstFix.accuracyM + accuracyM;
      if (calculateDistanceM(firstFix.coordinates, coordinates) <= overlapDistanceM) return true;

      // Given time, noise alone separates two accuracy circles, so leaving a rest takes more.
      const durationS = (elapsedMs - firstFix.elapsedMs) / 1000;
      const isAtRest = durationS * MIN_WALKING_SPEED_MPS > overlapDistanceM;
      return (
        isAtRest && calculateDistanceM(centroid, coordinates) <= REST_RADIUS_FACTOR * accuracyM
      );
    },

    addStationaryFix: ({ coordinates, accuracyM }) => {
      const weight = 1 / accuracyM ** 2;
      totalWeight += weight;
      centroid.lat += ((coordinates.lat - centroid.lat) * weight) / totalWeight;
      centroid.lon += ((coordinates.lon - centroid.lon) * weight) / totalWeight;
    },
  };
}

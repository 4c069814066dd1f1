import { findMaxBy } from '@/lib/utils/extremes';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { calculatePlanDistance } from '../heat-map/plan-geometry';

/** Another access point must be this many times nearer, and have been this many times faster. */
const MIN_ADVANTAGE_FACTOR = 2;

/** The radios of one device usually have BSSIDs that differ only in the first or last octet. */
function getDeviceKey({ accessPointId }: MeasurementPoint): string | null {
  return accessPointId?.replace(/^\w+:|:\w+$/g, '') ?? null;
}

/**
 * Returns the points at which the phone used one access point although another was much nearer.
 * An access point is assumed to stand at its fastest point.
 */
export function listPointsOnDistantAccessPoint(
  points: readonly MeasurementPoint[],
  aspectRatio: number,
): MeasurementPoint[] {
  const deviceKeys = new Set(points.flatMap((point) => getDeviceKey(point) ?? []));
  const devices = [...deviceKeys].flatMap((key) => {
    const servedPoints = points.filter((point) => getDeviceKey(point) === key);
    const fastestPoint = findMaxBy(servedPoints, ({ downMbps }) => downMbps);
    return fastestPoint === null ? [] : { servedPoints, fastestPoint };
  });

  return devices.flatMap((device) =>
    device.servedPoints.filter(({ position, downMbps }) => {
      if (downMbps === null) return false;
      const getDistance = (other: MeasurementPoint): number =>
        calculatePlanDistance(position, other.position, aspectRatio);
      return devices.some(
        ({ fastestPoint }) =>
          getDistance(fastestPoint) * MIN_ADVANTAGE_FACTOR < getDistance(device.fastestPoint) &&
          (fastestPoint.downMbps ?? 0) >= downMbps * MIN_ADVANTAGE_FACTOR,
      );
    }),
  );
}

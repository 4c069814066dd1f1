import { roundLatencyMs, roundSpeedMbps } from '@/modules/format/display-precision';
import { getPointSpeed } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { hasNoConnection } from '@/modules/model/point-totals';

import type { HeatMapSample } from './heat-map';

export type HeatMapMetric = 'download' | 'upload' | 'latency';

/**
 * The limits between bands 1 to 5, from worst to best, in Mbit/s or ms. They include the limits of
 * the grades. Band 0 is no connection.
 */
export const BAND_LIMITS: Record<HeatMapMetric, readonly number[]> = {
  download: [5, 15, 50, 200],
  upload: [1.5, 3, 10, 50],
  latency: [150, 100, 60, 30],
};

const NO_CONNECTION_LEVEL = 0.25;

/** Keeps a level away from its band's limits, so that the area around a point has that band too. */
const BAND_MARGIN = 0.25;

function calculateLevel(value: number, metric: HeatMapMetric): number {
  const limits = BAND_LIMITS[metric];
  const passedCount = limits.filter((limit) =>
    metric === 'latency' ? value < limit : value >= limit,
  ).length;
  const worseLimit = limits[passedCount - 1];
  const betterLimit = limits[passedCount];
  const fraction =
    worseLimit === undefined || betterLimit === undefined
      ? 0.5
      : Math.log(value / worseLimit) / Math.log(betterLimit / worseLimit);
  return 1 + passedCount + BAND_MARGIN + fraction * (1 - 2 * BAND_MARGIN);
}

/** Returns null when `metric` was not measured for a reason other than lack of connection. */
export function getPointLevel(point: MeasurementPoint, metric: HeatMapMetric): number | null {
  if (hasNoConnection(point)) return NO_CONNECTION_LEVEL;
  const value = metric === 'latency' ? point.latencyMs : getPointSpeed(point, metric).value;
  const roundValue = metric === 'latency' ? roundLatencyMs : roundSpeedMbps;
  return value === null ? null : calculateLevel(roundValue(value), metric);
}

export function listHeatMapSamples(
  points: readonly MeasurementPoint[],
  metric: HeatMapMetric,
): HeatMapSample[] {
  return points.flatMap((point) => {
    const level = getPointLevel(point, metric);
    return level === null ? [] : { position: point.position, level };
  });
}

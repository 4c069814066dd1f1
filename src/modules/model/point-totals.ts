import { getPointSpeed } from './current-points';
import type { FloorPlanSummary, MeasurementPoint } from './measurement-point';

export type PointTotals = Pick<
  FloorPlanSummary,
  | 'pointCount'
  | 'noConnectionCount'
  | 'unmeasuredCount'
  | 'skippedWeakPointCount'
  | 'minDownMbps'
  | 'isMinDownLowerBound'
  | 'maxDownMbps'
  | 'minUpMbps'
  | 'maxLatencyMs'
  | 'maxLossRatio'
>;

export function hasNoConnection(point: MeasurementPoint): boolean {
  return point.failureReason === 'noConnection';
}

/** Whether a speed is missing because of a fault beyond the Wi-Fi, such as a busy server. */
export function isUnmeasured(point: MeasurementPoint): boolean {
  return !hasNoConnection(point) && (point.downMbps === null || point.upMbps === null);
}

function findExtreme(
  selectValue: (...values: number[]) => number,
  values: readonly (number | null)[],
): number | null {
  const measuredValues = values.filter((value) => value !== null);
  return measuredValues.length === 0 ? null : selectValue(...measuredValues);
}

export function summarizePoints(
  points: readonly MeasurementPoint[],
  skippedWeakPointCount = 0,
): PointTotals {
  const downloads = points.map((point) => getPointSpeed(point, 'download'));
  const downSpeedsMbps = downloads.map(({ value }) => value);
  const upSpeedsMbps = points.map((point) => getPointSpeed(point, 'upload').value);
  const latenciesMs = points.map(({ latencyMs }) => latencyMs);
  const lossRatios = points.map(({ lossRatio }) => lossRatio);
  const minDownMbps = findExtreme(Math.min, downSpeedsMbps);
  return {
    pointCount: points.length,
    noConnectionCount: points.filter(hasNoConnection).length,
    unmeasuredCount: points.filter(isUnmeasured).length,
    skippedWeakPointCount,
    minDownMbps,
    isMinDownLowerBound: downloads.some(
      (speed) => speed.value === minDownMbps && speed.isLowerBound,
    ),
    maxDownMbps: findExtreme(Math.max, downSpeedsMbps),
    minUpMbps: findExtreme(Math.min, upSpeedsMbps),
    maxLatencyMs: findExtreme(Math.max, latenciesMs),
    maxLossRatio: findExtreme(Math.max, lossRatios),
  };
}

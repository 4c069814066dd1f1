import { listDirections, type SpeedResult } from '@/modules/model/speed-result';

import type { ConnectionMeasurements } from './connection-measurements';
import {
  getLinkLossRatio,
  getMeasurement,
  isDeviceLimitedMetric,
  SPEED_METRICS,
} from './speed-metrics';

export function getResultMeasurements(result: SpeedResult): ConnectionMeasurements {
  const { downMbps, upMbps, latencyMs, jitterMs } = result;
  return {
    downMbps,
    upMbps,
    latencyMs,
    jitterMs,
    loadedLatencyMs: getMeasurement(result, 'loadedLatency').value,
    lossRatio: getLinkLossRatio(result) ?? undefined,
    lowerBoundMetrics: listDirections(result).filter(
      (direction) => getMeasurement(result, direction).isLowerBound,
    ),
    deviceLimitedMetrics: SPEED_METRICS.filter((metric) => isDeviceLimitedMetric(result, metric)),
  };
}

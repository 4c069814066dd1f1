import {
  listDirections,
  type SpeedResult,
  type TransferDirection,
} from '@/modules/model/speed-result';

import type { ConnectionMeasurements, ConnectionMetric } from './connection-measurements';
import {
  getDirectionLossRatio,
  getLinkLossRatio,
  getMeasurement,
  isDeviceLimitedMetric,
  SPEED_METRICS,
} from './speed-metrics';

/** Loaded latency and loss are maxima of the directions, so a missing direction could be higher. */
function listLowerBoundMetrics(
  result: SpeedResult,
  direction: TransferDirection,
): ConnectionMetric[] {
  const details = result[direction];
  if (details === null) return ['loadedLatency', 'loss'];

  const metrics: ConnectionMetric[] = [];
  if (details.limitedBy !== null) metrics.push(direction);
  // A direction that the phone cannot fill adds no delay to the phone's own traffic.
  if (details.loadedLatencyMs === null && details.limitedBy !== 'device')
    metrics.push('loadedLatency');
  if (getDirectionLossRatio(result, direction) === null) metrics.push('loss');
  return metrics;
}

export function getResultMeasurements(result: SpeedResult): ConnectionMeasurements {
  const { downMbps, upMbps, latencyMs, jitterMs } = result;
  return {
    downMbps,
    upMbps,
    latencyMs,
    jitterMs,
    loadedLatencyMs: getMeasurement(result, 'loadedLatency').value,
    lossRatio: result.mode === 'udp' ? getLinkLossRatio(result) : undefined,
    lowerBoundMetrics: listDirections(result).flatMap((direction) =>
      listLowerBoundMetrics(result, direction),
    ),
    deviceLimitedMetrics: SPEED_METRICS.filter((metric) => isDeviceLimitedMetric(result, metric)),
  };
}

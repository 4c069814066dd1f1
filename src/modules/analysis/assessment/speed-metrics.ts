import {
  type Measurement,
  type SpeedResult,
  type TransferDirection,
  getTransferSpeed,
  listDirections,
  MIN_VERIFIED_LOSS_RATIO,
} from '@/modules/model/speed-result';

export const SPEED_METRICS = ['download', 'upload', 'latency', 'loadedLatency', 'jitter'] as const;
export type SpeedMetric = (typeof SPEED_METRICS)[number];

function isThroughputMetric(metric: SpeedMetric): metric is TransferDirection {
  return metric === 'download' || metric === 'upload';
}

function getHighestLoadedLatencyMs({ download, upload }: SpeedResult): number | null {
  const latenciesMs = [download, upload].flatMap((details) => details?.loadedLatencyMs ?? []);
  return latenciesMs.length === 0 ? null : Math.max(...latenciesMs);
}

export function getMeasurement(result: SpeedResult, metric: SpeedMetric): Measurement {
  if (isThroughputMetric(metric)) return getTransferSpeed(result, metric);
  const delaysMs = {
    latency: result.latencyMs,
    loadedLatency: getHighestLoadedLatencyMs(result),
    jitter: result.jitterMs,
  };
  return { value: delaysMs[metric], isLowerBound: false };
}

/** Whether the phone's own limit capped a speed, or kept loaded latency from being measured. */
export function isDeviceLimitedMetric(result: SpeedResult, metric: SpeedMetric): boolean {
  if (isThroughputMetric(metric)) return result[metric]?.limitedBy === 'device';
  const limits = [result.download?.limitedBy, result.upload?.limitedBy];
  return metric === 'loadedLatency' && limits.includes('device');
}

/** UDP loss without what the test's own rate caused; null when the two cannot be separated. */
export function getDirectionLossRatio(
  result: SpeedResult,
  direction: TransferDirection,
): number | null {
  const details = result[direction];
  if (details === null || details.udpLossRatio === null) return null;
  const { udpLossRatio, udpHalfRateLossRatio, limitedBy } = details;
  if (udpHalfRateLossRatio !== null) return Math.min(udpLossRatio, udpHalfRateLossRatio);

  const isFixedTargetMissed = result.udpTargetMbps !== null && limitedBy === null;
  const mayExceedCapacity = isFixedTargetMissed || limitedBy === 'device';
  return mayExceedCapacity && udpLossRatio >= MIN_VERIFIED_LOSS_RATIO ? null : udpLossRatio;
}

/** The higher `getDirectionLossRatio` of the two directions. */
export function getLinkLossRatio(result: SpeedResult): number | null {
  const lossRatios = listDirections(result).flatMap(
    (direction) => getDirectionLossRatio(result, direction) ?? [],
  );
  return lossRatios.length === 0 ? null : Math.max(...lossRatios);
}

import {
  type Measurement,
  type SpeedResult,
  type TransferDetails,
  type TransferDirection,
  getTransferSpeed,
} from '@/modules/model/speed-result';

/** A transfer that adds this much latency has filled the link's queue. */
const FULL_QUEUE_MIN_DELAY_MS = 20;

export const SPEED_METRICS = ['download', 'upload', 'latency', 'loadedLatency', 'jitter'] as const;
export type SpeedMetric = (typeof SPEED_METRICS)[number];

export function isThroughputMetric(metric: SpeedMetric): metric is TransferDirection {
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

function isLossCausedByTest(result: SpeedResult, details: TransferDetails): boolean {
  const { limitedBy, loadedLatencyMs } = details;
  if (limitedBy === 'device') return true;
  if (loadedLatencyMs === null || result.latencyMs === null) return false;
  const isQueueFull = loadedLatencyMs - result.latencyMs >= FULL_QUEUE_MIN_DELAY_MS;
  return isQueueFull && result.udpTargetMbps !== null;
}

/** The higher UDP loss of the two directions, without loss that the test's own rate caused. */
export function getLinkLossRatio(result: SpeedResult): number | null {
  const lossRatios = [result.download, result.upload].flatMap((details) =>
    details === null || isLossCausedByTest(result, details) ? [] : (details.udpLossRatio ?? []),
  );
  return lossRatios.length === 0 ? null : Math.max(...lossRatios);
}

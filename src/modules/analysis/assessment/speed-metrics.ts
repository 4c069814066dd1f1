import type { SpeedResult, TransferDirection } from '@/modules/model/speed-result';

export const SPEED_METRICS = ['download', 'upload', 'latency', 'loadedLatency', 'jitter'] as const;
export type SpeedMetric = (typeof SPEED_METRICS)[number];

/** `value` is in Mbit/s or milliseconds, and null when it was not measured. */
export type Measurement = { value: number | null; isLowerBound: boolean };

export function isThroughputMetric(metric: SpeedMetric): metric is TransferDirection {
  return metric === 'download' || metric === 'upload';
}

function getHighestLoadedLatencyMs({ download, upload }: SpeedResult): number | null {
  const latenciesMs = [download, upload].flatMap((details) => details?.loadedLatencyMs ?? []);
  return latenciesMs.length === 0 ? null : Math.max(...latenciesMs);
}

export function getMeasurement(result: SpeedResult, metric: SpeedMetric): Measurement {
  const values: Record<SpeedMetric, number | null> = {
    download: result.downMbps,
    upload: result.upMbps,
    latency: result.latencyMs,
    loadedLatency: getHighestLoadedLatencyMs(result),
    jitter: result.jitterMs,
  };
  const isLowerBound = isThroughputMetric(metric) && Boolean(result[metric]?.limitedBy);
  return { value: values[metric], isLowerBound };
}

/** Whether the phone's own limit capped a speed, or kept loaded latency from being measured. */
export function isDeviceLimitedMetric(result: SpeedResult, metric: SpeedMetric): boolean {
  if (isThroughputMetric(metric)) return result[metric]?.limitedBy === 'device';
  const limits = [result.download?.limitedBy, result.upload?.limitedBy];
  return metric === 'loadedLatency' && limits.includes('device');
}

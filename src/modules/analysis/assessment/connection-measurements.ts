import { roundLatencyMs, roundRatio, roundSpeedMbps } from '@/modules/format/display-precision';
import type { Measurement } from '@/modules/model/speed-result';

import type { SpeedMetric } from './speed-metrics';

export type ConnectionMetric = SpeedMetric | 'loss';

/** In the order in which a conclusion names problems. */
export const METRIC_KINDS = ['loss', 'speed', 'delay'] as const;
export type MetricKind = (typeof METRIC_KINDS)[number];

/**
 * The input of verdicts and conclusions. Null is a value that the method should have measured, and
 * prevents a verdict. An omitted value is one that the method does not measure, and is not judged.
 */
export type ConnectionMeasurements = {
  downMbps: number | null;
  upMbps: number | null;
  latencyMs: number | null;
  lossRatio?: number | null;
  loadedLatencyMs?: number | null;
  jitterMs?: number | null;
  /** The values that may be higher than measured. */
  lowerBoundMetrics?: readonly ConnectionMetric[];
  /** The values that the phone's own limit capped or prevented. */
  deviceLimitedMetrics?: readonly ConnectionMetric[];
};

const METRIC_DEFINITIONS = {
  download: { kind: 'speed', field: 'downMbps' },
  upload: { kind: 'speed', field: 'upMbps' },
  latency: { kind: 'delay', field: 'latencyMs' },
  loadedLatency: { kind: 'delay', field: 'loadedLatencyMs' },
  jitter: { kind: 'delay', field: 'jitterMs' },
  loss: { kind: 'loss', field: 'lossRatio' },
} as const;

const ROUNDING_FUNCTIONS = { loss: roundRatio, speed: roundSpeedMbps, delay: roundLatencyMs };

export function getMetricKind(metric: ConnectionMetric): MetricKind {
  return METRIC_DEFINITIONS[metric].kind;
}

/** Returns the value rounded as on screen, or null when `measurements` omits `metric`. */
export function readMetric(
  measurements: ConnectionMeasurements,
  metric: ConnectionMetric,
): Measurement | null {
  const { kind, field } = METRIC_DEFINITIONS[metric];
  const value = measurements[field];
  if (value === undefined) return null;
  return {
    value: value === null ? null : ROUNDING_FUNCTIONS[kind](value),
    isLowerBound: measurements.lowerBoundMetrics?.includes(metric) ?? false,
  };
}

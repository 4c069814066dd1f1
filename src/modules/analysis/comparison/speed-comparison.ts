import {
  getMeasurement,
  isThroughputMetric,
  SPEED_METRICS,
  type SpeedMetric,
} from '@/modules/analysis/assessment/speed-metrics';
import type { Measurement, TransferDirection } from '@/modules/model/speed-result';
import { filterEvents } from '@/modules/model/test-event';

import {
  combineMetricChanges,
  compareDelays,
  type MetricChange,
  type OverallChange,
} from './change';
import type { ComparedRun } from './compared-run';
import { compareThroughputs } from './throughput-comparison';

const LARGE_SPEED_CHANGE_FACTOR = 2;

/** Queues fill differently in every transfer. */
const LOADED_LATENCY_TOLERANCE_MS = 50;

/** One late reply among the few probes of a speed test can add this much. */
const JITTER_TOLERANCE_MS = 15;

export type MetricComparison = {
  metric: SpeedMetric;
  before: Measurement;
  after: Measurement;
  /** Null when a missing value or a lower bound leaves the order of the two unknown. */
  change: MetricChange | null;
};

export type SpeedComparison = {
  kind: 'speed';
  outcome: OverallChange | 'inconclusive';
  metrics: MetricComparison[];
};

function getRunMeasurement({ test }: ComparedRun, metric: SpeedMetric): Measurement {
  if (test.type !== 'speed') throw new Error(`testId=${test.id} has type=${test.type}, not speed`);
  return getMeasurement(test.speedResult, metric);
}

function listSpeedsMbps({ events }: ComparedRun, direction: TransferDirection): number[] {
  const series = filterEvents(events, 'throughput').find((entry) => entry.direction === direction);
  return series?.points.map(({ mbps }) => mbps) ?? [];
}

/** Jitter is the variation of idle latency. */
function getLatencyToleranceMs(beforeRun: ComparedRun, afterRun: ComparedRun): number {
  const jittersMs = [beforeRun, afterRun].map((run) => getRunMeasurement(run, 'jitter').value ?? 0);
  return 2 * Math.hypot(...jittersMs);
}

function getMetricChange(
  metric: SpeedMetric,
  beforeRun: ComparedRun,
  afterRun: ComparedRun,
): MetricChange | null {
  const before = getRunMeasurement(beforeRun, metric);
  const after = getRunMeasurement(afterRun, metric);
  if (before.value === null || after.value === null) return null;

  if (isThroughputMetric(metric)) {
    return compareThroughputs(
      {
        mbps: before.value,
        isLowerBound: before.isLowerBound,
        seriesMbps: listSpeedsMbps(beforeRun, metric),
      },
      {
        mbps: after.value,
        isLowerBound: after.isLowerBound,
        seriesMbps: listSpeedsMbps(afterRun, metric),
      },
      LARGE_SPEED_CHANGE_FACTOR,
    );
  }

  // A test stores no variation of jitter or loaded latency, so these must at least halve or double.
  const lowerValueMs = Math.min(before.value, after.value);
  const tolerancesMs = {
    latency: getLatencyToleranceMs(beforeRun, afterRun),
    loadedLatency: Math.max(lowerValueMs, LOADED_LATENCY_TOLERANCE_MS),
    jitter: Math.max(lowerValueMs, JITTER_TOLERANCE_MS),
  };
  return compareDelays(before.value, after.value, tolerancesMs[metric]);
}

export function compareSpeedTests(before: ComparedRun, after: ComparedRun): SpeedComparison {
  const metrics = SPEED_METRICS.map((metric) => ({
    metric,
    before: getRunMeasurement(before, metric),
    after: getRunMeasurement(after, metric),
    change: getMetricChange(metric, before, after),
  }));
  const outcome = combineMetricChanges(metrics.map(({ change }) => change));
  return { kind: 'speed', outcome, metrics };
}

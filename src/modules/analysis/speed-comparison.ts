import type { TransferDirection } from '@/modules/model/speed-result';
import { filterEvents } from '@/modules/model/test-event';

import {
  type Change,
  combineChanges,
  compareDelays,
  compareSpeeds,
  type OverallChange,
} from './change';
import type { ComparedRun } from './compared-run';
import { BETTER_HALF_RATIO, compareSeries } from './series-comparison';
import {
  getMeasurement,
  isThroughputMetric,
  type Measurement,
  SPEED_METRICS,
  type SpeedMetric,
} from './speed-metrics';

/** Queues fill differently in every transfer. */
const LOADED_LATENCY_TOLERANCE_MS = 50;

/** One late reply among the few probes of a speed test can add this much. */
const JITTER_TOLERANCE_MS = 15;

export type MetricComparison = {
  metric: SpeedMetric;
  before: Measurement;
  after: Measurement;
  /** Null when a missing value or a lower bound leaves the order of the two unknown. */
  change: Change | null;
};

export type SpeedComparison = {
  kind: 'speed';
  outcome: OverallChange;
  metrics: MetricComparison[];
};

function getRunMeasurement({ test }: ComparedRun, metric: SpeedMetric): Measurement {
  if (test.speedResult === null) throw new Error(`Test ${test.id} has no speedResult`);
  return getMeasurement(test.speedResult, metric);
}

/** Negated, because `compareSeries` takes lower as better. */
function listNegatedSpeeds({ events }: ComparedRun, direction: TransferDirection): number[] {
  const series = filterEvents(events, 'throughput').find((entry) => entry.direction === direction);
  return series?.points.map(({ mbps }) => -mbps) ?? [];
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
): Change | null {
  const before = getRunMeasurement(beforeRun, metric);
  const after = getRunMeasurement(afterRun, metric);
  if (before.value === null || after.value === null) return null;

  if (isThroughputMetric(metric)) {
    const change = compareSpeeds(before.value, after.value);
    if (before.isLowerBound && change !== 'worse') return null;
    if (after.isLowerBound && change !== 'better') return null;
    const seriesChange = compareSeries(
      listNegatedSpeeds(beforeRun, metric),
      listNegatedSpeeds(afterRun, metric),
      BETTER_HALF_RATIO,
    );
    return seriesChange === change ? change : 'same';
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
  const outcome = combineChanges(metrics.flatMap(({ change }) => change ?? []));
  return { kind: 'speed', outcome, metrics };
}

import { calculateMean } from '@/lib/utils/statistics';
import { calculateReplyMedianMs, type ProbeLatenciesMs } from '@/modules/grading/grade';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';

import { type Change, compareDelays, confirmChange, type MetricChange } from './change';
import { BETTER_HALF_RATIO, compareSeries } from './series-comparison';

/** A probe is lost when the next one is due, so this ranks it below every reply. */
export const LOST_PROBE_LATENCY_MS = SAMPLE_INTERVAL_MS;

type ProbeStatistics = { medianLatencyMs: number | null; lossRatio: number | null };

export type ProbeComparison = {
  before: ProbeStatistics;
  after: ProbeStatistics;
  latencyChange: MetricChange;
  lossChange: Change;
};

function listLossIndicators(latenciesMs: ProbeLatenciesMs): number[] {
  return latenciesMs.map((latencyMs) => (latencyMs === null ? 1 : 0));
}

/** Latency varies by factors rather than by amounts, so it is compared on a logarithmic scale. */
export function getLogLatency(latencyMs: number | null): number {
  return Math.log1p(latencyMs ?? LOST_PROBE_LATENCY_MS);
}

function calculateStatistics(latenciesMs: ProbeLatenciesMs): ProbeStatistics {
  return {
    medianLatencyMs: calculateReplyMedianMs(latenciesMs),
    lossRatio: calculateMean(listLossIndicators(latenciesMs)),
  };
}

function compareMedians(before: ProbeStatistics, after: ProbeStatistics): Change {
  if (before.medianLatencyMs === null || after.medianLatencyMs === null) return 'same';
  return compareDelays(before.medianLatencyMs, after.medianLatencyMs);
}

/** A latency change must be significant, and show in the medians that the user reads. */
export function compareProbes(
  beforeLatenciesMs: ProbeLatenciesMs,
  afterLatenciesMs: ProbeLatenciesMs,
): ProbeComparison {
  const before = calculateStatistics(beforeLatenciesMs);
  const after = calculateStatistics(afterLatenciesMs);
  const seriesChange = compareSeries(
    beforeLatenciesMs.map(getLogLatency),
    afterLatenciesMs.map(getLogLatency),
    BETTER_HALF_RATIO,
  );
  return {
    before,
    after,
    latencyChange: confirmChange(compareMedians(before, after), seriesChange),
    lossChange:
      compareSeries(listLossIndicators(beforeLatenciesMs), listLossIndicators(afterLatenciesMs)) ??
      'same',
  };
}

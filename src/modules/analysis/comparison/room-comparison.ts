import { gradeLatency, type ProbeLatenciesMs } from '@/modules/grading/grade';
import { getGradedLatencyMs } from '@/modules/grading/grade-window';
import { isGradableSample } from '@/modules/model/survey-events';
import { filterEvents } from '@/modules/model/test-event';

import { compareBursts } from './burst-comparison';
import { type Change, combineChanges, type OverallChange } from './change';
import type { ComparedRun } from './compared-run';
import { compareProbes, type ProbeComparison } from './probe-comparison';

/** 30 seconds. A shorter survey can sit inside one slow swing and look steadier than it is. */
export const MIN_COMPARABLE_PROBE_COUNT = 15;

/** A latency spike is a poor reply that takes this multiple of the lower of the two medians. */
const SPIKE_MEDIAN_MULTIPLE = 3;

export type RoomComparison = {
  kind: 'room';
  outcome: OverallChange | 'tooShort';
  probes: ProbeComparison;
  /** Of the time without replies. */
  outageChange: Change;
  /** Of the time in latency spikes, where a lost probe counts as a spike. */
  spikeChange: Change;
};

function listLatenciesMs({ test, events }: ComparedRun): ProbeLatenciesMs {
  return filterEvents(events, 'sample')
    .filter(isGradableSample)
    .map((sample) => getGradedLatencyMs(test, sample));
}

function listLossFlags(latenciesMs: ProbeLatenciesMs): boolean[] {
  return latenciesMs.map((latencyMs) => latencyMs === null);
}

function listSpikeFlags(
  latenciesMs: ProbeLatenciesMs,
  { before, after }: ProbeComparison,
): boolean[] {
  const baselineMs = Math.min(
    before.medianLatencyMs ?? Infinity,
    after.medianLatencyMs ?? Infinity,
  );
  return latenciesMs.map(
    (latencyMs) =>
      latencyMs === null ||
      (gradeLatency(latencyMs) === 'poor' && latencyMs > baselineMs * SPIKE_MEDIAN_MULTIPLE),
  );
}

export function compareRooms(before: ComparedRun, after: ComparedRun): RoomComparison {
  const beforeLatenciesMs = listLatenciesMs(before);
  const afterLatenciesMs = listLatenciesMs(after);
  const probes = compareProbes(beforeLatenciesMs, afterLatenciesMs);
  const isTooShort =
    Math.min(beforeLatenciesMs.length, afterLatenciesMs.length) < MIN_COMPARABLE_PROBE_COUNT;
  const outageChange = compareBursts(
    listLossFlags(beforeLatenciesMs),
    listLossFlags(afterLatenciesMs),
  );
  const spikeChange = compareBursts(
    listSpikeFlags(beforeLatenciesMs, probes),
    listSpikeFlags(afterLatenciesMs, probes),
  );
  const change = combineChanges([
    probes.latencyChange,
    probes.lossChange,
    outageChange,
    spikeChange,
  ]);
  const outcome = isTooShort ? 'tooShort' : change;
  return { kind: 'room', outcome, probes, outageChange, spikeChange };
}

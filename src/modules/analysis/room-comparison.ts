import type { ProbeLatenciesMs } from '@/modules/latency/grade';
import { getGradedLatencyMs } from '@/modules/latency/grade-window';
import { isGradableSample } from '@/modules/model/survey-events';
import { filterEvents } from '@/modules/model/test-event';

import { combineChanges, type OverallChange } from './change';
import type { ComparedRun } from './compared-run';
import { compareProbes, type ProbeComparison } from './probe-comparison';

/** 30 seconds. A shorter survey can sit inside one slow swing and look steadier than it is. */
const MIN_PROBE_COUNT = 15;

export type RoomComparison = {
  kind: 'room';
  outcome: OverallChange | 'tooShort';
  probes: ProbeComparison;
};

function listLatenciesMs({ test, events }: ComparedRun): ProbeLatenciesMs {
  return filterEvents(events, 'sample')
    .filter(isGradableSample)
    .map((sample) => getGradedLatencyMs(test, sample));
}

export function compareRooms(before: ComparedRun, after: ComparedRun): RoomComparison {
  const beforeLatenciesMs = listLatenciesMs(before);
  const afterLatenciesMs = listLatenciesMs(after);
  const probes = compareProbes(beforeLatenciesMs, afterLatenciesMs);
  const isTooShort = Math.min(beforeLatenciesMs.length, afterLatenciesMs.length) < MIN_PROBE_COUNT;
  const change = combineChanges([probes.latencyChange, probes.lossChange]);
  return { kind: 'room', outcome: isTooShort ? 'tooShort' : change, probes };
}

import { sum } from 'simple-statistics';

import { forEachInSteps, type Steps } from '@/lib/utils/steps';
import { summarizeSpeedSamples } from '@/modules/measurement/survey/drive/median-speed';
import { createBaseAccumulator } from '@/modules/measurement/survey/summary-accumulator';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { getDriveMode, type Test } from '@/modules/model/test-record';

/**
 * Returns `test` with the totals that release 1.0.0 did not store, calculated from `events`.
 * Returns `test` itself when it has them, or when `events` lacks some of its probes.
 */
export function* completeSummaryInSteps(test: Test, events: readonly TestEvent[]): Steps<Test> {
  if (test.type === 'speed' || test.surveySummary.outageCount !== null) return test;

  const { activeDurationMs: elapsedMs, probeRegion, stallCount } = test.surveySummary;
  const accumulator = createBaseAccumulator(test);
  yield* forEachInSteps(events, accumulator.addEvent);
  const { probeCount, outageCount, outageDurationMs, unmeasuredDurationMs } =
    accumulator.createSummary({
      elapsedMs,
      probeRegion,
      cellularBytesUsed: test.cellularBytesUsed,
    });
  if (probeCount < test.surveySummary.probeCount) return test;

  const stallDurationsMs = filterEvents(events, 'stall').map(({ durationMs }) => durationMs);
  const surveySummary = {
    ...test.surveySummary,
    outageCount,
    outageDurationMs,
    unmeasuredDurationMs,
    stallDurationMs: stallCount === null ? null : sum(stallDurationsMs),
    ...(getDriveMode(test) === 'speed30' &&
      summarizeSpeedSamples(filterEvents(events, 'speedSample'))),
  };
  return { ...test, surveySummary };
}

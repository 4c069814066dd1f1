import type { ProbeLatenciesMs } from '@/modules/grading/grade';
import { createBaseAccumulator } from '@/modules/measurement/survey/summary-accumulator';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSurveySummary } from '@dev/sample-data/record-builders';

import { applyOutageRatio, getTimeShares } from './time-shares';

/** Five of ten minutes time out while the phone has a network. */
const LATENCIES_MS = [...Array(75).fill(20), ...Array(150).fill(null), ...Array(75).fill(20)];

function accumulateProbes(latenciesMs: ProbeLatenciesMs) {
  const accumulator = createBaseAccumulator({ type: 'coverage', networkType: 'wifi' });
  buildProbeSeries(latenciesMs).forEach(accumulator.addEvent);
  return accumulator;
}

describe('the offline share', () => {
  it('includes an outage of timed-out probes in a stored survey', () => {
    const run = { elapsedMs: 600_000, probeRegion: null, cellularBytesUsed: 0 };
    const summary = accumulateProbes(LATENCIES_MS).createSummary(run);
    expect(getTimeShares(summary)).toMatchObject({ none: 0.5, poor: expect.closeTo(2 / 300, 6) });
  });

  it('includes an outage of timed-out probes while recording', () => {
    expect(accumulateProbes(LATENCIES_MS).getLiveSummary().gradeShares?.none).toBe(0.5);
  });

  it('is the stored share for a survey without outage totals', () => {
    const gradeShares = { good: 0.5, fair: 0, poor: 0.25, none: 0.25 };
    const summary = buildSurveySummary({ gradeShares, lostProbeCount: 15, outageDurationMs: null });
    expect(getTimeShares(summary)).toMatchObject(gradeShares);
  });
});

describe('applyOutageRatio', () => {
  it('reduces good and fair when the outages exceed the poor share', () => {
    const shares = applyOutageRatio({ good: 0.25, fair: 0.25, poor: 0.5, none: 0 }, 0.75, 100);
    expect(shares).toEqual({ good: 0.125, fair: 0.125, poor: 0, none: 0.75 });
  });

  it('adds no poor time when ungraded transfers make the outage ratio the smaller value', () => {
    const shares = applyOutageRatio({ good: 0.5, fair: 0, poor: 0, none: 0.5 }, 0.25, 100);
    expect(shares).toEqual({ good: 0.75, fair: 0, poor: 0, none: 0.25 });
  });

  it('leaves no poor share that is smaller than half a probe', () => {
    const shares = applyOutageRatio({ good: 0.7, fair: 0, poor: 0.2, none: 0.1 }, 0.2999, 100);
    expect(shares.poor).toBe(0);
  });

  it('returns only offline time when every probe lies in an outage', () => {
    const shares = applyOutageRatio({ good: 0, fair: 0, poor: 1, none: 0 }, 1, 100);
    expect(shares).toEqual({ good: 0, fair: 0, poor: 0, none: 1 });
  });
});

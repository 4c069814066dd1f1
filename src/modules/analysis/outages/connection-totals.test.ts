import { buildSurveySummary } from '@dev/sample-data/record-builders';

import { getConnectionTotals } from './connection-totals';

const MISSING_TOTALS = { outageCount: null, outageDurationMs: null, unmeasuredDurationMs: null };

describe('getConnectionTotals', () => {
  it('relates outage time to the measured time', () => {
    const summary = buildSurveySummary({ outageDurationMs: 10_000, unmeasuredDurationMs: 40_000 });
    expect(getConnectionTotals(summary).outageRatio).toBe(0.5);
  });

  it('counts every lost probe as outage time when the outages were not stored', () => {
    const summary = buildSurveySummary({ ...MISSING_TOTALS, lostProbeCount: 6 });
    expect(getConnectionTotals(summary)).toMatchObject({
      outageCount: null,
      outageDurationMs: 12_000,
    });
  });

  it('counts all time without a probe as unmeasured when that time was not stored', () => {
    const summary = buildSurveySummary({ ...MISSING_TOTALS, probeCount: 3 });
    expect(getConnectionTotals(summary).unmeasuredRatio).toBe(0.9);
  });
});

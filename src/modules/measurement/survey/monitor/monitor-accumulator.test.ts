import { sumPeriods } from '@/modules/model/monitor-summary';
import { buildDegradedPeriod, buildLargestMonitorSummary } from '@dev/sample-data/monitor-builders';
import { buildTest, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { MAX_CONTENT_LENGTH } from '@dev/stand-ins/cloud/fake-rules';

import { mergeDegradedPeriods } from './merge-periods';

describe('the summary of a day with 2,000 outages', () => {
  const monitorSummary = buildLargestMonitorSummary(START_TIMESTAMP);

  it('fits the content of a cloud document', () => {
    const test = buildTest({ type: 'monitor', monitorSummary });
    expect(JSON.stringify(test).length).toBeLessThan(MAX_CONTENT_LENGTH);
  });

  it('keeps their count and duration', () => {
    expect(sumPeriods(monitorSummary.outages)).toEqual({ count: 2000, durationMs: 20_000_000 });
  });

  it('keeps their count by cause', () => {
    expect(monitorSummary.outageCountsByCause.captivePortal).toBe(2000);
  });
});

describe('mergeDegradedPeriods', () => {
  it('merges the closest periods, and blames neither of two different causes', () => {
    const periods = [
      buildDegradedPeriod(0, 4000),
      buildDegradedPeriod(60_000, 4000),
      buildDegradedPeriod(70_000, 6000, 'wifi'),
    ];
    expect(mergeDegradedPeriods(periods, 2)).toEqual([
      periods[0],
      {
        startTimestamp: 60_000,
        endTimestamp: 76_000,
        count: 2,
        durationMs: 10_000,
        cause: 'unknown',
      },
    ]);
  });
});

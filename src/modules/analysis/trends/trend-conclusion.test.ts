import fc from 'fast-check';

import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';
import { buildTest, buildTransferDetails } from '@dev/sample-data/record-builders';
import {
  buildTimedSpeedTest,
  calculateWeekTrends,
  convertToFailure,
  drawWeek,
  getWeekTimestamp,
} from '@dev/sample-data/trend-builders';

import { concludeTrends } from './trend-conclusion';
import { calculateTypicalSpeed } from './typical-speed';

const CONTRACT = { contractedDownMbps: 100, contractedUpMbps: 20 };
const DEVICE_LIMITED = { download: buildTransferDetails({ limitedBy: 'device' }) };

function concludeWeek(tests, siteFields = CONTRACT) {
  return concludeTrends(calculateWeekTrends(tests, siteFields));
}

function buildDailyTests(results) {
  return results.map((result, dayIndex) =>
    buildTimedSpeedTest(getWeekTimestamp(dayIndex, 9), result),
  );
}

describe('concludeTrends', () => {
  it('has no grade with four tests', () => {
    expect(concludeWeek(buildDailyTests(Array(4).fill({ downMbps: 5 })))).toEqual({
      code: 'tooFewTests',
      grade: null,
    });
  });

  it.each([
    [80, 'good'],
    [79, 'fair'],
    [50, 'fair'],
    [49, 'poor'],
  ])('grades %i of 100 Mbit/s as %s', (downMbps, grade) => {
    expect(concludeWeek(buildDailyTests(Array(5).fill({ downMbps })))).toMatchObject({
      code: 'typicalSpeed',
      grade,
    });
  });

  it('names a slow upload before a good download', () => {
    expect(concludeWeek(buildDailyTests(Array(5).fill({ upMbps: 4 })))).toMatchObject({
      direction: 'upload',
      grade: 'poor',
    });
  });

  it('has no grade for lower bounds below the contracted speed', () => {
    expect(
      concludeWeek(buildDailyTests(Array(5).fill({ downMbps: 30, ...DEVICE_LIMITED }))).grade,
    ).toBeNull();
  });

  it('has no grade when only lower bounds hold the median below the contracted speed', () => {
    const lowerBound = { downMbps: 30, ...DEVICE_LIMITED };
    const tests = buildDailyTests([
      lowerBound,
      lowerBound,
      { downMbps: 40 },
      { downMbps: 95 },
      { downMbps: 96 },
    ]);
    expect(concludeWeek(tests).grade).toBeNull();
  });

  it('leads with slow evenings', () => {
    expect(concludeWeek(drawWeek(1, { sigma: 0.05, eveningRatio: 0.4 }))).toMatchObject({
      code: 'slowDayPart',
      grade: 'poor',
    });
  });

  it('reports failures, not slow evenings, when the server times out every evening', () => {
    const tests = drawWeek(1, { sigma: 0.05, eveningRatio: 1 }).map((test) =>
      new Date(test.startedAt).getHours() >= 19
        ? { ...convertToFailure(test), failureReason: 'timeout' }
        : test,
    );
    expect(concludeWeek(tests)).toEqual({ code: 'failures', grade: 'poor' });
  });

  it('names an outage before a good speed', () => {
    const startedAt = getWeekTimestamp(1, 19);
    const monitorSummary = buildMonitorSummary(startedAt, 3_600_000, {
      outages: [buildDegradedPeriod(startedAt, 4000)],
    });
    const tests = [
      ...buildDailyTests(Array(5).fill({})),
      buildTest({ type: 'monitor', startedAt, monitorSummary }),
    ];
    expect(concludeWeek(tests)).toEqual({ code: 'outages', grade: 'fair' });
  });
});

describe('more failures', () => {
  const SEVERITY_ORDER = ['good', null, 'fair', 'poor'];
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

  /** Two histories. In the second, further tests fail and failed tests are added. */
  const historiesArbitrary = fc
    .record({
      eveningRatio: fc.constantFrom(0.3, 0.6, 1),
      entries: fc.array(
        fc.record({
          dayIndex: fc.nat(3),
          hour: fc.constantFrom(2, 9, 14, 20, 21),
          downMbps: fc.integer({ min: 40, max: 120 }),
          isLowerBound: fc.nat(3).map((value) => value === 0),
          change: fc.constantFrom(...Array(20).fill('none'), 'alreadyFailed', 'fails', 'added'),
        }),
        { minLength: 3, maxLength: 30, size: 'max' },
      ),
    })
    .map(({ eveningRatio, entries }) => {
      const before = [buildTimedSpeedTest(getWeekTimestamp(5, 9))];
      const after = [...before];
      entries.forEach(({ dayIndex, hour, downMbps, isLowerBound, change }, index) => {
        const test = buildTimedSpeedTest(getWeekTimestamp(dayIndex, hour + index / 60), {
          downMbps: downMbps * (hour >= 19 ? eveningRatio : 1),
          ...(isLowerBound && DEVICE_LIMITED),
        });
        if (change !== 'added')
          before.push(change === 'alreadyFailed' ? convertToFailure(test) : test);
        after.push(change === 'none' ? test : convertToFailure(test));
      });
      return [before, after];
    });

  it.each([CONTRACT, {}])('never improve the grade at a site with %j', (siteFields) => {
    const getSeverity = (tests) => SEVERITY_ORDER.indexOf(concludeWeek(tests, siteFields).grade);
    fc.assert(
      fc.property(historiesArbitrary, ([before, after]) => {
        expect(getSeverity(after)).toBeGreaterThanOrEqual(getSeverity(before));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never raise the typical speed', () => {
    const getTypicalMbps = (tests) =>
      calculateTypicalSpeed(calculateWeekTrends(tests).points.download).value;
    fc.assert(
      fc.property(historiesArbitrary, ([before, after]) => {
        expect(getTypicalMbps(after)).toBeLessThanOrEqual(getTypicalMbps(before));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

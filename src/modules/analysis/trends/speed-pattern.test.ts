import { buildTransferDetails } from '@dev/sample-data/record-builders';
import {
  buildTimedSpeedTest,
  calculateWeekTrends,
  drawWeek,
  getWeekTimestamp,
} from '@dev/sample-data/trend-builders';

/** One test a minute from `hour`, on each of `dayIndexes`. */
function buildTests(dayIndexes, hour, result) {
  return dayIndexes.map((dayIndex, index) =>
    buildTimedSpeedTest(getWeekTimestamp(dayIndex, hour + index / 60), result),
  );
}

function listDetectedDayParts(distribution) {
  return Array.from(
    { length: 200 },
    (_, seed) => calculateWeekTrends(drawWeek(seed, distribution)).pattern?.dayPart,
  );
}

const FIVE_ON_TWO_DAYS = [0, 0, 0, 1, 1];
const FAST_MORNINGS = buildTests(FIVE_ON_TWO_DAYS, 9, { downMbps: 94 });
const SLOW = { downMbps: 39 };

function calculateWithEvenings(dayIndexes, result = SLOW) {
  return calculateWeekTrends([...FAST_MORNINGS, ...buildTests(dayIndexes, 20, result)]);
}

describe('findSpeedPattern', () => {
  it('reports five slow tests against five fast ones on two days', () => {
    expect(calculateWithEvenings(FIVE_ON_TWO_DAYS).pattern).toEqual({
      dayPart: 'evening',
      speed: { value: 39, maxValue: 39, isLowerBound: false },
      otherSpeed: { value: 94, maxValue: 94, isLowerBound: false },
    });
  });

  it('reports nothing from four slow tests', () => {
    expect(calculateWithEvenings([0, 1, 2, 3]).pattern).toBeNull();
  });

  it('reports nothing from four tests at other times', () => {
    const evenings = buildTests([0, 1, 2, 3, 4, 5, 6], 20, SLOW);
    expect(calculateWeekTrends([...FAST_MORNINGS.slice(1), ...evenings]).pattern).toBeNull();
  });

  it('reports nothing from one evening', () => {
    expect(calculateWithEvenings([0, 0, 0, 0, 0, 0]).pattern).toBeNull();
  });

  it('reports nothing when one heavily sampled evening is slow and another is not', () => {
    const tests = [
      ...FAST_MORNINGS,
      ...buildTests(Array(24).fill(0), 20, SLOW),
      ...buildTests([1], 20, { downMbps: 93 }),
    ];
    expect(calculateWeekTrends(tests).pattern).toBeNull();
  });

  it('counts tests on both sides of midnight as one night', () => {
    const night = [...buildTests([0, 0, 0], 23.8, SLOW), ...buildTests([1, 1, 1], 0.1, SLOW)];
    expect(calculateWeekTrends([...FAST_MORNINGS, ...night]).pattern).toBeNull();
  });

  it('reports nights from tests on both sides of midnight', () => {
    const nights = [...buildTests([0, 0, 0], 23.8, SLOW), ...buildTests([2, 2], 0.1, SLOW)];
    expect(calculateWeekTrends([...FAST_MORNINGS, ...nights]).pattern?.dayPart).toBe('night');
  });

  it('never counts a lower bound as slow', () => {
    const result = { ...SLOW, download: buildTransferDetails({ limitedBy: 'device' }) };
    expect(calculateWithEvenings(FIVE_ON_TWO_DAYS, result).pattern).toBeNull();
  });

  it('reports nothing when evenings used another server', () => {
    const result = { ...SLOW, serverName: 'Distant' };
    expect(calculateWithEvenings(FIVE_ON_TWO_DAYS, result).pattern).toBeNull();
  });

  it('reports nothing when evenings mostly used a server that is slow at all times', () => {
    const result = { ...SLOW, serverName: 'Distant' };
    const tests = [
      ...FAST_MORNINGS,
      ...buildTests([2, 3, 4, 5, 6], 9, { downMbps: 94 }),
      ...buildTests([2], 14, result),
      ...buildTests([0, 1, 2, 3, 4, 5], 20, result),
    ];
    expect(calculateWeekTrends(tests).pattern).toBeNull();
  });

  it('reports evenings that are slow with each of two servers', () => {
    const tests = ['A', 'B'].flatMap((serverName, index) => [
      ...buildTests([0, 1, 2], 9 + index, { downMbps: 94, serverName }),
      ...buildTests([0, 1, 2], 20 + index, { ...SLOW, serverName }),
    ]);
    expect(calculateWeekTrends(tests).pattern?.dayPart).toBe('evening');
  });

  describe.each([{ sigma: 0.1 }, { sigma: 0.25 }, { sigma: 0.4 }, { sigma: 0.25, daySigma: 0.3 }])(
    'over 200 seeded weeks with %j',
    (noise) => {
      it('reports at most 10 patterns when there is none', () => {
        const dayParts = listDetectedDayParts({ ...noise, eveningRatio: 1 });
        expect(dayParts.filter(Boolean).length).toBeLessThanOrEqual(10);
      });

      it('reports at least 190 when evenings have half the speed', () => {
        const dayParts = listDetectedDayParts({ ...noise, eveningRatio: 0.5 });
        expect(dayParts.filter((dayPart) => dayPart === 'evening').length).toBeGreaterThanOrEqual(
          190,
        );
      });
    },
  );
});

describe('countMissingTests', () => {
  it('counts the tests that each side lacks', () => {
    expect(calculateWithEvenings([0, 1]).missingTestCounts).toEqual({ evening: 3, other: 0 });
  });

  it('requires one more test when five are on one day', () => {
    expect(calculateWithEvenings([0, 0, 0, 0, 0]).missingTestCounts).toEqual({
      evening: 1,
      other: 0,
    });
  });

  it('does not count evening tests with a server that no other test used', () => {
    const trends = calculateWithEvenings(FIVE_ON_TWO_DAYS, { ...SLOW, serverName: 'Distant' });
    expect(trends.missingTestCounts).toEqual({ evening: 5, other: 0 });
  });

  it('returns null when both sides have enough', () => {
    expect(calculateWithEvenings(FIVE_ON_TWO_DAYS, { downMbps: 94 }).missingTestCounts).toBeNull();
  });
});

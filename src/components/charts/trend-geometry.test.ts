import { createSeededRandom } from '@dev/sample-data/seeded-random';
import {
  buildTimedSpeedTest,
  calculateWeekTrends,
  convertToFailure,
  getWeekTimestamp,
} from '@dev/sample-data/trend-builders';

import { findNearestMark, layOutTrend } from './trend-geometry';

const NOON = getWeekTimestamp(3, 12);

function layOutDownloads(tests, siteFields = {}) {
  const options = { metric: 'download', axis: 'timeOfDay', width: 240, height: 120 } as const;
  return layOutTrend(calculateWeekTrends(tests, siteFields), options);
}

describe('layOutTrend', () => {
  it('positions a mark by time of day and speed', () => {
    const { marks } = layOutDownloads([buildTimedSpeedTest(NOON, { downMbps: 60 })], {
      contractedDownMbps: 120,
    });
    expect(marks).toMatchObject([{ x: 120, y: 60 }]);
  });

  it('extends the axis to the contracted speed', () => {
    const { gridLines } = layOutDownloads([buildTimedSpeedTest(NOON, { downMbps: 5 })], {
      contractedDownMbps: 100,
    });
    expect(gridLines.map(({ value }) => value)).toEqual([0, 40, 80, 120]);
  });

  it('draws at most 1,586 marks for 5,000 tests that fill the plot', () => {
    const getRandom = createSeededRandom(1);
    const tests = Array.from({ length: 5000 }, () =>
      buildTimedSpeedTest(getWeekTimestamp(3, 24 * getRandom()), { downMbps: 120 * getRandom() }),
    );
    expect(layOutDownloads(tests).marks.length).toBeLessThanOrEqual(1586);
  });

  it('keeps a failure that overlaps a result', () => {
    const test = buildTimedSpeedTest(NOON, { downMbps: 0.1 });
    const { marks } = layOutDownloads([test, convertToFailure(test)], { contractedDownMbps: 100 });
    expect(marks.map(({ point }) => point.kind)).toEqual(['exact', 'failed']);
  });
});

describe('findNearestMark', () => {
  const marks = [
    { x: 10, y: 10 },
    { x: 20, y: 10 },
  ];

  it('returns the nearest mark within maxDistance', () => {
    expect(findNearestMark(marks, { x: 17, y: 12 }, 22)).toBe(marks[1]);
  });

  it('returns null beyond maxDistance', () => {
    expect(findNearestMark(marks, { x: 60, y: 10 }, 22)).toBeNull();
  });
});

import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';
import { buildTest } from '@dev/sample-data/record-builders';
import {
  buildSiteGroup,
  buildTimedSpeedTest,
  calculateWeekTrends,
  convertToFailure,
  getWeekTimestamp,
} from '@dev/sample-data/trend-builders';

import { findDefaultPeriod } from './trends';

const NOON = getWeekTimestamp(3, 12);
const SPEED_TEST = buildTimedSpeedTest(NOON);
const SPEED_SAMPLE = {
  timestamp: NOON + 1000,
  downMbps: 80,
  upMbps: 10,
  isDownLowerBound: false,
  isUpLowerBound: false,
  failureReason: null,
};

function buildMonitor(summaryFields) {
  const monitorSummary = buildMonitorSummary(NOON, 3_600_000, summaryFields);
  return buildTest({ type: 'monitor', id: 'monitor', startedAt: NOON, monitorSummary });
}

describe('calculateTrends', () => {
  it.each([
    ['UDP', buildTimedSpeedTest(NOON, { mode: 'udp' })],
    ['LAN', buildTimedSpeedTest(NOON, { isBuiltInServer: false, serverHost: 'nas.local' })],
    ['cellular', { ...SPEED_TEST, networkType: 'cellular' }],
    ['busy-server', { ...convertToFailure(SPEED_TEST), failureReason: 'busy' }],
  ])('excludes and counts a %s test', (_, test) => {
    expect(calculateWeekTrends([test])).toMatchObject({ speedTestCount: 0, excludedTestCount: 1 });
  });

  it('counts a test without a connection once, at 0 Mbit/s', () => {
    expect(calculateWeekTrends([convertToFailure(SPEED_TEST)])).toMatchObject({
      failedTestCount: 1,
      points: { download: [{ kind: 'failed', value: 0 }] },
    });
  });

  it.each(['timeout', 'unreachable', 'unknownHost', 'connectionLost'])(
    'counts a %s failure, but not as a speed',
    (failureReason) => {
      const test = { ...convertToFailure(SPEED_TEST), failureReason };
      expect(calculateWeekTrends([test])).toMatchObject({
        failedTestCount: 1,
        conclusivePoints: { download: [], upload: [] },
      });
    },
  );

  it.each([
    [['A', 'A'], true],
    [['A', 'B'], false],
  ])('with the servers %j sets mayBeServerLimited=%s', (serverNames, expected) => {
    const tests = serverNames.map((serverName, index) =>
      buildTimedSpeedTest(NOON + index, { serverName }),
    );
    expect(calculateWeekTrends(tests).mayBeServerLimited).toBe(expected);
  });

  it('keeps the download of a test whose upload failed', () => {
    const test = {
      ...buildTimedSpeedTest(NOON, { upMbps: null }),
      failureReason: 'connectionLost',
    };
    expect(calculateWeekTrends([test]).points).toMatchObject({
      download: [{ value: 100 }],
      upload: [{ kind: 'failed' }],
    });
  });

  it('includes a monitor’s speed samples', () => {
    const { points } = calculateWeekTrends([buildMonitor({ speedSamples: [SPEED_SAMPLE] })]);
    expect(points.download).toMatchObject([{ testId: 'monitor', value: 80 }]);
  });

  it('excludes a monitor’s speed samples from a local server', () => {
    const monitor = buildMonitor({ speedSamples: [SPEED_SAMPLE], isLocalServer: true });
    expect(calculateWeekTrends([monitor]).speedTestCount).toBe(0);
  });

  it('sums the outages of monitors', () => {
    const outages = [
      buildDegradedPeriod(NOON, 4000),
      buildDegradedPeriod(NOON + 60_000, 6000, 'wifi'),
    ];
    expect(calculateWeekTrends([buildMonitor({ outages })]).outageTotals).toEqual({
      count: 2,
      durationMs: 10_000,
      beyondRouterCount: 1,
      monitoredDurationMs: 3_600_000,
    });
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'with isReferenceMeasurement=%s sets mayBeWifiLimited=%s',
    (isReferenceMeasurement, expected) => {
      expect(
        calculateWeekTrends([{ ...SPEED_TEST, isReferenceMeasurement }]).mayBeWifiLimited,
      ).toBe(expected);
    },
  );

  it('starts a week at local midnight', () => {
    const midnight = getWeekTimestamp(0, 0);
    const { points } = calculateWeekTrends(
      [midnight - 1, midnight].map((time) => buildTimedSpeedTest(time)),
    );
    expect(points.download).toMatchObject([{ timestamp: midnight, timeOfDayMs: 0 }]);
  });
});

describe('findDefaultPeriod', () => {
  it.each([
    [0, 'week'],
    [10, 'month'],
    [100, 'year'],
  ])('for one test %i days ago returns %s', (dayCount, expected) => {
    expect(
      findDefaultPeriod(buildSiteGroup([SPEED_TEST]), getWeekTimestamp(3 + dayCount, 13)),
    ).toBe(expected);
  });
});

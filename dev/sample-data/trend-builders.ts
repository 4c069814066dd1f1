import { probit } from 'simple-statistics';

import { calculateTrends, type Trends } from '@/modules/analysis/trends/trends';
import type { Site } from '@/modules/model/site';
import type { SpeedResult } from '@/modules/model/speed-result';
import type { SpeedTest, Test } from '@/modules/model/test-record';
import { getSiteGroupKey, type SiteGroup } from '@/modules/sites/site-groups';

import { buildSpeedResult, buildTest } from './record-builders';
import { createSeededRandom } from './seeded-random';
import { buildSite } from './site-builders';

/** A local time in one fixed week, whose days are numbered from 0 to 6. */
export function getWeekTimestamp(dayIndex: number, hour: number): number {
  return new Date(2026, 5, 8 + dayIndex, 0, 0, Math.round(hour * 3600)).getTime();
}

export function buildTimedSpeedTest(
  startedAt: number,
  result: Partial<SpeedResult> = {},
): SpeedTest {
  return buildTest({ id: `test-${startedAt}`, startedAt, speedResult: buildSpeedResult(result) });
}

export function convertToFailure(test: SpeedTest): SpeedTest {
  const speedResult = {
    ...test.speedResult,
    downMbps: null,
    upMbps: null,
    download: null,
    upload: null,
  };
  return { ...test, status: 'failed', failureReason: 'noConnection', speedResult };
}

export function buildSiteGroup(tests: Test[], siteFields: Partial<Site> = {}): SiteGroup {
  const site = buildSite({ wifiNames: ['Home Wi-Fi'], ...siteFields });
  return { kind: 'site', key: getSiteGroupKey(site.id), site, tests };
}

/** The trends of the week of `getWeekTimestamp`. */
export function calculateWeekTrends(tests: Test[], siteFields: Partial<Site> = {}): Trends {
  return calculateTrends(buildSiteGroup(tests, siteFields), 'week', getWeekTimestamp(6, 12));
}

export type WeekDistribution = {
  /** The standard deviation of a test's log speed. */
  sigma: number;
  /** That of a factor that all tests of one day share. */
  daySigma?: number;
  /** The speed from 19:00 to 23:00, relative to other times. */
  eveningRatio: number;
};

/** Each day has one test at a random time within two hours of each of these. */
const TEST_START_HOURS = [7, 10, 13, 16, 19, 21];

/** Draws 42 speed tests around 100 Mbit/s from a log-normal distribution. */
export function drawWeek(seed: number, distribution: WeekDistribution): SpeedTest[] {
  const { sigma, daySigma = 0, eveningRatio } = distribution;
  const getRandom = createSeededRandom(seed);
  return [0, 1, 2, 3, 4, 5, 6].flatMap((dayIndex) => {
    const dayMbps = 100 * Math.exp(daySigma * probit(getRandom()));
    return TEST_START_HOURS.map((hour) => {
      const downMbps =
        dayMbps * (hour >= 19 ? eveningRatio : 1) * Math.exp(sigma * probit(getRandom()));
      return buildTimedSpeedTest(getWeekTimestamp(dayIndex, hour + 2 * getRandom()), { downMbps });
    });
  });
}

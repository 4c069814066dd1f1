import { sum } from 'simple-statistics';

import { sumPeriods } from '@/modules/model/monitor-summary';
import type { TransferDirection } from '@/modules/model/speed-result';
import type { MonitorSurvey, Test } from '@/modules/model/test-record';
import type { SiteGroup } from '@/modules/sites/site-groups';

import {
  type ContractedSpeeds,
  getContractedSpeeds,
  measuresGroupConnection,
} from './contracted-speeds';
import { type DateRange, getPeriodRange, TREND_PERIODS, type TrendPeriod } from './local-time';
import {
  countMissingTests,
  findSpeedPattern,
  type MissingTestCounts,
  type SpeedPattern,
} from './speed-pattern';
import {
  listLatencyPoints,
  listOutagePoints,
  listSpeedPoints,
  type SpeedPoint,
  type TrendMetric,
  type TrendPoint,
  type TrendTest,
} from './trend-points';
import { MIN_POINT_COUNT } from './typical-speed';

export type OutageTotals = {
  count: number;
  durationMs: number;
  beyondRouterCount: number;
  monitoredDurationMs: number;
};

export type Trends = {
  period: TrendPeriod;
  range: DateRange;
  contractedSpeeds: ContractedSpeeds;
  points: Record<TrendMetric, TrendPoint[]>;
  /** The `points` on which every statement about speed rests. */
  conclusivePoints: Record<TransferDirection, SpeedPoint[]>;
  /** Speed tests and monitors' speed samples, including the failed ones. */
  speedTestCount: number;
  /** Those in which the connection failed, in either direction. */
  failedTestCount: number;
  /** Tests of the period that say nothing about this connection's speed or outages. */
  excludedTestCount: number;
  /** Whether any speed was measured over Wi-Fi, other than beside the router. */
  mayBeWifiLimited: boolean;
  /** Whether every speed was measured with the same server. */
  mayBeServerLimited: boolean;
  /** Of downloads. */
  pattern: SpeedPattern | null;
  missingTestCounts: MissingTestCounts | null;
  monitors: MonitorSurvey[];
  outageTotals: OutageTotals;
};

function isTrendTest(test: Test): test is TrendTest {
  return test.type === 'speed' || test.type === 'monitor';
}

function listTestsInRange({ tests }: SiteGroup, { startMs, endMs }: DateRange): TrendTest[] {
  return tests
    .filter(isTrendTest)
    .filter(({ startedAt }) => startedAt >= startMs && startedAt < endMs);
}

/** The two directions of one test or sample have the same timestamp. */
function countSpeedTests(points: readonly TrendPoint[]): number {
  return new Set(points.map(({ timestamp }) => timestamp)).size;
}

function countServers(points: readonly SpeedPoint[]): number {
  const measuredPoints = points.filter(({ kind }) => kind !== 'failed');
  return new Set(measuredPoints.map(({ serverName }) => serverName)).size;
}

export function sumOutages(monitors: readonly MonitorSurvey[]): OutageTotals {
  const summaries = monitors.map(({ monitorSummary }) => monitorSummary);
  return {
    ...sumPeriods(summaries.flatMap(({ outages }) => outages)),
    beyondRouterCount: sum(summaries.map((summary) => summary.outageCountsByCause.beyondRouter)),
    monitoredDurationMs: sum(summaries.map((summary) => summary.monitoredDurationMs)),
  };
}

function countTests(group: SiteGroup, period: TrendPeriod, nowMs: number): number {
  const tests = listTestsInRange(group, getPeriodRange(period, nowMs));
  return tests.filter((test) => measuresGroupConnection(test, group)).length;
}

/** Returns the shortest period with enough tests for a pattern, or with all tests of the year. */
export function findDefaultPeriod(group: SiteGroup, nowMs: number): TrendPeriod {
  const minTestCount = Math.min(2 * MIN_POINT_COUNT, countTests(group, 'year', nowMs));
  return TREND_PERIODS.find((period) => countTests(group, period, nowMs) >= minTestCount) ?? 'year';
}

/** Returns the groups that were tested in the last year, the most tested of the last month first. */
export function rankTrendGroups(groups: readonly SiteGroup[], nowMs: number): SiteGroup[] {
  return groups
    .filter((group) => group.kind === 'site' || group.networkType !== 'none')
    .filter((group) => countTests(group, 'year', nowMs) > 0)
    .map((group) => ({ group, testCount: countTests(group, 'month', nowMs) }))
    .sort((first, second) => second.testCount - first.testCount)
    .map(({ group }) => group);
}

/** Reads only the tests' summaries. A test belongs to the period in which it started. */
export function calculateTrends(group: SiteGroup, period: TrendPeriod, nowMs: number): Trends {
  const range = getPeriodRange(period, nowMs);
  const points: Trends['points'] = { download: [], upload: [], latency: [], outages: [] };
  const conclusivePoints: Trends['conclusivePoints'] = { download: [], upload: [] };
  const monitors: MonitorSurvey[] = [];
  let excludedTestCount = 0;
  let mayBeWifiLimited = false;

  for (const test of listTestsInRange(group, range)) {
    const downloadPoints = listSpeedPoints(test, 'download');
    const uploadPoints = listSpeedPoints(test, 'upload');
    const hasSpeed = downloadPoints.length + uploadPoints.length > 0;
    if (!measuresGroupConnection(test, group) || (test.type === 'speed' && !hasSpeed)) {
      excludedTestCount++;
      continue;
    }

    points.download.push(...downloadPoints);
    points.upload.push(...uploadPoints);
    conclusivePoints.download.push(...downloadPoints.filter((point) => point.isConclusive));
    conclusivePoints.upload.push(...uploadPoints.filter((point) => point.isConclusive));
    points.latency.push(...listLatencyPoints(test));
    if (test.type === 'monitor') {
      monitors.push(test);
      points.outages.push(...listOutagePoints(test));
    }
    const isReferenceMeasurement = test.type === 'speed' && test.isReferenceMeasurement;
    mayBeWifiLimited ||= hasSpeed && test.networkType === 'wifi' && !isReferenceMeasurement;
  }

  const speedPoints = points.download.concat(points.upload);
  const pattern = findSpeedPattern(conclusivePoints.download);
  return {
    period,
    range,
    contractedSpeeds: getContractedSpeeds(group),
    points,
    conclusivePoints,
    speedTestCount: countSpeedTests(speedPoints),
    failedTestCount: countSpeedTests(speedPoints.filter(({ kind }) => kind === 'failed')),
    excludedTestCount,
    mayBeWifiLimited,
    mayBeServerLimited:
      countServers(conclusivePoints.download.concat(conclusivePoints.upload)) === 1,
    pattern,
    missingTestCounts: pattern === null ? countMissingTests(conclusivePoints.download) : null,
    monitors,
    outageTotals: sumOutages(monitors),
  };
}

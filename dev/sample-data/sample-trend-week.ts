import dayjs from 'dayjs';

import { MINUTE_MS } from '@/lib/utils/durations';
import type { HistoryStore } from '@/modules/history/history-store';
import { createMonitorAccumulator } from '@/modules/measurement/survey/monitor/monitor-accumulator';
import type { SiteFields } from '@/modules/sites/site-fields';
import type { SiteStore } from '@/modules/sites/site-store';
import type { FileStore } from '@/modules/storage/file-store';

import { generateMonitorEvents, type MonitorIncident } from './monitor-events';
import { buildTest } from './record-builders';
import { type RecordedTest, recordTest } from './recorded-tests';
import { storeRecordedTests } from './sample-history';
import { createSeededRandom } from './seeded-random';

const WIFI_NAME = 'Lakeside';
const SPEED_TEST_HOURS = [7, 10, 13, 16, 19.25, 21];
const MONITOR_START_HOUR = 19;
const MONITOR_DURATION_MS = 240 * MINUTE_MS;

export const TREND_SITE: SiteFields = {
  name: 'Lake house',
  wifiNames: [WIFI_NAME],
  contractedDownMbps: 100,
  contractedUpMbps: 20,
};

type Incident = [startMinute: number, durationS: number, kind: MonitorIncident['kind']];

/** One evening's incidents for each monitor, newest first. */
const MONITOR_INCIDENTS: Incident[][] = [
  [
    [74, 58, 'internetDown'],
    [106, 720, 'slow'],
    [120, 130, 'internetDown'],
    [163, 44, 'internetDown'],
    [205, 600, 'pause'],
  ],
  [
    [112, 96, 'internetDown'],
    [148, 122, 'internetDown'],
  ],
  [
    [86, 40, 'internetDown'],
    [96, 62, 'internetDown'],
    [125, 210, 'internetDown'],
    [170, 18, 'routerDown'],
  ],
  [
    [52, 36, 'internetDown'],
    [138, 30, 'internetDown'],
  ],
];

export function recordMonitor(
  startedAt: number,
  incidents: Incident[],
  index: number,
  durationMs = MONITOR_DURATION_MS,
): RecordedTest {
  const events = generateMonitorEvents(
    startedAt,
    durationMs / 1000,
    incidents.map(([startMinute, durationS, kind]) => ({
      kind,
      startS: startMinute * 60,
      durationS,
    })),
  );
  const accumulator = createMonitorAccumulator({ type: 'monitor', networkType: 'wifi' });
  events.forEach(accumulator.addEvent);
  const results = accumulator.createResults({
    request: {
      type: 'monitor',
      durationMs,
      siteId: null,
      speedSampling: null,
    },
    elapsedMs: durationMs,
    probeRegion: 'europe-west1',
    cellularBytesUsed: 0,
    isBatteryLow: false,
  });
  const endedAt = startedAt + durationMs;
  const test = buildTest({
    ...results,
    id: `trend-monitor-${index}`,
    startedAt,
    endedAt,
    updatedAt: endedAt,
  });
  return { test, events };
}

function recordSpeedTest(earliestStartMs: number, isEvening: boolean, seed: number): RecordedTest {
  const getRandom = createSeededRandom(seed);
  const result = {
    downMbps: isEvening ? 31 + 18 * getRandom() : 89 + 9 * getRandom(),
    upMbps: (isEvening ? 15.5 : 17.8) + 2 * getRandom(),
    latencyMs: isEvening ? 28 + 22 * getRandom() : 14 + 6 * getRandom(),
  };
  const startedAt = earliestStartMs + Math.round((isEvening ? 100 : 170) * getRandom()) * MINUTE_MS;
  return recordTest({ type: 'speed', result }, { id: `trend-speed-${seed}`, startedAt, seed });
}

/** The six days before today at TREND_SITE, whose evenings are slow and have outages. */
export function createTrendWeek(nowMs: number): RecordedTest[] {
  const getTimestamp = (daysAgo: number, hour: number): number =>
    dayjs(nowMs)
      .subtract(daysAgo, 'day')
      .startOf('day')
      .minute(hour * 60)
      .valueOf();
  const speedTests = [1, 2, 3, 4, 5, 6].flatMap((daysAgo) =>
    SPEED_TEST_HOURS.map((hour, index) =>
      recordSpeedTest(getTimestamp(daysAgo, hour), hour >= 19, daysAgo * 10 + index),
    ),
  );
  const monitors = MONITOR_INCIDENTS.map((incidents, index) =>
    recordMonitor(getTimestamp(index + 1, MONITOR_START_HOUR), incidents, index),
  );
  return [...speedTests, ...monitors].map(({ test, events }) => ({
    test: { ...test, carrierOrSsid: WIFI_NAME },
    events,
  }));
}

export function addTrendWeek(
  storage: { fileStore: FileStore; historyStore: HistoryStore; siteStore: SiteStore },
  nowMs: number,
): void {
  const { sites, createSite } = storage.siteStore.getState();
  if (!sites.some(({ name }) => name === TREND_SITE.name)) createSite(TREND_SITE);
  storeRecordedTests(storage, createTrendWeek(nowMs));
}

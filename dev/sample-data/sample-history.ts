import dayjs from 'dayjs';

import { HOUR_MS } from '@/lib/utils/durations';
import { replaceEventFile } from '@/modules/history/event-files';
import type { HistoryStore } from '@/modules/history/history-store';
import type { FileStore } from '@/modules/storage/file-store';

import { COMMUTE_IDS, COMMUTE_SCENARIOS } from './commute-scenarios';
import { type RecordedTest, recordTest } from './recorded-tests';
import { SPEED_SCENARIOS } from './speed-scenarios';
import { createLongDriveScenario, SURVEY_SCENARIOS } from './survey-scenarios';

const LAST_SCHEDULED_HOUR = 19;
const LARGE_HISTORY_INTERVAL_MS = 3.1 * HOUR_MS;

const SCENARIOS = { ...SPEED_SCENARIOS, ...SURVEY_SCENARIOS, ...COMMUTE_SCENARIOS };
export type SampleTestId = keyof typeof SCENARIOS;

type ScheduleEntry = [id: SampleTestId, daysAgo: number, hour: number, minute: number];

const SCHEDULE: ScheduleEntry[] = [
  ['speed-wifi', 0, 18, 42],
  ['kitchen', 0, 18, 30],
  ['drive-quality', 0, 8, 5],
  ['canal-walk', 1, 17, 12],
  ['kitchen-earlier', 1, 12, 20],
  ['speed-cellular', 1, 9, 14],
  ['drive-stream', 1, 8, 2],
  ['speed-udp', 2, 20, 16],
  ['speed-failed', 2, 20, 11],
  ['speed-cancelled', 2, 19, 58],
  ['drive-speed', 2, 14, 35],
  ['living-room', 3, 19, 4],
  ['garden-shed', 3, 18, 55],
  ['too-short', 3, 18, 51],
  ['speed-lan', 3, 18, 40],
  ['no-positions', 5, 10, 27],
  ['speed-partial', 5, 7, 48],
  ['park-walk', 6, 11, 3],
  ['canal-walk-earlier', 8, 17, 20],
  ['living-room-earlier', 9, 21, 9],
  ['speed-wifi-earlier', 9, 21, 2],
  ...COMMUTE_IDS.map((id, index): ScheduleEntry => [id, 10 + index, 8, 3 * index]),
];

/** Twenty days of tests of every type, drive mode and status, newest first. */
export function createSampleHistory(nowMs: number): RecordedTest[] {
  const startOfToday = dayjs(nowMs).startOf('day');
  // Early in the day, today's schedule is compressed so that no test starts in the future.
  const todayScale = Math.min(1, dayjs(nowMs).diff(startOfToday) / (LAST_SCHEDULED_HOUR * HOUR_MS));

  return SCHEDULE.map(([id, daysAgo, hour, minute], seed) => {
    const timeOfDayMs = (hour + minute / 60) * HOUR_MS * (daysAgo === 0 ? todayScale : 1);
    const startedAt = startOfToday.subtract(daysAgo, 'day').valueOf() + Math.round(timeOfDayMs);
    return recordTest(SCENARIOS[id], { id, startedAt, seed });
  });
}

export function createLongDrive(durationS: number, nowMs: number): RecordedTest {
  const recording = { id: 'long-drive', startedAt: nowMs - durationS * 1000, seed: 1 };
  return recordTest(createLongDriveScenario(durationS), recording);
}

/** `testCount` speed tests and short surveys, about eight a day, newest first. */
export function createShortTests(testCount: number, nowMs: number): RecordedTest[] {
  const scenarios = SCHEDULE.map(([id]) => SCENARIOS[id]).map((scenario) =>
    scenario.type === 'speed' ? scenario : { ...scenario, durationS: 30 },
  );
  return Array.from({ length: Math.ceil(testCount / scenarios.length) }, () => scenarios)
    .flat()
    .slice(0, testCount)
    .map((scenario, index) => {
      const startedAt = nowMs - (index + 1) * LARGE_HISTORY_INTERVAL_MS;
      return recordTest(scenario, { id: `short-test-${index}`, startedAt, seed: index });
    });
}

/** Stores any number of tests with one write to the index. */
export function storeRecordedTests(
  { fileStore, historyStore }: { fileStore: FileStore; historyStore: HistoryStore },
  recordedTests: readonly RecordedTest[],
): void {
  for (const { test, events } of recordedTests) replaceEventFile(fileStore, test, events);
  historyStore.getState().saveTests(recordedTests.map(({ test }) => test));
}

import dayjs from 'dayjs';

import type { HistoryStore } from '@/modules/history/history-store';
import type { SpeedSampleResult } from '@/modules/measurement/speed-test/speed-sample';
import { estimateSpeedSampleBytes } from '@/modules/measurement/speed-test/speed-sample-estimate';
import { applySpeedSample } from '@/modules/measurement/survey/room/room-speed';
import type { RoomSurvey } from '@/modules/model/test-record';
import type { SiteStore } from '@/modules/sites/site-store';
import type { FileStore } from '@/modules/storage/file-store';
import { buildServer } from '@dev/stand-ins/fake-server-directory';

import { START_TIMESTAMP } from './record-builders';
import { type RecordedTest, recordTest } from './recorded-tests';
import { storeRecordedTests } from './sample-history';
import { SURVEY_SCENARIOS } from './survey-scenarios';

export const SAMPLE_OFFICE = { name: 'Dental practice', wifiNames: ['Practice staff'] };

const ROOM_INTERVAL_MS = 4 * 60_000;
const ROOMS = [
  { spotName: 'Reception', downMbps: 412, upMbps: 96, latencyMs: 18, isReferenceMeasurement: true },
  { spotName: 'Waiting room', downMbps: 188, upMbps: 71, latencyMs: 20 },
  { spotName: 'Surgery', downMbps: 11.4, upMbps: 4.2, latencyMs: 24 },
  { spotName: 'Back office', downMbps: 8.1, upMbps: 1.2, latencyMs: 29 },
];

type RoomOptions = Partial<SpeedSampleResult> &
  Partial<Pick<RoomSurvey, 'id' | 'startedAt' | 'isReferenceMeasurement'>> & {
    spotName: string;
    latencyMs?: number;
  };

/** Returns what the app would have stored for a steady room and its speed sample. */
export function recordRoomWithSpeed({
  spotName,
  latencyMs = 22,
  id = 'room-1',
  startedAt = START_TIMESTAMP,
  isReferenceMeasurement = false,
  ...sampleOverrides
}: RoomOptions): RecordedTest & { test: RoomSurvey } {
  const scenario = { ...SURVEY_SCENARIOS['living-room'], name: spotName, baseLatencyMs: latencyMs };
  const { test, events } = recordTest(scenario, { id, startedAt, seed: 1 });
  const { downMbps = null, upMbps = null } = sampleOverrides;
  const sample = {
    downMbps,
    upMbps,
    isDownLowerBound: false,
    isUpLowerBound: false,
    failureReason: null,
    bytesUsed: estimateSpeedSampleBytes({ downMbps: downMbps ?? 0, upMbps: upMbps ?? 0 }),
    ...sampleOverrides,
  };
  const room = { ...(test as RoomSurvey), isReferenceMeasurement };
  return { test: applySpeedSample(room, sample, buildServer('Example Net')), events };
}

/** The rooms of `SAMPLE_OFFICE`, surveyed one after another a week ago. */
export function createOfficeRooms(nowMs: number): RecordedTest[] {
  const firstStartedAt = dayjs(nowMs).startOf('day').subtract(7, 'day').hour(14).valueOf();
  return ROOMS.map((room, index) => {
    const startedAt = firstStartedAt + index * ROOM_INTERVAL_MS;
    const { test, events } = recordRoomWithSpeed({
      ...room,
      id: `office-room-${index}`,
      startedAt,
    });
    return { test: { ...test, carrierOrSsid: SAMPLE_OFFICE.wifiNames[0] ?? null }, events };
  });
}

export function addSampleOffice(
  storage: { fileStore: FileStore; historyStore: HistoryStore; siteStore: SiteStore },
  nowMs: number,
): void {
  const { sites, createSite } = storage.siteStore.getState();
  if (!sites.some(({ name }) => name === SAMPLE_OFFICE.name)) createSite(SAMPLE_OFFICE);
  storeRecordedTests(storage, createOfficeRooms(nowMs));
}

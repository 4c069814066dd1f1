import dayjs from 'dayjs';

import type { HistoryStore } from '@/modules/history/history-store';
import { createFloorPlanAccumulator } from '@/modules/measurement/survey/floor-plan/floor-plan-accumulator';
import { createFloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { Floor } from '@/modules/model/site';
import type { SiteStore } from '@/modules/sites/site-store';
import type { FileStore } from '@/modules/storage/file-store';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';
import { buildServer } from '@dev/stand-ins/fake-server-directory';

import { buildPointAddEvent } from './point-builders';
import { buildTest } from './record-builders';
import type { RecordedTest } from './recorded-tests';
import { addSampleFloor } from './sample-floors';
import { storeRecordedTests } from './sample-history';
import { SAMPLE_POINTS } from './sample-points';

const POINT_INTERVAL_MS = 20_000;
const BYTES_PER_POINT = 21e6;
const FIRST_SURVEY_ID = 'ground-floor-earlier';

type FloorRecording = { id: string; startedAt: number; previousTestId?: string };

/** Returns what the app would have stored after measuring `points` on `floor`. */
export function recordFloorSurvey(
  floor: Floor,
  points: readonly MeasurementPoint[],
  { id, startedAt, previousTestId }: FloorRecording,
): RecordedTest {
  const events = points.map((point, index) => ({
    ...buildPointAddEvent({
      ...point,
      previousPointNumber: previousTestId === undefined ? null : point.pointNumber,
      timestamp: startedAt + index * POINT_INTERVAL_MS,
    }),
    elapsedMs: index * POINT_INTERVAL_MS,
  }));
  const accumulator = createFloorPlanAccumulator({ type: 'floorPlan', networkType: 'wifi' });
  events.forEach(accumulator.addEvent);

  const elapsedMs = points.length * POINT_INTERVAL_MS;
  const request = {
    ...createFloorPlanRequest(floor, buildServer('Example Net')),
    previousTestId: previousTestId ?? null,
  };
  const test = buildTest({
    ...accumulator.createResults({ request, elapsedMs, probeRegion: null, cellularBytesUsed: 0 }),
    id,
    startedAt,
    endedAt: startedAt + elapsedMs,
    updatedAt: startedAt + elapsedMs,
    networkType: 'wifi',
    carrierOrSsid: NETWORK_STATES.wifi.carrierOrSsid,
    bytesUsed: points.length * BYTES_PER_POINT,
  });
  return { test, events };
}

/** Adds, once, a home with two surveyed floors. One was surveyed again after adding a mesh node. */
export function addSampleHome(
  storage: { fileStore: FileStore; historyStore: HistoryStore; siteStore: SiteStore },
  nowMs: number,
): void {
  const { historyStore, siteStore } = storage;
  if (historyStore.getState().testsById.get(FIRST_SURVEY_ID)?.deleted === false) return;

  const { suggestSite, createSite } = siteStore.getState();
  const site =
    suggestSite(NETWORK_STATES.wifi) ??
    createSite({ name: 'Home', wifiNames: [NETWORK_STATES.wifi.carrierOrSsid ?? ''] });
  const groundFloor = addSampleFloor(siteStore, site.id, 'ground');
  const upperFloor = addSampleFloor(siteStore, site.id, 'upper');
  const getStartTime = (daysAgo: number, hour: number): number =>
    dayjs(nowMs).startOf('day').subtract(daysAgo, 'day').hour(hour).valueOf();

  storeRecordedTests(storage, [
    recordFloorSurvey(groundFloor, SAMPLE_POINTS.ground, {
      id: FIRST_SURVEY_ID,
      startedAt: getStartTime(4, 10),
    }),
    recordFloorSurvey(upperFloor, SAMPLE_POINTS.upper, {
      id: 'upper-floor',
      startedAt: getStartTime(4, 11),
    }),
    recordFloorSurvey(groundFloor, SAMPLE_POINTS.groundWithNode, {
      id: 'ground-floor',
      startedAt: getStartTime(1, 19),
      previousTestId: FIRST_SURVEY_ID,
    }),
  ]);
}

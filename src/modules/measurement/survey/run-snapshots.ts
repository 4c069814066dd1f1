import type { Clock } from '@/lib/utils/clock';
import { collapseWhitespace } from '@/lib/utils/text';
import type { NetworkMonitor } from '@/modules/device/device-state';
import { readEvents } from '@/modules/history/event-files';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import type { StallEvent, SurveyEvent } from '@/modules/model/survey-events';
import {
  type BaseTest,
  createRunningTest,
  getDriveMode,
  type SurveyTest,
} from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import { type Checkpoint, readCheckpoint } from './checkpoint';
import { getSpeedServer } from './drive/drive-options';
import type { EventTime } from './run-context';
import type { SurveyRequest } from './survey-state';
import { SAMPLE_INTERVAL_MS } from './survey-timing';

/** What a recorder starts from: a new run, or one that a crash left on disk. */
export type RunSnapshot = {
  test: SurveyTest;
  checkpoint: Checkpoint;
  events: readonly SurveyEvent[];
};

type NewRunDependencies = { createId: () => string; networkMonitor: NetworkMonitor; clock: Clock };

function createCheckpoint(
  test: BaseTest & Partial<Pick<SurveyTest, 'surveySummary'>>,
  request: SurveyRequest,
): Checkpoint {
  return {
    testId: test.id,
    request,
    probeRegion: test.surveySummary?.probeRegion ?? null,
    bytesUsed: test.bytesUsed,
    cellularBytesUsed: test.cellularBytesUsed,
    hasStreamPlayed: typeof test.surveySummary?.stallCount === 'number',
    stallStart: null,
  };
}

/** Reconstructs the request of a run whose checkpoint is damaged. */
function inferRequest(test: SurveyTest): SurveyRequest {
  const { type, name } = test;
  const driveMode = getDriveMode(test);
  if (type === 'room') return { type, spotName: name ?? '' };
  if (driveMode === null) return { type: 'coverage' };
  const { cellularLimitBytes } = DEFAULT_SETTINGS;
  return { type: 'drive', driveMode, server: null, cellularLimitBytes, shouldSpeakAlerts: false };
}

export function createNewSnapshot(
  { createId, networkMonitor, clock }: NewRunDependencies,
  request: SurveyRequest,
): RunSnapshot {
  // The recorder adds the summaries before the first write.
  const test = {
    ...createRunningTest({
      id: createId(),
      startedAt: clock.getWallTimeMs(),
      network: networkMonitor.getState(),
    }),
    type: request.type,
    name: request.type === 'room' ? collapseWhitespace(request.spotName) : null,
    ...(request.type === 'drive' && { driveMode: request.driveMode }),
    serverId: getSpeedServer(request)?.id ?? null,
  } as SurveyTest;
  return { test, checkpoint: createCheckpoint(test, request), events: [] };
}

export async function readSnapshot(fileStore: FileStore, test: SurveyTest): Promise<RunSnapshot> {
  const [events, checkpoint] = await Promise.all([
    readEvents(fileStore, test.id),
    readCheckpoint(fileStore),
  ]);
  return {
    test,
    checkpoint:
      checkpoint?.testId === test.id ? checkpoint : createCheckpoint(test, inferRequest(test)),
    events: events.filter((event) => 'elapsedMs' in event),
  };
}

/** Returns the end of the time that the stored events cover. A sample covers its interval. */
export function findRecordingEnd({ test, events }: RunSnapshot): EventTime {
  const lastEvent = events.filter(({ kind }) => kind !== 'stall' && kind !== 'speedSample').pop();
  if (lastEvent === undefined) return { timestamp: test.startedAt, elapsedMs: 0 };

  const durationMs = lastEvent.kind === 'sample' ? SAMPLE_INTERVAL_MS : 0;
  return {
    timestamp: lastEvent.timestamp + durationMs,
    elapsedMs: lastEvent.elapsedMs + durationMs,
  };
}

/** Returns the stall that was in progress at `crashTime`, if any. */
export function findInterruptedStall(
  { checkpoint: { stallStart }, events }: RunSnapshot,
  crashTime: EventTime,
): StallEvent | null {
  if (stallStart === null) return null;

  // Events are written before the checkpoint, so a crash between the two leaves the stall in both.
  const isStored = events.some(
    ({ kind, elapsedMs }) => kind === 'stall' && elapsedMs === stallStart.elapsedMs,
  );
  const durationMs = crashTime.elapsedMs - stallStart.elapsedMs;
  return isStored || durationMs <= 0 ? null : { kind: 'stall', ...stallStart, durationMs };
}

import type { Clock } from '@/lib/utils/clock';
import { type AccountStore, getActiveUserId } from '@/modules/account/account-store';
import type { NetworkMonitor } from '@/modules/device/device-state';
import { readEvents } from '@/modules/history/event-files';
import type { SurveyEvent } from '@/modules/model/survey-events';
import { type BaseTest, createRunningTest, type SurveyTest } from '@/modules/model/test-record';
import type { SettingsStore } from '@/modules/settings/settings-store';
import type { FileStore } from '@/modules/storage/file-store';

import { type Checkpoint, readCheckpoint } from './checkpoint';
import type { EventTime } from './run-context';
import { SURVEY_DEFINITIONS, type SurveyRequest } from './survey-definitions';
import { SAMPLE_INTERVAL_MS } from './survey-timing';

/** What a recorder starts from: a new run, or one that a crash left on disk. */
export type RunSnapshot = {
  test: BaseTest;
  checkpoint: Checkpoint;
  events: readonly SurveyEvent[];
};

type NewRunDependencies = {
  accountStore: AccountStore;
  settingsStore: SettingsStore;
  createId: () => string;
  networkMonitor: NetworkMonitor;
  clock: Clock;
};

function inferCheckpoint(test: SurveyTest): Checkpoint {
  return {
    testId: test.id,
    probeRegion: test.surveySummary.probeRegion,
    bytesUsed: test.bytesUsed,
    cellularBytesUsed: test.cellularBytesUsed,
    ...SURVEY_DEFINITIONS[test.type].inferCheckpoint(test),
  };
}

export function createNewSnapshot(
  { accountStore, settingsStore, createId, networkMonitor, clock }: NewRunDependencies,
  request: SurveyRequest,
): RunSnapshot {
  const test = createRunningTest({
    id: createId(),
    startedAt: clock.getWallTimeMs(),
    network: networkMonitor.getState(),
  });
  const { chosenCarrier } = settingsStore.getState().settings;
  return {
    // Another account can sign in while the survey is paused.
    test: { ...test, chosenCarrier, userId: getActiveUserId(accountStore.getState()) },
    checkpoint: { testId: test.id, request, probeRegion: null, bytesUsed: 0, cellularBytesUsed: 0 },
    events: [],
  };
}

export async function readSnapshot(fileStore: FileStore, test: SurveyTest): Promise<RunSnapshot> {
  const [events, checkpoint] = await Promise.all([
    readEvents(fileStore, test.id),
    readCheckpoint(fileStore),
  ]);
  return {
    test,
    checkpoint: checkpoint?.testId === test.id ? checkpoint : inferCheckpoint(test),
    events: events.filter((event) => 'elapsedMs' in event),
  };
}

/** Returns the end of the time that the stored events cover. A sample covers its interval. */
export function findRecordingEnd({ test, events }: RunSnapshot): EventTime {
  const lastEvent = events.findLast(({ kind }) => kind !== 'stall' && kind !== 'speedSample');
  if (lastEvent === undefined) return { timestamp: test.startedAt, elapsedMs: 0 };

  const durationMs = lastEvent.kind === 'sample' ? SAMPLE_INTERVAL_MS : 0;
  return {
    timestamp: lastEvent.timestamp + durationMs,
    elapsedMs: lastEvent.elapsedMs + durationMs,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SurveyEvent } from '@/modules/model/survey-events';
import { getDriveMode, type Test } from '@/modules/model/test-record';

import { getSpeedServer, hasUsedCellularLimit } from './drive/drive-options';
import type { RunSnapshot } from './run-snapshots';
import { createSummaryAccumulator } from './summary-accumulator';
import type { SurveyRun } from './survey-state';

/** A run's events in memory, and the state and results that follow from them. */
type RunLog = {
  runStore: StoreApi<SurveyRun>;
  addEvent: (event: SurveyEvent) => void;
  addBytes: (byteCount: number, isCellular: boolean) => void;
  createResults: () => Partial<Test>;
};

/** The live values of a run that is not measuring. */
export const IDLE_READINGS = {
  grade: null,
  latencyMs: null,
  isWaitingForGps: false,
  hasProbeServiceError: false,
  isCaptivePortalLikely: false,
  isWifiLost: false,
} satisfies Partial<SurveyRun>;

export function createRunLog(snapshot: RunSnapshot): RunLog {
  const { test, checkpoint } = snapshot;
  const events = [...snapshot.events];
  const accumulator = createSummaryAccumulator({ ...test, driveMode: getDriveMode(test) });
  events.forEach(accumulator.addEvent);

  const runStore = createStore<SurveyRun>(() => ({
    ...checkpoint,
    ...IDLE_READINGS,
    status: 'warmingUp',
    pauseReason: null,
    events,
    eventCount: events.length,
    elapsedMs: 0,
    summary: accumulator.getLiveSummary(),
    isTransferActive: false,
    isDataLimitReached: false,
    streamStatus: null,
  }));

  return {
    runStore,

    addEvent: (event) => {
      events.push(event);
      accumulator.addEvent(event);
      runStore.setState({ eventCount: events.length, summary: accumulator.getLiveSummary() });
    },

    addBytes: (byteCount, isCellular) =>
      runStore.setState(({ bytesUsed, cellularBytesUsed }) => ({
        bytesUsed: bytesUsed + byteCount,
        cellularBytesUsed: cellularBytesUsed + (isCellular ? byteCount : 0),
      })),

    createResults: () => {
      const run = runStore.getState();
      return {
        bytesUsed: run.bytesUsed,
        cellularBytesUsed: run.cellularBytesUsed,
        ...accumulator.createSummaries({
          activeDurationMs: run.elapsedMs,
          probeRegion: run.probeRegion,
          serverName: getSpeedServer(run.request)?.name ?? null,
          hasStreamPlayed: run.hasStreamPlayed,
          wasDataLimitReached: hasUsedCellularLimit(run),
        }),
      };
    },
  };
}

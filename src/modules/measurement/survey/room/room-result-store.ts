import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Haptics } from '@/modules/device/device-actions';
import type { Logger } from '@/modules/device/logger';
import type { HistoryStore } from '@/modules/history/history-store';
import type { ActiveRunStore } from '@/modules/measurement/active-run-store';
import {
  type Interruption,
  type InterruptionSources,
  subscribeToInterruptions,
} from '@/modules/measurement/speed-test/interruptions';
import {
  measureSpeedSample,
  type SpeedSampleProgress,
  type SpeedSampleResult,
} from '@/modules/measurement/speed-test/speed-sample';
import type { Server } from '@/modules/model/server';
import { reviseRecord } from '@/modules/model/synced-record';
import type { RoomSurvey } from '@/modules/model/test-record';
import type { SocketDependencies } from '@/modules/network/sockets/sockets';

import type { SurveyStore } from '../survey-state';
import { applySpeedSample, canMeasureRoomSpeed } from './room-speed';

/** Adds to a room survey that is already saved, so no failure here can lose it. */
type RoomResultState = {
  /** The survey whose speed sample is running. */
  samplingTestId: string | null;
  /** Null until the first transfer starts. */
  progress: SpeedSampleProgress | null;
  /** The survey whose last speed sample the disk refused. */
  unsavedTestId: string | null;
  /** Does nothing unless `canMeasureRoomSpeed` holds and no other test is running. */
  measureSpeed: (testId: string, server: Server) => Promise<void>;
  skipSpeedSample: () => void;
  /** Throws when the disk refuses the write. */
  setReferenceMeasurement: (testId: string, isReferenceMeasurement: boolean) => void;
};
export type RoomResultStore = StoreApi<RoomResultState>;

type RoomResultDependencies = SocketDependencies &
  InterruptionSources & {
    activeRunStore: ActiveRunStore;
    historyStore: HistoryStore;
    surveyStore: SurveyStore;
    haptics: Haptics;
    logger: Logger;
  };

export function createRoomResultStore(dependencies: RoomResultDependencies): RoomResultStore {
  const { historyStore, networkMonitor, clock, haptics, logger } = dependencies;
  const { acquireLock, releaseLock } = dependencies.activeRunStore.getState();
  let sampleController = new AbortController();

  const store = createStore<RoomResultState>(() => ({
    samplingTestId: null,
    progress: null,
    unsavedTestId: null,
    measureSpeed,
    skipSpeedSample: () => sampleController.abort(),
    setReferenceMeasurement: (testId, isReferenceMeasurement) => {
      const test = findRoom(testId);
      if (test !== null) historyStore.getState().saveEdits([{ ...test, isReferenceMeasurement }]);
    },
  }));

  dependencies.surveyStore.subscribe(({ finishedRun }, { run }) => {
    // The phone may have left the room during a pause.
    if (finishedRun?.reason !== 'user' || run?.type !== 'room' || run.status === 'paused') return;
    if (run.request.speedServer) void measureSpeed(run.testId, run.request.speedServer);
  });

  function findRoom(testId: string): RoomSurvey | null {
    const test = historyStore.getState().testsById.get(testId);
    return test?.deleted === false && test.type === 'room' ? test : null;
  }

  /** The sample is part of the survey and no edit, so it is saved whichever account is active. */
  function saveSample(testId: string, sample: SpeedSampleResult, server: Server): void {
    const test = findRoom(testId);
    if (test === null) return;
    const changes = applySpeedSample(test, sample, server);
    historyStore.getState().saveTest(reviseRecord(test, changes, clock.getWallTimeMs()));
  }

  async function runSample(server: Server): Promise<SpeedSampleResult> {
    sampleController = new AbortController();
    let interruption: Interruption | null = null;
    const unsubscribe = subscribeToInterruptions(dependencies, (reason) => {
      interruption ??= networkMonitor.getState().type === 'wifi' ? reason : 'noConnection';
      sampleController.abort();
    });
    const sample = await measureSpeedSample(dependencies, {
      server,
      signal: sampleController.signal,
      onProgress: (progress) => store.setState({ progress }),
    }).finally(unsubscribe);
    return {
      ...sample,
      failureReason: sample.failureReason && (interruption ?? sample.failureReason),
    };
  }

  async function measureSpeed(testId: string, server: Server): Promise<void> {
    const room = findRoom(testId);
    const isAllowed =
      room && canMeasureRoomSpeed(room, networkMonitor.getState(), clock.getWallTimeMs());
    if (!isAllowed || !acquireLock('speed')) return;

    store.setState({ samplingTestId: testId, unsavedTestId: null });
    try {
      const sample = await runSample(server);
      saveSample(testId, sample, server);
      if (sample.failureReason === null) haptics.playHaptic('success');
    } catch (error) {
      logger.logError(`Saving a room's speed sample failed: testId=${testId}`, error);
      store.setState({ unsavedTestId: testId });
    }
    releaseLock();
    store.setState({ samplingTestId: null, progress: null });
  }

  return store;
}

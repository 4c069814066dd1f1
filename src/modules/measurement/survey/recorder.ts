import type { StoreApi } from 'zustand/vanilla';

import { mayUseCellularData } from '@/modules/model/network';
import type { PauseReason, SurveyEvent } from '@/modules/model/survey-events';
import type { Test } from '@/modules/model/test-record';

import { createSpokenAlerts, type Speech } from './drive/spoken-alerts';
import { type MeasurementDependencies, startMeasurement } from './measurement';
import { createNetworkTally } from './network-tally';
import type { EventTime } from './run-context';
import { createRunLog, IDLE_READINGS } from './run-log';
import { findInterruptedStall, type RunSnapshot } from './run-snapshots';
import { createRunWriter, type RunWriterDependencies } from './run-writer';
import type { SurveyRun } from './survey-state';

export type RecorderDependencies = MeasurementDependencies &
  RunWriterDependencies & { speech: Speech };

/** The life cycle of one run. `startRun` and `finishRun` return false when their write fails. */
export type Recorder = {
  runStore: StoreApi<SurveyRun>;
  startRun: () => boolean;
  /** Replaces `startRun` for a run whose recording a crash ended at `crashTime`. */
  restoreRun: (crashTime: EventTime) => void;
  pauseRun: (reason: PauseReason) => void;
  resumeRun: () => void;
  finishRun: () => boolean;
};

export function createRecorder(
  dependencies: RecorderDependencies,
  snapshot: RunSnapshot,
  onTimeLimit: () => void,
): Recorder {
  const { clock, networkMonitor, speech } = dependencies;
  const { request } = snapshot.checkpoint;
  const { runStore, addEvent, addBytes, createResults } = createRunLog(snapshot);
  const writer = createRunWriter(dependencies, snapshot.test, snapshot.events.length);
  const networkTally = createNetworkTally(snapshot);
  const alerts =
    request.type === 'drive' && request.shouldSpeakAlerts ? createSpokenAlerts(speech) : null;
  let measurementController: AbortController | null = null;

  runStore.subscribe((run) => {
    if (run.isDataLimitReached) alerts?.announceDataLimit();
  });

  function getCurrentTime(): EventTime {
    return { timestamp: clock.getWallTimeMs(), elapsedMs: runStore.getState().elapsedMs };
  }

  /** Returns null unless the last event is a pause. */
  function getPauseTimestamp(): number | null {
    const { events } = runStore.getState();
    const lastEvent = events[events.length - 1];
    return lastEvent?.kind === 'pause' ? lastEvent.timestamp : null;
  }

  function saveTest(status: Test['status'], endedAt: number | null = null): boolean {
    // A room is graded against the network on which its survey started.
    const network = request.type === 'room' ? {} : networkTally.getMainNetwork();
    return writer.writeTest(runStore.getState(), {
      ...createResults(),
      ...network,
      status,
      endedAt,
    });
  }

  function recordEvent(event: SurveyEvent): void {
    addEvent(event);
    if (event.kind === 'sample') {
      const { type: networkType, carrierOrSsid } = networkMonitor.getState();
      networkTally.addSample({ networkType, carrierOrSsid });
      alerts?.addSample(event);
    }
    if (!writer.writeProgress(runStore.getState())) pauseRun('storageError');
  }

  function beginMeasuring(): void {
    measurementController = new AbortController();
    runStore.setState({ status: 'warmingUp', pauseReason: null });
    void startMeasurement(dependencies, {
      survey: snapshot.test,
      runStore,
      signal: measurementController.signal,
      recordEvent,
      onTimeLimit,
      countBytes: (byteCount) =>
        addBytes(byteCount, mayUseCellularData(networkMonitor.getState().type)),
    });
  }

  function endMeasuring(): void {
    // Cleared first: the abort records an open stall, and a failed write of it calls `pauseRun`.
    const controller = measurementController;
    measurementController = null;
    controller?.abort();
  }

  function recordPause(reason: PauseReason, time: EventTime): void {
    if (getPauseTimestamp() === null) addEvent({ kind: 'pause', ...time, reason });
    const pauseReason = saveTest('paused') ? reason : 'storageError';
    runStore.setState({ ...IDLE_READINGS, status: 'paused', pauseReason });
  }

  function pauseRun(reason: PauseReason): void {
    if (measurementController === null) return;
    endMeasuring();
    recordPause(reason, getCurrentTime());
    alerts?.announcePause(reason);
  }

  return {
    runStore,
    pauseRun,

    startRun: () => {
      const isSaved = saveTest('running');
      if (isSaved) beginMeasuring();
      return isSaved;
    },

    restoreRun: (crashTime) => {
      const stall = findInterruptedStall(snapshot, crashTime);
      if (stall !== null) addEvent(stall);
      runStore.setState({ elapsedMs: crashTime.elapsedMs, stallStart: null });
      recordPause('crash', crashTime);
    },

    resumeRun: () => {
      if (measurementController !== null) return;
      if (saveTest('running')) {
        beginMeasuring();
        recordEvent({ kind: 'resume', ...getCurrentTime() });
      } else {
        runStore.setState({ pauseReason: 'storageError' });
      }
    },

    finishRun: () => {
      endMeasuring();
      const isSaved = saveTest('completed', getPauseTimestamp() ?? clock.getWallTimeMs());
      if (!isSaved) recordPause('storageError', getCurrentTime());
      return isSaved;
    },
  };
}

import { mayUseCellularData } from '@/modules/model/network';
import type { PauseReason, SurveyEvent } from '@/modules/model/survey-events';
import type { Test } from '@/modules/model/test-record';

import { startMeasurement } from './measurement';
import { createNetworkTally } from './network-tally';
import { createOtherWifiDetector, type OtherWifiDependencies } from './other-wifi';
import type { EventTime, RunAccess, RunDependencies } from './run-context';
import { createRunLog } from './run-log';
import type { RunSnapshot } from './run-snapshots';
import { createRunWriter, type RunWriterDependencies } from './run-writer';
import { SURVEY_DEFINITIONS, type SurveyRun } from './survey-definitions';
import type { BaseRun, FinishReason, SurveyStore } from './survey-state';

/** The live values of a run that is not measuring. */
const IDLE_READINGS = {
  grade: null,
  windowLatenciesMs: [],
  latencyMs: null,
  isWaitingForGps: false,
  hasProbeServiceError: false,
  isCaptivePortalLikely: false,
  isTransferActive: false,
} satisfies Partial<BaseRun>;

export type RecorderDependencies = RunDependencies & RunWriterDependencies & OtherWifiDependencies;

type RecorderOptions = { surveyStore: SurveyStore; requestFinish: (reason: FinishReason) => void };

/** The life cycle of one run. `startRun` and `finishRun` return false when their write fails. */
export type Recorder = {
  getRun: () => SurveyRun;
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
  { surveyStore, requestFinish }: RecorderOptions,
): Recorder {
  const { clock, networkMonitor } = dependencies;
  const { request } = snapshot.checkpoint;
  const definition = SURVEY_DEFINITIONS[request.type];
  const survey = { type: request.type, networkType: snapshot.test.networkType };
  const accumulator = definition.createAccumulator(survey, request);
  const alerts = definition.createAlerts?.(dependencies, request);
  const writer = createRunWriter(dependencies, snapshot.test, snapshot.events.length);
  const networkTally = createNetworkTally(snapshot);
  const isOnOtherWifi = createOtherWifiDetector(dependencies, snapshot);
  const runLog = createRunLog(survey, accumulator);
  snapshot.events.forEach(runLog.addEvent);

  const runAccess: RunAccess<SurveyRun> = {
    getRun,
    updateRun,
    subscribeToRun: surveyStore.subscribe,
  };
  let measurementController: AbortController | null = null;
  // The compiler cannot infer that the definition, checkpoint and summary have the same survey type.
  let run = {
    ...definition.initialState,
    ...snapshot.checkpoint,
    ...runLog.getState(),
    ...IDLE_READINGS,
    status: 'warmingUp',
    pauseReason: null,
    elapsedMs: 0,
  } as SurveyRun;

  function getRun(): SurveyRun {
    return run;
  }

  function updateRun(changes: Partial<BaseRun>): void {
    run = Object.assign({}, run, changes);
    if (surveyStore.getState().run?.testId === run.testId) surveyStore.setState({ run });
    alerts?.announceState(run);
  }

  function addEvent(event: SurveyEvent): void {
    runLog.addEvent(event);
    updateRun(runLog.getState());
  }

  function countBytes(byteCount: number): void {
    const isCellular = mayUseCellularData(networkMonitor.getState().type);
    updateRun({
      bytesUsed: run.bytesUsed + byteCount,
      cellularBytesUsed: run.cellularBytesUsed + (isCellular ? byteCount : 0),
    });
  }

  function getCurrentTime(): EventTime {
    return { timestamp: clock.getWallTimeMs(), elapsedMs: run.elapsedMs };
  }

  /** Returns null unless the last event is a pause. */
  function getPauseTimestamp(): number | null {
    const lastEvent = run.events.at(-1);
    return lastEvent?.kind === 'pause' ? lastEvent.timestamp : null;
  }

  function saveTest(status: Test['status'], endedAt: number | null = null): boolean {
    const network = definition.savedNetwork === 'mostSampled' && networkTally.getMainNetwork();
    return writer.writeTest(run, {
      ...accumulator.createResults(run),
      ...network,
      bytesUsed: run.bytesUsed,
      cellularBytesUsed: run.cellularBytesUsed,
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
    if (!writer.writeProgress(run)) pauseRun('storageError');
  }

  function beginMeasuring(): void {
    measurementController = new AbortController();
    updateRun({ status: 'warmingUp', pauseReason: null });
    void startMeasurement(dependencies, {
      ...runAccess,
      survey,
      signal: measurementController.signal,
      isOnOtherWifi,
      recordEvent,
      requestFinish,
      countBytes,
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
    updateRun({ ...IDLE_READINGS, status: 'paused', pauseReason });
  }

  function pauseRun(reason: PauseReason): void {
    if (measurementController === null) return;
    endMeasuring();
    recordPause(reason, getCurrentTime());
    alerts?.announcePause(reason);
  }

  return {
    getRun,
    pauseRun,

    startRun: () => {
      const isSaved = saveTest('running');
      if (isSaved) beginMeasuring();
      return isSaved;
    },

    restoreRun: (crashTime) => {
      definition.recoverEvents?.(runAccess, crashTime).forEach(addEvent);
      updateRun({ elapsedMs: crashTime.elapsedMs });
      recordPause('crash', crashTime);
    },

    resumeRun: () => {
      if (measurementController !== null) return;
      if (saveTest('running')) {
        beginMeasuring();
        recordEvent({ kind: 'resume', ...getCurrentTime() });
      } else {
        updateRun({ pauseReason: 'storageError' });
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

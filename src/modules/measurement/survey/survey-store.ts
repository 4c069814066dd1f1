import { createStore } from 'zustand/vanilla';

import type { AccountStore } from '@/modules/account/account-store';
import type { Haptics } from '@/modules/device/device-actions';
import type { VisibilityMonitor } from '@/modules/device/device-state';
import { canReceiveFixes } from '@/modules/device/location-provider';
import { isFinishedTest, type SurveyTest } from '@/modules/model/test-record';
import type { SettingsStore } from '@/modules/settings/settings-store';

import type { ActiveRunStore } from '../active-run-store';
import { deleteCheckpoint } from './checkpoint';
import { createRecorder, type Recorder, type RecorderDependencies } from './recorder';
import {
  createNewSnapshot,
  findRecordingEnd,
  readSnapshot,
  type RunSnapshot,
} from './run-snapshots';
import { SURVEY_DEFINITIONS, type SurveyRequest } from './survey-definitions';
import type { FinishReason, StartOutcome, SurveyState, SurveyStore } from './survey-state';

type SurveyDependencies = RecorderDependencies & {
  accountStore: AccountStore;
  activeRunStore: ActiveRunStore;
  settingsStore: SettingsStore;
  visibilityMonitor: VisibilityMonitor;
  haptics: Haptics;
};

export function createSurveyStore(dependencies: SurveyDependencies): SurveyStore {
  const { fileStore, historyStore, locationProvider, networkMonitor, haptics, logger } =
    dependencies;
  const { acquireLock, setMeasuring, releaseLock } = dependencies.activeRunStore.getState();
  let activeRecorder: Recorder | null = null;

  const store = createStore<SurveyState>(() => ({
    run: null,
    finishedRun: null,
    startSurvey,
    pauseSurvey: () => activeRecorder?.pauseRun('user'),
    resumeSurvey: () => activeRecorder?.resumeRun(),
    stopSurvey: () => finishRun('user'),
    discardSurvey,
  }));

  // The current visibility is not checked: on Android it is `background` after a permission dialog.
  dependencies.visibilityMonitor.subscribe((visibility) => {
    if (visibility === 'background') activeRecorder?.pauseRun('background');
  });

  historyStore.subscribe(({ status }, previousState) => {
    if (status !== 'ready' || previousState.status === 'ready') return;
    recoverInterruptedTests().catch((error: unknown) =>
      logger.logError('Reading an interrupted survey failed; the next launch retries', error),
    );
  });

  store.subscribe(({ run }, { run: previousRun }) => {
    if (run !== null && run.status !== previousRun?.status) setMeasuring(run.status !== 'paused');
  });

  function openRecorder(snapshot: RunSnapshot): Recorder {
    return createRecorder(dependencies, snapshot, {
      surveyStore: store,
      requestFinish: finishRun,
    });
  }

  function activateRecorder(recorder: Recorder): void {
    activeRecorder = recorder;
    store.setState({ run: recorder.getRun(), finishedRun: null });
  }

  function finishRun(reason: FinishReason): void {
    if (!activeRecorder?.finishRun()) return;
    const { testId } = activeRecorder.getRun();
    activeRecorder = null;
    releaseLock();
    haptics.playHaptic('success');
    store.setState({ run: null, finishedRun: { testId, reason } });
  }

  function discardSurvey(): boolean {
    const run = activeRecorder?.getRun();
    if (run?.status !== 'paused') return false;
    try {
      deleteCheckpoint(fileStore);
      historyStore.getState().deleteTest(run.testId);
    } catch (error) {
      logger.logError(`Discarding the survey failed: testId=${run.testId}`, error);
      return false;
    }
    activeRecorder = null;
    releaseLock();
    store.setState({ run: null });
    return true;
  }

  async function startSurvey(request: SurveyRequest): Promise<StartOutcome> {
    if (SURVEY_DEFINITIONS[request.type].needsLocation) {
      let access = await locationProvider.getAccess();
      if (access === 'notAsked') access = await locationProvider.requestAccess();
      if (!canReceiveFixes(access)) return 'locationUnavailable';
    }
    if (networkMonitor.getState().type === 'none') return 'offline';
    if (!acquireLock(request.type)) return 'anotherTestActive';

    const snapshot = createNewSnapshot(dependencies, request);
    const recorder = openRecorder(snapshot);
    if (!recorder.startRun()) {
      releaseLock();
      return 'storageError';
    }
    activateRecorder(recorder);
    haptics.playHaptic('start');
    return 'started';
  }

  /** Restores `test` as the paused run, or saves it as completed if another test holds the lock. */
  async function recoverTest(test: SurveyTest): Promise<void> {
    const snapshot = await readSnapshot(fileStore, test);
    const recorder = openRecorder(snapshot);
    recorder.restoreRun(findRecordingEnd(snapshot));
    if (acquireLock(test.type)) activateRecorder(recorder);
    else recorder.finishRun();
  }

  async function recoverInterruptedTests(): Promise<void> {
    const activeTestId = store.getState().run?.testId;
    const interruptedTests = [...historyStore.getState().testsById.values()]
      .filter((test) => !test.deleted && test.type !== 'speed')
      .filter((test) => !isFinishedTest(test) && test.id !== activeTestId)
      .sort((first, second) => second.startedAt - first.startedAt);
    for (const test of interruptedTests) await recoverTest(test);
  }

  return store;
}

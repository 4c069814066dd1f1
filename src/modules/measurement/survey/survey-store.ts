import { createStore } from 'zustand/vanilla';

import type { Haptics } from '@/modules/device/device-actions';
import type { VisibilityMonitor } from '@/modules/device/device-state';
import { canReceiveFixes } from '@/modules/location/location-provider';
import { isFinishedTest, type SurveyTest } from '@/modules/model/test-record';

import type { ActiveRunStore } from '../active-run-store';
import { createRecorder, type Recorder, type RecorderDependencies } from './recorder';
import { createNewSnapshot, findRecordingEnd, readSnapshot } from './run-snapshots';
import type {
  FinishedRun,
  StartOutcome,
  SurveyRequest,
  SurveyRun,
  SurveyState,
  SurveyStore,
} from './survey-state';

type SurveyDependencies = RecorderDependencies & {
  activeRunStore: ActiveRunStore;
  visibilityMonitor: VisibilityMonitor;
  haptics: Haptics;
};

export function createSurveyStore(dependencies: SurveyDependencies): SurveyStore {
  const { fileStore, historyStore, locationProvider, networkMonitor, haptics } = dependencies;
  const { acquireLock, setMeasuring, releaseLock } = dependencies.activeRunStore.getState();
  let activeRecorder: Recorder | null = null;

  const store = createStore<SurveyState>(() => ({
    run: null,
    finishedRun: null,
    startSurvey,
    pauseSurvey: () => activeRecorder?.pauseRun('user'),
    resumeSurvey: () => activeRecorder?.resumeRun(),
    stopSurvey: () => finishRun('user'),
  }));

  // Only a change pauses: Android still reports `background` when its permission dialog resolves.
  dependencies.visibilityMonitor.subscribe((visibility) => {
    if (visibility === 'background') activeRecorder?.pauseRun('background');
  });

  historyStore.subscribe(({ status }, previousState) => {
    if (status !== 'ready' || previousState.status === 'ready') return;
    recoverInterruptedTests().catch((error: unknown) =>
      console.warn('Reading an interrupted survey failed; the next launch retries', error),
    );
  });

  function publishRun(run: SurveyRun): void {
    if (run.status !== store.getState().run?.status) setMeasuring(run.status !== 'paused');
    store.setState({ run, finishedRun: null });
  }

  function activateRecorder(recorder: Recorder): void {
    activeRecorder = recorder;
    publishRun(recorder.runStore.getState());
    recorder.runStore.subscribe((run) => {
      if (activeRecorder === recorder) publishRun(run);
    });
  }

  function finishRun(reason: FinishedRun['reason']): void {
    if (!activeRecorder?.finishRun()) return;
    const { testId } = activeRecorder.runStore.getState();
    activeRecorder = null;
    releaseLock();
    haptics.playHaptic('success');
    store.setState({ run: null, finishedRun: { testId, reason } });
  }

  async function startSurvey(request: SurveyRequest): Promise<StartOutcome> {
    let access = await locationProvider.getAccess();
    if (access === 'notAsked') access = await locationProvider.requestAccess();
    if (!canReceiveFixes(access)) return 'locationUnavailable';
    if (networkMonitor.getState().type === 'none') return 'offline';
    if (!acquireLock(request.type)) return 'anotherTestActive';

    const snapshot = createNewSnapshot(dependencies, request);
    const recorder = createRecorder(dependencies, snapshot, () => finishRun('timeLimit'));
    if (!recorder.startRun()) {
      releaseLock();
      return 'storageError';
    }
    activateRecorder(recorder);
    haptics.playHaptic('start');
    return 'started';
  }

  /** A run that cannot come back, because another test holds the lock, is saved as it is. */
  async function recoverTest(test: SurveyTest): Promise<void> {
    const snapshot = await readSnapshot(fileStore, test);
    const recorder = createRecorder(dependencies, snapshot, () => finishRun('timeLimit'));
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

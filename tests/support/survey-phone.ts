import { createStores } from '@/modules/app/stores';
import type { DriveRequest } from '@/modules/measurement/survey/drive/drive-run';
import type { SurveyRequest } from '@/modules/measurement/survey/survey-definitions';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { createFakeServices } from '@dev/stand-ins/fake-services';

export function buildDriveRequest(overrides: Partial<DriveRequest> = {}): DriveRequest {
  return {
    type: 'drive',
    driveMode: 'quality',
    server: null,
    cellularLimitBytes: null,
    shouldSpeakAlerts: true,
    ...overrides,
  };
}

/**
 * Launches the app's stores without its screens, under Jest's fake timers. Launching again on the
 * same `fileStore` is a relaunch after a crash.
 */
export async function launchSurveyPhone(fileStore = createFakeFileStore()) {
  // A new fake clock discards the timers of the previous launch, as a crash does.
  jest.useFakeTimers({ now: Date.now() });
  const services = { ...createFakeServices(), fileStore };
  const stores = createStores(services);
  const { surveyStore, historyStore } = stores;
  const { startSurvey, pauseSurvey, resumeSurvey, stopSurvey } = surveyStore.getState();
  await historyStore.getState().loadHistory();
  await jest.advanceTimersByTimeAsync(0);

  function getRun() {
    return surveyStore.getState().run!;
  }

  function getEvents<Kind extends TestEvent['kind']>(kind: Kind) {
    return filterEvents(getRun().events, kind);
  }

  async function waitUntilWarmedUp() {
    while (getRun().status === 'warmingUp') await jest.advanceTimersByTimeAsync(10);
  }

  return {
    ...services,
    ...stores,
    startSurvey,
    pauseSurvey,
    stopSurvey,
    getRun,
    getEvents,
    getLastSample: () => getEvents('sample').at(-1)!,
    getTest: () => [...historyStore.getState().testsById.values()].at(-1)!,

    /** Resolves at the start of the recording time. */
    startRecording: async (request: SurveyRequest = { type: 'coverage' }) => {
      await startSurvey(request);
      await waitUntilWarmedUp();
    },

    resumeRecording: async () => {
      resumeSurvey();
      await waitUntilWarmedUp();
    },
  };
}

export type SurveyPhone = Awaited<ReturnType<typeof launchSurveyPhone>>;

/** Launches a phone and records `request` for `durationMs`. The run is left recording. */
export async function recordSurvey(durationMs: number, request?: SurveyRequest) {
  const phone = await launchSurveyPhone();
  await phone.startRecording(request);
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone;
}

import fc from 'fast-check';

import { readEvents } from '@/modules/history/event-files';
import type { Sample } from '@/modules/model/survey-events';
import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { storeTest } from '@tests/support/store-test';
import {
  buildDriveRequest,
  launchSurveyPhone,
  recordSurvey,
  type SurveyPhone,
} from '@tests/support/survey-phone';

describe('after a crash', () => {
  it('the run is paused, with its samples and its time', async () => {
    const crashedPhone = await recordSurvey(9000);
    const phone = await launchSurveyPhone(crashedPhone.fileStore);

    expect(phone.getRun()).toMatchObject({
      status: 'paused',
      pauseReason: 'crash',
      elapsedMs: 10_000,
      summary: { probeCount: 5 },
    });
  });

  it('the run holds the lock without keeping the screen awake', async () => {
    const crashedPhone = await recordSurvey(1000);
    const phone = await launchSurveyPhone(crashedPhone.fileStore);

    expect(phone.activeRunStore.getState().activeTestType).toBe('coverage');
    expect(phone.keepAwake.isEnabled).toBe(false);
  });

  it('a drive keeps its options, its region and its bytes up to the last sample', async () => {
    const request = buildDriveRequest({ driveMode: 'stream', cellularLimitBytes: 500_000_000 });
    const crashedPhone = await recordSurvey(5000, request);
    crashedPhone.networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(5030);
    const phone = await launchSurveyPhone(crashedPhone.fileStore);

    expect(phone.getRun()).toMatchObject({
      request,
      probeRegion: 'europe-west1',
      bytesUsed: 4_156_938,
      cellularBytesUsed: 1_874_790,
    });
  });

  it.each([
    { type: 'coverage' } as const,
    { type: 'room', spotName: 'Kitchen' } as const,
    buildDriveRequest({ cellularLimitBytes: 500_000_000 }),
  ])('a $type survey resumes from a format 1 checkpoint', async (request) => {
    const { fileStore, getRun } = await recordSurvey(5000, request);
    const checkpoint = {
      testId: getRun().testId,
      request,
      probeRegion: 'asia-south1',
      bytesUsed: 53_000,
      cellularBytesUsed: 53_000,
      hasStreamPlayed: false,
    };
    fileStore.writeText('survey-checkpoint.json', JSON.stringify(checkpoint));
    const phone = await launchSurveyPhone(fileStore);
    await phone.resumeRecording();

    expect(phone.getRun()).toMatchObject({
      status: 'recording',
      request,
      probeRegion: 'asia-south1',
      cellularBytesUsed: 53_000,
    });
  });

  it('a resumed run continues the same test', async () => {
    const crashedPhone = await recordSurvey(9000);
    const phone = await launchSurveyPhone(crashedPhone.fileStore);
    await phone.resumeRecording();
    await jest.advanceTimersByTimeAsync(5000);
    phone.stopSurvey();

    expect(phone.getTest()).toMatchObject({
      id: crashedPhone.getRun().testId,
      surveySummary: { probeCount: 8, activeDurationMs: 15_000 },
    });
  });

  it('a run that was already paused gets no second pause', async () => {
    const crashedPhone = await recordSurvey(1000);
    crashedPhone.pauseSurvey();
    const phone = await launchSurveyPhone(crashedPhone.fileStore);

    expect(phone.getEvents('pause')).toMatchObject([{ reason: 'user', elapsedMs: 1000 }]);
  });

  it('a stopped run does not come back', async () => {
    const crashedPhone = await recordSurvey(1000);
    crashedPhone.stopSurvey();
    const phone = await launchSurveyPhone(crashedPhone.fileStore);

    expect(phone.getRun()).toBeNull();
  });

  it('the older of two unfinished runs is saved as completed', async () => {
    const fileStore = createFakeFileStore();
    for (const startedAt of [1000, 2000]) {
      const test = buildTest({
        id: `run-${startedAt}`,
        type: 'coverage',
        status: 'running',
        startedAt,
      });
      storeTest(fileStore, test, [buildSample()]);
    }
    const phone = await launchSurveyPhone(fileStore);

    expect(Object.fromEntries(phone.historyStore.getState().testsById)).toMatchObject({
      'run-1000': { status: 'completed', surveySummary: { probeCount: 1 } },
      'run-2000': { status: 'paused' },
    });
  });
});

describe('with the files cut at any byte', () => {
  type Recovery = { phone: SurveyPhone; completeSamples: Sample[] };

  const OTHER_TEST = buildTest({ id: 'other', type: 'coverage' });
  const OTHER_EVENTS = [buildSample()];

  /** Cuts the run's event file, the index and the checkpoint, each at its own byte. */
  async function assertAfterAnyCut(assertRecovery: (recovery: Recovery) => Promise<void> | void) {
    const fileStore = createFakeFileStore();
    storeTest(fileStore, OTHER_TEST, OTHER_EVENTS);
    const crashedPhone = await launchSurveyPhone(fileStore);
    await crashedPhone.startRecording({ type: 'room', spotName: 'São João 客厅' });
    await jest.advanceTimersByTimeAsync(19_000);
    const eventFilePath = `events/${crashedPhone.getRun().testId}.jsonl`;

    const cutFiles = [eventFilePath, 'index.jsonl', 'survey-checkpoint.json'].map((path) => {
      const text = fileStore.textsByPath.get(path)!;
      return fc.nat(text.length).map((byteCount) => [path, text.slice(0, byteCount)] as const);
    });
    const property = fc.asyncProperty(fc.tuple(...cutFiles), async (files) => {
      const textsByPath = new Map([...fileStore.textsByPath, ...files]);
      const completeSamples = crashedPhone
        .getEvents('sample')
        .filter((sample) => textsByPath.get(eventFilePath)!.includes(JSON.stringify(sample)));
      const phone = await launchSurveyPhone(createFakeFileStore(textsByPath));
      await assertRecovery({ phone, completeSamples });
    });
    await fc.assert(property, { seed: 3, numRuns: 200 });
  }

  it('every complete sample is recovered', () =>
    assertAfterAnyCut(({ phone, completeSamples }) => {
      expect(phone.getRun() === null ? [] : phone.getEvents('sample')).toEqual(completeSamples);
    }));

  it('other tests are intact', () =>
    assertAfterAnyCut(async ({ phone }) => {
      expect(phone.historyStore.getState().testsById.get('other')).toEqual(OTHER_TEST);
      expect(await readEvents(phone.fileStore, 'other')).toEqual(OTHER_EVENTS);
    }));
});

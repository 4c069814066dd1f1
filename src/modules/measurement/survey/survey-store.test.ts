import { readEvents } from '@/modules/history/event-files';
import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { storeTest } from '@tests/support/store-test';
import { buildDriveRequest, launchSurveyPhone, recordSurvey } from '@tests/support/survey-phone';

describe('starting', () => {
  it.each([
    ['denied', 'locationUnavailable'],
    ['servicesOff', 'locationUnavailable'],
    ['approximate', 'started'],
    ['notAsked', 'started'],
  ] as const)('with location access %s has the outcome %s', async (access, expectedOutcome) => {
    const phone = await launchSurveyPhone();
    phone.locationProvider.setState({ access });
    expect(await phone.startSurvey({ type: 'coverage' })).toBe(expectedOutcome);
  });

  it('is refused offline', async () => {
    const phone = await launchSurveyPhone();
    phone.networkMonitor.setNetworkType('none');
    expect(await phone.startSurvey({ type: 'coverage' })).toBe('offline');
  });

  it('twice at once starts one run', async () => {
    const { startSurvey } = await launchSurveyPhone();
    const outcomes = [startSurvey({ type: 'coverage' }), startSurvey({ type: 'coverage' })];
    expect(await Promise.all(outcomes)).toEqual(['started', 'anotherTestActive']);
  });

  it('under a closing permission dialog does not pause', async () => {
    const phone = await launchSurveyPhone();
    phone.visibilityMonitor.setState('background');
    await phone.startRecording();
    phone.visibilityMonitor.setState('foreground');
    expect(phone.getRun().status).toBe('recording');
  });

  it('names a room survey after its spot, without stray spaces', async () => {
    const phone = await recordSurvey(0, { type: 'room', spotName: ' Living  room ' });
    expect(phone.getTest()).toMatchObject({
      name: 'Living room',
      roomSummary: { spotName: 'Living room' },
    });
  });
});

describe('pausing', () => {
  it('follows a lock, and lasts after the unlock', async () => {
    const phone = await recordSurvey(1000);
    phone.visibilityMonitor.setState('background');
    phone.visibilityMonitor.setState('foreground');
    expect(phone.getRun()).toMatchObject({ status: 'paused', pauseReason: 'background' });
  });

  it('discards the probe in flight', async () => {
    const phone = await recordSurvey(2010);
    phone.pauseSurvey();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.getRun().events.map((event) => event.kind)).toEqual(['sample', 'pause']);
  });

  it('during warm-up prevents the recording', async () => {
    const phone = await launchSurveyPhone();
    await phone.startSurvey({ type: 'coverage' });
    phone.pauseSurvey();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.getRun()).toMatchObject({ status: 'paused', events: [{ kind: 'pause' }] });
  });

  it('counts neither the time nor the distance until the resume', async () => {
    const phone = await recordSurvey(1000);
    phone.pauseSurvey();
    await jest.advanceTimersByTimeAsync(600_000);
    await phone.resumeRecording();
    await jest.advanceTimersByTimeAsync(1500);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary).toMatchObject({ activeDurationMs: 2500, distanceM: 0 });
  });
});

describe('stopping', () => {
  it('saves the completed survey with its summary', async () => {
    const phone = await recordSurvey(41_000);
    phone.stopSurvey();
    expect(phone.getTest()).toMatchObject({
      status: 'completed',
      surveySummary: { activeDurationMs: 41_000, probeCount: 21, distanceM: expect.closeTo(56, 0) },
    });
  });

  it('replaces the run with the finished run', async () => {
    const phone = await recordSurvey(1000);
    phone.stopSurvey();
    expect(phone.surveyStore.getState()).toMatchObject({
      run: null,
      finishedRun: { testId: phone.getTest().id, reason: 'user' },
    });
  });

  it('ends a paused run at the time of its pause', async () => {
    const phone = await recordSurvey(1000);
    phone.pauseSurvey();
    const pauseTimestamp = Date.now();
    await jest.advanceTimersByTimeAsync(600_000);
    phone.stopSurvey();
    expect(phone.getTest().endedAt).toBe(pauseTimestamp);
  });

  it('leaves no timer running', async () => {
    const phone = await recordSurvey(5000, buildDriveRequest({ driveMode: 'stream' }));
    phone.stopSurvey();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('lets the next survey start', async () => {
    const phone = await recordSurvey(1000);
    phone.stopSurvey();
    expect(await phone.startSurvey({ type: 'coverage' })).toBe('started');
  });

  it('happens by itself at 24 hours', async () => {
    const fileStore = createFakeFileStore();
    const test = buildTest({ type: 'coverage', status: 'running' });
    storeTest(fileStore, test, [buildSample({ elapsedMs: 86_390_000 })]);
    const phone = await launchSurveyPhone(fileStore);
    await phone.resumeRecording();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.surveyStore.getState().finishedRun?.reason).toBe('timeLimit');
    expect(phone.getTest().surveySummary.activeDurationMs).toBe(86_400_000);
  });
});

describe('keep-awake', () => {
  it('is on while recording', async () => {
    const phone = await recordSurvey(1000);
    expect(phone.keepAwake.isEnabled).toBe(true);
  });

  it.each(['pauseSurvey', 'stopSurvey'] as const)('is released by %s', async (action) => {
    const phone = await recordSurvey(1000);
    phone[action]();
    expect(phone.keepAwake.isEnabled).toBe(false);
  });

  it('is on again after a resume', async () => {
    const phone = await recordSurvey(1000);
    phone.pauseSurvey();
    await phone.resumeRecording();
    expect(phone.keepAwake.isEnabled).toBe(true);
  });
});

describe('a full disk', () => {
  async function recordUntilDiskIsFull() {
    const phone = await recordSurvey(1000);
    phone.fileStore.setDiskFull(true);
    await jest.advanceTimersByTimeAsync(10_000);
    return phone;
  }

  it('refuses the start and releases the lock', async () => {
    const phone = await launchSurveyPhone();
    phone.fileStore.setDiskFull(true);
    expect(await phone.startSurvey({ type: 'coverage' })).toBe('storageError');
    expect(phone.activeRunStore.getState().activeTestType).toBeNull();
  });

  it('pauses the run at the next sample', async () => {
    const phone = await recordUntilDiskIsFull();
    expect(phone.getRun()).toMatchObject({ pauseReason: 'storageError', elapsedMs: 2030 });
  });

  it.each(['resumeRecording', 'stopSurvey'] as const)(
    'keeps it paused after %s',
    async (action) => {
      const phone = await recordUntilDiskIsFull();
      await phone[action]();
      expect(phone.getRun()).toMatchObject({ pauseReason: 'storageError', eventCount: 3 });
    },
  );

  it('logs the failed write with the test ID', async () => {
    const phone = await recordUntilDiskIsFull();
    expect(phone.logger.entries).toContainEqual({
      message: expect.stringContaining(`testId=${phone.getRun().testId}`),
      error: expect.any(Error),
    });
  });

  it('loses no event once there is space again', async () => {
    const phone = await recordUntilDiskIsFull();
    phone.fileStore.setDiskFull(false);
    phone.stopSurvey();

    const events = await readEvents(phone.fileStore, phone.getTest().id);
    expect(events.map((event) => event.kind)).toEqual(['sample', 'sample', 'pause']);
  });
});

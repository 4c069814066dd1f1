import { launchSurveyPhone, recordSurvey } from '@tests/support/survey-phone';

describe('the probe region', () => {
  it('is the fastest one, and is saved with the survey', async () => {
    const phone = await launchSurveyPhone();
    phone.probeClient.setState({ nearestRegion: 'australia-southeast1' });
    await phone.startRecording();
    phone.stopSurvey();

    expect(phone.getTest().surveySummary.probeRegion).toBe('australia-southeast1');
  });

  it('is kept after a pause', async () => {
    const phone = await recordSurvey(1000);
    phone.pauseSurvey();
    phone.probeClient.setState({ nearestRegion: 'asia-south1' });
    await phone.resumeRecording();

    expect(phone.getRun().probeRegion).toBe('europe-west1');
  });

  it('is selected before any reply is recorded, when the run starts in a dead zone', async () => {
    const phone = await launchSurveyPhone();
    phone.probeClient.setState({ lossPercent: 100 });
    await phone.startRecording();
    await jest.advanceTimersByTimeAsync(3000);
    phone.probeClient.setState({ lossPercent: 0 });
    await jest.advanceTimersByTimeAsync(6000);

    const latenciesMs = phone.getEvents('sample').map((sample) => sample.latencyMs);
    expect(latenciesMs).toEqual([null, null, 30, 30]);
  });

  it('stays unselected when the link drops during the selection', async () => {
    const phone = await launchSurveyPhone();
    phone.probeClient.setState({ lossPercent: 100 });
    await phone.startRecording();
    const reply = { status: 200, durationMs: 200, hasHeader: () => true };
    jest.spyOn(phone.probeClient, 'sendRequest').mockResolvedValueOnce(reply);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(phone.getRun().probeRegion).toBeNull();
  });
});

describe('warm-up', () => {
  it('records no sample and no time at the start', async () => {
    const phone = await recordSurvey(0);
    expect(phone.getRun()).toMatchObject({ eventCount: 0, elapsedMs: 0 });
  });

  it('absorbs a slow first request after a resume', async () => {
    const phone = await recordSurvey(1000);
    phone.pauseSurvey();
    phone.probeClient.setState({ delayMs: 1500 });
    const pendingResume = phone.resumeRecording();
    phone.probeClient.setState({ delayMs: 30 });
    await pendingResume;
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.getEvents('sample').map((sample) => sample.latencyMs)).toEqual([30, 30]);
  });
});

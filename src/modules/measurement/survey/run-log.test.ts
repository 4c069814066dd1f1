import { launchSurveyPhone, recordSurvey } from '@tests/support/survey-phone';

describe("the state derived from a run's events", () => {
  it('adds each sample to the latency series once', async () => {
    const { getRun } = await recordSurvey(9000);
    expect(getRun().latencySeries.buckets).toHaveLength(5);
  });

  it('releases the route when the run stops', async () => {
    const { surveyStore, stopSurvey } = await recordSurvey(9000);
    stopSurvey();
    expect(surveyStore.getState().run?.route).toBeUndefined();
  });

  it('rebuilds the route of a run that is recovered after a crash', async () => {
    const { fileStore } = await recordSurvey(9000);
    const { getRun } = await launchSurveyPhone(fileStore);
    expect(getRun().route.lastPoint?.sample.elapsedMs).toBe(8000);
  });

  it('charts a cellular reply in a Wi-Fi room as a lost probe', async () => {
    const { getRun, networkMonitor } = await recordSurvey(1000, {
      type: 'room',
      spotName: 'Shed',
    });
    networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(2000);
    expect(getRun().latencySeries.buckets).toMatchObject([{ lostCount: 0 }, { lostCount: 1 }]);
  });
});

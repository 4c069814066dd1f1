import { launchSurveyPhone, recordSurvey } from '@tests/support/survey-phone';

describe('liveSurveyStore', () => {
  it('adds each sample to the latency series once', async () => {
    const { liveSurveyStore } = await recordSurvey(9000);
    expect(liveSurveyStore.getState().latencySeries.buckets).toHaveLength(5);
  });

  it('releases the route when the run stops', async () => {
    const { liveSurveyStore, stopSurvey } = await recordSurvey(9000);
    stopSurvey();
    expect(liveSurveyStore.getState().route.hasPositions()).toBe(false);
  });

  it('rebuilds the route of a run that is recovered after a crash', async () => {
    const { fileStore } = await recordSurvey(9000);
    const { liveSurveyStore } = await launchSurveyPhone(fileStore);
    expect(liveSurveyStore.getState().route.lastPoint?.sample.elapsedMs).toBe(8000);
  });

  it('charts a cellular reply in a Wi-Fi room as a lost probe', async () => {
    const { liveSurveyStore, networkMonitor } = await recordSurvey(1000, {
      type: 'room',
      spotName: 'Shed',
    });
    networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(2000);
    expect(liveSurveyStore.getState().latencySeries.buckets).toMatchObject([
      { lostCount: 0 },
      { lostCount: 1 },
    ]);
  });
});

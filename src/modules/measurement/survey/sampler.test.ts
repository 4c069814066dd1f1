import { readEvents } from '@/modules/history/event-files';
import { launchSurveyPhone, recordSurvey } from '@tests/support/survey-phone';

describe('sampling', () => {
  it.each([
    ['fast', { delayMs: 30 }],
    ['slow', { delayMs: 1900 }],
    ['lost', { lossPercent: 100 }],
  ])('keeps a 2 s interval with %s probes', async (_description, probeState) => {
    const phone = await recordSurvey(0);
    phone.probeClient.setState(probeState);
    await jest.advanceTimersByTimeAsync(8000);

    const elapsedTimesMs = phone.getEvents('sample').map((sample) => sample.elapsedMs);
    expect(elapsedTimesMs).toEqual([0, 2000, 4000, 6000]);
  });

  it('continues after a probe that ignores its abort', async () => {
    const phone = await recordSurvey(1000);
    jest.spyOn(phone.probeClient, 'sendRequest').mockReturnValueOnce(new Promise(() => {}));
    await jest.advanceTimersByTimeAsync(6000);

    const probeFailures = phone.getEvents('sample').map((sample) => sample.probeFailure);
    expect(probeFailures).toEqual([null, 'timeout', null, null]);
  });

  it('starts after a warm-up request that ignores its abort', async () => {
    const phone = await launchSurveyPhone();
    jest.spyOn(phone.probeClient, 'sendRequest').mockReturnValueOnce(new Promise(() => {}));
    await phone.startSurvey({ type: 'coverage' });
    await jest.advanceTimersByTimeAsync(6000);
    expect(phone.getRun().status).toBe('recording');
  });

  it('writes each sample to disk as it happens', async () => {
    const phone = await recordSurvey(3000);
    expect(await readEvents(phone.fileStore, phone.getRun().testId)).toMatchObject([
      { kind: 'sample', elapsedMs: 0, latencyMs: 30, grade: 'good', lat: 52.37, lon: 4.89 },
      { kind: 'sample', elapsedMs: 2000, latencyMs: 30, grade: 'good' },
    ]);
  });

  it('grades each sample by the last five probes', async () => {
    const phone = await recordSurvey(9000);
    phone.probeClient.setState({ delayMs: 200 });
    await jest.advanceTimersByTimeAsync(6000);

    const grades = phone.getEvents('sample').map((sample) => sample.grade);
    expect(grades.slice(5)).toEqual(['good', 'good', 'poor']);
  });

  it('continues offline with grade none', async () => {
    const phone = await recordSurvey(1000);
    phone.networkMonitor.setNetworkType('none');
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.getLastSample()).toMatchObject({
      lost: true,
      probeFailure: 'offline',
      grade: 'none',
    });
  });

  it('continues on another network', async () => {
    const phone = await recordSurvey(1000);
    phone.networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.getLastSample()).toMatchObject({ networkType: 'cellular', grade: 'good' });
  });

  it('grades a captive portal poor, and counts its time as an outage', async () => {
    const phone = await launchSurveyPhone();
    phone.probeClient.setState({ response: 'captivePortal' });
    await phone.startRecording();
    await jest.advanceTimersByTimeAsync(9000);

    expect(phone.getRun().grade).toBe('poor');
    expect(phone.getRun().summary.gradeShares).toEqual({ good: 0, fair: 0, poor: 0, none: 1 });
  });

  it('shows a service error instead of a grade, and counts no loss', async () => {
    const phone = await recordSurvey(1000);
    phone.probeClient.setState({ response: 'serviceError' });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.getRun()).toMatchObject({
      hasProbeServiceError: true,
      grade: null,
      summary: { probeCount: 1, lostProbeCount: 0 },
    });
  });

  it('keeps samples without a position while it waits for GPS', async () => {
    const phone = await recordSurvey(1000);
    phone.locationProvider.setState({ hasReception: false });
    await jest.advanceTimersByTimeAsync(12_000);

    expect(phone.getLastSample()).toMatchObject({ lat: null, lon: null, latencyMs: 30 });
    expect(phone.getRun().isWaitingForGps).toBe(true);
  });

  it('reports the latency of the graded window, not that of one slow probe', async () => {
    const phone = await recordSurvey(9000);
    phone.probeClient.setState({ delayMs: 220 });
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.getLastSample()).toMatchObject({ latencyMs: 220 });
    expect(phone.getRun()).toMatchObject({ grade: 'good', latencyMs: 30 });
  });

  it('reports lost Wi-Fi in a room, whatever cellular replies', async () => {
    const phone = await recordSurvey(9000, { type: 'room', spotName: 'Attic' });
    phone.networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(4000);

    expect(phone.getRun()).toMatchObject({ isWifiLost: true, grade: 'poor', latencyMs: null });
  });

  it('grades a room that starts on cellular by its cellular replies', async () => {
    const phone = await launchSurveyPhone();
    phone.networkMonitor.setNetworkType('cellular');
    await phone.startRecording({ type: 'room', spotName: 'Attic' });
    await jest.advanceTimersByTimeAsync(9000);

    expect(phone.getRun()).toMatchObject({ isWifiLost: false, grade: 'good', latencyMs: 30 });
  });
});

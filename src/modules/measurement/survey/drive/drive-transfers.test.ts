import { buildDriveRequest, recordSurvey } from '@tests/support/survey-phone';

/** Starts streaming on Wi-Fi, then spends a minute on cellular. */
async function streamOntoCellular(cellularLimitBytes: number | null) {
  const request = buildDriveRequest({ driveMode: 'stream', cellularLimitBytes });
  const phone = await recordSurvey(21_000, request);
  phone.networkMonitor.setNetworkType('cellular');
  await jest.advanceTimersByTimeAsync(60_000);
  return phone;
}

describe('the cellular data limit', () => {
  it('stops the stream after the limit in cellular bytes', async () => {
    const phone = await streamOntoCellular(3_000_000);
    expect(phone.getRun()).toMatchObject({
      isDataLimitReached: true,
      streamStatus: null,
      cellularBytesUsed: 3_399_222,
    });
  });

  it('applies through a VPN', async () => {
    const request = buildDriveRequest({ driveMode: 'stream', cellularLimitBytes: 3_000_000 });
    const phone = await recordSurvey(0, request);
    phone.networkMonitor.setNetworkType('other');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.getRun().isDataLimitReached).toBe(true);
    expect(phone.getRun().bytesUsed).toBeLessThan(3_500_000);
  });

  it('lets quality recording continue', async () => {
    const phone = await streamOntoCellular(3_000_000);
    expect(phone.getLastSample()).toMatchObject({ elapsedMs: 80_000, grade: 'good' });
  });

  it('can be turned off', async () => {
    const phone = await streamOntoCellular(null);
    expect(phone.getRun()).toMatchObject({ isDataLimitReached: false, streamStatus: 'playing' });
  });

  it('lets the stream continue on Wi-Fi', async () => {
    const phone = await streamOntoCellular(3_000_000);
    phone.networkMonitor.setNetworkType('wifi');
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.getRun()).toMatchObject({ isDataLimitReached: false, streamStatus: 'playing' });
  });

  it('holds in a dead zone', async () => {
    const phone = await streamOntoCellular(3_000_000);
    phone.networkMonitor.setNetworkType('none');
    expect(phone.videoPlayer.getState().isStreamOpen).toBe(false);
  });

  it('holds after a resume', async () => {
    const phone = await streamOntoCellular(3_000_000);
    phone.pauseSurvey();
    await phone.resumeRecording();
    expect(phone.videoPlayer.getState().isStreamOpen).toBe(false);
  });

  it('is spoken once', async () => {
    const phone = await streamOntoCellular(3_000_000);
    phone.networkMonitor.setNetworkType('wifi');
    phone.networkMonitor.setNetworkType('cellular');
    expect(phone.speech.spokenTexts).toEqual(['Data limit reached']);
  });

  it('is noted in the saved summary', async () => {
    const phone = await streamOntoCellular(3_000_000);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary.wasDataLimitReached).toBe(true);
  });
});

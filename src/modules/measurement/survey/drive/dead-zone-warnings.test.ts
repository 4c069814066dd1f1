import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { createStreetPath, TRAVEL_SPEEDS_MPS } from '@dev/sample-data/street-grid';
import { buildDriveRequest, launchSurveyPhone } from '@tests/support/survey-phone';

import { addDeadZoneWarnings, formatZoneWarning } from './dead-zone-warnings';
import { createSpokenAlerts } from './spoken-alerts';

const WARNING = 'Dead zone ahead, about 30 seconds.';

/** Each entry is a trip on the fake phone's road, with an outage from 60 to 90 s if it is true. */
async function launchWithTrips(outageFlags = [true, true]) {
  const phone = await launchSurveyPhone();
  outageFlags.forEach((hasOutage, tripIndex) => {
    const latenciesMs = Array(70)
      .fill(30)
      .fill(hasOutage ? null : 30, 30, 45);
    const test = buildTest({
      type: 'drive',
      id: `trip-${tripIndex}`,
      networkType: 'cellular',
      carrierOrSsid: 'Example Mobile',
      surveySummary: buildSurveySummary({ probeCount: 70 }),
    });
    const route = { speedMps: TRAVEL_SPEEDS_MPS.drive, getPosition: createStreetPath('walk', 1) };
    const samples = buildProbeSeries(latenciesMs, route).map((sample) => ({
      ...sample,
      networkType: 'cellular',
    }));
    phone.historyStore.getState().saveTest(test, samples);
  });
  phone.networkMonitor.setNetworkType('cellular');
  phone.locationProvider.setState({ movement: 'drive' });
  return phone;
}

async function recordSpokenTexts(phone, request = buildDriveRequest()) {
  await phone.startRecording(request);
  await jest.advanceTimersByTimeAsync(120_000);
  return phone.speech.spokenTexts;
}

describe('dead zone warnings', () => {
  it('announce a zone that most trips hit', async () => {
    expect(await recordSpokenTexts(await launchWithTrips([true, true, false]))).toEqual([WARNING]);
  });

  it('ignore a zone that half of the trips hit', async () => {
    expect(await recordSpokenTexts(await launchWithTrips([true, true, false, false]))).toEqual([]);
  });

  it('ignore the zones of the reported carrier when the user chose another', async () => {
    const phone = await launchWithTrips();
    phone.settingsStore.getState().updateSettings({ chosenCarrier: 'Beta' });
    expect(await recordSpokenTexts(phone)).toEqual([]);
  });

  it('use the carrier that follows a start on Wi-Fi', async () => {
    const phone = await launchWithTrips();
    phone.networkMonitor.setNetworkType('wifi');
    setTimeout(() => phone.networkMonitor.setNetworkType('cellular'), 15_000);
    expect(await recordSpokenTexts(phone)).toEqual([WARNING]);
  });

  it('load no trip with spoken alerts off', async () => {
    const phone = await launchWithTrips();
    await recordSpokenTexts(phone, buildDriveRequest({ shouldSpeakAlerts: false }));
    expect(phone.tripStore.getState().recordsById.size).toBe(0);
  });

  it.each([
    [2, 'after a quick reply', 50, false],
    [0, 'just before the next probe', 1900, false],
    [0, 'during a speed sample', 50, true],
  ])('load %d trips %s', async (expectedCount, _description, latencyMs, isTransferActive) => {
    const phone = await launchWithTrips();
    const alerts = addDeadZoneWarnings(phone, createSpokenAlerts(phone.speech));
    alerts.announceState({ isTransferActive });
    alerts.addSample({ ...buildProbeSeries([latencyMs])[0], timestamp: Date.now() - latencyMs });
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.tripStore.getState().recordsById.size).toBe(expectedCount);
  });
});

describe('formatZoneWarning', () => {
  it.each([
    [2000, '5 seconds'],
    [14_000, '15 seconds'],
    [34_000, '30 seconds'],
    [130_000, '2 minutes'],
  ])('rounds %d ms to %s', (durationMs, expectedText) => {
    expect(formatZoneWarning(durationMs)).toBe(`Dead zone ahead, about ${expectedText}.`);
  });
});

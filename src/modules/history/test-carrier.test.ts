import { getTestCarrier } from '@/modules/model/carrier';
import { buildTest } from '@dev/sample-data/record-builders';
import { launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { launchSurveyPhone } from '@tests/support/survey-phone';
import { syncPhones } from '@tests/support/sync-phone';

async function correctCarrier() {
  const phone = await launchSurveyPhone();
  const test = buildTest({
    networkType: 'cellular',
    carrierOrSsid: 'Alpha',
  });
  phone.historyStore.getState().saveTest(test, []);
  phone.historyStore.getState().setTestCarrier(test.id, 'Beta');
  return phone;
}

describe("a test's chosen carrier", () => {
  it('comes from the setting at the start of a survey', async () => {
    const phone = await launchSurveyPhone();
    phone.networkMonitor.setNetworkType('cellular');
    phone.settingsStore.getState().updateSettings({ chosenCarrier: 'Beta' });
    await phone.startRecording();
    await jest.advanceTimersByTimeAsync(5000);
    phone.stopSurvey();
    expect(getTestCarrier(phone.getTest())).toBe('Beta');
  });

  it('survives a relaunch', async () => {
    const phone = await launchSurveyPhone((await correctCarrier()).fileStore);
    expect(getTestCarrier(phone.getTest())).toBe('Beta');
  });

  it('syncs to another phone', async () => {
    const { phoneA, phoneB } = await launchPairWithSyncedTest();
    phoneA.historyStore.getState().setTestCarrier('walk', 'Beta');
    await syncPhones(phoneA, phoneB);
    expect(phoneB.getTest('walk').chosenCarrier).toBe('Beta');
  });

  it('gives way to the reported name when cleared', async () => {
    const phone = await correctCarrier();
    phone.historyStore.getState().setTestCarrier(phone.getTest().id, null);
    expect(getTestCarrier(phone.getTest())).toBe('Alpha');
  });
});

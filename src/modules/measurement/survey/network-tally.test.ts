import type { NetworkType } from '@/modules/model/network';
import { buildDriveRequest, recordSurvey } from '@tests/support/survey-phone';

import type { SurveyRequest } from './survey-definitions';

async function recordAfterLeavingWifi(request: SurveyRequest, networkType: NetworkType) {
  const phone = await recordSurvey(5000, request);
  phone.networkMonitor.setNetworkType(networkType);
  await jest.advanceTimersByTimeAsync(60_000);
  phone.stopSurvey();
  return phone.getTest();
}

describe("a survey's saved network", () => {
  it('is the one that carried most of a drive', async () => {
    const test = await recordAfterLeavingWifi(buildDriveRequest(), 'cellular');
    expect(test).toMatchObject({ networkType: 'cellular', carrierOrSsid: 'Example Mobile' });
  });

  it('is never none, however long the phone was offline', async () => {
    const test = await recordAfterLeavingWifi(buildDriveRequest(), 'none');
    expect(test).toMatchObject({ networkType: 'wifi', carrierOrSsid: 'Home' });
  });

  it('is the starting network of a room', async () => {
    const test = await recordAfterLeavingWifi({ type: 'room', spotName: 'Shed' }, 'cellular');
    expect(test.networkType).toBe('wifi');
  });
});

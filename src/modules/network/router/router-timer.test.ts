import type { SurveyRequest } from '@/modules/measurement/survey/survey-definitions';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { launchSurveyPhone, recordSurvey } from '@tests/support/survey-phone';

const ROOM_REQUEST = { type: 'room', spotName: 'Kitchen' } as const;

async function recordWithRouter(request: SurveyRequest) {
  const phone = await launchSurveyPhone();
  addFakeRouter(phone, { rttMs: 4 });
  await phone.startRecording(request);
  await jest.advanceTimersByTimeAsync(9000);
  return phone;
}

describe('router timing', () => {
  it("saves a room's median round trip", async () => {
    const phone = await recordWithRouter(ROOM_REQUEST);
    phone.stopSurvey();
    expect(phone.getTest().roomSummary?.medianRouterRttMs).toBe(4);
  });

  it('is absent from a coverage survey', async () => {
    const phone = await recordWithRouter({ type: 'coverage' });
    expect(phone.getLastSample().routerRttMs).toBeNull();
  });

  it('stops on cellular', async () => {
    const phone = await recordWithRouter(ROOM_REQUEST);
    phone.networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.getLastSample().routerRttMs).toBeNull();
  });

  it('is null without a gateway', async () => {
    const phone = await recordSurvey(9000, ROOM_REQUEST);
    phone.stopSurvey();
    expect(phone.getTest().roomSummary?.medianRouterRttMs).toBeNull();
  });

  it('begins when the router becomes reachable during the run', async () => {
    const phone = await recordSurvey(3000, ROOM_REQUEST);
    addFakeRouter(phone, { rttMs: 4 });
    await jest.advanceTimersByTimeAsync(14_000);
    expect(phone.getLastSample().routerRttMs).toBe(4);
  });
});

import { getTestGrade } from '@/modules/history/test-grade';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { buildServer } from '@dev/stand-ins/fake-server-directory';
import { launchSurveyPhone } from '@tests/support/survey-phone';

const SERVER = buildServer('Near', { host: 'near.test' });

/** Leaves a room survey recording, with a server that carries 100 Mbit/s down and 20 up. */
async function recordRoom({ networkType = 'wifi', request = {} } = {}) {
  const phone = await launchSurveyPhone();
  const server = addFakeIperf3Server(phone.sockets, SERVER);
  phone.networkMonitor.setNetworkType(networkType);
  await phone.startRecording({ type: 'room', spotName: 'Office', speedServer: SERVER, ...request });
  await jest.advanceTimersByTimeAsync(12_000);

  async function finishSurvey(waitMs = 30_000) {
    phone.stopSurvey();
    await jest.advanceTimersByTimeAsync(waitMs);
  }
  return { ...phone, ...phone.roomResultStore.getState(), server, finishSurvey };
}

describe('finishing a room survey', () => {
  it('adds both speeds on Wi-Fi', async () => {
    const phone = await recordRoom();

    await phone.finishSurvey();

    expect(phone.getTest().surveySummary).toMatchObject({
      medianDownMbps: expect.closeTo(100, -1),
      medianUpMbps: expect.closeTo(20, -1),
    });
  });

  it('saves the site and the reference mark of its request', async () => {
    const request = { siteId: 'site-1', isReferenceMeasurement: true };
    const phone = await recordRoom({ request });

    await phone.finishSurvey();

    expect(phone.getTest()).toMatchObject(request);
  });

  it.each([
    ['on cellular', { networkType: 'cellular' }, () => {}],
    ['without a server', { request: { speedServer: undefined } }, () => {}],
    [
      'after falling back to cellular',
      {},
      (phone) => phone.networkMonitor.setNetworkType('cellular'),
    ],
    ['while paused', {}, (phone) => phone.pauseSurvey()],
  ])('takes no sample %s', async (_, options, prepareFinish) => {
    const phone = await recordRoom(options);
    prepareFinish(phone);

    await phone.finishSurvey();

    expect(phone.server.tests).toEqual([]);
  });
});

describe('an interrupted speed sample', () => {
  it.each([
    ['userCancelled', (phone) => phone.skipSpeedSample()],
    ['appBackgrounded', (phone) => phone.visibilityMonitor.setState('background')],
  ])('keeps the survey and releases the lock after %s', async (speedFailureReason, interrupt) => {
    const phone = await recordRoom();
    await phone.finishSurvey(300);

    interrupt(phone);
    await jest.advanceTimersByTimeAsync(100);

    expect(phone.getTest()).toMatchObject({
      status: 'completed',
      surveySummary: { medianDownMbps: null },
      roomSummary: { speedFailureReason },
    });
    expect(phone.activeRunStore.getState().activeTestType).toBeNull();
  });

  it('keeps the survey after a crash', async () => {
    const phone = await recordRoom();
    await phone.finishSurvey(300);

    const relaunchedPhone = await launchSurveyPhone(phone.fileStore);

    expect(relaunchedPhone.getTest()).toMatchObject({ name: 'Office', status: 'completed' });
  });

  it('grades the room poor when Wi-Fi drops, and starts no upload on cellular', async () => {
    const phone = await recordRoom();
    await phone.finishSurvey(300);

    phone.networkMonitor.setNetworkType('cellular');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getTestGrade(phone.getTest())).toBe('poor');
    expect(phone.server.tests).toHaveLength(1);
  });
});

describe('a refused speed sample', () => {
  async function finishWithRefusal() {
    const phone = await recordRoom();
    phone.server.behavior.interceptConnect = () => 'refused';
    await phone.finishSurvey();
    phone.server.behavior.interceptConnect = undefined;
    return phone;
  }

  it('leaves the room without a grade', async () => {
    const phone = await finishWithRefusal();

    expect(getTestGrade(phone.getTest())).toBeNull();
  });

  it.each([
    [0, 'good'],
    [10 * 60_000, null],
  ])('after a retry %d ms later has grade %s', async (delayMs, expectedGrade) => {
    const phone = await finishWithRefusal();
    await jest.advanceTimersByTimeAsync(delayMs);

    void phone.measureSpeed(phone.getTest().id, SERVER);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getTestGrade(phone.getTest())).toBe(expectedGrade);
  });
});

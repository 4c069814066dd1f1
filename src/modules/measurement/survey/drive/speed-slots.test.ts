import { waitForDelay } from '@/lib/utils/timeouts';
import * as shortSpeedTest from '@/modules/measurement/speed-test/short-speed-test';
import type { FailureReason } from '@/modules/model/speed-result';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { buildDriveRequest, launchSurveyPhone } from '@tests/support/survey-phone';

const SERVER = {
  id: 'example',
  name: 'Example Net',
  host: 'iperf.example',
  portRange: { first: 5201, last: 5202 },
  city: null,
  countryCode: null,
  continent: null,
  supportsUdp: false,
  builtIn: false,
};

async function recordSpeedDrive(durationMs: number, behavior = {}, cellularLimitBytes = 2e9) {
  const phone = await launchSurveyPhone();
  const server = addFakeIperf3Server(phone.sockets, SERVER);
  Object.assign(server.behavior, behavior);
  phone.networkMonitor.setNetworkType('cellular');
  await phone.startRecording(
    buildDriveRequest({ driveMode: 'speed30', server: SERVER, cellularLimitBytes }),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone;
}

describe('speed slots', () => {
  it('run at the start and every 30 s', async () => {
    const phone = await recordSpeedDrive(119_000);
    const elapsedTimesMs = phone.getEvents('speedSample').map((sample) => sample.elapsedMs);
    expect(elapsedTimesMs).toEqual([0, 30_000, 60_000, 90_000]);
  });

  it('record both speeds at the position where the slot began', async () => {
    const phone = await recordSpeedDrive(10_000, { downMbps: 100, upMbps: 20 });
    expect(phone.getEvents('speedSample')).toMatchObject([
      { speedDownMbps: expect.closeTo(100, -1), speedUpMbps: expect.closeTo(20, 0), lat: 52.37 },
    ]);
  });

  it('flag the probes sent while data moves, and leave them ungraded', async () => {
    const phone = await recordSpeedDrive(7000);
    expect(phone.getEvents('sample')).toMatchObject([
      { isTransferActive: false, grade: 'good' },
      { isTransferActive: true, grade: null, latencyMs: 30 },
      { isTransferActive: true, grade: null, latencyMs: 30 },
      { isTransferActive: false, grade: 'good' },
    ]);
  });

  it('keep the live grade while data moves', async () => {
    const phone = await recordSpeedDrive(1000);
    phone.probeClient.setState({ delayMs: 900 });
    await jest.advanceTimersByTimeAsync(4000);
    expect(phone.getRun()).toMatchObject({ grade: 'good', latencyMs: 30 });
  });

  it('record a busy server as a reason, not as a speed or a dead zone', async () => {
    const phone = await recordSpeedDrive(29_000, { busyPorts: [5201, 5202] });
    expect(phone.getRun().summary).toMatchObject({
      lastSpeedSample: { failureReason: 'busy', speedDownMbps: null, speedUpMbps: null },
      gradeShares: { good: 1 },
    });
  });

  it('record that the phone limited a direction', async () => {
    jest.spyOn(shortSpeedTest, 'runShortSpeedTest').mockResolvedValueOnce({
      downMbps: 900,
      upMbps: 50,
      isDownLowerBound: true,
      isUpLowerBound: false,
      failureReason: null,
      nextPort: 5201,
    });
    const phone = await recordSpeedDrive(1000);
    expect(phone.getEvents('speedSample')).toMatchObject([
      { isDownLowerBound: true, isUpLowerBound: false },
    ]);
  });

  it('record an offline slot as no connection', async () => {
    const phone = await recordSpeedDrive(29_000);
    phone.networkMonitor.setNetworkType('none');
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.getRun().summary.lastSpeedSample?.failureReason).toBe('noConnection');
  });

  it('keep their 30 s interval while the network flaps at the cellular limit', async () => {
    const phone = await recordSpeedDrive(10_000, { downMbps: 100 }, 10_000_000);
    const runShortSpeedTest = jest.spyOn(shortSpeedTest, 'runShortSpeedTest').mockClear();
    for (let switchIndex = 0; switchIndex < 20; switchIndex += 1) {
      phone.networkMonitor.setNetworkType(switchIndex % 2 === 0 ? 'wifi' : 'cellular');
      await jest.advanceTimersByTimeAsync(3000);
    }
    expect(runShortSpeedTest).toHaveBeenCalledTimes(2);
  });

  it('grade probes again after the cellular limit interrupts a slot', async () => {
    const phone = await recordSpeedDrive(3000, { downMbps: 100 }, 10_000_000);
    expect(phone.getLastSample()).toMatchObject({ isTransferActive: false, grade: 'good' });
  });

  it('record nothing for a slot that a pause interrupts', async () => {
    const phone = await recordSpeedDrive(1000);
    phone.pauseSurvey();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.getEvents('speedSample')).toEqual([]);
  });

  it('stop within a slot at the cellular limit', async () => {
    const phone = await recordSpeedDrive(65_000, { downMbps: 100 }, 10_000_000);
    expect(phone.getRun().isDataLimitReached).toBe(true);
    expect(phone.getRun().cellularBytesUsed).toBeLessThan(14_000_000);
  });

  it('name their server in the saved drive', async () => {
    const phone = await recordSpeedDrive(0);
    phone.stopSurvey();
    expect(phone.getTest()).toMatchObject({
      serverId: 'example',
      surveySummary: { serverName: 'Example Net' },
    });
  });
});

describe('a slot that fails', () => {
  async function recordUntilFailingSlot(failureReason: FailureReason) {
    const phone = await recordSpeedDrive(29_000);
    jest.spyOn(shortSpeedTest, 'runShortSpeedTest').mockResolvedValueOnce({
      downMbps: null,
      upMbps: null,
      isDownLowerBound: false,
      isUpLowerBound: false,
      failureReason,
      nextPort: 5202,
    });
    return phone;
  }

  it.each([
    ['timeout', 100, 'noConnection'],
    ['unknownHost', 100, 'noConnection'],
    ['connectionLost', 100, 'noConnection'],
    ['busy', 100, 'busy'],
    ['timeout', 0, 'timeout'],
    ['refused', 0, 'refused'],
  ] as const)(
    'with %s at %d percent probe loss is stored as %s',
    async (reason, lossPercent, expectedReason) => {
      const phone = await recordUntilFailingSlot(reason);
      phone.probeClient.setState({ lossPercent });
      await jest.advanceTimersByTimeAsync(10_000);
      expect(phone.getRun().summary.lastSpeedSample?.failureReason).toBe(expectedReason);
    },
  );

  it('is stored when the drive stops a second later', async () => {
    const phone = await recordUntilFailingSlot('timeout');
    await jest.advanceTimersByTimeAsync(2000);
    phone.stopSurvey();
    expect(phone.getTest().surveySummary.speedSampleCount).toBe(2);
  });

  it('keeps its reason beside a single lost probe', async () => {
    const phone = await recordUntilFailingSlot('timeout');
    jest.spyOn(phone.probeClient, 'sendRequest').mockResolvedValueOnce(null);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.getRun().summary.lastSpeedSample?.failureReason).toBe('timeout');
  });
});

describe('after a slot that fails in 35 s', () => {
  let runShortSpeedTest: jest.SpyInstance;

  beforeEach(() => {
    runShortSpeedTest = jest
      .spyOn(shortSpeedTest, 'runShortSpeedTest')
      .mockImplementation(async ({ clock }) => {
        await waitForDelay(clock, 35_000);
        return { downMbps: null, upMbps: null, failureReason: 'busy', nextPort: 5202 };
      });
  });
  afterEach(() => runShortSpeedTest.mockRestore());

  it('the overlapping slot is skipped', async () => {
    const phone = await recordSpeedDrive(100_000);
    expect(phone.getEvents('speedSample').map((sample) => sample.elapsedMs)).toEqual([0, 60_000]);
  });

  it('the next slot uses another port', async () => {
    await recordSpeedDrive(60_000);
    const firstPorts = runShortSpeedTest.mock.calls.map(([, request]) => request.firstPort);
    expect(firstPorts).toEqual([5201, 5202]);
  });
});

import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { buildMonitorRequest, startMonitor } from '@tests/support/monitor-phone';
import { TEST_SERVER } from '@tests/support/speed-test-harness';

import { listSpeedIntervalsMs } from './monitor-options';

const CELLULAR = { network: 'cellular' };

async function startSampledMonitor(conditions = {}, cellularLimitBytes: number | null = null) {
  const speedSampling = { intervalMs: 60_000, server: TEST_SERVER, cellularLimitBytes };
  const phone = await startMonitor(conditions, buildMonitorRequest({ speedSampling }));
  const server = addFakeIperf3Server(phone.sockets, TEST_SERVER);
  Object.assign(server.behavior, { downMbps: 20, upMbps: 10 });
  return phone;
}

describe('the speed samples of a monitor', () => {
  it('run once in each interval', async () => {
    const phone = await startSampledMonitor();
    await phone.recordSeconds(110);
    const expectedSample = { downMbps: expect.closeTo(20, -0.5), failureReason: null };
    expect(phone.finishMonitor().speedSamples).toMatchObject([expectedSample, expectedSample]);
  });

  it('do not repeat after a resume', async () => {
    const phone = await startSampledMonitor();
    await phone.recordSeconds(26);
    phone.pauseSurvey();
    await phone.resumeRecording();
    await phone.recordSeconds(30);
    expect(phone.finishMonitor().speedSamples).toHaveLength(1);
  });

  it('make no outage when their own load loses every probe', async () => {
    const phone = await startSampledMonitor();
    phone.surveyStore.subscribe(({ run }) =>
      phone.probeClient.setState({ lossPercent: run?.isTransferActive ? 100 : 0 }),
    );
    await phone.recordSeconds(40);
    expect(phone.getEvents('sample').filter(({ lost }) => lost).length).toBeGreaterThan(1);
    expect(phone.finishMonitor()).toMatchObject({ outages: [], slowPeriods: [] });
  });

  it('count as failed when they are due in an outage', async () => {
    const phone = await startSampledMonitor();
    await phone.recordSeconds(20, { isInternetUp: false });
    expect(phone.finishMonitor().speedSamples).toMatchObject([
      { downMbps: null, failureReason: 'noConnection' },
    ]);
  });

  it('never start on cellular when the monitor began on Wi-Fi', async () => {
    const phone = await startSampledMonitor();
    await phone.recordSeconds(100, CELLULAR);
    expect(phone.getRun().cellularBytesUsed).toBeLessThan(100_000);
  });

  it('stop when the phone leaves Wi-Fi during one', async () => {
    const phone = await startSampledMonitor();
    await phone.recordSeconds(8.5);
    await phone.recordSeconds(20, CELLULAR);
    expect(phone.finishMonitor().speedSamples).toMatchObject([
      { downMbps: null, upMbps: null, failureReason: 'noConnection' },
    ]);
  });

  it('stop at the cellular limit when the monitor began on cellular', async () => {
    const phone = await startSampledMonitor(CELLULAR, 1_000_000);
    await phone.recordSeconds(200, CELLULAR);
    expect(phone.getRun().cellularBytesUsed).toBeLessThan(2_000_000);
  });

  it.each([
    [true, 1_800_000],
    [false, 600_000],
  ])('with builtIn=%s are at least %d ms apart', (builtIn, expectedMs) => {
    expect(Math.min(...listSpeedIntervalsMs({ ...TEST_SERVER, builtIn }))).toBe(expectedMs);
  });
});

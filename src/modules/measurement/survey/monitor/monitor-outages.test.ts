import { listOutages } from '@/modules/analysis/outages/outages';
import { recordMonitor, startMonitor } from '@tests/support/monitor-phone';

const INTERNET_DOWN = { isInternetUp: false };
const ROUTER_SILENT = { isRouterUp: false };
const BOTH_DOWN = { isInternetUp: false, isRouterUp: false };

describe('an outage', () => {
  it('has the clock time of its first lost probe, and its duration', async () => {
    const { timeSpan, outages } = await recordMonitor([58, INTERNET_DOWN]);
    expect(outages).toMatchObject([
      { startTimestamp: timeSpan!.startTimestamp + 22_000, durationMs: 58_000 },
    ]);
  });

  it('is found when it lasts 4 s', async () => {
    const { outages } = await recordMonitor([4, INTERNET_DOWN]);
    expect(outages).toMatchObject([{ durationMs: 4000, cause: 'beyondRouter' }]);
  });

  it('lowers the availability by its share of the monitored time', async () => {
    const summary = await recordMonitor([42, INTERNET_DOWN]);
    expect(summary).toMatchObject({ monitoredDurationMs: 84_000, availabilityRatio: 0.5 });
  });

  it('is kept when the monitor stops during it', async () => {
    const phone = await startMonitor();
    await phone.recordSeconds(20);
    await phone.recordSeconds(20, BOTH_DOWN);
    expect(phone.finishMonitor().outages).toMatchObject([{ durationMs: 18_000, cause: 'wifi' }]);
  });

  it('is found while the first probe region is down', async () => {
    const { outages } = await recordMonitor(
      [20, { isNearestRegionDown: true }],
      [10, INTERNET_DOWN],
    );
    expect(outages).toMatchObject([{ durationMs: 10_000 }]);
  });
});

describe('no outage is reported', () => {
  it('for one lost probe', async () => {
    expect((await recordMonitor([2, INTERNET_DOWN])).outages).toEqual([]);
  });

  it('while a second probe region answers, and that time is online', async () => {
    const summary = await recordMonitor([60, { isNearestRegionDown: true }]);
    expect(summary).toMatchObject({ outages: [], slowPeriods: [], unmonitoredPeriods: [] });
  });

  it('for an error of the whole probe service, and that time is unmonitored', async () => {
    const summary = await recordMonitor([60, { response: 'serviceError' }]);
    expect(summary).toMatchObject({ outages: [], unmonitoredPeriods: [{ durationMs: 60_000 }] });
  });

  it('for a silent router while the internet works', async () => {
    const summary = await recordMonitor([60, ROUTER_SILENT]);
    expect(summary).toMatchObject({ outages: [], availabilityRatio: 1 });
  });
});

describe('the cause of an outage', () => {
  it.each([
    ['beyondRouter', 'the router keeps answering', [[20, INTERNET_DOWN]]],
    [
      'unknown',
      'the router needs 600 ms to answer',
      [[20, { ...INTERNET_DOWN, routerRttMs: 600 }]],
    ],
    ['wifi', 'the router stops answering too', [[20, BOTH_DOWN]]],
    ['wifi', 'cellular takes over', [[20, { network: 'cellular' }]]],
    ['wifi', 'the phone has no network', [[20, { network: 'none' }]]],
    ['captivePortal', 'another host answers', [[20, { response: 'captivePortal' }]]],
    [
      'unknown',
      'the router had stopped answering on its own',
      [
        [30, ROUTER_SILENT],
        [20, BOTH_DOWN],
      ],
    ],
    [
      'beyondRouter',
      'the router misses one probe in it',
      [
        [10, INTERNET_DOWN],
        [2, BOTH_DOWN],
        [10, INTERNET_DOWN],
      ],
    ],
    [
      'beyondRouter',
      'the router is briefly silent late in it',
      [
        [120, INTERNET_DOWN],
        [10, BOTH_DOWN],
      ],
    ],
    [
      'wifi',
      'a restarted router answers long before its line is up',
      [
        [10, BOTH_DOWN],
        [120, INTERNET_DOWN],
      ],
    ],
    [
      'wifi',
      'the router is silent for its second half',
      [
        [20, INTERNET_DOWN],
        [20, BOTH_DOWN],
      ],
    ],
    [
      'unknown',
      'the router answers one of its two probes',
      [
        [2, BOTH_DOWN],
        [2, INTERNET_DOWN],
      ],
    ],
  ])('is %s when %s', async (cause, _, phases) => {
    const { outages } = await recordMonitor(...(phases as [number, object][]));
    expect(outages).toMatchObject([{ cause }]);
  });

  it.each([
    ['beyondRouter', INTERNET_DOWN],
    ['wifi', BOTH_DOWN],
  ])('is %s when the monitor starts during it', async (cause, conditions) => {
    const phone = await startMonitor(conditions);
    await phone.recordSeconds(20, conditions);
    await phone.recordSeconds(30);
    expect(phone.finishMonitor().outages).toMatchObject([{ cause, durationMs: 22_000 }]);
  });

  it.each([
    ['never answers', ROUTER_SILENT],
    ['does not exist', { network: 'cellular' }],
  ])('is unknown when the router %s', async (_, conditions) => {
    const phone = await startMonitor(conditions);
    await phone.recordSeconds(20, conditions);
    await phone.recordSeconds(20, { ...conditions, ...INTERNET_DOWN });
    await phone.recordSeconds(20, conditions);
    expect(phone.finishMonitor().outages).toMatchObject([{ cause: 'unknown' }]);
  });

  it('is the same for a room with those samples', async () => {
    const phone = await startMonitor();
    for (const conditions of [{}, INTERNET_DOWN, {}, BOTH_DOWN, {}]) {
      await phone.recordSeconds(20, conditions);
    }
    const outages = listOutages({ type: 'room', networkType: 'wifi' }, phone.getRun().events);
    expect(outages).toMatchObject([{ cause: 'beyondRouter' }, { cause: 'wifi' }]);
  });
});

describe('a slow period', () => {
  it.each([
    ['beyondRouter', { delayMs: 400 }],
    ['wifi', { delayMs: 400, routerRttMs: 350 }],
    ['unknown', { delayMs: 400, isRouterUp: false }],
  ])('has the cause %s with %j', async (cause, conditions) => {
    const { slowPeriods } = await recordMonitor([30, conditions]);
    expect(slowPeriods).toMatchObject([{ cause, durationMs: 30_000 }]);
  });
});

describe('a pause', () => {
  async function recordWithPause(conditions = {}) {
    const phone = await startMonitor();
    await phone.recordSeconds(20);
    await phone.recordSeconds(20, conditions);
    phone.pauseSurvey();
    await phone.recordSeconds(600, conditions);
    await phone.resumeRecording();
    await phone.recordSeconds(19, conditions);
    await phone.recordSeconds(20);
    return phone.finishMonitor();
  }

  it('is unmonitored, not online', async () => {
    expect(await recordWithPause()).toMatchObject({
      monitoredDurationMs: 82_000,
      unmonitoredPeriods: [{ durationMs: expect.closeTo(600_000, -4) }],
    });
  });

  it('is not offline, even with an outage on both sides', async () => {
    const { outages } = await recordWithPause(INTERNET_DOWN);
    expect(outages).toMatchObject([
      { durationMs: 18_000, cause: 'beyondRouter' },
      { durationMs: 20_000, cause: 'beyondRouter' },
    ]);
  });
});

import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { buildSpeedTestOptions, createSpeedPhone, storeSettings } from '@tests/support/speed-phone';

// Uses the scripted server and the fake clock, because a real duration depends on CPU load.
it('acceptance check 4: a 20 s UDP test lasts about 20 s', async () => {
  const { services } = createSpeedPhone();
  const speedTestOptions = buildSpeedTestOptions({ mode: 'udp', udpTargetMbps: 1, durationS: 20 });
  storeSettings(services, { speedTestOptions });
  const { speedTestStore } = await renderApp(services);

  await pressButton('Start');
  await advanceTime(30_000);

  const { startedAt, endedAt } = speedTestStore.getState().outcome!.test;
  expect(Math.abs(endedAt! - startedAt - 20_000)).toBeLessThanOrEqual(3000);
});

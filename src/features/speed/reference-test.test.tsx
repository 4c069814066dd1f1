import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { buildSpeedTestOptions, createSpeedPhone, storeSettings } from '@tests/support/speed-phone';

const TEST_END_MS = 8000;

describe('a reference test', () => {
  it('concludes that Wi-Fi is the limit when it is much faster than the original', async () => {
    const { services, nearServer } = createSpeedPhone();
    const speedTestOptions = buildSpeedTestOptions({ durationS: 5, direction: 'download' });
    storeSettings(services, { selectedServerId: 'Near', speedTestOptions });
    await renderApp(services);
    nearServer.behavior.downMbps = 2.5;
    await pressButton('Start');
    await advanceTime(TEST_END_MS);

    nearServer.behavior.downMbps = 20;
    await pressButton('Test beside the router');
    await pressButton('I’m there, start');
    await advanceTime(TEST_END_MS);

    expect(screen.getByText('Wi-Fi is the limit')).toBeOnTheScreen();
  });
});

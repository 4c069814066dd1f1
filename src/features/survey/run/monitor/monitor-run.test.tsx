import { act, screen } from '@testing-library/react-native';

import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, pressButton } from '@tests/support/render-app';
import { openSurveySetup } from '@tests/support/survey-screens';

async function startDimmedMonitor() {
  const phone = await openSurveySetup('Monitor');
  addFakeRouter(phone, { rttMs: 3 });
  await pressButton('Start');
  await advanceTime(16_000);
  return phone;
}

describe('the monitor’s screen', () => {
  it('dims without a touch', async () => {
    const { screenDimmer } = await startDimmedMonitor();
    expect(screenDimmer.getState().isDimmed).toBe(true);
  });

  it.each(['Wake the screen', 'Back', 'Stop'])('restores the brightness on "%s"', async (label) => {
    const { screenDimmer } = await startDimmedMonitor();
    await pressButton(label);
    expect(screenDimmer.getState().isDimmed).toBe(false);
  });

  it('restores the brightness when the monitor pauses', async () => {
    const { screenDimmer, visibilityMonitor } = await startDimmedMonitor();
    act(() => visibilityMonitor.setState('background'));
    expect(screenDimmer.getState().isDimmed).toBe(false);
  });

  it('leads its result with the drops and their cause', async () => {
    const { probeClient } = await startDimmedMonitor();
    probeClient.setState({ lossPercent: 100 });
    await advanceTime(10_000);
    probeClient.setState({ lossPercent: 0 });
    await advanceTime(4000);
    await pressButton('Stop');
    expect(await screen.findByText(/^1 drop, 10\ss offline$/)).toBeOnTheScreen();
    expect(screen.getByText(/Your router kept answering/)).toBeOnTheScreen();
  });
});

describe('the monitor’s setup', () => {
  it('asks for a charger at 10% battery', async () => {
    const services = createFakeServices();
    services.battery.setState({ levelPercent: 10, isPluggedIn: false });
    await openSurveySetup('Monitor', services);
    expect(await screen.findByText('Plug in a charger to start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

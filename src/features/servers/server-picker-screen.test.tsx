import { screen } from '@testing-library/react-native';

import type { Services } from '@/modules/app/services';
import { buildServer } from '@dev/stand-ins/fake-server-directory';
import {
  advanceTime,
  enterText,
  pressButton,
  pressRadio,
  renderApp,
} from '@tests/support/render-app';
import { createSpeedPhone } from '@tests/support/speed-phone';

async function openPicker() {
  await pressButton(/Near/);
  await advanceTime(1000);
}

async function renderPicker(services: Services = createSpeedPhone().services) {
  await renderApp(services);
  // findBy advances the fake clock in synchronous steps of 50 ms, which a probe counts as latency.
  await advanceTime(1000);
  await openPicker();
}

function getRow(name: RegExp) {
  return screen.getByRole('radio', { name });
}

describe('server picker', () => {
  it('shows a latency while an unresponsive server is still being probed', async () => {
    const { services, farServer } = createSpeedPhone();
    farServer.behavior.interceptConnect = () => 'timeout';
    await renderPicker(services);
    expect(getRow(/Near/)).toHaveTextContent(/10 ms/);
    expect(getRow(/Far/)).toContainElement(screen.getByLabelText('Checking'));
  });

  it('marks a busy server', async () => {
    const { services, farServer } = createSpeedPhone();
    farServer.behavior.busyPorts = [15201, 15202, 15203];
    await renderPicker(services);
    expect(getRow(/Far/)).toHaveTextContent(/Busy/);
  });

  it('marks an unreachable server', async () => {
    const { services, farServer } = createSpeedPhone();
    farServer.behavior.interceptConnect = () => 'unknownHost';
    await renderPicker(services);
    expect(getRow(/Far/)).toHaveTextContent(/Unreachable/);
  });

  it('reuses recent probes when it opens again', async () => {
    const { services, farServer } = createSpeedPhone();
    await renderPicker(services);
    farServer.behavior.interceptConnect = jest.fn();

    await pressButton('Back');
    await openPicker();

    expect(farServer.behavior.interceptConnect).not.toHaveBeenCalled();
  });

  it('lists a server that only the refreshed list has', async () => {
    const { services } = createSpeedPhone();
    const { bundledServers } = services.serverDirectory;
    services.serverDirectory.fetchServers = async () => [...bundledServers, buildServer('Newer')];
    await renderPicker(services);
    expect(getRow(/Newer/)).toBeOnTheScreen();
  });

  it('filters by the search text', async () => {
    await renderPicker();
    await enterText('Search servers', ' FAR ');
    expect(screen.getByRole('radio')).toHaveTextContent(/^Far/);
  });

  it('says when nothing matches', async () => {
    await renderPicker();
    await enterText('Search servers', 'Atlantis');
    expect(screen.getByText('No servers match')).toBeOnTheScreen();
  });

  it('returns to Speed with the chosen server', async () => {
    await renderPicker();
    await pressRadio(/Far/);
    expect(screen.getByRole('button', { name: /far\.test/ })).toBeOnTheScreen();
  });
});

import '@tests/support/real-timers';

import { screen } from '@testing-library/react-native';

import type { NetworkType } from '@/modules/model/network';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { createLoopbackNetworkServices } from '@dev/link/loopback-services';
import { buildServer, createFakeServerDirectory } from '@dev/stand-ins/fake-server-directory';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { startIperf3Server } from '@tests/support/iperf3-server';
import { pressButton, pressRadio, renderApp } from '@tests/support/render-app';
import { buildSpeedTestOptions, storeSettings } from '@tests/support/speed-phone';

let iperf3Server: Awaited<ReturnType<typeof startIperf3Server>>;

beforeEach(async () => {
  iperf3Server = await startIperf3Server();
});
afterEach(() => iperf3Server.stop());

/** Launches a fresh install whose only built-in server is a real iperf3 on loopback. */
async function launchApp(networkType: NetworkType, options: Partial<SpeedTestOptions> = {}) {
  const server = buildServer('Loopback', { portRange: iperf3Server.portRange });
  const services = {
    ...createFakeServices(),
    ...createLoopbackNetworkServices(),
    serverDirectory: createFakeServerDirectory([server]),
  };
  services.networkMonitor.setNetworkType(networkType);
  storeSettings(services, { speedTestOptions: buildSpeedTestOptions(options) });
  return renderApp(services);
}

async function runSpeedTest() {
  await pressButton('Start');
  await screen.findByText('Test again', {}, { timeout: 45_000, interval: 250 });
}

describe('speed test', () => {
  it('acceptance check 2: a test on Wi-Fi shows every metric', async () => {
    await launchApp('wifi', { durationS: 5 });

    await runSpeedTest();

    expect(screen.getByLabelText(/^Download: (at least )?[\d,.]+ Mbit\/s$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Upload: (at least )?[\d,.]+ Mbit\/s$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Latency: <?[\d,.]+ ms$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Jitter: <?[\d,.]+ ms$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Router: <?[\d,.]+ ms$/)).toBeOnTheScreen();
  });

  it('acceptance check 3: a test on cellular has no router field', async () => {
    await launchApp('cellular', { durationS: 5 });

    await runSpeedTest();

    expect(screen.getByLabelText(/^Download: .* Mbit\/s$/)).toBeOnTheScreen();
    expect(screen.queryByText('Router')).not.toBeOnTheScreen();
  });

  it('acceptance check 4: a 20 s UDP test completes and shows its mode', async () => {
    const { speedTestStore } = await launchApp('wifi', { udpTargetMbps: 10 });
    await pressButton(/Advanced/);
    await pressRadio('UDP');
    await pressButton('Duration: increase');
    await pressButton('Duration: increase');
    await pressButton('Close');

    await runSpeedTest();

    expect(speedTestStore.getState().outcome!.test.status).toBe('completed');
    expect(screen.getByText(/UDP · 4 streams · 20 s/)).toBeOnTheScreen();
  });

  it('acceptance check 12: Start is disabled offline, with the no-connection message', async () => {
    await launchApp('none');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText('No connection – tests need a network.')).toBeOnTheScreen();
  });
});

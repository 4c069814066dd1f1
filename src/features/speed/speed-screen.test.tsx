import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { buildServer } from '@dev/stand-ins/fake-server-directory';
import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { buildSpeedTestOptions, createSpeedPhone, storeSettings } from '@tests/support/speed-phone';

const TEST_END_MS = 8000;

/** Launches the app with a 5 s test on the server "Near". */
async function renderSpeedScreen(options: Partial<SpeedTestOptions> = {}) {
  const phone = createSpeedPhone();
  const speedTestOptions = buildSpeedTestOptions({ durationS: 5, ...options });
  storeSettings(phone.services, { selectedServerId: 'Near', speedTestOptions });
  return { ...phone, stores: await renderApp(phone.services) };
}

async function runTest(durationMs = TEST_END_MS) {
  await pressButton('Start');
  await advanceTime(durationMs);
}

describe('a running test', () => {
  it('shows its phase, live speed and graph', async () => {
    await renderSpeedScreen();
    await runTest(2000);
    expect(screen.getByRole('progressbar', { name: 'Download, step 2 of 4' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Current download speed: [\d.]+ Mbit\/s/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Download graph: peak [\d.]+ Mbit\/s/)).toBeOnTheScreen();
  });

  it('ends without a speed when cancelled', async () => {
    await renderSpeedScreen();
    await runTest(2000);
    await pressButton('Cancel');
    expect(await screen.findByText('Test cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Mbit/s')).not.toBeOnTheScreen();
  });

  it('is cancelled with a message when the network changes', async () => {
    const { services } = await renderSpeedScreen();
    await runTest(2000);
    act(() => services.networkMonitor.setNetworkType('cellular'));
    expect(await screen.findByText('The network changed')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  it('is announced to screen readers', async () => {
    await renderSpeedScreen({ direction: 'download' });
    await runTest();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Test complete: download 100 Mbit/s, latency 10 ms',
    );
  });

  it('links to its History detail', async () => {
    await renderSpeedScreen();
    await runTest();
    await pressButton('View details');
    expect(screen.getByRole('heading', { name: 'Speed test' })).toBeOnTheScreen();
  });

  it('is replaced by Start when closed', async () => {
    await renderSpeedScreen();
    await runTest();
    await pressButton('Close result');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('disappears when its test is deleted', async () => {
    const { stores } = await renderSpeedScreen();
    await runTest();
    act(() =>
      stores.historyStore.getState().deleteTest(stores.speedTestStore.getState().outcome!.test.id),
    );
    expect(screen.queryByText('Mbit/s')).not.toBeOnTheScreen();
  });

  it('warns about data use once the phone has moved to cellular', async () => {
    const { services } = await renderSpeedScreen();
    await runTest();
    act(() => services.networkMonitor.setNetworkType('cellular'));
    expect(screen.getByText('A test uses about 38 MB')).toBeOnTheScreen();
  });

  it('is hidden while its deletion can be undone', async () => {
    const { stores } = await renderSpeedScreen();
    await runTest();
    const { id } = stores.speedTestStore.getState().outcome!.test;
    act(() => stores.historyStore.getState().requestDeletion(id));
    expect(screen.queryByText('Mbit/s')).not.toBeOnTheScreen();
  });

  it('asks before it closes unsaved', async () => {
    const { services } = await renderSpeedScreen();
    services.fileStore.setDiskFull(true);
    await runTest();
    await pressButton(/^Close/);
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('can be saved again after a failed write', async () => {
    const { services, stores } = await renderSpeedScreen();
    services.fileStore.setDiskFull(true);
    await runTest();
    services.fileStore.setDiskFull(false);

    await pressButton('Save again');

    expect(stores.historyStore.getState().testsById.size).toBe(1);
  });
});

describe('a failure', () => {
  it.each([
    ['refused', 'The server refused the test'],
    ['unknownHost', 'The server wasn’t found'],
    ['timeout', 'The server didn’t answer'],
  ] as const)('explains %s in plain words', async (connectFailure, title) => {
    const { nearServer } = await renderSpeedScreen();
    nearServer.behavior.interceptConnect = () => connectFailure;
    await runTest(11_000);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('links to the system settings when iOS finds no route to a custom server', async () => {
    const { services, nearServer } = createSpeedPhone();
    const customServer = buildServer('NAS', { host: 'near.test', builtIn: false });
    storeSettings(services, { customServers: [customServer], selectedServerId: 'NAS' });
    nearServer.behavior.interceptConnect = () => 'unreachable';
    await renderApp(services);
    await runTest(11_000);

    await pressButton('Open settings');

    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('tests on another server in one tap when all ports are busy', async () => {
    const { nearServer } = await renderSpeedScreen();
    nearServer.behavior.busyPorts = [15201, 15202, 15203];
    await runTest();

    await pressButton('Try Far');
    await advanceTime(TEST_END_MS);

    expect(screen.getByLabelText('Latency: 40 ms')).toBeOnTheScreen();
  });

  it('tests with TCP in one tap when UDP is blocked', async () => {
    const { nearServer } = await renderSpeedScreen({ mode: 'udp' });
    nearServer.behavior.udpHandshakeReply = null;
    await runTest(11_000);

    await pressButton('Test with TCP');
    await advanceTime(TEST_END_MS);

    expect(screen.getByLabelText('Download: 100 Mbit/s')).toBeOnTheScreen();
  });

  it('shows a finished download beside the reason why the upload failed', async () => {
    const { nearServer } = await renderSpeedScreen();
    await runTest(2000);
    nearServer.behavior.interceptConnect = () => 'refused';
    await advanceTime(TEST_END_MS);
    expect(screen.getByLabelText('Download: 100 Mbit/s')).toBeOnTheScreen();
    expect(screen.getByText('The server refused the test')).toBeOnTheScreen();
  });
});

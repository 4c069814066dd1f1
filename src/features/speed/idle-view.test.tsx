import { act, screen } from '@testing-library/react-native';

import { buildSpeedResult, buildTest, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { advanceTime, pressButton, pressRadio, renderApp } from '@tests/support/render-app';
import { createSpeedPhone, storeSettings } from '@tests/support/speed-phone';
import { storeTest } from '@tests/support/store-test';

describe('server preselection', () => {
  it('stores the nearby server with the lowest latency', async () => {
    const { settingsStore } = await renderApp(createSpeedPhone().services);
    await advanceTime(1000);
    expect(settingsStore.getState().settings.selectedServerId).toBe('Near');
  });

  it('keeps the server that the user chose', async () => {
    const { services } = createSpeedPhone();
    storeSettings(services, { selectedServerId: 'Far' });
    await renderApp(services);
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: /Far/ })).toHaveTextContent(/40 ms.*far\.test/);
  });

  it('stores no choice when no server answers', async () => {
    const { services } = createSpeedPhone();
    services.sockets.hostsByName.clear();
    const { settingsStore } = await renderApp(services);
    await advanceTime(1000);
    expect(settingsStore.getState().settings.selectedServerId).toBeNull();
  });

  it('replaces a choice that the refreshed list has dropped', async () => {
    const { services } = createSpeedPhone();
    storeSettings(services, { selectedServerId: 'Retired' });
    const { settingsStore } = await renderApp(services);
    await advanceTime(1000);
    expect(settingsStore.getState().settings.selectedServerId).toBe('Near');
  });

  it('keeps a choice that the bundled list lacks while the refresh fails', async () => {
    const { services } = createSpeedPhone();
    services.serverDirectory.fetchServers = () => Promise.reject(new Error('status=503'));
    storeSettings(services, { selectedServerId: 'Newer' });
    const { settingsStore } = await renderApp(services);
    await advanceTime(1000);
    expect(settingsStore.getState().settings.selectedServerId).toBe('Newer');
  });
});

describe('idle Speed screen', () => {
  it('shows the last completed test, not a later failure', async () => {
    const { services } = createSpeedPhone();
    storeTest(services.fileStore, buildTest({ speedResult: buildSpeedResult({ downMbps: 412 }) }));
    storeTest(
      services.fileStore,
      buildTest({ id: 'later', status: 'failed', startedAt: START_TIMESTAMP + 1 }),
    );
    await renderApp(services);
    expect(await screen.findByLabelText('Last download: 412 Mbit/s')).toBeOnTheScreen();
  });

  it.each(['cellular', 'other'] as const)(
    'estimates data use on %s from the last speed',
    async (type) => {
      const { services } = createSpeedPhone();
      storeTest(
        services.fileStore,
        buildTest({
          networkType: 'cellular',
          speedResult: buildSpeedResult({ downMbps: 300, upMbps: 20 }),
        }),
      );
      services.networkMonitor.setNetworkType(type);
      await renderApp(services);
      expect(await screen.findByText('A test uses about 200 MB')).toBeOnTheScreen();
    },
  );

  it('estimates the longer test to a distant server', async () => {
    const { services, farServer } = createSpeedPhone();
    farServer.behavior.rttMs = 600;
    storeSettings(services, { selectedServerId: 'Far' });
    services.networkMonitor.setNetworkType('cellular');
    await renderApp(services);
    await advanceTime(10_000);
    expect(screen.getByText('A test uses about 525 MB')).toBeOnTheScreen();
    expect(screen.getByText(/so the test runs for 1 min 10 s\./)).toBeOnTheScreen();
  });

  it('shows no data estimate on Wi-Fi', async () => {
    await renderApp(createSpeedPhone().services);
    expect(screen.queryByText(/A test uses/)).not.toBeOnTheScreen();
  });

  it('disables Start during a survey', async () => {
    const { activeRunStore } = await renderApp(createSpeedPhone().services);
    await act(async () => activeRunStore.getState().acquireLock('drive'));
    expect(screen.getByText('Drive survey in progress')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

describe('Advanced sheet', () => {
  it('keeps changed options after a restart', async () => {
    const { services } = createSpeedPhone();
    await renderApp(services);
    await pressButton(/Advanced/);
    await pressRadio('Upload only');
    await pressButton('Streams: increase');
    screen.unmount();

    await renderApp(services);

    expect(screen.getByText('TCP · 5 streams · 10 s · Upload only')).toBeOnTheScreen();
  });

  it('allows no duration below 5 s', async () => {
    await renderApp(createSpeedPhone().services);
    await pressButton(/Advanced/);
    await pressButton('Duration: decrease');
    expect(screen.getByRole('button', { name: 'Duration: decrease' })).toBeDisabled();
  });

  it('sets a UDP target', async () => {
    const { services } = createSpeedPhone();
    storeSettings(services, { selectedServerId: 'Near' });
    const { settingsStore } = await renderApp(services);
    await pressButton(/Advanced/);
    await pressRadio('UDP');
    await pressButton('UDP target: increase');
    expect(settingsStore.getState().settings.speedTestOptions.udpTargetMbps).toBe(1);
  });

  it('says that a server without UDP is tested with TCP', async () => {
    const { services } = createSpeedPhone();
    storeSettings(services, { selectedServerId: 'Far' });
    await renderApp(services);
    await pressButton(/Advanced/);
    await pressRadio('UDP');
    await pressButton('Close');
    expect(screen.getByText('This server doesn’t offer UDP')).toBeOnTheScreen();
    expect(screen.getByText('TCP · 4 streams · 10 s')).toBeOnTheScreen();
  });
});

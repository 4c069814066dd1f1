import { createAccountStore } from '@/modules/account/account-store';
import { readEvents } from '@/modules/history/event-files';
import { createHistoryStore } from '@/modules/history/history-store';
import type { NetworkState, NetworkType } from '@/modules/model/network';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import { filterEvents } from '@/modules/model/test-event';
import { testSchema } from '@/modules/model/test-record';
import { createSettingsStore } from '@/modules/settings/settings-store';
import { TEST_LOGIN } from '@dev/emulators/test-login';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { TEST_SERVER } from '@tests/support/speed-test-harness';

import { createActiveRunStore } from '../active-run-store';
import { createSpeedTestStore } from './speed-test-store';

jest.useFakeTimers();

function createPhone(networkType: NetworkType = 'wifi') {
  const services = createFakeServices();
  services.networkMonitor.setNetworkType(networkType);
  const server = addFakeIperf3Server(services.sockets, TEST_SERVER);
  addFakeRouter(services, { rttMs: 3 });
  const activeRunStore = createActiveRunStore(services);
  const historyStore = createHistoryStore(services);
  const accountStore = createAccountStore({ ...services, collections: [] });
  const store = createSpeedTestStore({
    ...services,
    accountStore,
    activeRunStore,
    historyStore,
    settingsStore: createSettingsStore(services),
  });

  function startTest() {
    return store.getState().startTest(TEST_SERVER, DEFAULT_SETTINGS.speedTestOptions);
  }

  async function runHalfOfDownload() {
    startTest();
    while ((store.getState().progress?.points.length ?? Infinity) < 10) {
      await jest.advanceTimersByTimeAsync(25);
    }
  }

  /** Calls `interrupt` halfway through the download. */
  async function runTest(interrupt?: () => void) {
    await runHalfOfDownload();
    interrupt?.();
    await jest.advanceTimersByTimeAsync(9000);
    return store.getState().outcome!.test;
  }

  return {
    ...services,
    server,
    accountStore,
    activeRunStore,
    historyStore,
    store,
    startTest,
    runHalfOfDownload,
    runTest,
  };
}

describe('starting a speed test', () => {
  it('is refused offline', () => {
    expect(createPhone('none').startTest()).toBe('offline');
  });

  it('is refused while a survey holds the lock', () => {
    const { activeRunStore, startTest } = createPhone();
    activeRunStore.getState().acquireLock('coverage');
    expect(startTest()).toBe('anotherTestActive');
  });

  it('gives it to the account that is signed in, even if that then signs out', async () => {
    const { accountStore, runTest } = createPhone();
    await accountStore.getState().createAccount(TEST_LOGIN);
    const test = await runTest(() => void accountStore.getState().signOut());
    expect(test.userId).toBe('user-1');
  });

  it('keeps the screen awake only until the test ends', async () => {
    const { runTest, keepAwake } = createPhone();
    await runTest(() => expect(keepAwake.isEnabled).toBe(true));
    expect(keepAwake.isEnabled).toBe(false);
  });
});

describe('the progress of a speed test', () => {
  it.each([
    ['wifi', ['latency', 'download', 'upload', 'router']],
    ['cellular', ['latency', 'download', 'upload']],
  ] as const)('on %s passes through %j', async (networkType, expectedPhases) => {
    const { store, runTest } = createPhone(networkType);
    const phases = new Set();
    store.subscribe(({ progress }) => progress && phases.add(progress.phase));
    await runTest();
    expect([...phases]).toEqual(expectedPhases);
  });

  it('shows live figures during a transfer', async () => {
    const { store, runHalfOfDownload } = createPhone();
    await runHalfOfDownload();
    expect(store.getState().progress).toMatchObject({
      phaseRatio: expect.closeTo(0.5, 1),
      liveMbps: expect.closeTo(100, 0),
      latencyMs: 10,
      loadedLatencyMs: 10,
      bytesUsed: expect.closeTo(31_250_000, -6),
    });
  });
});

describe('a finished speed test', () => {
  it('is stored in History as a valid record', async () => {
    const { runTest, historyStore } = createPhone();
    const { id } = await runTest();
    expect(testSchema.parse(historyStore.getState().testsById.get(id))).toMatchObject({
      type: 'speed',
      status: 'completed',
      serverId: 'example',
      speedResult: { serverName: 'Example Net', routerRttMs: 3 },
    });
  });

  it('is stored with its throughput series', async () => {
    const { runTest, fileStore } = createPhone();
    const events = await readEvents(fileStore, (await runTest()).id);
    expect(filterEvents(events, 'throughput')[0]?.points).toHaveLength(20);
  });

  it.each([
    ['granted', 1],
    ['notAsked', 0],
    ['denied', 0],
  ] as const)('with location %s has %d positions', async (access, expectedCount) => {
    const { runTest, fileStore, locationProvider } = createPhone();
    locationProvider.setState({ access });
    const events = await readEvents(fileStore, (await runTest()).id);
    expect(filterEvents(events, 'position')).toHaveLength(expectedCount);
  });

  it('counts no cellular bytes on Wi-Fi', async () => {
    expect((await createPhone().runTest()).cellularBytesUsed).toBe(0);
  });

  it.each(['cellular', 'other'] as const)(
    'counts every byte as cellular on %s',
    async (networkType) => {
      const { cellularBytesUsed } = await createPhone(networkType).runTest();
      expect(cellularBytesUsed / 1_000_000).toBeCloseTo(75, 0);
    },
  );

  it('is stored as failed, with the reason, when the server is busy', async () => {
    const { runTest, server } = createPhone();
    server.behavior.busyPorts = [5201, 5202, 5203];
    expect(await runTest()).toMatchObject({ status: 'failed', failureReason: 'busy' });
  });
});

describe('an interrupted speed test', () => {
  it('keeps the bytes that it used before Cancel', async () => {
    const { runTest, store } = createPhone();
    expect(await runTest(store.getState().cancelTest)).toMatchObject({
      status: 'cancelled',
      failureReason: 'userCancelled',
      bytesUsed: expect.closeTo(31_562_500, -6),
    });
  });

  it.each<[string, Partial<NetworkState>]>([
    ['moves to cellular', NETWORK_STATES.cellular],
    ['joins another Wi-Fi network', { ipAddress: '127.0.0.3' }],
  ])('is cancelled when the phone %s', async (_description, network) => {
    const { runTest, networkMonitor } = createPhone();
    const test = await runTest(() => networkMonitor.setState(network));
    expect(test).toMatchObject({ status: 'cancelled', failureReason: 'networkChanged' });
  });

  it('reports no connection when the phone goes offline', async () => {
    const { runTest, networkMonitor } = createPhone();
    const test = await runTest(() => networkMonitor.setState(NETWORK_STATES.none));
    expect(test).toMatchObject({ status: 'cancelled', failureReason: 'noConnection' });
  });

  it('continues through a change between 4G and 5G', async () => {
    const { runTest, networkMonitor } = createPhone('cellular');
    const test = await runTest(() => networkMonitor.setState({ type: 'cellular' }));
    expect(test.status).toBe('completed');
  });

  it('is cancelled when the app leaves the screen', async () => {
    const { runTest, visibilityMonitor } = createPhone();
    const test = await runTest(() => visibilityMonitor.setState('background'));
    expect(test).toMatchObject({ status: 'cancelled', failureReason: 'appBackgrounded' });
  });

  it('does not affect the next test', async () => {
    const { runTest, store } = createPhone();
    await runTest(store.getState().cancelTest);
    expect((await runTest()).status).toBe('completed');
  });
});

describe('a speed test on a full disk', () => {
  it('still has an outcome, marked as unsaved', async () => {
    const { runTest, store, fileStore } = createPhone();
    await runTest(() => fileStore.setDiskFull(true));
    expect(store.getState().outcome).toMatchObject({
      isSaved: false,
      test: { status: 'completed' },
    });
  });

  it('is kept when the user declines to discard it', async () => {
    const { runTest, store, fileStore } = createPhone();
    await runTest(() => fileStore.setDiskFull(true));
    store.getState().dismissOutcome();
    store.getState().discardRequest!.cancel();
    expect(store.getState()).toMatchObject({ outcome: { isSaved: false }, discardRequest: null });
  });

  it('holds back the next test until the user discards it', async () => {
    const { runTest, startTest, store, fileStore } = createPhone();
    await runTest(() => fileStore.setDiskFull(true));
    expect(startTest()).toBe('unsavedOutcome');
    store.getState().discardRequest!.confirm();
    expect(store.getState().progress).not.toBeNull();
  });

  it('is saved on closing once there is space', async () => {
    const { runTest, store, fileStore, historyStore } = createPhone();
    const { id } = await runTest(() => fileStore.setDiskFull(true));
    fileStore.setDiskFull(false);
    store.getState().dismissOutcome();
    expect(historyStore.getState().testsById.has(id)).toBe(true);
  });

  it('is saved by a retry once there is space', async () => {
    const { runTest, store, fileStore, historyStore } = createPhone();
    const { id } = await runTest(() => fileStore.setDiskFull(true));
    fileStore.setDiskFull(false);
    store.getState().retrySave();
    expect(historyStore.getState().testsById.has(id)).toBe(true);
  });
});

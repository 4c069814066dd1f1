import { type CancelTimeout, type Clock, systemClock } from '@/lib/utils/clock';
import { createStores, launchApp } from '@/modules/app/stores';
import { readEvents } from '@/modules/history/event-files';
import { listFinishedTests } from '@/modules/history/finished-tests';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { createLoopbackNetworkServices } from '@dev/link/loopback-services';
import { createShortTests, storeRecordedTests } from '@dev/sample-data/sample-history';
import { buildServer } from '@dev/stand-ins/fake-server-directory';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { createEmulatorServices } from '@tests/support/emulator-services';
import { startIperf3Server } from '@tests/support/iperf3-server';

type AppInstance = Awaited<ReturnType<typeof launchAppInstance>>;

const timeoutCancellers: CancelTimeout[] = [];

/** A pending sync retry, of up to five minutes, would keep the Jest worker from exiting. */
const clock: Clock = {
  ...systemClock,
  startTimeout: (callback, delayMs) => {
    const cancelTimeout = systemClock.startTimeout(callback, delayMs);
    timeoutCancellers.push(cancelTimeout);
    return cancelTimeout;
  },
};

afterEach(() => {
  for (const cancelTimeout of timeoutCancellers.splice(0)) cancelTimeout();
});

async function launchAppInstance() {
  const services = {
    ...createFakeServices(),
    ...createLoopbackNetworkServices(),
    ...createEmulatorServices(),
    clock,
  };
  const stores = createStores(services);
  await launchApp(services, stores);
  return {
    ...services,
    ...stores,
    requestSync: stores.syncStore.getState().requestSync,
    listTests: () => listFinishedTests(stores.historyStore.getState().testsById),
  };
}

async function launchSignedInApps() {
  const [appA, appB] = [await launchAppInstance(), await launchAppInstance()];
  const credentials = createUniqueCredentials();
  expect(await appA.accountStore.getState().createAccount(credentials)).toBeNull();
  expect(await appB.accountStore.getState().signIn(credentials)).toBeNull();
  return { appA, appB };
}

async function runSpeedTest({ speedTestStore, networkMonitor }: AppInstance) {
  const { stop: stopServer, ...address } = await startIperf3Server();
  networkMonitor.setNetworkType('cellular');
  const options = { ...DEFAULT_SETTINGS.speedTestOptions, durationS: 5, streamCount: 1 };
  speedTestStore.getState().startTest(buildServer('Loopback', address), options);
  await new Promise((resolve) =>
    speedTestStore.subscribe(({ outcome }) => outcome && resolve(outcome)),
  );
  await stopServer();
}

it('acceptance check 11: a test run on A appears on B, and deleting it on B removes it from A', async () => {
  const { appA, appB } = await launchSignedInApps();

  await runSpeedTest(appA);
  await appA.requestSync();
  await appB.requestSync();
  expect(appB.listTests()).toMatchObject([{ type: 'speed', status: 'completed' }]);
  expect(appB.listTests()).toEqual(appA.listTests());

  appB.historyStore.getState().deleteTest(appB.listTests()[0]!.id);
  await appB.requestSync();
  await appA.requestSync();
  expect(appA.listTests()).toEqual([]);
});

it('delivers tests of every type, drive mode and status unchanged', async () => {
  const { appA, appB } = await launchSignedInApps();
  const recordedTests = createShortTests(21, Date.now());

  storeRecordedTests(appA, recordedTests);
  await appA.requestSync();
  await appB.requestSync();

  expect(appB.listTests()).toEqual(appA.listTests());
  for (const { test, events } of recordedTests) {
    expect(await readEvents(appB.fileStore, test.id)).toEqual(events);
  }
});

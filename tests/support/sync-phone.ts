import type { Clock } from '@/lib/utils/clock';
import { createAccountDeletionStore } from '@/modules/account/account-deletion-store';
import type { Credentials } from '@/modules/account/account-service';
import { createAccountStore } from '@/modules/account/account-store';
import { readEvents } from '@/modules/history/event-files';
import { createHistoryStore } from '@/modules/history/history-store';
import { createActiveRunStore } from '@/modules/measurement/active-run-store';
import type { TestEvent } from '@/modules/model/test-event';
import { createSiteRecordStore } from '@/modules/sites/site-records';
import { createSiteStore } from '@/modules/sites/site-store';
import { createSiteCollection } from '@/modules/sync/site-collection';
import type { SyncBackend } from '@/modules/sync/sync-backend';
import type { SyncCollection } from '@/modules/sync/sync-collection';
import { createSyncStore } from '@/modules/sync/sync-store';
import { createTestCollection } from '@/modules/sync/test-collection';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import {
  buildSample,
  buildSurveySummary,
  buildTest,
  START_TIMESTAMP,
} from '@dev/sample-data/record-builders';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';

export type SyncRequest = {
  method: keyof SyncBackend;
  /** Undefined for `listDocuments`. */
  id: string | undefined;
  /** Passes the request on to the backend. */
  forwardRequest: () => Promise<unknown>;
};
type RequestInterceptor = (request: SyncRequest) => Promise<unknown>;
export type SyncPhone = Awaited<ReturnType<typeof launchSyncPhone>>;

export function buildSamples(sampleCount: number, latencyMs = 30): TestEvent[] {
  return Array.from({ length: sampleCount }, (_, index) =>
    buildSample({ elapsedMs: index * 2000, latencyMs }),
  );
}

function interceptBackend(backend: SyncBackend, interceptor: RequestInterceptor) {
  const entries = Object.entries(backend).map(([method, sendRequest]) => [
    method,
    (key: { id?: string }, ...parameters: unknown[]) =>
      interceptor({
        method: method as keyof SyncBackend,
        id: key.id,
        forwardRequest: () => Reflect.apply(sendRequest, backend, [key, ...parameters]),
      }),
  ]);
  return Object.fromEntries(entries) as SyncBackend;
}

function createSyncStores(services: FakeServices, extraCollections: SyncCollection[]) {
  const baseStores = {
    activeRunStore: createActiveRunStore(services),
    historyStore: createHistoryStore(services),
    siteRecordStore: createSiteRecordStore(services),
  };
  const collections = [
    createSiteCollection({ ...services, ...baseStores }),
    createTestCollection({ ...services, ...baseStores }),
    ...extraCollections,
  ];
  const accountStore = createAccountStore({ ...services, collections });
  const dependencies = { ...services, ...baseStores, accountStore, collections };
  const syncStore = createSyncStore(dependencies);
  const accountDeletionStore = createAccountDeletionStore({ ...dependencies, syncStore });
  return {
    ...baseStores,
    accountStore,
    accountDeletionStore,
    syncStore,
    siteStore: createSiteStore(dependencies),
  };
}

/**
 * Launches the stores that take part in sync. Unless `overrides` has a clock, time passes only
 * when the test says so, and no timeout or retry fires.
 */
export async function launchSyncPhone(
  overrides: Partial<FakeServices> = {},
  extraCollections: SyncCollection[] = [],
) {
  const time = { wallTimeMs: START_TIMESTAMP, monotonicTimeMs: 0 };
  const clock: Clock = {
    getWallTimeMs: () => time.wallTimeMs,
    getMonotonicTimeMs: () => time.monotonicTimeMs,
    startTimeout: () => () => {},
  };
  const services = { ...createFakeServices(), clock, ...overrides };
  let interceptor: RequestInterceptor | null = null;
  const syncBackend = interceptBackend(services.syncBackend, (request) =>
    interceptor === null ? request.forwardRequest() : interceptor(request),
  );

  const stores = createSyncStores({ ...services, syncBackend }, extraCollections);
  const { accountStore, historyStore, syncStore } = stores;
  const { requestSync } = syncStore.getState();
  const { loadHistory, saveTest, renameTest, deleteTest } = historyStore.getState();
  await Promise.all([loadHistory(), stores.siteStore.getState().loadSites()]);

  async function submitCredentials(action: 'signIn' | 'createAccount', credentials: Credentials) {
    const failure = await accountStore.getState()[action](credentials);
    if (failure !== null) throw new Error(`${action} failed with failure=${failure}`);
    await requestSync();
  }

  return {
    services,
    ...stores,
    requestSync,
    renameTest,
    deleteTest,
    signOut: accountStore.getState().signOut,
    signIn: (credentials: Credentials) => submitCredentials('signIn', credentials),
    createAccount: async (credentials = createUniqueCredentials()) => {
      await submitCredentials('createAccount', credentials);
      return { ...credentials, userId: accountStore.getState().account!.userId };
    },
    /** Saves a survey that ends now. */
    saveSurvey: (id: string, events = buildSamples(3)) => {
      const startedAt = services.clock.getWallTimeMs() - 60_000;
      const surveySummary = buildSurveySummary({ probeCount: events.length });
      saveTest(buildTest({ id, type: 'coverage', startedAt, surveySummary }), events);
    },
    getTest: (testId: string) => historyStore.getState().testsById.get(testId),
    readEvents: (testId: string) => readEvents(services.fileStore, testId),
    setOnline: (isOnline: boolean) =>
      services.networkMonitor.setNetworkType(isOnline ? 'wifi' : 'none'),
    setWallTime: (wallTimeMs: number) => {
      time.wallTimeMs = wallTimeMs;
    },
    advanceTime: (durationMs: number) => {
      time.wallTimeMs += durationMs;
      time.monotonicTimeMs += durationMs;
    },
    /** Pass null to forward every request again. */
    interceptRequests: (nextInterceptor: RequestInterceptor | null) => {
      interceptor = nextInterceptor;
    },
  };
}

/** Launches two phones that are signed in to one new account. */
export async function launchPhonePair(createServices: () => Partial<FakeServices>) {
  const phoneA = await launchSyncPhone(createServices());
  const phoneB = await launchSyncPhone(createServices());
  const login = await phoneA.createAccount();
  await phoneB.signIn(login);
  return { phoneA, phoneB, login };
}

/** Brings each phone online and syncs it, in order. */
export async function syncPhones(...phones: SyncPhone[]) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.requestSync();
  }
}

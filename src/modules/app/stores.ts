import {
  type AccountDeletionStore,
  createAccountDeletionStore,
} from '@/modules/account/account-deletion-store';
import {
  type AccountStore,
  createAccountStore,
  getActiveUserId,
} from '@/modules/account/account-store';
import { canEditRecord } from '@/modules/account/record-ownership';
import { createHistoryStore, type HistoryStore } from '@/modules/history/history-store';
import { type ActiveRunStore, createActiveRunStore } from '@/modules/measurement/active-run-store';
import {
  createSpeedTestStore,
  type SpeedTestStore,
} from '@/modules/measurement/speed-test/speed-test-store';
import {
  createRoomResultStore,
  type RoomResultStore,
} from '@/modules/measurement/survey/room/room-result-store';
import type { SurveyStore } from '@/modules/measurement/survey/survey-state';
import { createSurveyStore } from '@/modules/measurement/survey/survey-store';
import { createServerProber, type ServerProber } from '@/modules/servers/server-prober';
import { createSettingsStore, type SettingsStore } from '@/modules/settings/settings-store';
import { createSiteRecordStore } from '@/modules/sites/site-records';
import { createSiteStore, type SiteStore } from '@/modules/sites/site-store';
import { type ChunkRestorer, createChunkRestorer } from '@/modules/sync/restore-chunks';
import { createSiteCollection } from '@/modules/sync/site-collection';
import { createSyncStore, type SyncStore } from '@/modules/sync/sync-store';
import { createTestCollection } from '@/modules/sync/test-collection';
import { createTripStore, type TripStore } from '@/modules/trips/trip-store';

import type { Services } from './services';

export type Stores = {
  activeRunStore: ActiveRunStore;
  historyStore: HistoryStore;
  settingsStore: SettingsStore;
  siteStore: SiteStore;
  speedTestStore: SpeedTestStore;
  surveyStore: SurveyStore;
  roomResultStore: RoomResultStore;
  tripStore: TripStore;
  serverProber: ServerProber;
  accountStore: AccountStore;
  accountDeletionStore: AccountDeletionStore;
  syncStore: SyncStore;
  chunkRestorer: ChunkRestorer;
};

export function createStores(services: Services): Stores {
  const baseStores = {
    activeRunStore: createActiveRunStore(services),
    historyStore: createHistoryStore({
      ...services,
      canEditTest: (test): boolean => canEditRecord(test, getActiveUserId(accountStore.getState())),
      // The last exported file can hold the route of the deleted test.
      onTestDeleted: services.fileSharer.deleteSharedCopy,
    }),
    settingsStore: createSettingsStore(services),
  };
  const dependencies = {
    ...services,
    ...baseStores,
    siteRecordStore: createSiteRecordStore(services),
  };
  const collections = [createSiteCollection(dependencies), createTestCollection(dependencies)];
  const accountStore = createAccountStore({ ...dependencies, collections });
  const syncDependencies = { ...dependencies, accountStore, collections };
  const chunkRestorer = createChunkRestorer(syncDependencies);
  const tripStore = createTripStore({
    ...dependencies,
    readOrRestore: chunkRestorer.readOrRestore,
  });
  const surveyStore = createSurveyStore({ ...dependencies, accountStore, tripStore });
  const syncStore = createSyncStore(syncDependencies);

  return {
    ...baseStores,
    surveyStore,
    accountStore,
    siteStore: createSiteStore({ ...dependencies, accountStore }),
    speedTestStore: createSpeedTestStore({ ...dependencies, accountStore }),
    roomResultStore: createRoomResultStore({ ...dependencies, surveyStore }),
    tripStore,
    serverProber: createServerProber(dependencies),
    syncStore,
    chunkRestorer,
    accountDeletionStore: createAccountDeletionStore({ ...syncDependencies, syncStore }),
  };
}

/** Resolves when the first screen can render. History and sites continue to load after that. */
export async function launchApp(services: Services, stores: Stores): Promise<void> {
  await Promise.all([
    stores.settingsStore.getState().loadSettings(),
    services.networkMonitor.refreshState(),
  ]);
  void stores.historyStore.getState().loadHistory();
  void stores.siteStore.getState().loadSites();
}

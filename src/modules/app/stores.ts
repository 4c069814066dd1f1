import { type ActiveRunStore, createActiveRunStore } from '@/modules/active-run/active-run-store';
import { createHistoryStore, type HistoryStore } from '@/modules/storage/history-store';
import { createSettingsStore, type SettingsStore } from '@/modules/storage/settings-store';

import type { Services } from './services';

export type Stores = {
  activeRunStore: ActiveRunStore;
  historyStore: HistoryStore;
  settingsStore: SettingsStore;
};

export function createStores(services: Services): Stores {
  const baseStores = {
    activeRunStore: createActiveRunStore(services),
    historyStore: createHistoryStore(services),
    settingsStore: createSettingsStore(services),
  };
  return baseStores;
}

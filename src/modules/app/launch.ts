import type { Services } from './services';
import type { Stores } from './stores';

/** Resolves when the first screen can render. History continues to load after that. */
export async function launchApp(services: Services, stores: Stores): Promise<void> {
  await Promise.all([
    stores.settingsStore.getState().loadSettings(),
    services.networkMonitor.refreshState(),
  ]);
  void stores.historyStore.getState().loadHistory();
}

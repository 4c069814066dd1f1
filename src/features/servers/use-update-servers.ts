import { useCallback } from 'react';

import { useStores } from '@/hooks/app-context';
import type { ServerSettings } from '@/modules/servers/custom-servers';

/**
 * Returns a function that stores a change to the servers. The last test's failure no longer
 * applies then, so Speed returns to its Start button, unless that test has yet to be saved.
 */
export function useUpdateServers(): (changes: Partial<ServerSettings>) => void {
  const { settingsStore, speedTestStore } = useStores();
  return useCallback(
    (changes) => {
      settingsStore.getState().updateSettings(changes);
      const { outcome, dismissOutcome } = speedTestStore.getState();
      if (outcome?.isSaved) dismissOutcome();
    },
    [settingsStore, speedTestStore],
  );
}

import { useEffect } from 'react';

import type { Server } from '@/modules/model/server';
import { listNearbyServers } from '@/modules/servers/server-proximity';
import { findBestCandidate } from '@/modules/servers/server-selection';

import { useServices, useStores } from './app-context';
import { useServerProbes } from './use-server-probes';
import { useServers } from './use-servers';
import { useSetting } from './use-setting';

export type ServerSelection = {
  server: Server;
  /** True while nearby servers are being compared. `server` is then the best one so far. */
  isPreselecting: boolean;
};

/** The server that tests use. Without a stored choice, selects the fastest nearby server. */
export function useSelectedServer(): ServerSelection {
  const { locale } = useServices();
  const { settingsStore } = useStores();
  const [selectedServerId] = useSetting('selectedServerId');
  const { builtInServers, customServers, isRefreshed } = useServers();
  const storedServer = [...customServers, ...builtInServers].find(
    ({ id }) => id === selectedServerId,
  );

  const candidates = useServerProbes(storedServer ? [] : listNearbyServers(builtInServers, locale));
  const bestCandidate = findBestCandidate(candidates);
  // A stored choice that the bundled list lacks may be in the refreshed list, so it is kept.
  const shouldStoreCandidate =
    (selectedServerId === null || isRefreshed) && candidates.every(({ probe }) => probe !== null);

  useEffect(() => {
    if (shouldStoreCandidate && bestCandidate !== null) {
      settingsStore.getState().updateSettings({ selectedServerId: bestCandidate.id });
    }
  }, [shouldStoreCandidate, bestCandidate, settingsStore]);

  const server = storedServer ?? bestCandidate ?? builtInServers[0];
  if (server === undefined) throw new Error('serverDirectory returned an empty server list');
  return { server, isPreselecting: candidates.some(({ isProbing }) => isProbing) };
}

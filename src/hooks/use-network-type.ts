import { useSyncExternalStore } from 'react';

import type { NetworkState, NetworkType } from '@/modules/model/network';

import { useServices } from './app-context';

export function useNetworkType(): NetworkType {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, () => networkMonitor.getState().type);
}

export function useNetworkState(): NetworkState {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.getState);
}

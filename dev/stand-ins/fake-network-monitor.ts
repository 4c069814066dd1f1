import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccessPoint, NetworkMonitor } from '@/modules/device/device-state';
import type { NetworkState, NetworkType } from '@/modules/model/network';

/**
 * As ConnectivityReceiver.java reports them with precise location access. RNCNetInfo.mm has no
 * carrier, and no SSID in a development build.
 */
export const NETWORK_STATES: Record<NetworkType, NetworkState> = {
  wifi: { type: 'wifi', carrierOrSsid: 'Home', ipAddress: '127.0.0.2' },
  cellular: { type: 'cellular', carrierOrSsid: 'Example Mobile', ipAddress: null },
  other: { type: 'other', carrierOrSsid: null, ipAddress: null },
  none: { type: 'none', carrierOrSsid: null, ipAddress: null },
};

export type FakeNetworkMonitor = NetworkMonitor &
  StoreApi<NetworkState> & {
    setNetworkType: (networkType: NetworkType) => void;
    setAccessPoint: (accessPoint: AccessPoint) => void;
  };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore<NetworkState>(() => NETWORK_STATES.wifi);
  // As on iOS without location access.
  let accessPoint: AccessPoint = { accessPointId: null, band: null };
  return {
    ...store,
    refreshState: () => Promise.resolve(),
    readAccessPoint: async () => accessPoint,
    setAccessPoint: (nextAccessPoint) => {
      accessPoint = nextAccessPoint;
    },
    setNetworkType: (networkType) => store.setState(NETWORK_STATES[networkType]),
  };
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AccessPoint, NetworkMonitor } from '@/modules/device/device-state';
import type { NetworkState } from '@/modules/model/network';

/** What the platforms report instead of a carrier, SSID or address that they withhold. */
const PLACEHOLDER_VALUES = [
  '',
  '--',
  '<unknown ssid>',
  '0.0.0.0',
  '02:00:00:00:00:00',
  '00:00:00:00:00:00',
];

const OFFLINE_STATE: NetworkState = { type: 'none', carrierOrSsid: null, ipAddress: null };

function omitPlaceholder(value: string | null = null): string | null {
  return value === null || PLACEHOLDER_VALUES.includes(value) ? null : value;
}

function convertNetInfoState(state: NetInfoState): NetworkState {
  if (!state.isConnected) return OFFLINE_STATE;
  if (state.type === 'wifi') {
    return {
      type: 'wifi',
      carrierOrSsid: omitPlaceholder(state.details.ssid),
      ipAddress: omitPlaceholder(state.details.ipAddress),
    };
  }
  if (state.type === 'cellular') {
    return {
      type: 'cellular',
      carrierOrSsid: omitPlaceholder(state.details.carrier),
      ipAddress: null,
    };
  }
  return { type: 'other', carrierOrSsid: null, ipAddress: null };
}

/** Android reports -1 for an unknown frequency, and iOS reports none. */
function getWifiBand(frequencyMhz: number | null = null): AccessPoint['band'] {
  if (frequencyMhz === null || frequencyMhz < 2400 || frequencyMhz > 7125) return null;
  if (frequencyMhz < 2500) return '2.4';
  return frequencyMhz < 5925 ? '5' : '6';
}

async function readAccessPoint(): Promise<AccessPoint> {
  const state = await NetInfo.refresh();
  if (state.type !== 'wifi') return { accessPointId: null, band: null };
  return {
    accessPointId: omitPlaceholder(state.details.bssid),
    band: getWifiBand(state.details.frequency),
  };
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // `configure` removes listeners, so it comes first. The reachability check would poll a Google
  // host, and a LAN test must work without internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });

  const { getState, setState, subscribe } = createStore<NetworkState>(() => OFFLINE_STATE);
  NetInfo.addEventListener((state) => setState(convertNetInfoState(state)));

  async function refreshState(): Promise<void> {
    setState(convertNetInfoState(await NetInfo.refresh()));
  }

  // No event reports another Wi-Fi chosen in Settings, or an SSID that location access reveals.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void refreshState();
  });

  return { getState, subscribe, refreshState, readAccessPoint };
}

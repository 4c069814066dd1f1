import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Battery, BatteryState, ScreenDimmer } from '@/modules/device/power';

export type FakeBattery = Battery & StoreApi<BatteryState>;
export type FakeScreenDimmer = ScreenDimmer & StoreApi<{ isDimmed: boolean }>;

export function createFakeBattery(): FakeBattery {
  const store = createStore<BatteryState>(() => ({ levelPercent: 80, isPluggedIn: true }));
  return { ...store, readState: async () => store.getState() };
}

export function createFakeScreenDimmer(): FakeScreenDimmer {
  const store = createStore(() => ({ isDimmed: false }));
  return { ...store, setDimmed: (isDimmed) => store.setState({ isDimmed }) };
}

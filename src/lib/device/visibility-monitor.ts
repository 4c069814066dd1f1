import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppVisibility, VisibilityMonitor } from '@/modules/device/device-state';

export function createDeviceVisibilityMonitor(): VisibilityMonitor {
  const store = createStore<AppVisibility>(() => 'foreground');
  // iOS reports `inactive` under a permission dialog or Control Centre, where the app keeps running.
  AppState.addEventListener('change', (status) => {
    if (status === 'background') store.setState('background');
    if (status === 'active') store.setState('foreground');
  });
  return store;
}

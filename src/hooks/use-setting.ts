import { useStore } from 'zustand';

import type { Settings } from '@/modules/model/settings';

import { useStores } from './app-context';

/** Like `useState`, for one persisted setting. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useStores();
  const value = useStore(settingsStore, (state) => state.settings[key]);
  return [value, (nextValue) => settingsStore.getState().updateSettings({ [key]: nextValue })];
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/hooks/toasts';

import { useStores } from './app-context';

/** Tells the user whenever a settings change, made on any screen, could not be written. */
export function useSettingsSaveAlert(): void {
  const failedSaveCount = useStore(useStores().settingsStore, (state) => state.failedSaveCount);
  useEffect(() => {
    if (failedSaveCount === 0) return;
    showErrorToast('Couldn’t save that change', {
      id: 'settingsSaveFailure',
      description: 'It lasts until you close Wayping. Free up some storage to keep it.',
    });
  }, [failedSaveCount]);
}

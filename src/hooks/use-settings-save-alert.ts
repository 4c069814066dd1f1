import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useStores } from './app-context';

/** Tells the user whenever a settings change, made on any screen, could not be written. */
export function useSettingsSaveAlert(): void {
  const failedSaveCount = useStore(useStores().settingsStore, (state) => state.failedSaveCount);
  useEffect(() => {
    if (failedSaveCount === 0) return;
    toast.error('Couldn’t save that change', {
      id: 'settingsSaveFailure',
      description: 'It lasts until you close Wayping. Free up some storage to keep it.',
    });
  }, [failedSaveCount]);
}

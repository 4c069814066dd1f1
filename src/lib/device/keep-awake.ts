import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/modules/measurement/active-run-store';

const KEEP_AWAKE_TAG = 'wayping-test';

export const deviceKeepAwake: KeepAwake = {
  setKeepAwake: (isEnabled) => {
    const request = isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG);
    // Android rejects when there is no activity, and then there is no screen to keep awake.
    request.catch((error: unknown) => console.warn(`setKeepAwake(${isEnabled}) failed`, error));
  },
};

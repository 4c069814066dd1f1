import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import type { Logger } from '@/modules/device/logger';
import type { ScreenDimmer } from '@/modules/device/power';

/** On some Android phones, 0 turns the backlight off. */
const DIMMED_BRIGHTNESS = 0.02;

type RestoreBrightness = () => Promise<void>;

/** Android overrides the brightness of the app's window only. iOS changes that of the whole phone. */
async function dimScreen(): Promise<RestoreBrightness> {
  if (Platform.OS === 'android') {
    await setBrightnessAsync(DIMMED_BRIGHTNESS);
    return restoreSystemBrightnessAsync;
  }
  const userBrightness = await getBrightnessAsync();
  await setBrightnessAsync(Math.min(userBrightness, DIMMED_BRIGHTNESS));
  return () => setBrightnessAsync(userBrightness);
}

export function createDeviceScreenDimmer(logger: Logger): ScreenDimmer {
  let isDimRequested = false;
  let isAppActive = true;
  let restoreBrightness: RestoreBrightness | null = null;
  let lastUpdate = Promise.resolve();

  async function updateBrightness(): Promise<void> {
    if (isDimRequested && isAppActive) {
      restoreBrightness ??= await dimScreen();
    } else {
      await restoreBrightness?.();
      restoreBrightness = null;
    }
  }

  // Updates run in turn, or one could read the dimmed value as the user's brightness.
  function queueUpdate(): void {
    lastUpdate = lastUpdate
      .then(updateBrightness)
      .catch((error: unknown) => logger.logError('Setting the brightness failed', error));
  }

  // iOS ignores a change from the background, so the restore happens at `inactive`.
  AppState.addEventListener('change', (state) => {
    isAppActive = state === 'active';
    queueUpdate();
  });

  return {
    setDimmed: (isDimmed) => {
      isDimRequested = isDimmed;
      queueUpdate();
    },
  };
}

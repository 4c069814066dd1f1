import { getStringAsync, setStringAsync } from 'expo-clipboard';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type {
  Clipboard,
  HapticPattern,
  Haptics,
  KeepAwake,
  LinkOpener,
} from '@/modules/device/device-actions';

import { deviceLogger } from './logger';

const PLAYERS_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playHaptic: (pattern) => {
    PLAYERS_BY_PATTERN[pattern]().catch((error: unknown) =>
      deviceLogger.logError(`playHaptic(${pattern}) failed`, error),
    );
  },
};

export const deviceClipboard: Clipboard = {
  // On both platforms the result is always true, and a failure rejects.
  writeText: async (text) => {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};

const KEEP_AWAKE_TAG = 'wayping-test';

export const deviceKeepAwake: KeepAwake = {
  setKeepAwake: (isEnabled) => {
    const request = isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG);
    // Android rejects when there is no activity, and then there is no screen to keep awake.
    request.catch((error: unknown) =>
      deviceLogger.logError(`setKeepAwake(${isEnabled}) failed`, error),
    );
  },
};

export const deviceLinkOpener: LinkOpener = {
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
  openMapsApp: async ({ lat, lon }, label) => {
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    const name = encodeURIComponent(label);
    await Linking.openURL(
      Platform.OS === 'android'
        ? `geo:${position}?q=${position}(${name})`
        : `https://maps.apple.com/?ll=${position}&q=${name}`,
    );
  },
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};

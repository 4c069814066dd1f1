import type {
  Clipboard,
  HapticPattern,
  Haptics,
  KeepAwake,
  LinkOpener,
} from '@/modules/device/device-actions';

export type FakeKeepAwake = KeepAwake & { isEnabled: boolean };
export type FakeHaptics = Haptics & { playedPatterns: HapticPattern[] };
export type FakeLinkOpener = LinkOpener & { openedUrls: string[] };

export const APP_SETTINGS_URL = 'app-settings:';
export const LOCATION_SETTINGS_URL = 'location-settings:';

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setKeepAwake: (isEnabled) => {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playHaptic: (pattern) => playedPatterns.push(pattern) };
}

export function createFakeClipboard(): Clipboard {
  let storedText = '';
  return {
    writeText: async (text) => {
      storedText = text;
    },
    readText: async () => storedText,
  };
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];

  async function openWebPage(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return {
    openedUrls,
    openWebPage,
    openMapsApp: ({ lat, lon }) => openWebPage(`geo:${lat},${lon}`),
    openAppSettings: () => openWebPage(APP_SETTINGS_URL),
    openLocationSettings: () => openWebPage(LOCATION_SETTINGS_URL),
  };
}

import type { Coordinates } from '@/modules/model/position';

export type HapticPattern = 'start' | 'success' | 'failure';
export type Haptics = { playHaptic: (pattern: HapticPattern) => void };

export type Clipboard = {
  writeText: (text: string) => Promise<void>;
  /** Resolves to '' when it holds no text. iOS asks the user before it returns another app's text. */
  readText: () => Promise<string>;
};

export type LinkOpener = {
  openWebPage: (url: string) => Promise<void>;
  /** Shows a pin named `label` in the phone's maps app. Rejects when there is none. */
  openMapsApp: (coordinates: Coordinates, label: string) => Promise<void>;
  /** Opens Wayping's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the phone's location switch, or Wayping's settings on iOS, which has no link to it. */
  openLocationSettings: () => Promise<void>;
};

export type SplashScreen = { hideSplashScreen: () => void };

export type KeepAwake = { setKeepAwake: (isEnabled: boolean) => void };

export type Speech = { speakText: (text: string) => void };

export type ViewCapturer = {
  /**
   * Resolves to a base64 PNG of the view, at the screen's pixel density. Rejects unless the view is
   * mounted. Android also needs `collapsable={false}`, or the view may have no native counterpart.
   */
  capturePng: (viewRef: { current: unknown }) => Promise<string>;
};

export type HapticPattern = 'start' | 'success' | 'failure';
export type Haptics = { playHaptic: (pattern: HapticPattern) => void };

export type LinkOpener = {
  openWebPage: (url: string) => Promise<void>;
  /** Opens Wayping's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the phone's location switch, or Wayping's settings on iOS, which has no link to it. */
  openLocationSettings: () => Promise<void>;
};

export type SplashScreen = { hideSplashScreen: () => void };

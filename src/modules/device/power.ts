export type BatteryState = {
  /** A whole number. Null when the phone does not know it. */
  levelPercent: number | null;
  /** Also true while a connected charger holds the level. */
  isPluggedIn: boolean;
};

export type Battery = { readState: () => Promise<BatteryState> };

/** Dims the screen only while the app is in front. Undimming restores the user's brightness. */
export type ScreenDimmer = { setDimmed: (isDimmed: boolean) => void };

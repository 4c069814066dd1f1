import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from '@/modules/device/device-actions';

const PLAYERS_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playHaptic: (pattern) => {
    PLAYERS_BY_PATTERN[pattern]().catch((error: unknown) =>
      console.warn(`playHaptic(${pattern}) failed`, error),
    );
  },
};

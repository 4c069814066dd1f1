import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { radii, sizes, spacing, useTheme } from './theme';
import { textVariants } from './typography';

/** Clears the tab bar, and a screen's footer button. */
const BOTTOM_OFFSET = 72;

/** Shows the messages sent with sonner-native's `toast`. */
export function ToastHost(): ReactElement {
  const { colors, tones, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={colorScheme}
      position="bottom-center"
      // The overlay is modal to VoiceOver, so it would hide the app while a toast shows.
      fullWindowOverlay={false}
      offset={insets.bottom + BOTTOM_OFFSET}
      toastOptions={{
        style: {
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.border,
          borderRadius: radii.button,
          borderWidth: 1,
        },
        titleStyle: { ...textVariants.bodyStrong, color: colors.text },
        descriptionStyle: { ...textVariants.caption, color: colors.textSecondary },
        actionButtonStyle: {
          backgroundColor: tones.accent.fill,
          borderWidth: 0,
          justifyContent: 'center',
          minHeight: sizes.touchTarget,
          paddingHorizontal: spacing.screen,
        },
        actionButtonTextStyle: { ...textVariants.bodyStrong, color: colors.onAccent },
      }}
    />
  );
}

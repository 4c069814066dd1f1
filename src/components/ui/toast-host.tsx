import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { radii, useTheme } from './theme';
import { textVariants } from './typography';

/** Positions toasts above the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 72;

/** Shows the messages sent with sonner-native's `toast`. */
export function ToastHost(): ReactElement {
  const { colors, colorScheme } = useTheme();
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
      }}
    />
  );
}

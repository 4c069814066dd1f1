import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { darkTheme, lightTheme, ThemeContext } from './theme';

/** Follows the system's colour scheme, with one subscription for the whole app. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { darkTheme, spacing, type Theme, ThemeContext } from '@/components/ui/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { useIsRunPaused } from '../../use-run';
import { RunControls } from '../run-controls';
import { RunNotices } from '../run-notices';
import { EndTimeLabel, LiveTimeline, OutageTally, StatusRing } from './monitor-readings';
import { useScreenDimming } from './use-screen-dimming';

/** Black pixels of an OLED screen use no power. */
const BLACK_THEME: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: '#000000', surface: darkTheme.colors.background },
};

export function MonitorRunView(): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isPaused = useIsRunPaused();
  const { isDimmed, wakeScreen } = useScreenDimming(isFocused && !isPaused);

  return (
    <ThemeContext value={BLACK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.fill} onTouchEnd={wakeScreen}>
        <Screen
          header={<StackHeader title="Monitor" onBack={navigation.goBack} />}
          footer={<RunControls />}
        >
          <RunNotices />
          <View style={styles.hero}>
            <StatusRing />
            <OutageTally />
          </View>
          <LiveTimeline />
          <EndTimeLabel />
        </Screen>
        {/* It covers Stop, so that the tap which wakes the screen cannot end the monitor. */}
        {isDimmed && (
          <Pressable
            role="button"
            aria-label="Wake the screen"
            onPress={wakeScreen}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { alignItems: 'center', flexGrow: 1, gap: spacing.section, justifyContent: 'center' },
});

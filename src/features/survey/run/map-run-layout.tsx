import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '@/components/ui/theme';

import { LiveMap, type LiveMapProps } from './live-map';
import { RunControls } from './run-controls';

/** The map continues under the panel's rounded corners. */
const PANEL_OVERLAP = radii.sheet;

type MapRunLayoutProps = Omit<LiveMapProps, 'insets'> & { children: ReactNode };

/** The live map with a panel of `children` and the controls: below it, or beside it in landscape. */
export function MapRunLayout({ children, ...mapProps }: MapRunLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // Yoga would stretch the bottom panel to its maximum height around a growing child.
  const growthStyle = { flexGrow: isLandscape ? 1 : 0 };

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <LiveMap
        {...mapProps}
        insets={isLandscape ? { right: PANEL_OVERLAP } : { bottom: PANEL_OVERLAP }}
      />
      <SafeAreaView
        edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={growthStyle}
          contentContainerStyle={[styles.content, growthStyle]}
        >
          {children}
        </ScrollView>
        <View style={styles.controls}>
          <RunControls />
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
  panel: { borderTopLeftRadius: radii.sheet, overflow: 'hidden' },
  bottomPanel: {
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    marginTop: -PANEL_OVERLAP,
    maxHeight: '66%',
  },
  sidePanel: {
    borderBottomLeftRadius: radii.sheet,
    borderLeftWidth: 1,
    marginLeft: -PANEL_OVERLAP,
    width: '52%',
  },
  content: {
    gap: spacing.medium,
    padding: spacing.screen,
    paddingBottom: spacing.tiny,
  },
  controls: { paddingHorizontal: spacing.screen, paddingVertical: spacing.medium },
});

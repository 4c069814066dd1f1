import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type LoadedTest, TestLoader } from '@/components/domain/test-loader';
import { RouteMap } from '@/components/map/route-map';
import { IconButton } from '@/components/ui/icon-button';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { type ScreenProps, useAppNavigation } from '@/hooks/use-app-navigation';
import type { Coordinates } from '@/modules/model/position';

import { LatencyGraph } from './detail/latency-graph';
import { useTestMap } from './detail/test-map';

const GRAPH_HEIGHT = 76;

type FullScreenMapProps = LoadedTest & { focusPositions?: readonly Coordinates[] };

function FullScreenMap({ test, focusPositions }: FullScreenMapProps): ReactElement {
  const { goBack } = useAppNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { mapProps, selection } = useTestMap(test, focusPositions);
  const hasGraph = test.type !== 'speed';
  const panelStyle = {
    backgroundColor: colors.surface,
    paddingBottom: insets.bottom + spacing.medium,
  };

  return (
    <View style={styles.screen}>
      {mapProps && (
        <RouteMap
          {...mapProps}
          layout="fullScreen"
          header={<IconButton icon={ChevronLeft} label="Back" hasSurface onPress={goBack} />}
          insets={hasGraph ? { bottom: radii.sheet } : undefined}
        />
      )}
      {hasGraph && (
        <View style={[styles.panel, panelStyle]}>
          <LatencyGraph selection={selection} height={GRAPH_HEIGHT} />
        </View>
      )}
    </View>
  );
}

export function FullScreenMapScreen({ route }: ScreenProps<'FullScreenMap'>): ReactElement {
  const { testId, focusPositions } = route.params;
  return (
    <TestLoader
      testId={testId}
      renderScreen={(loadedTest) => (
        <FullScreenMap {...loadedTest} focusPositions={focusPositions} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    marginTop: -radii.sheet,
    padding: spacing.screen,
  },
});

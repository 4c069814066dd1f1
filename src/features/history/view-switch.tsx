import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/components/ui/theme';
import { type HistoryView, useAppNavigation } from '@/hooks/use-app-navigation';

const VIEW_OPTIONS = [
  { value: 'tests', label: 'Tests' },
  { value: 'insights', label: 'Insights' },
] as const;

export function ViewSwitch({ selectedView }: { selectedView: HistoryView }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="History view"
        options={VIEW_OPTIONS}
        selectedValue={selectedView}
        onChange={(view) => navigation.navigate('Tabs', { screen: 'History', params: { view } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.small, paddingHorizontal: spacing.screen },
});

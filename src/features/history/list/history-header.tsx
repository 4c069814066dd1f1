import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { IconButton } from '@/components/ui/icon-button';
import { Chip } from '@/components/ui/pill';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/components/ui/theme';
import type { HistoryFilter } from '@/modules/history/history-items';
import { TEST_TYPES } from '@/modules/model/test-record';

import { ViewSwitch } from '../view-switch';
import type { ComparisonSelection } from './use-comparison-selection';

/** On a narrower window, the title leaves no space for the Compare button's label. */
const MIN_LABELLED_WINDOW_WIDTH = 360;

type FilterProps = { filter: HistoryFilter; onFilterChange: (filter: HistoryFilter) => void };

type HistoryHeaderProps = FilterProps & { selection: ComparisonSelection; onExport: () => void };

function TypeFilter({ filter, onFilterChange }: FilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      style={styles.chipScroller}
    >
      {[null, ...TEST_TYPES].map((type) => (
        <Chip
          key={type}
          label={type === null ? 'All' : TEST_TYPE_PRESENTATIONS[type].label}
          isSelected={type === filter.type}
          onPress={() => onFilterChange({ ...filter, type })}
        />
      ))}
    </ScrollView>
  );
}

function CompareButton({ onPress }: { onPress: () => void }): ReactElement {
  const buttonProps = { icon: GitCompareArrows, label: 'Compare', onPress };
  const hasLabel = useWindowDimensions().width >= MIN_LABELLED_WINDOW_WIDTH;
  return hasLabel ? <Chip {...buttonProps} /> : <IconButton {...buttonProps} />;
}

export function HistoryHeader({
  filter,
  onFilterChange,
  selection,
  onExport,
}: HistoryHeaderProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);

  function endSearch(): void {
    setIsSearching(false);
    onFilterChange({ ...filter, query: '' });
  }

  const searchBar = (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <SearchField
          label="Search by name"
          query={filter.query}
          onChange={(query) => onFilterChange({ ...filter, query })}
          shouldAutoFocus
        />
      </View>
      <Chip label="Done" onPress={endSearch} />
    </View>
  );
  const actions = (
    <View style={styles.actions}>
      <IconButton icon={Search} label="Search" onPress={() => setIsSearching(true)} />
      {selection.selectedTests === null ? (
        <>
          <IconButton icon={Share} label="Export all tests" onPress={onExport} />
          <CompareButton onPress={selection.startSelection} />
        </>
      ) : (
        <Chip label="Cancel" onPress={selection.endSelection} />
      )}
    </View>
  );

  return (
    <>
      {isSearching ? searchBar : <TabHeader title="History" trailing={actions} />}
      {!isSearching && selection.selectedTests === null && <ViewSwitch selectedView="tests" />}
      <TypeFilter filter={filter} onFilterChange={onFilterChange} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  searchBar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: 5,
  },
  searchField: { flex: 1 },
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingBottom: spacing.tiny, paddingHorizontal: spacing.screen },
});

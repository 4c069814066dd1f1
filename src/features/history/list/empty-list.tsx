import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { StateView } from '@/components/ui/state-view';
import { spacing } from '@/components/ui/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { HistoryFilter } from '@/modules/history/history-items';
import type { TestType } from '@/modules/model/test-record';

import { useSyncRefresh } from './use-sync-refresh';

const EMPTY_FILTER_TITLES: Record<TestType, string> = {
  speed: 'No speed tests yet',
  coverage: 'No coverage surveys yet',
  drive: 'No drive tests yet',
  room: 'No room surveys yet',
  floorPlan: 'No floor plans yet',
  monitor: 'No monitors yet',
};

type EmptyListProps = { filter: HistoryFilter; onClearFilter: () => void };

function EmptyState({ filter: { type, query }, onClearFilter }: EmptyListProps): ReactElement {
  const navigation = useAppNavigation();
  const speedAction = {
    label: 'Run a speed test',
    onPress: () => navigation.navigate('Tabs', { screen: 'Speed' }),
  };
  const surveyAction = {
    label: 'Start a survey',
    onPress: () => navigation.navigate('Tabs', { screen: 'Survey' }),
  };

  if (query.trim() !== '') {
    return (
      <StateView
        icon={SearchX}
        tone="none"
        title={`No match for “${query.trim()}”`}
        message={
          type === null
            ? 'Check the spelling, or try fewer words.'
            : 'It may be a test of another type.'
        }
        action={{ label: 'Show all tests', onPress: onClearFilter }}
      />
    );
  }
  if (type !== null) {
    return (
      <StateView
        icon={TEST_TYPE_PRESENTATIONS[type].icon}
        title={EMPTY_FILTER_TITLES[type]}
        action={type === 'speed' ? speedAction : surveyAction}
      />
    );
  }
  return (
    <StateView
      icon={Route}
      title="No tests yet. Run a speed test or a survey."
      action={speedAction}
    />
  );
}

/** The list's empty state. It supports pull-to-refresh, for the first sync on a new phone. */
export function EmptyList(props: EmptyListProps): ReactElement {
  const { isRefreshing, onRefresh } = useSyncRefresh();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { LoadingView, StateView } from '@/components/ui/state-view';
import { spacing } from '@/components/ui/theme';
import { useFormatters, useStores } from '@/hooks/app-context';
import { type HistoryView, useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { filterTests, type HistoryFilter } from '@/modules/history/history-items';

import { ComparisonFooter } from './list/comparison-footer';
import { EmptyList } from './list/empty-list';
import { HistoryExportSheet } from './list/history-export-sheet';
import { HistoryHeader } from './list/history-header';
import { TestList } from './list/test-list';
import { useComparisonSelection } from './list/use-comparison-selection';
import { useUndoableDeletion } from './list/use-undoable-deletion';
import { ViewSwitch } from './view-switch';

const NO_FILTER: HistoryFilter = { type: null, query: '' };

function UnsupportedTestsNotice(): ReactElement | null {
  const { formatCount } = useFormatters();
  const testsById = useStore(useStores().historyStore, (state) => state.unsupportedTestsById);
  const testCount = [...testsById.values()].filter((test) => !test.deleted).length;
  if (testCount === 0) return null;

  return (
    <View style={styles.notice}>
      <Notice
        icon={TriangleAlert}
        tone="fair"
        title={`Update Wayping to see ${formatCount(testCount, 'saved test')}`}
      />
    </View>
  );
}

function ViewHeader({ view }: { view: HistoryView }): ReactElement {
  return (
    <>
      <TabHeader title="History" />
      <ViewSwitch selectedView={view} />
    </>
  );
}

/** The list of tests, once they have loaded. */
function HistoryBrowser(): ReactElement {
  const navigation = useAppNavigation();
  const tests = useFinishedTests();
  const requestDeletion = useUndoableDeletion();
  const [filter, setFilter] = useState(NO_FILTER);
  const listedTests = useMemo(() => filterTests(tests, filter), [tests, filter]);
  const selection = useComparisonSelection(tests);
  const { selectedTests } = selection;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const openTest = useCallback(
    (testId: string) => navigation.navigate('TestDetail', { testId }),
    [navigation],
  );

  if (tests.length === 0) {
    // The filter controls are hidden here, so an active filter would hide the next saved test.
    if (filter !== NO_FILTER) setFilter(NO_FILTER);
    return (
      <Screen isScrollable={false} header={<ViewHeader view="tests" />}>
        <UnsupportedTestsNotice />
        <EmptyList filter={NO_FILTER} onClearFilter={() => setFilter(NO_FILTER)} />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <HistoryHeader
          filter={filter}
          onFilterChange={setFilter}
          selection={selection}
          onExport={() => setIsExportOpen(true)}
        />
      }
      footer={
        selectedTests && (
          <ComparisonFooter selectedTests={selectedTests} onCompare={selection.endSelection} />
        )
      }
    >
      <UnsupportedTestsNotice />
      {listedTests.length === 0 ? (
        <EmptyList filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />
      ) : (
        <TestList
          tests={listedTests}
          filter={filter}
          selectedTests={selectedTests}
          onPressTest={selectedTests === null ? openTest : selection.toggleTest}
          onDeleteTest={requestDeletion}
        />
      )}
      {isExportOpen && <HistoryExportSheet tests={tests} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}

type HistoryScreenProps = { view?: HistoryView; insights: ReactNode };

export function HistoryScreen({ view = 'tests', insights }: HistoryScreenProps): ReactElement {
  const { historyStore } = useStores();
  const status = useStore(historyStore, (state) => state.status);
  const loadHistory = useStore(historyStore, (state) => state.loadHistory);
  if (status === 'ready') {
    if (view === 'tests') return <HistoryBrowser />;
    return <Screen header={<ViewHeader view={view} />}>{insights}</Screen>;
  }

  return (
    <Screen header={<TabHeader title="History" />}>
      {status === 'loading' ? (
        <LoadingView label="Loading your tests…" />
      ) : (
        <StateView
          icon={TriangleAlert}
          tone="fair"
          title="Couldn’t open your history"
          message="This phone’s storage didn’t respond. Nothing has been deleted."
          action={{ label: 'Try again', onPress: () => void loadHistory() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingVertical: spacing.tiny },
});

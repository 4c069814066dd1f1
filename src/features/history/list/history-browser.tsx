import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { filterTests, type HistoryFilter } from '@/modules/history/history-items';

import { ComparisonFooter } from './comparison-footer';
import { EmptyList } from './empty-list';
import { HistoryExportSheet } from './history-export-sheet';
import { HistoryHeader } from './history-header';
import { TestList } from './test-list';
import { useComparisonSelection } from './use-comparison-selection';
import { useUndoableDeletion } from './use-undoable-deletion';

const NO_FILTER: HistoryFilter = { type: null, query: '' };

/** The History screen once its tests have loaded. */
export function HistoryBrowser(): ReactElement {
  const navigation = useAppNavigation();
  const finishedTests = useFinishedTests();
  const { pendingTestIds, requestDeletion } = useUndoableDeletion();
  const tests = useMemo(
    () => finishedTests.filter((test) => !pendingTestIds.includes(test.id)),
    [finishedTests, pendingTestIds],
  );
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
    // The filter's controls are hidden here, so it must not outlast them and hide the next test.
    if (filter !== NO_FILTER) setFilter(NO_FILTER);
    return (
      <Screen isScrollable={false} header={<TabHeader title="History" />}>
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

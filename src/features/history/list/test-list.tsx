import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import dayjs from 'dayjs';
import {
  type Dispatch,
  memo,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useFormatters, useServices } from '@/hooks/app-context';
import {
  groupTestsByDay,
  type HistoryFilter,
  type HistoryItem,
} from '@/modules/history/history-items';
import type { Test } from '@/modules/model/test-record';

import { SwipeToDelete } from './swipe-to-delete';
import { TestRow } from './test-row';
import { getRowSelection, type RowSelection } from './use-comparison-selection';
import { useSyncRefresh } from './use-sync-refresh';

type TestHandlers = {
  onPressTest: (testId: string) => void;
  onDeleteTest: (testId: string) => void;
};

type TestListProps = TestHandlers & {
  tests: readonly Test[];
  /** The list scrolls to its top when this changes. */
  filter: HistoryFilter;
  selectedTests: readonly Test[] | null;
};

type TestCellProps = TestHandlers & {
  test: Test;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  selection: RowSelection | null;
  isSwiped: boolean;
  setSwipedTestId: Dispatch<SetStateAction<string | null>>;
};

function DayHeading({ dayStartMs }: { dayStartMs: number }): ReactElement {
  const { clock, visibilityMonitor } = useServices();
  const { formatDay } = useFormatters();
  // "Today" becomes "Yesterday" while the app is in the background.
  const todayStartMs = useSyncExternalStore(visibilityMonitor.subscribe, () =>
    dayjs(clock.getWallTimeMs()).startOf('day').valueOf(),
  );
  return (
    <View style={styles.dayHeading}>
      <SectionTitle title={formatDay(dayStartMs, todayStartMs)} />
    </View>
  );
}

/** One row of a day's card. The list recycles single rows, so each draws its part of the card. */
const TestCell = memo(function TestCell(props: TestCellProps): ReactElement {
  const { test, selection, isSwiped, setSwipedTestId } = props;
  const { colors } = useTheme();

  function setIsSwiped(isOpen: boolean): void {
    if (isOpen) setSwipedTestId(test.id);
    else setSwipedTestId((testId) => (testId === test.id ? null : testId));
  }

  function deleteTest(): void {
    setIsSwiped(false);
    props.onDeleteTest(test.id);
  }

  function pressTest(): void {
    if (!isSwiped) props.onPressTest(test.id);
  }

  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.border },
        props.isFirstOfDay && styles.firstCell,
        props.isLastOfDay && styles.lastCell,
      ]}
    >
      <SwipeToDelete
        itemKey={test.id}
        isEnabled={selection === null}
        isOpen={isSwiped}
        onOpenChange={setIsSwiped}
        onDelete={deleteTest}
      >
        <TestRow test={test} selection={selection} onPress={pressTest} onDelete={deleteTest} />
      </SwipeToDelete>
      <View style={styles.divider}>{!props.isLastOfDay && <Divider />}</View>
    </View>
  );
});

export function TestList({
  tests,
  filter,
  selectedTests,
  ...actions
}: TestListProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const items = useMemo(() => groupTestsByDay(tests), [tests]);
  const [swipedTestId, setSwipedTestId] = useState<string | null>(null);
  const { isRefreshing, onRefresh } = useSyncRefresh();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.kind === 'day') return <DayHeading dayStartMs={item.dayStartMs} />;
    return (
      <TestCell
        {...actions}
        test={item.test}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        selection={selectedTests && getRowSelection(item.test, selectedTests)}
        isSwiped={selectedTests === null && swipedTestId === item.test.id}
        setSwipedTestId={setSwipedTestId}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // By default the list holds its position, which would hide a new test above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedTestId(null)}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.large, paddingHorizontal: spacing.screen },
  dayHeading: { paddingBottom: spacing.small, paddingTop: spacing.medium },
  cell: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstCell: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
  divider: { paddingHorizontal: spacing.large },
});

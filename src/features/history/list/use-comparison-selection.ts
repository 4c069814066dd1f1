import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import { canCompareTests, hasResult } from '@/modules/analysis/comparison/comparable-tests';
import type { Test } from '@/modules/model/test-record';

export type RowSelection = 'selected' | 'selectable' | 'unavailable';

export type ComparisonSelection = {
  /** Null while the user is not selecting. */
  selectedTests: readonly Test[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleTest: (testId: string) => void;
};

export function getRowSelection(test: Test, selectedTests: readonly Test[]): RowSelection {
  if (selectedTests.includes(test)) return 'selected';
  const isSelectable =
    selectedTests.length < 2 &&
    hasResult(test) &&
    selectedTests.every((selectedTest) => canCompareTests(selectedTest, test));
  return isSelectable ? 'selectable' : 'unavailable';
}

/** Selects two of `tests`. Android's back button ends the selection. */
export function useComparisonSelection(tests: readonly Test[]): ComparisonSelection {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const isSelecting = selectedIds !== null;
  const selectedTests = useMemo(
    () => selectedIds && tests.filter((test) => selectedIds.includes(test.id)),
    [tests, selectedIds],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleTest = useCallback((testId: string) => {
    setSelectedIds((ids) =>
      ids?.includes(testId) ? ids.filter((id) => id !== testId) : [...(ids ?? []), testId],
    );
  }, []);

  return {
    selectedTests,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleTest,
  };
}

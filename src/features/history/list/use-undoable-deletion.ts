import Trash2 from 'lucide-react-native/icons/trash-2';
import { createElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing, useTheme } from '@/components/ui/theme';
import { useServices } from '@/hooks/app-context';
import { showToast } from '@/hooks/toasts';

import { useDeleteTests } from '../use-delete-tests';

const UNDO_TIMEOUT_MS = 8000;

type UndoableDeletion = {
  /** Tests that are hidden from the list and not yet deleted from disk. */
  pendingTestIds: readonly string[];
  requestDeletion: (testId: string) => void;
};

/** Deletes the requested tests when Undo expires: after a timeout, or on leaving the app. */
export function useUndoableDeletion(): UndoableDeletion {
  const { clock, visibilityMonitor } = useServices();
  const iconColor = useTheme().colors.textSecondary;
  const deleteTests = useDeleteTests();
  const [pendingTestIds, setPendingTestIds] = useState<readonly string[]>([]);
  const pendingCount = pendingTestIds.length;
  const message = pendingCount === 1 ? 'Test deleted' : `${pendingCount} tests deleted`;

  useEffect(() => {
    if (pendingTestIds.length === 0) return;

    function commitDeletion(): void {
      deleteTests(pendingTestIds);
      setPendingTestIds((testIds) => testIds.filter((id) => !pendingTestIds.includes(id)));
    }

    const cancelTimeout = clock.startTimeout(commitDeletion, UNDO_TIMEOUT_MS);
    const unsubscribe = visibilityMonitor.subscribe((visibility) => {
      if (visibility === 'background') commitDeletion();
    });
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [pendingTestIds, clock, visibilityMonitor, deleteTests]);

  useEffect(() => {
    if (pendingCount === 0) return;
    return showToast(message, {
      duration: Infinity,
      icon: createElement(Trash2, { size: 20, color: iconColor }),
      // The library's own action button has no accessibility role.
      action: createElement(Button, {
        label: 'Undo',
        variant: 'link',
        onPress: () => setPendingTestIds([]),
      }),
      styles: singleLineToastStyles,
    });
  }, [pendingCount, message, iconColor]);

  const requestDeletion = useCallback(
    (testId: string) => setPendingTestIds((testIds) => [...new Set([...testIds, testId])]),
    [],
  );
  return { pendingTestIds, requestDeletion };
}

const singleLineToastStyles = StyleSheet.create({
  toast: { paddingRight: spacing.small, paddingVertical: spacing.small },
  toastContent: { alignItems: 'center' },
  textContainer: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
});

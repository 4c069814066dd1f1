import Trash2 from 'lucide-react-native/icons/trash-2';
import { createElement, useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { spacing, useTheme } from '@/components/ui/theme';
import { useServices, useStores } from '@/hooks/app-context';
import { showToast } from '@/hooks/toasts';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import type { HistoryState } from '@/modules/history/history-store';

const UNDO_TIMEOUT_MS = 8000;

function describePendingDeletions({ pendingDeletionsById }: HistoryState): string {
  const markers = [...pendingDeletionsById.values()];
  const subject = markers.length === 1 ? 'Test' : `${markers.length} tests`;
  const isPhoneOnly = markers.every(({ scope }) => scope === 'thisPhone');
  return `${subject} ${isPhoneOnly ? 'removed from this phone' : 'deleted'}`;
}

/**
 * Returns a function that deletes a test and offers Undo, which expires after a timeout or on
 * leaving the app.
 */
export function useUndoableDeletion(): (testId: string) => void {
  const { clock, visibilityMonitor } = useServices();
  const { historyStore } = useStores();
  const iconColor = useTheme().colors.textSecondary;
  const attemptDeletion = useAttemptWrite('deleteTest');
  const pendingCount = useStore(historyStore, (state) => state.pendingDeletionsById.size);
  const message = useStore(historyStore, describePendingDeletions);

  useEffect(() => {
    if (pendingCount === 0) return;

    function commitDeletion(): void {
      attemptDeletion(historyStore.getState().commitPendingDeletions);
    }

    const cancelTimeout = clock.startTimeout(commitDeletion, UNDO_TIMEOUT_MS);
    const unsubscribe = visibilityMonitor.subscribe((visibility) => {
      if (visibility === 'background') commitDeletion();
    });
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [pendingCount, clock, visibilityMonitor, historyStore, attemptDeletion]);

  useEffect(() => {
    if (pendingCount === 0) return;
    return showToast(message, {
      duration: Infinity,
      icon: createElement(Trash2, { size: 20, color: iconColor }),
      // The library's own action button has no accessibility role.
      action: createElement(Button, {
        label: 'Undo',
        variant: 'link',
        onPress: historyStore.getState().undoPendingDeletions,
      }),
      styles: singleLineToastStyles,
    });
  }, [pendingCount, message, iconColor, historyStore]);

  return useCallback(
    (testId) => {
      const { testsById, requestDeletion } = historyStore.getState();
      if (testsById.has(testId)) attemptDeletion(() => requestDeletion(testId));
    },
    [historyStore, attemptDeletion],
  );
}

const singleLineToastStyles = StyleSheet.create({
  toast: { paddingRight: spacing.small, paddingVertical: spacing.small },
  toastContent: { alignItems: 'center' },
  textContainer: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
});

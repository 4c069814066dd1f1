import { useCallback } from 'react';

import { useServices, useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';

/** Returns a function that runs a deletion. On failure, it shows a toast and returns false. */
export function useDeletionAttempt(): (runDeletion: () => void) => boolean {
  const { logger } = useServices();

  return useCallback(
    (runDeletion) => {
      try {
        runDeletion();
        return true;
      } catch (error) {
        logger.logError('Deleting tests failed', error);
        showErrorToast('Couldn’t delete the test', {
          description: 'This phone’s storage didn’t respond. Try again.',
        });
        return false;
      }
    },
    [logger],
  );
}

/** Returns a function that deletes tests at once, and returns whether it succeeded. */
export function useDeleteTests(): (testIds: readonly string[]) => boolean {
  const { historyStore } = useStores();
  const attemptDeletion = useDeletionAttempt();
  return (testIds) => attemptDeletion(() => testIds.forEach(historyStore.getState().deleteTest));
}

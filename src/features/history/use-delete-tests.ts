import { useCallback } from 'react';

import { useServices, useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';

/** Returns a function that deletes tests. On failure, it shows a toast and returns false. */
export function useDeleteTests(): (testIds: readonly string[]) => boolean {
  const { logger } = useServices();
  const { historyStore } = useStores();

  return useCallback(
    (testIds) => {
      try {
        testIds.forEach(historyStore.getState().deleteTest);
        return true;
      } catch (error) {
        logger.logError(`Deleting tests failed: testIds=${testIds.join(',')}`, error);
        showErrorToast('Couldn’t delete the test', {
          description: 'Free up some storage on this phone, then try again.',
        });
        return false;
      }
    },
    [historyStore, logger],
  );
}

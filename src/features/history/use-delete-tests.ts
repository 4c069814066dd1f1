import { useCallback } from 'react';

import { useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';

/** Returns a function that deletes tests and their routes. On failure it says so and returns false. */
export function useDeleteTests(): (testIds: readonly string[]) => boolean {
  const { historyStore } = useStores();

  return useCallback(
    (testIds) => {
      try {
        testIds.forEach(historyStore.getState().deleteTest);
        return true;
      } catch {
        showErrorToast('Couldn’t delete the test', {
          description: 'Free up some storage on this phone, then try again.',
        });
        return false;
      }
    },
    [historyStore],
  );
}

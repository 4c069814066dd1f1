import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { toast } from 'sonner-native';

import { useServices, useStores } from '@/hooks/app-context';
import { isShareInProgress } from '@/hooks/use-share-file';

/** Returns a function that deletes tests and their routes. On failure it says so and returns false. */
export function useDeleteTests(): (testIds: readonly string[]) => boolean {
  const { fileSharer } = useServices();
  const { historyStore } = useStores();
  const queryClient = useQueryClient();

  return useCallback(
    (testIds) => {
      try {
        // The last shared file may hold these routes, unless it was created while Undo was offered.
        if (!isShareInProgress(queryClient)) fileSharer.deleteSharedCopy();
        testIds.forEach(historyStore.getState().deleteTest);
        return true;
      } catch {
        toast.error('Couldn’t delete the test', {
          description: 'Free up some storage on this phone, then try again.',
        });
        return false;
      }
    },
    [fileSharer, historyStore, queryClient],
  );
}

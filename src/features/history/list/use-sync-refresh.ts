import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import { showToast } from '@/hooks/toasts';
import { describeSync } from '@/modules/sync/describe-sync';

type SyncRefresh = {
  isRefreshing: boolean;
  /** Undefined while signed out, which turns pull-to-refresh off. */
  onRefresh: (() => void) | undefined;
};

/** Pull-to-refresh for a list of tests. A sync that does not complete shows the reason. */
export function useSyncRefresh(): SyncRefresh {
  const { accountStore, syncStore } = useStores();
  const isSignedIn = useStore(accountStore, (state) => state.account !== null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => syncStore.getState().requestSync(),
    onSuccess: () => {
      const progress = syncStore.getState();
      const { title, explanation } = describeSync(progress);
      if (explanation !== null) showToast(title, { description: explanation });
    },
  });
  return { isRefreshing: isPending, onRefresh: isSignedIn ? () => mutate() : undefined };
}

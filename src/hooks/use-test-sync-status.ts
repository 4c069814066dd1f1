import { useStore } from 'zustand';

import type { Test } from '@/modules/model/test-record';
import { getTestSyncStatus, type TestSyncStatus } from '@/modules/sync/test-sync-status';

import { useStores } from './app-context';

/** Unlike `test.syncState`, this considers whether the test's account syncs on this phone now. */
export function useTestSyncStatus(test: Test): TestSyncStatus {
  const { accountStore, syncStore } = useStores();
  const isAccountDeleted = useStore(syncStore, (state) => state.status === 'accountDeleted');
  return useStore(accountStore, ({ isRestoring, account }) => {
    if (isRestoring) return test.syncState;
    return getTestSyncStatus(test, account === null || isAccountDeleted ? null : account.userId);
  });
}

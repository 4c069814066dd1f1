import type { AccountStore } from '@/modules/account/account-store';
import { adoptLocalTests } from '@/modules/account/test-ownership';
import type { NetworkMonitor, VisibilityMonitor } from '@/modules/device/device-state';
import type { HistoryState, HistoryStore } from '@/modules/history/history-store';
import type { ActiveRunStore } from '@/modules/measurement/active-run-store';

import { listUnsyncedRecords } from './sync-collection';
import type { SyncScheduler } from './sync-scheduler';

export type TriggerSources = {
  accountStore: AccountStore;
  activeRunStore: ActiveRunStore;
  historyStore: HistoryStore;
  networkMonitor: NetworkMonitor;
  visibilityMonitor: VisibilityMonitor;
};

/** A pass only ever marks tests `synced` or `error`, so its own writes do not count. */
function hasNewEdit(history: HistoryState, previousHistory: HistoryState, userId: string): boolean {
  return listUnsyncedRecords(history.testsById, userId).some(
    (test) => test.syncState === 'pending' && test !== previousHistory.testsById.get(test.id),
  );
}

export function subscribeToSyncTriggers(
  { accountStore, activeRunStore, historyStore, networkMonitor, visibilityMonitor }: TriggerSources,
  { requestSync, restartSync }: SyncScheduler,
): void {
  accountStore.subscribe(({ account }, previousState) => {
    if (account?.userId !== previousState.account?.userId) restartSync();
  });

  activeRunStore.subscribe(({ isMeasuring }, previousState) => {
    if (isMeasuring !== previousState.isMeasuring) restartSync();
  });

  networkMonitor.subscribe(({ type }, previousNetwork) => {
    if (type !== previousNetwork.type) restartSync();
  });

  visibilityMonitor.subscribe((visibility) => {
    if (visibility === 'foreground') void requestSync();
  });

  historyStore.subscribe((history, previousHistory) => {
    const { account } = accountStore.getState();
    if (account === null) return;
    if (history.status !== previousHistory.status) return restartSync();
    if (hasNewEdit(history, previousHistory, account.userId)) void requestSync();

    try {
      // Adopting at once keeps a test from going to whichever account signs in next.
      adoptLocalTests(historyStore, account.userId);
    } catch {
      // The save that notified this listener has succeeded. A pass retries and reports the error.
      void requestSync();
    }
  });
}

import type { AccountStore } from '@/modules/account/account-store';
import { assignOwner } from '@/modules/account/record-ownership';
import type { NetworkMonitor, VisibilityMonitor } from '@/modules/device/device-state';
import type { ActiveRunStore } from '@/modules/measurement/active-run-store';

import { listUnsyncedRecords, type SyncCollection, type SyncRecord } from './sync-collection';
import type { SyncScheduler } from './sync-scheduler';

export type TriggerSources = {
  accountStore: AccountStore;
  activeRunStore: ActiveRunStore;
  collections: readonly SyncCollection[];
  networkMonitor: NetworkMonitor;
  visibilityMonitor: VisibilityMonitor;
};

/** A pass only ever marks records `synced` or `error`, so its own writes do not count. */
function hasNewEdit(
  recordsById: ReadonlyMap<string, SyncRecord>,
  previousRecordsById: ReadonlyMap<string, SyncRecord>,
  userId: string,
): boolean {
  return listUnsyncedRecords(recordsById, userId).some(
    (record) => record.syncState === 'pending' && record !== previousRecordsById.get(record.id),
  );
}

function subscribeToCollection(
  collection: SyncCollection,
  { accountStore }: TriggerSources,
  { requestSync, restartSync }: SyncScheduler,
): void {
  let state = { status: collection.getStatus(), recordsById: collection.getRecordsById() };

  collection.subscribe(() => {
    const previousState = state;
    state = { status: collection.getStatus(), recordsById: collection.getRecordsById() };
    const { account } = accountStore.getState();
    if (account === null) return;
    if (state.status !== previousState.status) return restartSync();
    if (hasNewEdit(state.recordsById, previousState.recordsById, account.userId)) {
      void requestSync();
    }

    try {
      // Assigning at once keeps a record from going to whichever account signs in next.
      assignOwner([collection], account.userId);
    } catch {
      // The save that notified this listener has succeeded. A pass retries and reports the error.
      void requestSync();
    }
  });
}

export function subscribeToSyncTriggers(sources: TriggerSources, scheduler: SyncScheduler): void {
  const { accountStore, activeRunStore, collections, networkMonitor, visibilityMonitor } = sources;
  const { requestSync, restartSync } = scheduler;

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

  for (const collection of collections) subscribeToCollection(collection, sources, scheduler);
}

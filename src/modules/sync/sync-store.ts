import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackendError } from '@/lib/utils/backend-error';
import { StorageError } from '@/lib/utils/storage-error';
import { assignOwner } from '@/modules/account/record-ownership';

import { isConnectionError, type PassDependencies } from './pass-context';
import { ensureCollectionCheckpoint, loadCheckpoint, type SyncCheckpoint } from './sync-checkpoint';
import { type PassResult, runSyncPass } from './sync-pass';
import { createSyncScheduler } from './sync-scheduler';
import { subscribeToSyncTriggers, type TriggerSources } from './sync-triggers';
import { TEST_COLLECTION_NAME } from './test-collection';
import type { TransferProgress } from './transfer-progress';

const ERROR_STATUSES = [
  'unreachable',
  'serverError',
  'storageError',
  'loadError',
  'internalError',
] as const;

export type SyncStatus =
  | PassResult
  /** Signed out, or signed in while History loads. */
  | 'idle'
  | 'syncing'
  | 'offline'
  | 'waitingForTest'
  | (typeof ERROR_STATUSES)[number];

/** Describes the signed-in account. */
export type SyncProgress = {
  status: SyncStatus;
  lastSyncedAt: number | null;
  /** The tests that failed in the last pass, when `status` is `incomplete`. */
  queuedTestCount: number;
  /** Cloud tests that are invalid or need a newer version of the app. */
  unreadableTestCount: number;
  /** Null unless `status` is `syncing` and the pass has found tests to reconcile. */
  testProgress: TransferProgress | null;
};
export type SyncStore = StoreApi<SyncProgress & { requestSync: () => Promise<void> }>;

type SyncDependencies = PassDependencies & TriggerSources;

const INITIAL_PROGRESS: SyncProgress = {
  status: 'idle',
  lastSyncedAt: null,
  queuedTestCount: 0,
  unreadableTestCount: 0,
  testProgress: null,
};

export function isSyncFailure(status: SyncStatus): boolean {
  return ['incomplete', ...ERROR_STATUSES].includes(status);
}

function classifyPassError(error: unknown): SyncStatus {
  if (isConnectionError(error)) return 'unreachable';
  if (error instanceof BackendError) return 'serverError';
  return error instanceof StorageError ? 'storageError' : 'internalError';
}

function createProgress(status: SyncStatus, checkpoint: SyncCheckpoint): SyncProgress {
  const { queuedIds, unreadableIds } = ensureCollectionCheckpoint(checkpoint, TEST_COLLECTION_NAME);
  return {
    status,
    lastSyncedAt: checkpoint.lastSyncedAt,
    queuedTestCount: queuedIds.size,
    unreadableTestCount: unreadableIds.size,
    testProgress: null,
  };
}

/** Syncs by itself from the moment that the collections have loaded and an account is signed in. */
export function createSyncStore(dependencies: SyncDependencies): SyncStore {
  const { accountStore, activeRunStore, clock, collections, networkMonitor } = dependencies;
  const checkpointsByUserId = new Map<string, SyncCheckpoint>();

  /** Returns the status that explains why no pass can run now, or null. */
  function getBlockingStatus(): SyncStatus | null {
    const loadStatuses = collections.map((collection) => collection.getStatus());
    if (loadStatuses.includes('loading')) return 'idle';
    if (loadStatuses.includes('error')) return 'loadError';
    if (networkMonitor.getState().type === 'none') return 'offline';
    return activeRunStore.getState().isMeasuring ? 'waitingForTest' : null;
  }

  async function syncAccount(userId: string, signal: AbortSignal): Promise<void> {
    function reportProgress(progress: Partial<SyncProgress>): void {
      if (!signal.aborted) store.setState(progress);
    }

    try {
      assignOwner(collections, userId);
      const checkpoint =
        checkpointsByUserId.get(userId) ?? (await loadCheckpoint(dependencies, userId));
      checkpointsByUserId.set(userId, checkpoint);

      const blockingStatus = getBlockingStatus();
      reportProgress(createProgress(blockingStatus ?? 'syncing', checkpoint));
      if (blockingStatus !== null) return;

      const context = { ...dependencies, userId, signal };
      const result = await runSyncPass(context, checkpoint, (collectionName, testProgress) => {
        if (collectionName === TEST_COLLECTION_NAME) reportProgress({ testProgress });
      });
      reportProgress(createProgress(result, checkpoint));
    } catch (error) {
      if (!signal.aborted) dependencies.logger.logError('The sync pass failed', error);
      reportProgress({ status: classifyPassError(error), testProgress: null });
    }
  }

  const scheduler = createSyncScheduler(clock, async (signal) => {
    const { account } = accountStore.getState();
    if (account === null) store.setState(INITIAL_PROGRESS);
    else await syncAccount(account.userId, signal);
    return { shouldRetry: isSyncFailure(store.getState().status) };
  });

  const store: SyncStore = createStore(() => ({
    ...INITIAL_PROGRESS,
    requestSync: scheduler.requestSync,
  }));

  // An account's checkpoint file can be deleted while it is signed out.
  accountStore.subscribe(({ account }, previousState) => {
    if (account?.userId !== previousState.account?.userId) checkpointsByUserId.clear();
  });
  subscribeToSyncTriggers(dependencies, scheduler);
  return store;
}

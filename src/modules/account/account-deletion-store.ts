import { createStore, type StoreApi } from 'zustand/vanilla';

import { listMissingRecords } from '@/modules/sync/missing-records';
import type { PassDependencies } from '@/modules/sync/pass-context';
import type { SyncStore } from '@/modules/sync/sync-store';
import { TEST_COLLECTION_NAME } from '@/modules/sync/test-collection';

import type { AccountDeletion } from './account-forms';
import {
  type AccountFailure,
  classifyAccountError,
  type RequestDependencies,
  sendAccountRequest,
} from './account-request';
import type { AccountState, AccountStore } from './account-store';
import type { Session } from './session-file';

/** Covers a cold start of the function and the deletion of a long history. */
const DELETION_TIMEOUT_MS = 60_000;

/** `isLossConfirmed` allows the deletion of records that are to be kept but are not downloaded. */
type DeletionRequest = AccountDeletion & { isLossConfirmed?: boolean };

type DeletionOutcome =
  | { kind: 'deleted' }
  | { kind: 'cancelled' }
  /** Nothing was deleted. `missingTestCount` is 0 when only other collections miss records. */
  | { kind: 'downloadIncomplete'; missingTestCount: number }
  | { kind: 'failed'; failure: AccountFailure };

type AccountDeletionState = {
  phase: 'idle' | 'authorizing' | 'downloading' | 'deleting';
  /** Never rejects. Aborting `signal` cancels the deletion until `phase` is `deleting`. */
  deleteAccount: (request: DeletionRequest, signal?: AbortSignal) => Promise<DeletionOutcome>;
};
export type AccountDeletionStore = StoreApi<AccountDeletionState>;

type DeletionDependencies = PassDependencies &
  RequestDependencies & { accountStore: AccountStore; syncStore: SyncStore };

function isSessionExpired({ isRestoring, account, session }: AccountState): boolean {
  return !isRestoring && account === null && session?.status === 'active';
}

/** Deletes the account on request, and follows a deletion that started elsewhere or earlier. */
export function createAccountDeletionStore(
  dependencies: DeletionDependencies,
): AccountDeletionStore {
  const { accountService, accountStore, logger, syncStore } = dependencies;
  const { closeDeletedAccount, setPendingDeletion } = accountStore.getState();
  const { requestSync } = syncStore.getState();
  const store = createStore<AccountDeletionState>(() => ({ phase: 'idle', deleteAccount }));

  async function authorizeDeletion({ userId, email }: Session, password: string): Promise<void> {
    // A deletion that has started may have left no login to check the password against.
    if (await accountService.isAccountDeleted(userId)) return;
    await accountService.reauthenticate({ email, password });
  }

  async function deleteCloudData(session: Session): Promise<DeletionOutcome> {
    setPendingDeletion(session.pendingDeletion);
    const failure = await sendAccountRequest(
      dependencies,
      () => accountService.deleteAccountData(),
      {
        timeoutMs: DELETION_TIMEOUT_MS,
      },
    );
    if (failure !== null) return { kind: 'failed', failure };
    await closeDeletedAccount(session);
    return { kind: 'deleted' };
  }

  async function runDeletion(
    session: Session,
    { password, shouldKeepTests, isLossConfirmed }: DeletionRequest,
    signal: AbortSignal,
  ): Promise<DeletionOutcome> {
    store.setState({ phase: 'authorizing' });
    const failure = await sendAccountRequest(dependencies, () =>
      authorizeDeletion(session, password),
    );
    if (failure !== null) return { kind: 'failed', failure };

    if (shouldKeepTests && !isLossConfirmed) {
      store.setState({ phase: 'downloading' });
      await requestSync();
      const keys = await listMissingRecords({ ...dependencies, userId: session.userId, signal });
      const missingTestCount = keys.filter(
        (key) => key.collectionName === TEST_COLLECTION_NAME,
      ).length;
      if (keys.length > 0) return { kind: 'downloadIncomplete', missingTestCount };
    }

    if (signal.aborted) return { kind: 'cancelled' };
    store.setState({ phase: 'deleting' });
    return deleteCloudData({ ...session, pendingDeletion: { shouldKeepTests } });
  }

  async function deleteAccount(
    request: DeletionRequest,
    signal = new AbortController().signal,
  ): Promise<DeletionOutcome> {
    const { account, session } = accountStore.getState();
    if (account === null || session === null)
      return { kind: 'failed', failure: 'permissionDenied' };
    try {
      return await runDeletion(session, request, signal);
    } catch (error) {
      if (signal.aborted) return { kind: 'cancelled' };
      logger.logError(`Deleting the account of userId=${session.userId} failed`, error);
      return { kind: 'failed', failure: classifyAccountError(error) };
    } finally {
      store.setState({ phase: 'idle' });
      // After a failure, this pass finds out whether the deletion started or finished.
      void requestSync();
    }
  }

  /** A failed check is repeated by the next pass, launch or sign-in. */
  function closeAccountIfDeleted(): void {
    const { session } = accountStore.getState();
    if (session === null || store.getState().phase !== 'idle') return;
    void sendAccountRequest(dependencies, async () => {
      if (await accountService.isDeletionFinished(session.userId))
        await closeDeletedAccount(session);
    });
  }

  syncStore.subscribe(({ status }, previousState) => {
    if (status === 'accountDeleted' && previousState.status !== status) closeAccountIfDeleted();
  });
  // Firebase Auth ends the sign-in of a deleted account without giving the reason.
  accountStore.subscribe((state, previousState) => {
    if (isSessionExpired(state) && !isSessionExpired(previousState)) closeAccountIfDeleted();
  });
  return store;
}

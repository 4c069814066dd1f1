import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Logger } from '@/modules/device/logger';
import type { FileStore } from '@/modules/storage/file-store';
import { deleteSyncCheckpoint } from '@/modules/sync/sync-checkpoint';
import { type SyncCollection, waitUntilLoaded } from '@/modules/sync/sync-collection';

import {
  type AccountFailure,
  type RequestDependencies,
  sendAccountRequest,
} from './account-request';
import type { Account, AccountService, Credentials } from './account-service';
import { clearOwner, removeAccountRecords } from './record-ownership';
import { readSession, type Session, writeSession } from './session-file';

/** Resolves to null on success, and never rejects. Aborting `signal` cancels a sign-in. */
export type AccountAction<Input> = (
  input: Input,
  signal?: AbortSignal,
) => Promise<AccountFailure | null>;

export type AccountState = {
  /** True until the previous launch's sign-in is known. */
  isRestoring: boolean;
  account: Account | null;
  /** Null until the first sign-in. An `active` session without an `account` has expired. */
  session: Session | null;
  signIn: AccountAction<Credentials>;
  createAccount: AccountAction<Credentials>;
  sendPasswordReset: AccountAction<{ email: string }>;
  /** Also ends an expired session. */
  signOut: () => Promise<void>;
  setPendingDeletion: (pendingDeletion: Session['pendingDeletion']) => void;
  /**
   * Signs out of the deleted account of `session`, and makes its records local or removes them, as
   * `session.pendingDeletion` says. Rejects when storage fails.
   */
  closeDeletedAccount: (session: Session) => Promise<void>;
};
export type AccountStore = StoreApi<AccountState>;

type AccountDependencies = RequestDependencies & {
  accountService: AccountService;
  collections: readonly SyncCollection[];
  fileStore: FileStore;
  logger: Logger;
};

/** The account that uses this phone, also while its sign-in is being restored or has expired. */
export function getActiveUserId({ session }: Pick<AccountState, 'session'>): string | null {
  return session?.status === 'active' ? session.userId : null;
}

export function createAccountStore(dependencies: AccountDependencies): AccountStore {
  const { accountService, collections } = dependencies;

  const store: AccountStore = createStore<AccountState>(() => ({
    isRestoring: true,
    account: null,
    session: null,
    signIn: (credentials, signal) => submitCredentials('signIn', credentials, signal),
    createAccount,
    sendPasswordReset: ({ email }) =>
      sendAccountRequest(dependencies, () => accountService.sendPasswordReset(email)),
    signOut: async () => {
      await accountService.signOut();
      updateSession({ status: 'signedOut', email: '' });
    },
    setPendingDeletion: (pendingDeletion) => updateSession({ pendingDeletion }),
    closeDeletedAccount,
  }));

  function saveSession(session: Session): void {
    writeSession(dependencies, session);
    store.setState({ session });
  }

  function updateSession(changes: Partial<Session>): void {
    const { session } = store.getState();
    if (session !== null) saveSession({ ...session, ...changes });
  }

  async function closeDeletedAccount(session: Session): Promise<void> {
    const { userId, pendingDeletion } = session;
    await Promise.all(collections.map(waitUntilLoaded));
    // Signing out comes first, or sync would assign the local records to the account again.
    if (store.getState().account?.userId === userId) await accountService.signOut();
    const isCurrentSession = store.getState().session?.userId === userId;
    // The session file is written last, so that the next launch repeats a step that failed.
    if (isCurrentSession) store.setState({ session: { ...session, status: 'deleted', email: '' } });
    if (pendingDeletion?.shouldKeepTests === false) removeAccountRecords(collections, userId);
    clearOwner(collections, userId);
    deleteSyncCheckpoint(dependencies.fileStore, userId);
    if (isCurrentSession) updateSession({ pendingDeletion: null });
  }

  function submitCredentials(
    method: 'signIn' | 'createAccount',
    credentials: Credentials,
    signal?: AbortSignal,
  ): Promise<AccountFailure | null> {
    async function sendCredentials(requestSignal: AbortSignal): Promise<void> {
      // The new session replaces the only reference to the previous account.
      const { session } = store.getState();
      if (session !== null && (await accountService.isDeletionFinished(session.userId))) {
        await closeDeletedAccount(session);
      }
      await accountService[method](credentials, requestSignal);
    }
    return sendAccountRequest(dependencies, sendCredentials, { signal });
  }

  async function createAccount(
    credentials: Credentials,
    signal?: AbortSignal,
  ): Promise<AccountFailure | null> {
    const failure = await submitCredentials('createAccount', credentials, signal);
    if (failure !== 'emailInUse' || signal?.aborted) return failure;

    // An earlier attempt whose response was lost may have created this account.
    const signInFailure = await submitCredentials('signIn', credentials, signal);
    return signInFailure === 'invalidCredentials' ? failure : signInFailure;
  }

  function setAccount(account: Account | null): void {
    const { isRestoring, session } = store.getState();
    if (account !== null && account.userId !== getActiveUserId({ session })) {
      // A full listing restores the records that were removed from this phone while signed out.
      if (!isRestoring) deleteSyncCheckpoint(dependencies.fileStore, account.userId);
      const pendingDeletion = session?.userId === account.userId ? session.pendingDeletion : null;
      saveSession({ ...account, status: 'active', pendingDeletion });
    }
    store.setState({ isRestoring: false, account });
  }

  void readSession(dependencies).then((session) => {
    store.setState({ session });
    accountService.subscribe(setAccount);
  });
  return store;
}

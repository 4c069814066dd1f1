import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackendError, type BackendErrorReason } from '@/lib/utils/backend-error';
import type { Clock } from '@/lib/utils/clock';
import { applyTimeout, TimeoutError } from '@/lib/utils/timeouts';
import type { NetworkMonitor } from '@/modules/device/device-state';
import type { Logger } from '@/modules/device/logger';
import type { HistoryStore } from '@/modules/history/history-store';

import type { AccountDeletion } from './account-forms';
import type { Account, AccountService, Credentials } from './account-service';
import { deleteAccountTests, releaseAccountTests } from './test-ownership';

const REQUEST_TIMEOUT_MS = 10_000;
/** Covers a cold start of the function and the deletion of a long history. */
const DELETION_TIMEOUT_MS = 60_000;

/** `storageError` means that the account is deleted but this phone's tests are unchanged. */
export type AccountFailure = BackendErrorReason | 'offline' | 'timeout' | 'storageError';

/** Resolves to null on success. Never rejects. */
type AccountAction<Input> = (input: Input) => Promise<AccountFailure | null>;

export type AccountState = {
  /** True until the previous launch's sign-in is known. */
  isRestoring: boolean;
  account: Account | null;
  signIn: AccountAction<Credentials>;
  createAccount: AccountAction<Credentials>;
  sendPasswordReset: AccountAction<{ email: string }>;
  deleteAccount: AccountAction<AccountDeletion>;
  signOut: () => Promise<void>;
};
export type AccountStore = StoreApi<AccountState>;

type AccountDependencies = {
  accountService: AccountService;
  clock: Clock;
  logger: Logger;
  networkMonitor: NetworkMonitor;
  historyStore: HistoryStore;
};

export function createAccountStore(dependencies: AccountDependencies): AccountStore {
  const { accountService, clock, logger, networkMonitor, historyStore } = dependencies;

  async function sendRequest(
    request: (signal: AbortSignal) => Promise<void>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<AccountFailure | null> {
    if (networkMonitor.getState().type === 'none') return 'offline';

    const controller = new AbortController();
    try {
      await applyTimeout(clock, request(controller.signal), timeoutMs);
      return null;
    } catch (error) {
      controller.abort();
      if (error instanceof TimeoutError) return 'timeout';
      return error instanceof BackendError ? error.reason : 'unknown';
    }
  }

  async function authorizeDeletion({ userId, email }: Account, password: string): Promise<void> {
    // After a deletion whose response was lost, no login is left to check the password against.
    if (await accountService.isAccountDeleted(userId)) return;
    await accountService.reauthenticate({ email, password });
  }

  async function deleteAccount(deletion: AccountDeletion): Promise<AccountFailure | null> {
    const { account } = store.getState();
    if (account === null) return 'permissionDenied';

    const failure =
      (await sendRequest(() => authorizeDeletion(account, deletion.password))) ??
      (await sendRequest(() => accountService.deleteAccountData(), DELETION_TIMEOUT_MS));
    if (failure !== null) return failure;

    try {
      // Signing out comes first, or sync would adopt the released tests again.
      await accountService.signOut();
      if (deletion.shouldKeepTests) releaseAccountTests(historyStore, account.userId);
      else deleteAccountTests(historyStore, account.userId, clock.getWallTimeMs());
      return null;
    } catch (error) {
      logger.logError(`Releasing the tests of userId=${account.userId} failed`, error);
      return 'storageError';
    }
  }

  const store: AccountStore = createStore<AccountState>(() => ({
    isRestoring: true,
    account: null,
    signIn: (credentials) => sendRequest((signal) => accountService.signIn(credentials, signal)),
    createAccount: (credentials) =>
      sendRequest((signal) => accountService.createAccount(credentials, signal)),
    sendPasswordReset: ({ email }) => sendRequest(() => accountService.sendPasswordReset(email)),
    deleteAccount,
    signOut: () => accountService.signOut(),
  }));

  accountService.subscribe((account) => store.setState({ isRestoring: false, account }));
  return store;
}

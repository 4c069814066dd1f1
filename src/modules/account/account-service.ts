import type { Unsubscribe } from '@/lib/utils/subscription';

export type Account = { userId: string; email: string };
export type Credentials = { email: string; password: string };

/** Requests have no timeout, and reject with a BackendError. */
export type AccountService = {
  /** Reports the account restored from the previous launch, or null, and then every change. */
  subscribe: (listener: (account: Account | null) => void) => Unsubscribe;
  /** A response that arrives after `signal` aborts does not sign in. */
  signIn: (credentials: Credentials, signal: AbortSignal) => Promise<void>;
  /** Also signs in, with the same handling of `signal` as `signIn`. */
  createAccount: (credentials: Credentials, signal: AbortSignal) => Promise<void>;
  /** Resolves for an unknown `email` too, so it does not reveal who has an account. */
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  reauthenticate: (credentials: Credentials) => Promise<void>;
  /** Deletes the signed-in account's cloud data and login. Starting requires a recent password. */
  deleteAccountData: () => Promise<void>;
  /** True from the moment that a deletion starts, on any phone. */
  isAccountDeleted: (userId: string) => Promise<boolean>;
  /** True once the account's data and login are both gone. Needs no sign-in. */
  isDeletionFinished: (userId: string) => Promise<boolean>;
};

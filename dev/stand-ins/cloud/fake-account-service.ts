import { BackendError } from '@/lib/utils/backend-error';
import type { Account, AccountService, Credentials } from '@/modules/account/account-service';

import { type FakeSession, getOwnData } from './fake-cloud';

const FIREBASE_MIN_PASSWORD_LENGTH = 6;

export function createFakeAccountService(session: FakeSession): AccountService {
  const { cloud, currentAccount } = session;

  function verifyCredentials({ email, password }: Credentials): Account {
    const login = cloud.loginsByEmail.get(email);
    if (login?.password !== password) throw new BackendError('invalidCredentials');
    return { userId: login.userId, email };
  }

  async function signIn(credentials: Credentials, signal: AbortSignal): Promise<void> {
    const account = verifyCredentials(credentials);
    if (signal.aborted) throw new BackendError('unknown');
    currentAccount.setState(account, true);
  }

  return {
    subscribe: (listener) => {
      void Promise.resolve().then(() => listener(currentAccount.getState()));
      return currentAccount.subscribe((account) => listener(account));
    },

    signIn,

    createAccount: async ({ email, password }, signal) => {
      if (password.length < FIREBASE_MIN_PASSWORD_LENGTH) throw new BackendError('weakPassword');
      if (cloud.loginsByEmail.has(email)) throw new BackendError('emailInUse');
      const userId = `user-${cloud.dataByUserId.size + 1}`;
      cloud.loginsByEmail.set(email, { userId, password });
      cloud.dataByUserId.set(userId, { isDeleted: false, collectionsByName: new Map() });
      await signIn({ email, password }, signal);
    },

    sendPasswordReset: async (email) => {
      if (cloud.loginsByEmail.has(email)) cloud.passwordResetEmails.push(email);
    },

    signOut: async () => currentAccount.setState(null, true),

    reauthenticate: async (credentials) => {
      verifyCredentials(credentials);
    },

    deleteAccountData: async () => {
      const account = currentAccount.getState();
      if (account === null) throw new BackendError('permissionDenied');
      const userData = getOwnData(session, account.userId);
      userData.isDeleted = true;
      for (const { documentsById, chunksById } of userData.collectionsByName.values()) {
        documentsById.clear();
        chunksById.clear();
      }
      cloud.loginsByEmail.delete(account.email);
    },

    isAccountDeleted: async (userId) => getOwnData(session, userId).isDeleted,

    isDeletionFinished: async (userId) =>
      cloud.dataByUserId.get(userId)?.isDeleted === true &&
      ![...cloud.loginsByEmail.values()].some((login) => login.userId === userId),
  };
}

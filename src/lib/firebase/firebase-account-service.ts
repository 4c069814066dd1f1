import type { FirebaseError } from 'firebase/app';
import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { BackendError } from '@/lib/utils/backend-error';
import type { AccountService } from '@/modules/account/account-service';

import type { FirebaseClients } from './firebase-clients';
import { throwBackendError } from './firebase-errors';

export function createFirebaseAccountService(clients: FirebaseClients): AccountService {
  const { auth, firestore, functions } = clients;
  let latestAttempt: { email: string; signal: AbortSignal } | null = null;

  // Firebase cannot cancel a sign-in. Without this check, a response that arrives after the app has
  // reported a timeout would sign in and upload the phone's routes.
  beforeAuthStateChanged(auth, (user) => {
    if (user === null) return;
    if (latestAttempt?.email !== user.email || latestAttempt.signal.aborted) {
      throw new Error(`The sign-in of uid=${user.uid} completed after it was aborted`);
    }
  });

  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user?.email ? { userId: user.uid, email: user.email } : null),
      ),

    signIn: async ({ email, password }, signal) => {
      latestAttempt = { email, signal };
      await signInWithEmailAndPassword(auth, email, password).catch(throwBackendError);
    },

    createAccount: async ({ email, password }, signal) => {
      latestAttempt = { email, signal };
      await createUserWithEmailAndPassword(auth, email, password).catch(throwBackendError);
    },

    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: FirebaseError) => {
        if (error.code !== 'auth/user-not-found') throwBackendError(error);
      }),

    signOut: () => signOut(auth).catch(throwBackendError),

    reauthenticate: async ({ email, password }) => {
      if (auth.currentUser === null) throw new BackendError('permissionDenied');
      const credential = EmailAuthProvider.credential(email, password);
      await reauthenticateWithCredential(auth.currentUser, credential).catch(throwBackendError);
    },

    deleteAccountData: async () => {
      await httpsCallable(functions, 'deleteAccountData')().catch(throwBackendError);
    },

    isAccountDeleted: async (userId) => {
      const snapshot = await getDoc(doc(firestore, 'users', userId)).catch(throwBackendError);
      return snapshot.get('deletedAt') !== undefined;
    },

    isDeletionFinished: async (userId) => {
      const callFunction = httpsCallable<string, boolean>(functions, 'isDeletionFinished');
      const { data } = await callFunction(userId).catch(throwBackendError);
      return data;
    },
  };
}

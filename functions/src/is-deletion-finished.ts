import { type App, initializeApp } from 'firebase-admin/app';
import { HttpsError, onCall } from 'firebase-functions/https';

/** Excludes "/", with which a caller could address another document. */
const USER_ID_PATTERN = /^[A-Za-z0-9-]{1,128}$/;

let adminApp: App | undefined;

/**
 * Returns whether the account's data and login are both gone. It needs no sign-in, because the
 * account's phones have none left, and the Auth SDK reports a deleted login as an expired token.
 */
export const isDeletionFinished = onCall<unknown>(
  { maxInstances: 1, concurrency: 4, timeoutSeconds: 10 },
  async ({ data: userId }): Promise<boolean> => {
    if (typeof userId !== 'string' || !USER_ID_PATTERN.test(userId)) {
      throw new HttpsError('invalid-argument', `data must match ${USER_ID_PATTERN}`);
    }

    // Every function loads this file, and the latency probe's cold start must not include this.
    const { getFirestore } = await import('firebase-admin/firestore');
    adminApp ??= initializeApp();
    const snapshot = await getFirestore(adminApp).collection('users').doc(userId).get();
    return snapshot.get('deletedAt') !== undefined && !snapshot.get('isDeletionPending');
  },
);

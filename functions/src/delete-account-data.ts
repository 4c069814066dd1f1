import { type App, initializeApp } from 'firebase-admin/app';
import { HttpsError, onCall } from 'firebase-functions/https';

/** How recently the caller must have entered the password. */
const MAX_AUTHENTICATION_AGE_S = 300;

let adminApp: App | undefined;

/**
 * Deletes the caller's collections and login. Each step is idempotent and the login is deleted last, so
 * a caller can always repeat an interrupted deletion.
 */
export const deleteAccountData = onCall(
  { maxInstances: 5, timeoutSeconds: 540 },
  async ({ auth }): Promise<void> => {
    if (auth === undefined) throw new HttpsError('unauthenticated', 'The request has no ID token');

    // Every function loads this file, and the latency probe's cold start must not include these.
    const { getAuth } = await import('firebase-admin/auth');
    const { FieldValue, getFirestore } = await import('firebase-admin/firestore');
    adminApp ??= initializeApp();
    const firestore = getFirestore(adminApp);
    const userReference = firestore.collection('users').doc(auth.uid);

    if ((await userReference.get()).get('deletedAt') === undefined) {
      if (Date.now() / 1000 - auth.token.auth_time > MAX_AUTHENTICATION_AGE_S) {
        throw new HttpsError(
          'unauthenticated',
          `auth_time=${auth.token.auth_time} is more than ${MAX_AUTHENTICATION_AGE_S} s ago`,
        );
      }
      // Other phones' ID tokens stay valid for up to an hour. The rules refuse their writes from here.
      await userReference.set({ deletedAt: FieldValue.serverTimestamp(), isDeletionPending: true });
    }

    for (const collection of await userReference.listCollections()) {
      await firestore.recursiveDelete(collection);
    }
    await getAuth(adminApp)
      .deleteUser(auth.uid)
      .catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
      });
    await userReference.update({ isDeletionPending: FieldValue.delete() });
  },
);

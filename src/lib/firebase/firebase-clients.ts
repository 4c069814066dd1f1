import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import type { FirebaseSettings } from './firebase-settings';

export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

/** `persistence` stores the sign-in. Clients with different `appName`s are independent. */
export function createFirebaseClients(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore logs the body of every failed request, which would put routes in the system log.
  setLogLevel('silent');
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

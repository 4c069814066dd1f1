import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/lib/firebase/firebase-clients';
import { EMULATOR_PORTS } from '@dev/endpoints';

import { EMULATOR_SETTINGS } from './emulator-settings';

/** The app's own Firebase clients, connected to the emulators on `host`. */
export function createEmulatorClients(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = createFirebaseClients(EMULATOR_SETTINGS, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
  return clients;
}

import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import type { Credentials } from '@/modules/account/account-service';
import { LOOPBACK_HOST } from '@dev/endpoints';

import { createEmulatorClients } from './emulator-clients';

/** Exists only in the Auth emulator. */
export const TEST_LOGIN: Credentials = { email: 'tester@example.com', password: 'wayping-dev' };

export async function seedTestLogin(): Promise<void> {
  const { auth } = createEmulatorClients(LOOPBACK_HOST, inMemoryPersistence);
  await createUserWithEmailAndPassword(auth, TEST_LOGIN.email, TEST_LOGIN.password);
}

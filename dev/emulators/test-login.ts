import type { Credentials } from '@/modules/account/account-service';

/** Exists only in the Auth emulator and the fake cloud. */
export const TEST_LOGIN: Credentials = { email: 'tester@example.com', password: 'wayping-dev' };

/** Tests share one Auth emulator, so each creates its own account. */
export function createUniqueCredentials(): Credentials {
  return { ...TEST_LOGIN, email: `user-${crypto.randomUUID().slice(0, 8)}@example.com` };
}

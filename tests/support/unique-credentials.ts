import type { Credentials } from '@/modules/account/account-service';

/** Tests share one Auth emulator, so each creates its own account. */
export function createUniqueCredentials(): Credentials {
  return { email: `user-${crypto.randomUUID().slice(0, 8)}@example.com`, password: 'password-1' };
}

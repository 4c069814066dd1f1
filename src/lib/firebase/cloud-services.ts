import type { AccountService } from '@/modules/account/account-service';
import type { SyncBackend } from '@/modules/sync/sync-backend';

import { createFirebaseAccountService } from './firebase-account-service';
import type { FirebaseClients } from './firebase-clients';
import { createFirestoreSyncBackend } from './firestore-sync-backend';

export type CloudServices = { accountService: AccountService; syncBackend: SyncBackend };

export function createCloudServices(clients: FirebaseClients): CloudServices {
  return {
    accountService: createFirebaseAccountService(clients),
    syncBackend: createFirestoreSyncBackend(clients.firestore),
  };
}

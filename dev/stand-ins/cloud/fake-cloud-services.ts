import { createStore } from 'zustand/vanilla';

import type { CloudServices } from '@/lib/firebase/cloud-services';
import type { Account } from '@/modules/account/account-service';

import { createFakeAccountService } from './fake-account-service';
import { createFakeCloud } from './fake-cloud';
import { createFakeSyncBackend } from './fake-sync-backend';

/** One signed-out phone's connection to `cloud`, in memory. */
export function createFakeCloudServices(cloud = createFakeCloud()): CloudServices {
  const session = { cloud, currentAccount: createStore<Account | null>(() => null) };
  return {
    accountService: createFakeAccountService(session),
    syncBackend: createFakeSyncBackend(session),
  };
}

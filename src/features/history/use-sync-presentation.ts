import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useStore } from 'zustand';

import type { TextColor } from '@/components/ui/text';
import { useStores } from '@/hooks/app-context';
import type { Test } from '@/modules/model/test-record';
import { getTestSyncStatus, type TestSyncStatus } from '@/modules/sync/test-collection';

type SyncPresentation = { label: string; icon: LucideIcon; color: TextColor };

const SYNC_PRESENTATIONS: Record<TestSyncStatus, SyncPresentation> = {
  local: { label: 'On this phone only', icon: Smartphone, color: 'secondary' },
  pending: { label: 'Waiting to sync', icon: CloudUpload, color: 'accent' },
  synced: { label: 'Synced', icon: CloudCheck, color: 'secondary' },
  syncedIncomplete: { label: 'Synced, incomplete', icon: CloudAlert, color: 'fair' },
  error: { label: 'Sync failed', icon: CloudAlert, color: 'poor' },
  signedOut: { label: 'Not syncing: signed out', icon: Smartphone, color: 'secondary' },
  otherAccount: { label: 'Not syncing: another account', icon: Smartphone, color: 'secondary' },
};

/** Unlike `test.syncState`, this considers whether the test's account syncs on this phone now. */
export function useSyncPresentation(test: Test): SyncPresentation {
  const { accountStore, syncStore } = useStores();
  const isAccountDeleted = useStore(syncStore, (state) => state.status === 'accountDeleted');
  const status = useStore(accountStore, ({ isRestoring, account }) => {
    if (isRestoring) return test.syncState;
    return getTestSyncStatus(test, account === null || isAccountDeleted ? null : account.userId);
  });
  return SYNC_PRESENTATIONS[status];
}

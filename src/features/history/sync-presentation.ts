import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { TextColor } from '@/components/ui/text';
import type { TestSyncStatus } from '@/modules/sync/test-sync-status';

type SyncPresentation = { label: string; icon: LucideIcon; color: TextColor };

export const SYNC_PRESENTATIONS: Record<TestSyncStatus, SyncPresentation> = {
  local: { label: 'On this phone only', icon: CloudOff, color: 'secondary' },
  pending: { label: 'Waiting to sync', icon: CloudUpload, color: 'accent' },
  synced: { label: 'Synced', icon: CloudCheck, color: 'secondary' },
  error: { label: 'Sync failed', icon: CloudAlert, color: 'poor' },
  signedOut: { label: 'Not syncing: signed out', icon: CloudOff, color: 'secondary' },
  otherAccount: { label: 'Not syncing: another account', icon: CloudOff, color: 'secondary' },
};

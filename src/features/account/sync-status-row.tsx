import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { type Tone, useTheme } from '@/components/ui/theme';
import { useFormatters, useStores } from '@/hooks/app-context';
import { pluralizeNoun } from '@/modules/format/number-formatters';
import { describeSync } from '@/modules/sync/describe-sync';
import type { SyncStatus } from '@/modules/sync/sync-store';

const STATUS_TILES: Record<SyncStatus, { icon: LucideIcon; tone: Tone }> = {
  idle: { icon: CloudSync, tone: 'accent' },
  syncing: { icon: CloudSync, tone: 'accent' },
  synced: { icon: CloudCheck, tone: 'good' },
  offline: { icon: CloudOff, tone: 'none' },
  waitingForTest: { icon: CirclePause, tone: 'none' },
  incomplete: { icon: CloudAlert, tone: 'poor' },
  unreachable: { icon: CloudAlert, tone: 'poor' },
  serverError: { icon: CloudAlert, tone: 'poor' },
  storageError: { icon: CloudAlert, tone: 'poor' },
  loadError: { icon: CloudAlert, tone: 'poor' },
  internalError: { icon: CloudAlert, tone: 'poor' },
  accountDeleted: { icon: CloudOff, tone: 'fair' },
};

export function SyncStatusRow(): ReactElement {
  const progress = useStore(useStores().syncStore);
  const { formatDateTime, formatInteger } = useFormatters();
  const { tones } = useTheme();
  const { title, explanation } = describeSync(progress);
  const lastSyncText =
    progress.lastSyncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatDateTime(progress.lastSyncedAt)}`;
  const { testProgress } = progress;
  const detail =
    testProgress !== null && testProgress.syncedCount < testProgress.totalCount
      ? `${formatInteger(testProgress.syncedCount)} of ${formatInteger(testProgress.totalCount)} ${pluralizeNoun('test', testProgress.totalCount)}`
      : lastSyncText;

  return (
    <ListRow
      leading={<IconTile {...STATUS_TILES[progress.status]} />}
      title={title}
      subtitle={explanation === null ? detail : `${explanation}\n${detail}`}
      trailing={
        progress.status === 'syncing' && <ActivityIndicator aria-hidden color={tones.accent.fill} />
      }
    />
  );
}

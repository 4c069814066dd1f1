import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Account } from '@/modules/account/account-service';
import { formatTestCount } from '@/modules/sync/describe-sync';
import { isSyncFailure } from '@/modules/sync/sync-store';

import { SignOutDialog } from './sign-out-dialog';
import { SyncStatusRow } from './sync-status-row';

export function SignedInCards({ account }: { account: Account }): ReactElement {
  const navigation = useAppNavigation();
  const { status, unreadableTestCount, requestSync } = useStore(useStores().syncStore);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={UserRound} />}
          title="Signed in"
          subtitle={account.email}
        />
        <SyncStatusRow />
        <ListRow
          title={isSyncFailure(status) ? 'Retry' : 'Sync now'}
          titleColor="accent"
          trailing={null}
          isDisabled={status !== 'synced' && !isSyncFailure(status)}
          onPress={() => void requestSync()}
        />
      </ListCard>
      {unreadableTestCount > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="fair"
          title={`${formatTestCount(unreadableTestCount)} in your account can’t be read`}
          message="Another phone may have a newer version of Wayping. Update the app on this one."
        />
      )}
      <ListCard>
        <ListRow title="Sign out" trailing={null} onPress={() => setIsConfirmingSignOut(true)} />
        <ListRow
          title="Delete account data"
          titleColor="poor"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {isConfirmingSignOut && (
        <SignOutDialog userId={account.userId} onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </>
  );
}

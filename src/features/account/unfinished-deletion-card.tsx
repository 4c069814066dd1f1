import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Account } from '@/modules/account/account-service';

import { AccountPromptCard } from './account-prompt-card';
import { SignOutDialog } from './sign-out-dialog';

export function UnfinishedDeletionCard({ account }: { account: Account }): ReactElement {
  const navigation = useAppNavigation();
  const { accountStore, syncStore } = useStores();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  // A pass that ran to its end shows that the deletion never started on the server.
  const isIntact = useStore(
    syncStore,
    ({ status }) => status === 'synced' || status === 'incomplete',
  );

  return (
    <>
      <AccountPromptCard
        icon={TriangleAlert}
        tone="poor"
        title="Deletion didn’t finish"
        message={
          isIntact
            ? `Nothing has been deleted from ${account.email} yet.`
            : `Some data of ${account.email} may still be on Wayping’s servers.`
        }
        primaryAction={{ label: 'Try again', onPress: () => navigation.navigate('DeleteAccount') }}
        secondaryAction={
          isIntact
            ? {
                label: 'Keep account',
                onPress: () => accountStore.getState().setPendingDeletion(null),
              }
            : { label: 'Sign out', onPress: () => setIsConfirmingSignOut(true) }
        }
      />
      {isConfirmingSignOut && (
        <SignOutDialog userId={account.userId} onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </>
  );
}

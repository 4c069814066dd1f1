import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useServices, useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import { listUnsyncedRecords } from '@/modules/sync/sync-collection';

type SignOutDialogProps = { userId: string; onClose: () => void };

export function SignOutDialog({ userId, onClose }: SignOutDialogProps): ReactElement {
  const { logger } = useServices();
  const { accountStore, historyStore, syncStore } = useStores();
  const isAccountDeleted = useStore(syncStore, (state) => state.status === 'accountDeleted');
  const hasUnsyncedChanges = useStore(
    historyStore,
    (state) => listUnsyncedRecords(state.testsById, userId).length > 0,
  );

  function signOut(): void {
    onClose();
    accountStore
      .getState()
      .signOut()
      .catch((error: unknown) => {
        logger.logError('Signing out failed', error);
        showErrorToast('Couldn’t sign out. Try again.');
      });
  }

  return (
    <Dialog
      title="Sign out?"
      message="Your tests stay on this phone and stop syncing."
      confirmLabel="Sign out"
      onConfirm={signOut}
      onCancel={onClose}
    >
      {hasUnsyncedChanges && !isAccountDeleted && (
        <Text color="fair">
          Some changes haven’t been uploaded yet. They will sync when you next sign in to this
          account.
        </Text>
      )}
    </Dialog>
  );
}

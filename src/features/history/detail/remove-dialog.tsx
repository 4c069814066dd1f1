import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { getTestTitle } from '@/modules/format/test-title';
import type { Test } from '@/modules/model/test-record';

/** Removes a test of an account that is not signed in from this phone only. */
export function RemoveDialog({ test, onClose }: { test: Test; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { removeTests } = useStores().historyStore.getState();
  const attemptDeletion = useAttemptWrite('deleteTest');

  function confirmRemoval(): void {
    onClose();
    if (attemptDeletion(() => removeTests([test.id]))) navigation.goBack();
  }

  return (
    <Dialog
      isDestructive
      title="Remove from this phone?"
      message={`“${getTestTitle(test)}” belongs to an account that isn’t signed in. Nothing changes in that account.`}
      confirmLabel="Remove"
      onConfirm={confirmRemoval}
      onCancel={onClose}
    >
      {test.syncState !== 'synced' && (
        <Text color="fair">It hasn’t finished syncing, so this may be the only copy.</Text>
      )}
    </Dialog>
  );
}

import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useFormatters, useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useEditableRecords } from '@/hooks/use-can-edit-record';
import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';

type DeletionDialogProps = { site: Site; tests: readonly Test[]; onClose: () => void };

export function DeleteSiteDialog({ site, tests, onClose }: DeletionDialogProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatInteger } = useFormatters();
  const { deleteSite } = useStores().siteStore.getState();
  const attemptWrite = useAttemptWrite();
  const testCount = useEditableRecords(tests).length;
  const [shouldDeleteTests, setShouldDeleteTests] = useState(false);
  const scope = site.userId === null ? 'this phone' : 'this phone and from its account';

  function confirmDeletion(): void {
    onClose();
    if (attemptWrite(() => deleteSite(site.id, { shouldDeleteTests }))) navigation.goBack();
  }

  return (
    <Dialog
      isDestructive
      title="Delete this place?"
      message={`“${site.name}” and its floor plans will be removed from ${scope}. This can’t be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      {testCount > 0 && (
        <SwitchRow
          title={
            testCount === 1
              ? 'Delete its test too'
              : `Delete its ${formatInteger(testCount)} tests too`
          }
          subtitle={
            shouldDeleteTests
              ? 'This includes speed tests on its Wi-Fi.'
              : 'Its tests stay in History.'
          }
          isEnabled={shouldDeleteTests}
          onChange={setShouldDeleteTests}
        />
      )}
    </Dialog>
  );
}

/** Removes a site of an account that is not signed in from this phone only. */
export function RemoveSiteDialog({ site, onClose }: DeletionDialogProps): ReactElement {
  const navigation = useAppNavigation();
  const { removeSite } = useStores().siteStore.getState();
  const attemptWrite = useAttemptWrite();

  function confirmRemoval(): void {
    onClose();
    if (attemptWrite(() => removeSite(site.id))) navigation.goBack();
  }

  return (
    <Dialog
      isDestructive
      title="Remove from this phone?"
      message={`“${site.name}” belongs to an account that isn’t signed in. Nothing changes in that account, and its tests stay in History.`}
      confirmLabel="Remove"
      onConfirm={confirmRemoval}
      onCancel={onClose}
    >
      {site.syncState !== 'synced' && (
        <Text color="fair">It hasn’t finished syncing, so this may be the only copy.</Text>
      )}
    </Dialog>
  );
}

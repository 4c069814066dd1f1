import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { getTestTitle } from '@/modules/format/test-title';
import type { Test } from '@/modules/model/test-record';

import { useDeleteTests } from '../use-delete-tests';
import { RemoveDialog } from './remove-dialog';
import { RenameDialog } from './rename-dialog';
import { type MenuAction, TestMenuSheet } from './test-menu-sheet';

function DeleteDialog({ test, onClose }: { test: Test; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const deleteTests = useDeleteTests();
  const scope = test.userId === null ? 'this phone' : 'this phone and from its account';

  function confirmDeletion(): void {
    onClose();
    if (deleteTests([test.id])) navigation.goBack();
  }

  return (
    <Dialog
      isDestructive
      title="Delete this test?"
      message={`“${getTestTitle(test)}” and everything it recorded will be removed from ${scope}. This can’t be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

/** The detail's menu button, with the sheet and dialogs that it opens. */
export function TestActions({ test }: { test: Test }): ReactElement {
  const navigation = useAppNavigation();
  const DeletionDialog = useCanEditRecord(test) ? DeleteDialog : RemoveDialog;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  function runAction(action: MenuAction): void {
    setIsMenuOpen(false);
    if (action === 'shareImage') navigation.navigate('ResultImage', { testId: test.id });
    else if (action === 'compare') navigation.navigate('ComparisonPicker', { testId: test.id });
    else setDialog(action);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <TestMenuSheet test={test} onAction={runAction} onClose={() => setIsMenuOpen(false)} />
      )}
      {dialog === 'rename' && <RenameDialog test={test} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && <DeletionDialog test={test} onClose={() => setDialog(null)} />}
    </>
  );
}

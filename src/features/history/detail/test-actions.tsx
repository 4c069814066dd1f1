import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoveTestsSheet } from '@/components/domain/sites/move-tests-sheet';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { getTestTitle } from '@/modules/format/test-title';
import type { Test } from '@/modules/model/test-record';

import { RemoveDialog } from './remove-dialog';
import { RenameDialog } from './rename-dialog';
import { type MenuAction, type MenuPage, TestMenuSheet } from './test-menu-sheet';

function DeleteDialog({ test, onClose }: { test: Test; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { deleteTest } = useStores().historyStore.getState();
  const attemptDeletion = useAttemptWrite('deleteTest');
  const scope = test.userId === null ? 'this phone' : 'this phone and from its account';

  function confirmDeletion(): void {
    onClose();
    if (attemptDeletion(() => deleteTest(test.id))) navigation.goBack();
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

/** The detail's share and menu buttons, with the sheet and dialogs that they open. */
export function TestActions({ test }: { test: Test }): ReactElement {
  const navigation = useAppNavigation();
  const DeletionDialog = useCanEditRecord(test) ? DeleteDialog : RemoveDialog;
  const group = useSiteGroupOfTest(test);
  const [menuPage, setMenuPage] = useState<MenuPage | null>(null);
  const [dialog, setDialog] = useState<'rename' | 'move' | 'delete' | null>(null);

  function runAction(action: MenuAction): void {
    setMenuPage(null);
    if (action === 'shareImage') navigation.navigate('ResultImage', { testId: test.id });
    else if (action === 'compare') navigation.navigate('ComparisonPicker', { testId: test.id });
    else setDialog(action);
  }

  return (
    <>
      <View style={styles.buttons}>
        <IconButton icon={Share} label="Share result" onPress={() => setMenuPage('share')} />
        <IconButton icon={Ellipsis} label="More actions" onPress={() => setMenuPage('actions')} />
      </View>
      {menuPage !== null && (
        <TestMenuSheet
          test={test}
          initialPage={menuPage}
          onAction={runAction}
          onClose={() => setMenuPage(null)}
        />
      )}
      {dialog === 'rename' && <RenameDialog test={test} onClose={() => setDialog(null)} />}
      {dialog === 'move' && (
        <MoveTestsSheet
          testIds={[test.id]}
          currentSiteId={group.kind === 'site' ? group.site.id : null}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && <DeletionDialog test={test} onClose={() => setDialog(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useStores } from '@/hooks/app-context';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { useSurveysOfFloor } from '@/hooks/use-floor-survey';
import type { Floor } from '@/modules/model/site';
import { floorFieldsSchema } from '@/modules/sites/site-fields';

import { FloorImageSheet } from './floor-image-sheet';
import { NameDialog } from '../name-dialog';

type DeleteFloorDialogProps = { floor: Floor; onClose: () => void };

function DeleteFloorDialog({ floor, onClose }: DeleteFloorDialogProps): ReactElement {
  const attemptWrite = useAttemptWrite();
  const { siteStore } = useStores();
  const surveyCount = useSurveysOfFloor(floor.id).length;
  const [shouldDeleteTests, setShouldDeleteTests] = useState(false);

  function deleteFloor(): void {
    onClose();
    attemptWrite(() => siteStore.getState().deleteFloor(floor.id, { shouldDeleteTests }));
  }

  return (
    <Dialog
      title={`Delete “${floor.name}”?`}
      message="Its plan is deleted too. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteFloor}
      onCancel={onClose}
    >
      {surveyCount > 0 && (
        <SwitchRow
          title={
            surveyCount === 1 ? 'Also delete its survey' : `Also delete its ${surveyCount} surveys`
          }
          subtitle="Surveys you keep stay in History, on a blank grid."
          isEnabled={shouldDeleteTests}
          onChange={setShouldDeleteTests}
        />
      )}
    </Dialog>
  );
}

/** Edits or deletes `floor`. It renders nothing for another account's floor. */
export function FloorMenuButton({ floor }: { floor: Floor }): ReactElement | null {
  const { siteStore } = useStores();
  const canEdit = useCanEditRecord(floor);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<'rename' | 'image' | 'delete' | null>(null);
  if (!canEdit) return null;
  const imageActionTitle = floor.image === null ? 'Add a picture' : 'Replace picture';

  function openDialog(nextDialog: typeof dialog): void {
    setIsMenuOpen(false);
    setDialog(nextDialog);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${floor.name}`}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={floor.name} onClose={() => setIsMenuOpen(false)}>
          <View>
            <ListRow
              leading={<IconTile icon={Pencil} />}
              title="Rename floor"
              trailing={null}
              onPress={() => openDialog('rename')}
            />
            <ListRow
              leading={<IconTile icon={ImageIcon} />}
              title={imageActionTitle}
              trailing={null}
              onPress={() => openDialog('image')}
            />
            <ListRow
              leading={<IconTile icon={Trash2} tone="poor" />}
              title="Delete floor"
              titleColor="poor"
              trailing={null}
              onPress={() => openDialog('delete')}
            />
          </View>
        </Sheet>
      )}
      {dialog === 'rename' && (
        <NameDialog
          title="Rename floor"
          label="Floor name"
          schema={floorFieldsSchema.shape.name}
          initialName={floor.name}
          onSave={(name) => siteStore.getState().updateFloor(floor.id, { name })}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'image' && (
        <FloorImageSheet floor={floor} title={imageActionTitle} onClose={() => setDialog(null)} />
      )}
      {dialog === 'delete' && <DeleteFloorDialog floor={floor} onClose={() => setDialog(null)} />}
    </>
  );
}

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';

import { EditSiteDialog } from './edit-site-dialog';
import { DeleteSiteDialog, RemoveSiteDialog } from './site-deletion-dialogs';

type DialogName = 'edit' | 'delete';

/** A site's menu button, with the sheet and dialogs that it opens. */
export function SiteActions({ site, tests }: { site: Site; tests: readonly Test[] }): ReactElement {
  const canEdit = useCanEditRecord(site);
  const DeletionDialog = canEdit ? DeleteSiteDialog : RemoveSiteDialog;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<DialogName | null>(null);

  function openDialog(name: DialogName): void {
    setIsMenuOpen(false);
    setDialog(name);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Place options" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <Sheet title="This place" onClose={() => setIsMenuOpen(false)}>
          <ListCard>
            {canEdit && (
              <ListRow
                leading={<IconTile icon={Pencil} />}
                title="Edit name and Wi-Fi"
                trailing={null}
                onPress={() => openDialog('edit')}
              />
            )}
            <ListRow
              leading={<IconTile icon={Trash2} tone="poor" />}
              title={canEdit ? 'Delete place' : 'Remove from this phone'}
              subtitle={canEdit ? undefined : 'Sign in to its account to edit or delete it'}
              titleColor="poor"
              trailing={null}
              onPress={() => openDialog('delete')}
            />
          </ListCard>
        </Sheet>
      )}
      {dialog === 'edit' && <EditSiteDialog site={site} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <DeletionDialog site={site} tests={tests} onClose={() => setDialog(null)} />
      )}
    </>
  );
}

import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ExportFormatRow } from '@/components/domain/export-format-row';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import { exportTest, listExportFormats } from '@/modules/export/export-file';
import type { Test } from '@/modules/model/test-record';

export type MenuAction = 'shareImage' | 'compare' | 'rename' | 'move' | 'delete';

type MenuProps = { test: Test; onAction: (action: MenuAction) => void };

function ShareOptions({ test, onAction }: MenuProps): ReactElement {
  const { fileStore } = useServices();
  const { readOrRestore } = useStores().chunkRestorer;
  const formatters = useFormatters();
  return (
    <>
      <ListCard>
        {hasResult(test) && (
          <ListRow
            leading={<IconTile icon={ImageIcon} />}
            title="Image"
            subtitle="The result, without your location"
            onPress={() => onAction('shareImage')}
          />
        )}
        {listExportFormats(test).map((format) => (
          <ExportFormatRow
            key={format}
            format={format}
            createFile={(task) =>
              exportTest({ ...task, fileStore, readOrRestore, formatters }, test, format)
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary">
        Files include where you were and your carrier. A CSV also names your Wi-Fi.
      </Text>
    </>
  );
}

function MenuOptions({
  test,
  onAction,
  onShare,
}: MenuProps & { onShare: () => void }): ReactElement {
  const canEdit = useCanEditRecord(test);
  // A floor's survey stays in the site of its floor.
  const isMovable = test.type !== 'floorPlan';
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={Share} />} title="Share" onPress={onShare} />
      {hasResult(test) && (
        <ListRow
          leading={<IconTile icon={GitCompareArrows} />}
          title="Compare with…"
          onPress={() => onAction('compare')}
        />
      )}
      {canEdit && (
        <ListRow
          leading={<IconTile icon={Pencil} />}
          title="Rename"
          trailing={null}
          onPress={() => onAction('rename')}
        />
      )}
      {canEdit && isMovable && (
        <ListRow
          leading={<IconTile icon={MapPinHouse} />}
          title="Move to a place"
          onPress={() => onAction('move')}
        />
      )}
      <ListRow
        leading={<IconTile icon={Trash2} tone="poor" />}
        title={canEdit ? 'Delete' : 'Remove from this phone'}
        subtitle={canEdit ? undefined : 'Sign in to its account to rename or delete it'}
        titleColor="poor"
        trailing={null}
        onPress={() => onAction('delete')}
      />
    </ListCard>
  );
}

export type MenuPage = 'actions' | 'share';

export function TestMenuSheet({
  initialPage,
  onClose,
  ...menuProps
}: MenuProps & { initialPage: MenuPage; onClose: () => void }): ReactElement {
  const [page, setPage] = useState(initialPage);
  return (
    <Sheet title={page === 'share' ? 'Share as' : 'This test'} onClose={onClose}>
      {page === 'share' ? (
        <ShareOptions {...menuProps} />
      ) : (
        <MenuOptions {...menuProps} onShare={() => setPage('share')} />
      )}
    </Sheet>
  );
}

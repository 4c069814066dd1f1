import type { ReactElement } from 'react';

import { ExportFormatRow } from '@/components/domain/export-format-row';
import { ListCard } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { CSV_DIALECTS, exportHistory } from '@/modules/export/export-file';
import type { Test } from '@/modules/model/test-record';

type HistoryExportSheetProps = { tests: readonly Test[]; onClose: () => void };

export function HistoryExportSheet({ tests, onClose }: HistoryExportSheetProps): ReactElement {
  const { fileStore, clock } = useServices();
  const { readOrRestore } = useStores().chunkRestorer;
  const { formatCount } = useFormatters();
  return (
    <Sheet title={`Export ${formatCount(tests.length, 'test')}`} onClose={onClose}>
      <ListCard>
        {CSV_DIALECTS.map((dialect) => (
          <ExportFormatRow
            key={dialect}
            format={dialect}
            createFile={(task) =>
              exportHistory(
                { ...task, fileStore, readOrRestore },
                tests,
                dialect,
                clock.getWallTimeMs(),
              )
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary">
        The file has every measurement, with your network names and where you were.
      </Text>
    </Sheet>
  );
}

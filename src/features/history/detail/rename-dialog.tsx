import type { ReactElement } from 'react';

import { NameDialog } from '@/components/domain/name-dialog';
import { useStores } from '@/hooks/app-context';
import { getTestTitle } from '@/modules/format/test-title';
import { nameSchema } from '@/modules/model/name-schema';
import type { Test } from '@/modules/model/test-record';

const spotNameSchema = nameSchema.min(1, 'Enter a name for this spot.');

/** An empty name restores the default title, except that a room survey requires its spot name. */
export function RenameDialog({ test, onClose }: { test: Test; onClose: () => void }): ReactElement {
  const { historyStore } = useStores();
  const isRoom = test.type === 'room';

  return (
    <NameDialog
      title={isRoom ? 'Rename spot' : 'Rename test'}
      label="Name"
      placeholder={isRoom ? undefined : getTestTitle({ ...test, name: null })}
      initialName={isRoom ? getTestTitle(test) : (test.name ?? '')}
      schema={isRoom ? spotNameSchema : nameSchema}
      onSave={(name) => historyStore.getState().renameTest(test.id, name || null)}
      onClose={onClose}
    />
  );
}

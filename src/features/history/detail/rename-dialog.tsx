import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { useServices, useStores } from '@/hooks/app-context';
import { getTestTitle } from '@/modules/format/test-title';
import { createRenameSchema } from '@/modules/history/rename-schema';
import type { Test } from '@/modules/model/test-record';

export function RenameDialog({ test, onClose }: { test: Test; onClose: () => void }): ReactElement {
  const { logger } = useServices();
  const { historyStore } = useStores();
  const isRoom = test.type === 'room';
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createRenameSchema(test.type)),
    defaultValues: { name: isRoom ? getTestTitle(test) : (test.name ?? '') },
  });

  const saveName = handleSubmit(({ name }) => {
    try {
      historyStore.getState().renameTest(test.id, name);
      onClose();
    } catch (error) {
      logger.logError(`Renaming a test failed: testId=${test.id}`, error);
      setError('name', {
        message: 'Couldn’t save the name. Free up some storage, then try again.',
      });
    }
  });

  return (
    <Dialog
      title={isRoom ? 'Rename spot' : 'Rename test'}
      confirmLabel="Save"
      onConfirm={() => void saveName()}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={isRoom ? undefined : getTestTitle({ ...test, name: null })}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { useServices } from '@/hooks/app-context';

type NameDialogProps = {
  title: string;
  label: string;
  placeholder?: string;
  confirmLabel?: string;
  initialName?: string;
  schema: z.ZodType<string, string>;
  /** Content above the field. With it, the keyboard stays closed until the field is tapped. */
  children?: ReactNode;
  /** If it throws, the dialog stays open and shows the failure. */
  onSave: (name: string) => void;
  onClose: () => void;
};

/** A dialog with one text field, which names or renames a record. */
export function NameDialog({
  title,
  confirmLabel = 'Save',
  initialName = '',
  schema,
  children,
  onSave,
  onClose,
  ...fieldProps
}: NameDialogProps): ReactElement {
  const { logger } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: initialName },
  });

  const submitForm = handleSubmit(({ name }) => {
    try {
      onSave(name);
      onClose();
    } catch (error) {
      logger.logError(`Saving a name failed: dialog title=${title}`, error);
      setError('name', {
        message: 'Couldn’t save the name. Free up some storage, then try again.',
      });
    }
  });

  return (
    <Dialog
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={() => void submitForm()}
      onCancel={onClose}
    >
      {children}
      <FormField
        {...fieldProps}
        control={control}
        name="name"
        autoFocus={children === undefined}
        selectTextOnFocus={initialName !== ''}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}

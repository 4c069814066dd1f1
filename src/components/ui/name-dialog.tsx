import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Dialog } from './dialog';
import { FormField } from './form-field';

type NameDialogProps = {
  title: string;
  label: string;
  placeholder?: string;
  confirmLabel: string;
  schema: z.ZodType<{ name: string }, { name: string }>;
  onSubmit: (name: string) => void;
  onCancel: () => void;
};

/** A dialog that asks for the name of something new. */
export function NameDialog({
  title,
  confirmLabel,
  schema,
  onSubmit,
  onCancel,
  ...fieldProps
}: NameDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <Dialog
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={() => void submitForm()}
      onCancel={onCancel}
    >
      <FormField
        {...fieldProps}
        control={control}
        name="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { siteFieldsSchema } from '@/modules/sites/site-fields';

const formSchema = siteFieldsSchema.pick({ name: true });

type SiteNameDialogProps = { onSubmit: (name: string) => void; onCancel: () => void };

export function SiteNameDialog({ onSubmit, onCancel }: SiteNameDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <Dialog
      title="New place"
      confirmLabel="Add"
      onConfirm={() => void submitForm()}
      onCancel={onCancel}
    >
      <FormField
        control={control}
        name="name"
        label="Place name"
        placeholder="Home, office, a customer…"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}

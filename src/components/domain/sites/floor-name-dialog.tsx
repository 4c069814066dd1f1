import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { useServices } from '@/hooks/app-context';
import { floorFieldsSchema } from '@/modules/sites/site-fields';

const formSchema = floorFieldsSchema.pick({ name: true });

type FloorNameDialogProps = {
  title: string;
  confirmLabel: string;
  initialName: string;
  /** Content above the field. With it, the keyboard stays closed until the field is tapped. */
  children?: ReactNode;
  /** If it throws, the dialog stays open and shows the failure. */
  onSave: (name: string) => void;
  onClose: () => void;
};

export function FloorNameDialog({
  title,
  confirmLabel,
  initialName,
  children,
  onSave,
  onClose,
}: FloorNameDialogProps): ReactElement {
  const { logger } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => {
    try {
      onSave(name);
      onClose();
    } catch (error) {
      logger.logError('Saving a floor failed', error);
      setError('name', { message: 'Couldn’t save. Free up some storage, then try again.' });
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
        control={control}
        name="name"
        label="Floor name"
        autoFocus={children === undefined}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { useServices } from '@/hooks/app-context';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { nameSchema } from '@/modules/model/name-schema';

const labelFormSchema = z.object({ label: nameSchema });

type PointLabelDialogProps = {
  point: MeasurementPoint;
  /** Called for a changed label. If it throws, the dialog stays open and shows the failure. */
  onSave: (label: string | null) => void;
  onClose: () => void;
};

export function PointLabelDialog({ point, onSave, onClose }: PointLabelDialogProps): ReactElement {
  const { logger } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: point.label ?? '' },
  });

  const saveLabel = handleSubmit((values) => {
    const label = values.label || null;
    try {
      if (label !== point.label) onSave(label);
      onClose();
    } catch (error) {
      logger.logError(`Saving a label failed: pointNumber=${point.pointNumber}`, error);
      setError('label', { message: 'Couldn’t save. Free up some storage, then try again.' });
    }
  });

  return (
    <Dialog
      title={`Label point ${point.pointNumber}`}
      confirmLabel="Save"
      onConfirm={() => void saveLabel()}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="label"
        label="Room or spot"
        placeholder="Office"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveLabel()}
      />
    </Dialog>
  );
}

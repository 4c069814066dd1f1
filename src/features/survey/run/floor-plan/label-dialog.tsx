import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { useStores } from '@/hooks/app-context';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { nameSchema } from '@/modules/model/name-schema';

const labelFormSchema = z.object({ label: nameSchema });

type LabelDialogProps = { point: MeasurementPoint; onClose: () => void };

export function LabelDialog({ point, onClose }: LabelDialogProps): ReactElement {
  const { surveyStore } = useStores();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: point.label ?? '' },
  });

  const saveLabel = handleSubmit(({ label }) => {
    // Leaving the app while this dialog is open pauses the run, and a paused run records nothing.
    surveyStore.getState().resumeSurvey();
    const { run } = surveyStore.getState();
    if (run?.type === 'floorPlan') run.controls?.labelPoint(point.pointNumber, label || null);
    onClose();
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

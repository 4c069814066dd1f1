import type { ReactElement } from 'react';

import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { nameSchema } from '@/modules/model/name-schema';

import { NameDialog } from '../name-dialog';

type PointLabelDialogProps = {
  point: MeasurementPoint;
  /** Called for a changed label. If it throws, the dialog stays open and shows the failure. */
  onSave: (label: string | null) => void;
  onClose: () => void;
};

export function PointLabelDialog({ point, onSave, onClose }: PointLabelDialogProps): ReactElement {
  function saveLabel(name: string): void {
    const label = name || null;
    if (label !== point.label) onSave(label);
  }

  return (
    <NameDialog
      title={`Label point ${point.pointNumber}`}
      label="Room or spot"
      placeholder="Office"
      initialName={point.label ?? ''}
      schema={nameSchema}
      onSave={saveLabel}
      onClose={onClose}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { NameDialog } from '@/components/domain/name-dialog';
import { FloorPreview } from '@/components/domain/sites/floor-preview';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { floorFieldsSchema } from '@/modules/sites/site-fields';
import { DEFAULT_FLOOR_FIELDS, type FloorImageInput } from '@/modules/sites/site-fields';
import type { NewFloorFields } from '@/modules/sites/site-store';

const GRID_SHAPES = [
  { label: 'Square', value: 1 },
  { label: 'Wide', value: 3 / 2 },
  { label: 'Tall', value: 2 / 3 },
];

type NewFloorDialogProps = {
  /** Null for a blank grid. */
  image: FloorImageInput | null;
  suggestedName: string;
  onAdd: (fields: NewFloorFields) => void;
  onClose: () => void;
};

export function NewFloorDialog({
  image,
  suggestedName,
  onAdd,
  onClose,
}: NewFloorDialogProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState((image ?? DEFAULT_FLOOR_FIELDS).aspectRatio);

  return (
    <NameDialog
      title="New floor"
      confirmLabel="Add"
      label="Floor name"
      schema={floorFieldsSchema.shape.name}
      initialName={suggestedName}
      onSave={(name) => onAdd({ name, image, aspectRatio })}
      onClose={onClose}
    >
      <FloorPreview image={image} gridAspectRatio={aspectRatio} />
      {image === null && (
        <SegmentedControl
          label="Shape"
          options={GRID_SHAPES}
          selectedValue={aspectRatio}
          onChange={setAspectRatio}
        />
      )}
    </NameDialog>
  );
}

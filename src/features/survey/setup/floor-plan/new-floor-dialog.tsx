import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PlanCanvas } from '@/components/domain/floor-plan/plan-canvas';
import { FloorNameDialog } from '@/components/domain/sites/floor-name-dialog';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { lightTheme, radii, spacing } from '@/components/ui/theme';
import { DEFAULT_FLOOR_FIELDS, type FloorImageInput } from '@/modules/sites/site-fields';
import type { NewFloorFields } from '@/modules/sites/site-store';

const GRID_PREVIEW_HEIGHT = 128;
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
  const gridSize = { width: GRID_PREVIEW_HEIGHT * aspectRatio, height: GRID_PREVIEW_HEIGHT };

  return (
    <FloorNameDialog
      title="New floor"
      confirmLabel="Add"
      initialName={suggestedName}
      onSave={(name) => onAdd({ name, image, aspectRatio })}
      onClose={onClose}
    >
      <View style={styles.preview}>
        {image === null ? (
          <PlanCanvas size={gridSize} image={null} routerPosition={null} points={[]} />
        ) : (
          <Image
            source={{ uri: `data:${image.mimeType};base64,${image.base64}` }}
            accessible
            aria-label="Your floor plan"
            accessibilityIgnoresInvertColors
            resizeMode="contain"
            style={styles.image}
          />
        )}
      </View>
      {image === null && (
        <SegmentedControl
          label="Shape"
          options={GRID_SHAPES}
          selectedValue={aspectRatio}
          onChange={setAspectRatio}
        />
      )}
    </FloorNameDialog>
  );
}

const styles = StyleSheet.create({
  image: { height: 180, width: '100%' },
  preview: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surface,
    borderColor: lightTheme.colors.border,
    borderRadius: radii.tile,
    borderWidth: 1,
    padding: spacing.medium,
  },
});

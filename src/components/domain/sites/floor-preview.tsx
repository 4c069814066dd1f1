import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { lightTheme, radii, spacing } from '@/components/ui/theme';
import type { FloorImageInput } from '@/modules/sites/site-fields';

import { PlanCanvas } from '../floor-plan/plan-canvas';

const GRID_HEIGHT = 128;

/** A null `image` shows a blank grid of `gridAspectRatio`. */
type FloorPreviewProps = { image: FloorImageInput | null; gridAspectRatio?: number };

/** Shows a plan that is not saved yet. */
export function FloorPreview({ image, gridAspectRatio = 1 }: FloorPreviewProps): ReactElement {
  const gridSize = { width: GRID_HEIGHT * gridAspectRatio, height: GRID_HEIGHT };
  return (
    <View style={styles.frame}>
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
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.surface,
    borderColor: lightTheme.colors.border,
    borderRadius: radii.tile,
    borderWidth: 1,
    padding: spacing.medium,
  },
  image: { height: 180, width: '100%' },
});

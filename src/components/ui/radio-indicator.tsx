import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from './theme';

/** The circle inside a Touchable with `role="radio"`. */
export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const borderColor = useTheme().tones[isSelected ? 'accent' : 'none'].fill;
  return <View style={[styles.circle, { borderColor, borderWidth: isSelected ? 7 : 1.5 }]} />;
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, height: 22, width: 22 },
});

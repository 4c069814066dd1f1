import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from './theme';

/** Its container provides the role and the label. */
export function ProgressBar({ ratio }: { ratio: number }): ReactElement {
  const { colors, tones } = useTheme();
  const width = `${100 * ratio}%` as const;
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.fill, { backgroundColor: tones.accent.fill, width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.full, height: 6, overflow: 'hidden' },
  fill: { flex: 1 },
});

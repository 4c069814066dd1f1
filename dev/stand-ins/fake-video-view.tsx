import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoViewProps } from '@/hooks/app-context';

const BAR_COLORS = ['#BFBFBF', '#BFBF00', '#00BFBF', '#00BF00', '#BF00BF', '#BF0000', '#0000BF'];

/** A still image of the stream's test pattern. */
export function FakeVideoView({ style }: VideoViewProps): ReactElement {
  return (
    <View style={[styles.pattern, style]}>
      {BAR_COLORS.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.bar, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { flexDirection: 'row', overflow: 'hidden' },
  bar: { flex: 1 },
});

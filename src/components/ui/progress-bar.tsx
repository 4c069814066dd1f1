import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from './theme';

type ProgressBarProps = { ratio: number; tone?: Tone };

/** Its container provides the role and the label. */
export function ProgressBar({ ratio, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const width = `${100 * ratio}%` as const;
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.fill, { backgroundColor: tones[tone].fill, width }]} />
    </View>
  );
}

/** A ProgressBar that is its own accessibility element. */
export function LabelledProgressBar({
  label,
  ...barProps
}: ProgressBarProps & { label: string }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * barProps.ratio)}
    >
      <ProgressBar {...barProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.full, height: 6, overflow: 'hidden' },
  fill: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/components/ui/theme';
import { getMaxFontScale, textVariants } from '@/components/ui/typography';

import type { TimeTick } from './time-axis';

export const TIME_AXIS_HEIGHT = 24;

/** Fits "10:30 PM" with a margin. */
const LABEL_WIDTH = 56;
const TICK_HEIGHT = 4;

type TimeAxisLabelsProps = {
  width: number;
  createTicks: (maxTickCount: number) => TimeTick[];
};

/** By how much the system's text size enlarges axis labels. */
export function useAxisFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale(textVariants.axis.fontSize));
}

/** The ticks and labels below a plot of `width`. A label can extend past the right edge. */
export function TimeAxisLabels({ width, createTicks }: TimeAxisLabelsProps): ReactElement {
  const { colors } = useTheme();
  const labelWidth = LABEL_WIDTH * useAxisFontScale();
  return (
    <View style={styles.axis}>
      {createTicks(width / labelWidth).map(({ ratio, label }) => {
        const x = ratio * width;
        // Near the left edge, a centred label would leave its card.
        const isCentered = x >= labelWidth / 4;
        const alignment = isCentered
          ? ({ alignItems: 'center', left: x - labelWidth / 2 } as const)
          : { left: x };
        return (
          <View key={ratio} style={[styles.tick, alignment, { width: labelWidth }]}>
            <View style={[styles.tickMark, { backgroundColor: colors.textSecondary }]} />
            <Text variant="axis" color="secondary">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: TIME_AXIS_HEIGHT },
  tick: { gap: 2, position: 'absolute' },
  tickMark: { height: TICK_HEIGHT, opacity: 0.5, width: 1 },
});

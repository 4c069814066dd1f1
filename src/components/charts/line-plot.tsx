import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

/** Padding above `maxValue`, so that the line's stroke is not clipped there. */
const TOP_PADDING = 10;

/**
 * The chart creates three label views for each point of its first series, which slows a running
 * test. That series is therefore an invisible baseline, and the values are the second.
 */
const BASELINE_POINTS = [{ value: 0 }, { value: 0 }];

type LinePlotProps = {
  /** At least two. Null leaves a gap. */
  values: readonly (number | null)[];
  /** One for each value, ascending. By default, evenly spaced from the left edge to `width`. */
  xPositions?: readonly number[];
  maxValue: number;
  width: number;
  height: number;
  color: string;
  hasFill?: boolean;
};

/** A line without axes or margins. It overlays its parent, with 0 at the bottom edge. */
export function LinePlot({
  values,
  maxValue,
  width,
  xPositions = values.map((_, index) => (index * width) / (values.length - 1)),
  height,
  color,
  hasFill = false,
}: LinePlotProps): ReactElement {
  const gradientId = useId();
  const points = xPositions.map((x, index) => ({
    value: values[index] ?? undefined,
    spacing: (xPositions[index + 1] ?? x) - x,
  }));
  return (
    <View style={styles.plot}>
      <LineChart
        areaChart2={hasFill}
        adjustToWidth
        disableScroll
        hideAxesAndRules
        hideDataPoints
        // Even without `isAnimated`, the chart runs five JavaScript animations of this length.
        animationDuration={0}
        data={BASELINE_POINTS}
        color1="transparent"
        data2={points}
        color2={color}
        interpolateMissingValues={false}
        maxValue={maxValue}
        width={width}
        height={height}
        initialSpacing={xPositions[0]}
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={TOP_PADDING}
        thickness={2.5}
        strokeLinecap="round"
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.35} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: -TOP_PADDING,
  },
});

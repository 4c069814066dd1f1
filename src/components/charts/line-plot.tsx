import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

/** Room above `maxValue`, so that the line's stroke is not clipped there. */
const TOP_PADDING = 10;

type LinePlotProps = {
  /** At least two, evenly spaced from the left edge to `width`. Null leaves a gap. */
  values: readonly (number | null)[];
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
  height,
  color,
  hasFill = false,
}: LinePlotProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.plot}>
      <LineChart
        areaChart={hasFill}
        adjustToWidth
        disableScroll
        hideAxesAndRules
        hideDataPoints
        data={values.map((value) => ({ value: value ?? undefined }))}
        interpolateMissingValues={false}
        maxValue={maxValue}
        width={width}
        height={height}
        initialSpacing={0}
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={TOP_PADDING}
        color={color}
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

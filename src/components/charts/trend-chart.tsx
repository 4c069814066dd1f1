import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path } from 'react-native-svg';

import {
  describeTrendChart,
  formatTrendTick,
  TREND_METRIC_PRESENTATIONS,
} from '@/components/domain/trends/trend-metric-presentation';
import { Text } from '@/components/ui/text';
import { sizes, spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { TrendMetric, TrendPoint } from '@/modules/analysis/trends/trend-points';
import type { Trends } from '@/modules/analysis/trends/trends';

import { ChartFrame } from './chart-frame';
import { createClockTicks } from './time-axis';
import { TIME_AXIS_HEIGHT, TimeAxisLabels, useAxisFontScale } from './time-axis-labels';
import { createTimeOfDayTicks } from './time-of-day-axis';
import {
  createMarkPath,
  findNearestMark,
  layOutTrend,
  MARK_RADIUS,
  type TrendAxis,
} from './trend-geometry';

/** Keeps a mark at the plot's edge from being clipped. */
const INSET = MARK_RADIUS + 1;
const NUMBER_LABEL_WIDTH = 34;
const DURATION_LABEL_WIDTH = 44;
const AXIS_LABEL_HEIGHT = 20;
const CONTRACTED_DASH_PATTERN = [4, 4];

const MARK_KINDS = ['exact', 'lowerBound', 'failed'] as const;
const LEGEND_ENTRIES = [
  { kind: 'lowerBound', label: 'At least this fast' },
  { kind: 'failed', label: 'Failed' },
] as const;

type TrendChartProps = {
  trends: Trends;
  metric: TrendMetric;
  axis: TrendAxis;
  height: number;
  onPressPoint?: (point: TrendPoint) => void;
};

type MarksProps = {
  metric: TrendMetric;
  kind: TrendPoint['kind'];
  positions: readonly { x: number; y: number }[];
};

function Marks({ metric, kind, positions }: MarksProps): ReactElement | null {
  const { tones } = useTheme();
  if (positions.length === 0) return null;
  const color = tones[kind === 'failed' ? 'poor' : TREND_METRIC_PRESENTATIONS[metric].tone].fill;
  const path = createMarkPath(kind, positions);
  return kind === 'exact' ? (
    <Path d={path} fill={color} fillOpacity={0.85} />
  ) : (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={1.75}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function ContractedLine({ y, width }: { y: number; width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Line x2={width} y1={y} y2={y} stroke={colors.text} strokeDasharray={CONTRACTED_DASH_PATTERN} />
  );
}

function TrendPlot(props: TrendChartProps & { width: number }): ReactElement {
  const { trends, metric, axis, width, height, onPressPoint } = props;
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { timeRange, gridLines, contractedY, marks } = useMemo(
    () => layOutTrend(trends, { metric, axis, width, height }),
    [trends, metric, axis, width, height],
  );
  const createTicks = axis === 'date' ? createClockTicks : createTimeOfDayTicks;

  const plot = (
    <View collapsable={false}>
      <Svg width={width + 2 * INSET} height={height + 2 * INSET}>
        <G transform={`translate(${INSET} ${INSET})`}>
          {gridLines.map(({ y }) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {contractedY !== null && <ContractedLine y={contractedY} width={width} />}
          {MARK_KINDS.map((kind) => (
            <Marks
              key={kind}
              metric={metric}
              kind={kind}
              positions={marks.filter(({ point }) => point.kind === kind)}
            />
          ))}
        </G>
      </Svg>
      {gridLines.map(({ value, y }) => (
        <View key={y} style={[styles.axisLabel, { top: y + INSET }]}>
          <Text variant="axis" color="secondary">
            {formatTrendTick(formatters, metric, value)}
          </Text>
        </View>
      ))}
      <View style={styles.timeAxis}>
        <TimeAxisLabels
          width={width}
          createTicks={(maxTickCount) => createTicks(timeRange, maxTickCount, formatters)}
        />
      </View>
    </View>
  );
  if (onPressPoint === undefined) return plot;

  const tapGesture = Gesture.Tap()
    .withTestId('trend-plot-tap')
    .maxDistance(spacing.medium)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const mark = findNearestMark(marks, { x: x - INSET, y: y - INSET }, sizes.touchTarget / 2);
      if (mark !== null) onPressPoint(mark.point);
    });
  return <GestureDetector gesture={tapGesture}>{plot}</GestureDetector>;
}

function TrendLegend({ trends, metric }: TrendChartProps): ReactElement {
  const hasContract =
    (metric === 'download' || metric === 'upload') && trends.contractedSpeeds[metric] !== null;
  const entries = LEGEND_ENTRIES.filter(({ kind }) =>
    trends.points[metric].some((point) => point.kind === kind),
  );
  return (
    <View style={styles.legend}>
      {hasContract && (
        <View style={styles.legendEntry}>
          <Svg width={4 * INSET} height={2 * INSET}>
            <ContractedLine y={INSET} width={4 * INSET} />
          </Svg>
          <Text variant="caption" color="secondary">
            Your plan
          </Text>
        </View>
      )}
      {entries.map(({ kind, label }) => (
        <View key={kind} style={styles.legendEntry}>
          <Svg width={2 * INSET} height={2 * INSET}>
            <Marks metric={metric} kind={kind} positions={[{ x: INSET, y: INSET }]} />
          </Svg>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One metric of `trends` as a scatter plot, by date or by time of day. */
export function TrendChart(props: TrendChartProps): ReactElement {
  const { trends, metric, axis, height } = props;
  const formatters = useFormatters();
  const labelWidth = metric === 'outages' ? DURATION_LABEL_WIDTH : NUMBER_LABEL_WIDTH;
  const horizontalMargin = labelWidth * useAxisFontScale() + 2 * INSET;
  return (
    <View>
      <ChartFrame
        height={height + INSET + TIME_AXIS_HEIGHT}
        summary={describeTrendChart(formatters, trends.points[metric], { metric, axis })}
        renderChart={(frameWidth) => <TrendPlot {...props} width={frameWidth - horizontalMargin} />}
      />
      <TrendLegend {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  axisLabel: {
    height: AXIS_LABEL_HEIGHT,
    justifyContent: 'center',
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    position: 'absolute',
    right: 0,
  },
  timeAxis: { marginLeft: INSET, marginTop: -INSET },
  legend: { columnGap: spacing.medium, flexDirection: 'row', flexWrap: 'wrap' },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { spacing, type Theme, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';

import { ChartFrame } from './chart-frame';
import { layOutTimeline, type StatusSpan, type TimelineStatus } from './status-timeline-geometry';
import { createClockTicks, type TimeRange } from './time-axis';
import { TIME_AXIS_HEIGHT, TimeAxisLabels, useAxisFontScale } from './time-axis-labels';

const BAR_HEIGHT = 16;
const ROW_HEIGHT = 26;

/** Fits "Internet" with a margin. */
const LABEL_WIDTH = 56;

/** Half of the last axis label can extend past the bars. */
const END_MARGIN = spacing.small;

/** `range` is in Unix milliseconds. */
export type TimelineRow = { label: string; spans: readonly StatusSpan[]; range: TimeRange };

type StatusTimelineProps = {
  /** The axis shows the clock times of the first row. */
  rows: readonly TimelineRow[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  createTicks?: typeof createClockTicks;
};

export function getTimelineColors({ colors, tones }: Theme): Record<TimelineStatus, string> {
  return {
    online: tones.good.fill,
    unmonitored: colors.border,
    slow: tones.fair.fill,
    offline: tones.poor.fill,
  };
}

function TimelineBar({ row, width }: { row: TimelineRow; width: number }): ReactElement {
  const colors = getTimelineColors(useTheme());
  return (
    <View style={[styles.bar, { backgroundColor: colors.unmonitored }]}>
      <Svg width={width} height={BAR_HEIGHT}>
        {layOutTimeline(row.spans, row.range, width).map(({ status, ...rect }) => (
          <Rect key={`${status}-${rect.x}`} {...rect} height={BAR_HEIGHT} fill={colors[status]} />
        ))}
      </Svg>
    </View>
  );
}

/** Labelled bars of online, slow, offline and unmonitored time, above an axis in clock time. */
export function StatusTimeline({
  rows,
  summary,
  createTicks = createClockTicks,
}: StatusTimelineProps): ReactElement | null {
  const formatters = useFormatters();
  const labelWidth = LABEL_WIDTH * useAxisFontScale();
  const axisRange = rows[0]?.range;
  if (axisRange === undefined) return null;

  const renderChart = (frameWidth: number): ReactElement => {
    const width = frameWidth - labelWidth - END_MARGIN;
    return (
      <>
        {rows.map((row) => (
          <View key={row.label} style={styles.row}>
            <Text variant="axis" color="secondary" style={{ width: labelWidth }}>
              {row.label}
            </Text>
            <TimelineBar row={row} width={width} />
          </View>
        ))}
        <View style={{ marginLeft: labelWidth }}>
          <TimeAxisLabels
            width={width}
            createTicks={(maxTickCount) => createTicks(axisRange, maxTickCount, formatters)}
          />
        </View>
      </>
    );
  };

  return (
    <ChartFrame
      height={rows.length * ROW_HEIGHT + TIME_AXIS_HEIGHT}
      summary={summary}
      renderChart={renderChart}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', height: ROW_HEIGHT },
  bar: { borderRadius: 4, overflow: 'hidden' },
});

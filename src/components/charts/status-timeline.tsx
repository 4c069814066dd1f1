import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { spacing, type Theme, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';

import { ChartFrame } from './chart-frame';
import {
  createTimelineTicks,
  layOutTimeline,
  type StatusSpan,
  type TimelineStatus,
} from './status-timeline-geometry';
import type { TimeRange } from './time-axis';
import { TIME_AXIS_HEIGHT, TimeAxisLabels, useAxisFontScale } from './time-axis-labels';

const BAR_HEIGHT = 14;
const OUTAGE_HEIGHT = 22;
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
  createTicks?: typeof createTimelineTicks;
};

export function getTimelineColors({ colors, tones }: Theme): Record<TimelineStatus, string> {
  return {
    online: tones.good.fill,
    unmonitored: colors.border,
    slow: tones.fair.fill,
    offline: tones.poor.fill,
  };
}

/** An outage is outlined and taller than the bar, so that it shows without its colour. */
function TimelineBar({ row, width }: { row: TimelineRow; width: number }): ReactElement {
  const theme = useTheme();
  const colors = getTimelineColors(theme);
  const rects = layOutTimeline(row.spans, row.range, width);
  const outageRects = rects.filter(({ status }) => status === 'offline');
  return (
    <View style={styles.barFrame}>
      <View style={[styles.bar, { backgroundColor: colors.unmonitored }]}>
        <Svg width={width} height={BAR_HEIGHT}>
          {rects.map(({ status, ...rect }) => (
            <Rect
              key={`${status}-${rect.x}`}
              {...rect}
              height={BAR_HEIGHT}
              fill={colors[status]}
              stroke={theme.colors.surface}
              strokeWidth={status === 'offline' ? 2 : 0}
            />
          ))}
        </Svg>
      </View>
      <Svg width={width} height={OUTAGE_HEIGHT} style={StyleSheet.absoluteFill}>
        {outageRects.map(({ status, ...rect }) => (
          <Rect key={rect.x} {...rect} height={OUTAGE_HEIGHT} rx={1.5} fill={colors[status]} />
        ))}
      </Svg>
    </View>
  );
}

/** Labelled bars of online, slow, offline and unmonitored time, above an axis in clock time. */
export function StatusTimeline({
  rows,
  summary,
  createTicks = createTimelineTicks,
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
  barFrame: { height: OUTAGE_HEIGHT, justifyContent: 'center' },
  bar: { borderRadius: 4, overflow: 'hidden' },
});

import OctagonX from 'lucide-react-native/icons/octagon-x';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/icon-label';
import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { LatencySeries } from '@/modules/grading/latency-series';

import { ChartFrame } from './chart-frame';
import { LatencyPlot, type LatencyPlotProps } from './latency-plot';
import { findPeakLatency } from './latency-scale';
import { createLatencyTimeline, getWorstSample } from './latency-timeline';
import { createClockTicks, createElapsedTicks } from './time-axis';
import { TIME_AXIS_HEIGHT, TimeAxisLabels, useAxisFontScale } from './time-axis-labels';

const DEFAULT_HEIGHT = 104;

/** Fits "1,900 ms" beside the cursor's dot at the plot's right edge. */
const AXIS_LABEL_WIDTH = 58;

type LatencyChartProps = Pick<LatencyPlotProps, 'selectedSample' | 'onSelectSample'> & {
  series: LatencySeries;
  height?: number;
  /** Explains lost probes and unmeasured time, when there are any. */
  hasLegend?: boolean;
};

function UnmeasuredLegend({ series }: { series: LatencySeries }): ReactElement {
  const { colors } = useTheme();
  const samples = series.buckets.map(getWorstSample);
  const causes = [
    series.pauses.length > 0 && 'paused',
    samples.some(({ isTransferActive }) => isTransferActive) && 'speed tests',
    samples.some(({ probeFailure }) => probeFailure === 'serviceError') && 'latency server down',
  ].filter(Boolean);
  const swatchStyle = { backgroundColor: colors.border, borderColor: colors.textSecondary };
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="caption" color="secondary" style={styles.legendText}>
        {causes.length > 0 ? `Not measured: ${causes.join(', ')}` : 'Not measured'}
      </Text>
    </View>
  );
}

/** A survey's latency over time, with the grade thresholds, lost probes and unmeasured time. */
export function LatencyChart({
  series,
  height = DEFAULT_HEIGHT,
  hasLegend = false,
  ...selection
}: LatencyChartProps): ReactElement {
  const formatters = useFormatters();
  const { formatLatency, formatInteger } = formatters;
  const axisLabelWidth = AXIS_LABEL_WIDTH * useAxisFontScale();
  const timeline = useMemo(() => createLatencyTimeline(series), [series]);
  const { buckets, pauses } = series;
  const peakMs = findPeakLatency(timeline);
  const lostCount = buckets.reduce((total, bucket) => total + bucket.lostCount, 0);
  const hasUnmeasuredTime = timeline.unmeasuredRanges.length > 0;
  const peakText = peakMs === null ? 'no replies' : `slowest reply ${formatLatency(peakMs).text}`;
  const lossText = `${formatInteger(lostCount)} with no reply`;
  const createTicks = timeline.usesClockTime ? createClockTicks : createElapsedTicks;

  function renderChart(frameWidth: number): ReactElement {
    const width = frameWidth - axisLabelWidth;
    return (
      <>
        <View style={{ height }}>
          <LatencyPlot
            {...selection}
            buckets={buckets}
            timeline={timeline}
            width={width}
            height={height}
          />
        </View>
        <TimeAxisLabels
          width={width}
          createTicks={(maxTickCount) => createTicks(timeline.range, maxTickCount, formatters)}
        />
      </>
    );
  }

  return (
    <View style={styles.chart}>
      <ChartFrame
        height={height + TIME_AXIS_HEIGHT}
        summary={`Latency graph: ${peakText}, ${lossText}${pauses.length > 0 ? ', with pauses' : ''}`}
        renderChart={renderChart}
      />
      {hasLegend && (lostCount > 0 || hasUnmeasuredTime) && (
        <View style={styles.legend}>
          {lostCount > 0 && <IconLabel icon={OctagonX} iconColor="poor" label={lossText} />}
          {hasUnmeasuredTime && <UnmeasuredLegend series={series} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.tiny },
  legend: { columnGap: spacing.medium, flexDirection: 'row', flexWrap: 'wrap' },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
  swatch: { borderRadius: 3, borderWidth: StyleSheet.hairlineWidth, height: 12, width: 12 },
});

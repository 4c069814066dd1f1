import Gauge from 'lucide-react-native/icons/gauge';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/icon-label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { Formatters } from '@/modules/format/formatters';
import type { LatencySeries } from '@/modules/grading/latency-series';
import type { Sample } from '@/modules/model/survey-events';

import { ChartFrame } from './chart-frame';
import { AXIS_LABEL_WIDTH, LatencyPlot, type LatencyPlotProps } from './latency-plot';
import { findPeakLatency } from './latency-scale';

const DEFAULT_HEIGHT = 104;

/** The time of day, or the time since the start. */
export type TimeAxis = 'clock' | 'elapsed';

type LatencyChartProps = Omit<LatencyPlotProps, 'buckets' | 'width' | 'height'> & {
  series: LatencySeries;
  timeAxis: TimeAxis;
  height?: number;
  /** Explains lost probes, pauses and gaps, when there are any. */
  hasLegend?: boolean;
};

export function formatSampleTime(
  { timestamp, elapsedMs }: Sample,
  timeAxis: TimeAxis,
  { formatTime, formatElapsedTime }: Formatters,
): string {
  return timeAxis === 'clock' ? formatTime(timestamp) : formatElapsedTime(elapsedMs);
}

/** Latency over a survey's active time, with the grade thresholds, lost probes and pauses. */
export function LatencyChart({
  series: { buckets, lastSample },
  timeAxis,
  height = DEFAULT_HEIGHT,
  hasLegend = false,
  ...plotProps
}: LatencyChartProps): ReactElement {
  const formatters = useFormatters();
  const { formatElapsedTime, formatLatency, formatInteger } = formatters;
  const peakMs = findPeakLatency(buckets);
  const lostCount = buckets.reduce((total, bucket) => total + bucket.lostCount, 0);
  const hasPause = buckets.slice(0, -1).some((bucket) => bucket.hasPause);
  const hasTransferGap = buckets.some(
    ({ peakSample, firstSample }) => peakSample === null && firstSample.isTransferActive,
  );
  const peakText = peakMs === null ? 'no replies' : `slowest reply ${formatLatency(peakMs).text}`;
  const lossText = `${formatInteger(lostCount)} with no reply`;

  return (
    <View style={styles.chart}>
      <ChartFrame
        height={height}
        summary={`Latency graph: ${peakText}, ${lossText}${hasPause ? ', with pauses' : ''}`}
        renderChart={(width) => (
          <LatencyPlot {...plotProps} buckets={buckets} width={width} height={height} />
        )}
      />
      <View style={styles.timeAxis}>
        {[buckets[0]?.firstSample, lastSample].map((sample, index) => (
          <Text key={index} variant="axis" color="secondary">
            {sample ? formatSampleTime(sample, timeAxis, formatters) : formatElapsedTime(0)}
          </Text>
        ))}
      </View>
      {hasLegend && (lostCount > 0 || hasPause || hasTransferGap) && (
        <View style={styles.legend}>
          {lostCount > 0 && <IconLabel icon={OctagonX} iconColor="poor" label={lossText} />}
          {hasPause && <IconLabel icon={Pause} label="Grey line: pause" />}
          {hasTransferGap && <IconLabel icon={Gauge} label="Gaps: speed tests" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: AXIS_LABEL_WIDTH,
  },
  legend: { columnGap: spacing.medium, flexDirection: 'row', flexWrap: 'wrap' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LatencyChart } from '@/components/charts/latency-chart';
import { usesClockTime } from '@/components/charts/latency-timeline';
import { useTestViews } from '@/components/domain/test-loader';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { Formatters } from '@/modules/format/formatters';
import { formatReplyLatency } from '@/modules/format/reply-latency';
import type { LatencySeries } from '@/modules/grading/latency-series';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';

import type { SampleSelection } from './test-map';

type LatencyGraphProps = { selection: SampleSelection; height?: number };

function describeSample(sample: Sample, series: LatencySeries, formatters: Formatters): string {
  const latency = formatReplyLatency(formatters, sample.latencyMs).text;
  const time = usesClockTime(series)
    ? formatters.formatTime(sample.timestamp)
    : formatters.formatElapsedTime(sample.elapsedMs);
  return `${time} · ${isGradableSample(sample) ? latency : 'Not graded'}`;
}

function describeResolution({ bucketCapacity }: LatencySeries, formatters: Formatters): string {
  const interval = formatters.formatDuration(bucketCapacity * SAMPLE_INTERVAL_MS);
  return bucketCapacity === 1 ? `Every ${interval}` : `Slowest per ${interval}`;
}

export function LatencyGraph({ selection, height }: LatencyGraphProps): ReactElement {
  const formatters = useFormatters();
  const { selectedSample } = selection;
  const series = useTestViews().latencySeries;

  return (
    <View style={styles.graph}>
      <View style={styles.titleLine}>
        <Text variant="bodyStrong" role="heading">
          Latency
        </Text>
        {selectedSample === null ? (
          <Text variant="caption" color="secondary">
            {describeResolution(series, formatters)}
          </Text>
        ) : (
          <Text variant="label">{describeSample(selectedSample, series, formatters)}</Text>
        )}
      </View>
      <LatencyChart {...selection} hasLegend series={series} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: spacing.large },
  titleLine: {
    alignItems: 'baseline',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTimelineColors, StatusTimeline } from '@/components/charts/status-timeline';
import type { TimelineStatus } from '@/components/charts/status-timeline-geometry';
import { Card } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { type MonitorPeriods, type Period, sumPeriods } from '@/modules/model/monitor-summary';
import type { MonitorSurvey } from '@/modules/model/test-record';

import { METRIC_EXPLANATIONS } from '../metric-explanations';
import { createMonitorTimelineRows, describeOutageTotals } from './monitor-presentation';

const EXPLANATIONS = {
  monitored: 'The time in which Wayping was checking. Pauses count as neither online nor offline.',
  availability: 'The share of the monitored time without a drop.',
  latency: METRIC_EXPLANATIONS.medianLatency,
};

type LegendEntryProps = { status: TimelineStatus; label: string; periods: readonly Period[] };

function LegendEntry({ status, label, periods }: LegendEntryProps): ReactElement | null {
  const { formatDuration } = useFormatters();
  const backgroundColor = getTimelineColors(useTheme())[status];
  if (periods.length === 0) return null;
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <Text variant="caption" color="secondary" style={styles.legendText}>
        {formatDuration(sumPeriods(periods).durationMs)} {label}
      </Text>
    </View>
  );
}

type MonitorSummaryCardProps = {
  test: MonitorSurvey;
  periods: MonitorPeriods;
  /** False in a shared image. */
  hasExplanations: boolean;
};

/** A monitor's figures above its Wi-Fi and internet timelines. */
export function MonitorSummaryCard({
  test,
  periods,
  hasExplanations,
}: MonitorSummaryCardProps): ReactElement | null {
  const formatters = useFormatters();
  const { monitoredDurationMs, availabilityRatio } = test.monitorSummary;
  const explanations = hasExplanations ? EXPLANATIONS : undefined;
  if (periods.timeSpan === null) return null;
  const range = { startMs: periods.timeSpan.startTimestamp, endMs: periods.timeSpan.endTimestamp };

  return (
    <Card>
      <MetricRow>
        <Metric
          label="Monitored"
          explanation={explanations?.monitored}
          quantity={{ value: formatters.formatDuration(monitoredDurationMs) }}
        />
        <Metric
          label="Online"
          explanation={explanations?.availability}
          quantity={formatters.formatAvailability(availabilityRatio)}
        />
        <Metric
          label="Typical"
          explanation={explanations?.latency}
          quantity={formatters.formatLatency(test.surveySummary.medianLatencyMs)}
        />
      </MetricRow>
      <View>
        <StatusTimeline
          rows={createMonitorTimelineRows(periods, range, test.networkType === 'wifi')}
          summary={`Timeline: ${describeOutageTotals(formatters, periods)}`}
        />
        <View style={styles.legend}>
          <LegendEntry status="offline" label="offline" periods={periods.outages} />
          <LegendEntry status="slow" label="slow" periods={periods.slowPeriods} />
          <LegendEntry
            status="unmonitored"
            label="not monitored"
            periods={periods.unmonitoredPeriods}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.medium, flexDirection: 'row', flexWrap: 'wrap' },
  legendEntry: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    marginTop: spacing.tiny,
    maxWidth: '100%',
  },
  legendText: { flexShrink: 1 },
  swatch: { borderRadius: 3, height: 10, width: 10 },
});

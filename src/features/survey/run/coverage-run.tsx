import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { NetworkPill } from '@/components/domain/network-pill';
import { Metric, MetricRow, MetricValue } from '@/components/ui/metric';
import { sizes, spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { FOLLOW_ZOOMS } from '@/modules/map/map-camera';

import { useRun } from '../use-run';
import { LiveReading, useLiveLatency } from './live-reading';
import { MapRunLayout } from './map-run-layout';
import { RunNotices } from './run-notices';

function LiveLatency(): ReactElement | null {
  const latency = useLiveLatency();
  if (latency === null) return null;
  return (
    <View accessible aria-label={`Latency: ${latency.text}`}>
      <MetricValue
        quantity={latency}
        variant={latency.unit === '' ? 'metricSmall' : 'metricMedium'}
      />
    </View>
  );
}

function LiveGradeShares(): ReactElement {
  return <GradeShareBar shares={useRun((run) => run.summary.gradeShares)} />;
}

function TimeMetric(): ReactElement {
  const { formatElapsedTime } = useFormatters();
  return (
    <Metric label="Time" quantity={{ value: useRun((run) => formatElapsedTime(run.elapsedMs)) }} />
  );
}

function DistanceMetric(): ReactElement {
  const { formatDistance } = useFormatters();
  return (
    <Metric label="Distance" quantity={formatDistance(useRun((run) => run.summary.distanceM))} />
  );
}

function DegradedSegmentMetric(): ReactElement {
  const { formatInteger } = useFormatters();
  const segmentCount = useRun((run) => run.degradedSegmentCount);
  return <Metric label="Weak spots" quantity={{ value: formatInteger(segmentCount) }} />;
}

export function CoverageRunView(): ReactElement {
  return (
    <MapRunLayout followZoom={FOLLOW_ZOOMS.coverage} headerPill={<NetworkPill />}>
      <View style={styles.readingRow}>
        <LiveReading variant="metricMedium" />
        <LiveLatency />
      </View>
      <RunNotices />
      <LiveGradeShares />
      <MetricRow>
        <TimeMetric />
        <DistanceMetric />
        <DegradedSegmentMetric />
      </MetricRow>
    </MapRunLayout>
  );
}

const styles = StyleSheet.create({
  readingRow: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
});

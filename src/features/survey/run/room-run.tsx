import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LatencyChart } from '@/components/charts/latency-chart';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import { Card } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { MetricValue } from '@/components/ui/metric';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/components/ui/theme';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { MIN_COMPARABLE_PROBE_COUNT } from '@/modules/analysis/comparison/estimates';

import { useIsRunPaused, useRun } from '../use-run';
import { GpsPill } from './gps-pill';
import { LiveReading, ReadingSurface, useLiveLatency } from './live-reading';
import { RoomGradeCards } from './room-grade-cards';
import { RunControls } from './run-controls';
import { RunNotices } from './run-notices';

function CurrentLatency(): ReactElement | null {
  const latency = useLiveLatency();
  if (latency === null) return null;
  return (
    <MetricValue
      quantity={latency.unit === '' ? latency : { ...latency, unit: `${latency.unit} now` }}
    />
  );
}

function ProgressCaption(): ReactElement {
  const { formatElapsedTime } = useFormatters();
  const elapsedTime = useRun((run) => formatElapsedTime(run.elapsedMs));
  const isPaused = useIsRunPaused();
  const isComparable = useRun((run) => run.summary.probeCount >= MIN_COMPARABLE_PROBE_COUNT);
  const instruction = isComparable ? 'Long enough to compare' : 'Walk slowly around for 30 s';
  return (
    <Text color="secondary" isCentered style={styles.caption}>
      {isPaused ? 'Recorded so far' : instruction} · {elapsedTime}
    </Text>
  );
}

function LostProbeLabel(): ReactElement {
  const { formatInteger } = useFormatters();
  const lostCount = useRun((run) => run.summary.lostProbeCount);
  const probeCount = useRun((run) => run.summary.probeCount);
  return (
    <IconLabel
      icon={GRADE_PRESENTATIONS.poor.icon}
      iconColor={lostCount === 0 ? 'secondary' : 'poor'}
      label={`No reply: ${formatInteger(lostCount)} of ${formatInteger(probeCount)}`}
    />
  );
}

function LiveLatencyChart(): ReactElement {
  const series = useRun((run) => run.latencySeries);
  return <LatencyChart series={series} height={88} />;
}

export function RoomRunView({ spotName }: { spotName: string }): ReactElement {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactHeight();

  return (
    <Screen
      header={<StackHeader title={spotName} onBack={navigation.goBack} />}
      footer={<RunControls />}
    >
      <RunNotices />
      <View style={styles.hero}>
        <ReadingSurface style={isCompact ? styles.banner : styles.ring}>
          <LiveReading
            variant={isCompact ? 'metricMedium' : 'metricLarge'}
            isStacked={!isCompact}
          />
          <CurrentLatency />
        </ReadingSurface>
        <ProgressCaption />
        <GpsPill />
      </View>
      <RoomGradeCards />
      <Card style={styles.chartCard}>
        <LostProbeLabel />
        <LiveLatencyChart />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', flexGrow: 1, gap: spacing.medium, justifyContent: 'center' },
  ring: { borderRadius: radii.full, borderWidth: 6, height: 236, width: 236 },
  banner: { alignSelf: 'stretch', borderRadius: radii.card, minHeight: 92 },
  caption: { fontVariant: ['tabular-nums'] },
  chartCard: { gap: spacing.small, padding: spacing.medium },
});

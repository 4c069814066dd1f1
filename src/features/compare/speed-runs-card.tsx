import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_PRESENTATIONS } from '@/components/domain/analysis/comparison-presentation';
import { Badge } from '@/components/domain/badge';
import { DirectionLabel } from '@/components/domain/speed-result/direction-label';
import {
  describeSpeed,
  DIRECTION_PRESENTATIONS,
} from '@/components/domain/speed-result/direction-presentation';
import { ListCard } from '@/components/ui/card';
import { MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { MetricComparison } from '@/modules/analysis/comparison/comparison-rule';
import type { TransferDirection } from '@/modules/model/speed-result';

import { getRunLabels, RUN_SIDES, type RunSide } from './run-labels';

type SpeedPairProps = {
  direction: TransferDirection;
  speeds: MetricComparison;
  runLabels: Record<RunSide, string>;
};

/** One speed, with a bar that is full for the faster of the two runs. */
function SpeedColumn({
  direction,
  speeds,
  runLabels,
  side,
}: SpeedPairProps & { side: RunSide }): ReactElement {
  const formatters = useFormatters();
  const { colors, tones } = useTheme();
  const { label, tone } = DIRECTION_PRESENTATIONS[direction];
  const { value: mbps = null, isLowerBound = false } = speeds[side] ?? {};
  const maxMbps = Math.max(speeds.before?.value ?? 0, speeds.after?.value ?? 0);
  const barPercent = mbps ? (100 * mbps) / maxMbps : 0;

  return (
    <View
      accessible
      aria-label={`${label} ${runLabels[side].toLowerCase()}: ${describeSpeed(formatters, { value: mbps, isLowerBound })}`}
      style={[styles.column, styles.speed]}
    >
      {isLowerBound && (
        <Text variant="caption" color="secondary">
          at least
        </Text>
      )}
      <MetricValue
        quantity={formatters.formatSpeed(mbps)}
        variant="title"
        color={side === 'before' ? 'secondary' : 'primary'}
      />
      <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
        <View
          style={[styles.bar, { backgroundColor: tones[tone].fill, width: `${barPercent}%` }]}
        />
      </View>
    </View>
  );
}

function SpeedPair({ direction, speeds, runLabels }: SpeedPairProps): ReactElement {
  const { change } = speeds;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <DirectionLabel direction={direction} />
        {change !== 'inconclusive' && <Badge {...OUTCOME_PRESENTATIONS[change]} />}
      </View>
      <View style={styles.columns}>
        {RUN_SIDES.map((side) => (
          <SpeedColumn
            key={side}
            direction={direction}
            speeds={speeds}
            runLabels={runLabels}
            side={side}
          />
        ))}
      </View>
    </View>
  );
}

type SpeedRunsCardProps = {
  comparison: Comparison;
  formatStart: (timestamp: number) => string;
};

export function SpeedRunsCard({ comparison, formatStart }: SpeedRunsCardProps): ReactElement {
  const runLabels = getRunLabels(comparison);
  return (
    <ListCard>
      <View style={[styles.section, styles.columns]}>
        {RUN_SIDES.map((side) => (
          <View key={side} accessible style={styles.column}>
            <Text variant="bodyStrong">{runLabels[side]}</Text>
            <Text variant="caption" color="secondary">
              {[formatStart(comparison[side].startedAt), comparison[side].name]
                .filter(Boolean)
                .join('\n')}
            </Text>
          </View>
        ))}
      </View>
      {comparison.metrics.map(
        (speeds) =>
          (speeds.metric === 'download' || speeds.metric === 'upload') && (
            <SpeedPair
              key={speeds.metric}
              direction={speeds.metric}
              speeds={speeds}
              runLabels={runLabels}
            />
          ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.tiny, paddingBottom: spacing.large, paddingTop: spacing.medium },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: spacing.medium },
  column: { flex: 1 },
  speed: { gap: spacing.tiny, justifyContent: 'flex-end' },
  bar: { borderRadius: radii.full, height: 6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { getRunLabels, RUN_SIDES } from './run-labels';
import { SpeedRunsCard } from './speed-runs-card';

type RunsCardProps = { comparison: Comparison; formatStart: (timestamp: number) => string };

/** When each run took place, with its speeds or its time in each grade. */
export function RunsCard({ comparison, formatStart }: RunsCardProps): ReactElement {
  if (comparison.kind === 'speed') {
    return <SpeedRunsCard comparison={comparison} formatStart={formatStart} />;
  }

  const labels = getRunLabels(comparison);
  return (
    <Card style={styles.card}>
      {RUN_SIDES.map((side) => {
        const test = comparison[side];
        const { name, startedAt } = test;
        return (
          <View key={side} style={styles.run}>
            <View style={styles.heading}>
              <Text variant="bodyStrong" style={styles.label}>
                {comparison.kind === 'route' && name ? `${labels[side]} · ${name}` : labels[side]}
              </Text>
              <Text variant="caption" color="secondary">
                {formatStart(startedAt)}
              </Text>
            </View>
            {test.type !== 'speed' && (
              <GradeShareBar shares={test.surveySummary.gradeShares} hasLegend />
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large },
  run: { gap: spacing.small },
  heading: {
    alignItems: 'baseline',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: { maxWidth: '100%' },
});

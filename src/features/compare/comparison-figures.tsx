import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';

import { ComparisonTable } from './comparison-table';
import { getRunLabels, RUN_SIDES } from './run-labels';
import { SpeedRunsCard } from './speed-runs-card';

type RunsCardProps = { comparison: Comparison; formatStart: (timestamp: number) => string };
type SurveyRunsCardProps = RunsCardProps & {
  comparison: { kind: 'room' | 'floor' | 'monitor' | 'route' };
};

/** When each survey took place, with its time in each grade. */
function SurveyRunsCard({ comparison, formatStart }: SurveyRunsCardProps): ReactElement {
  const labels = getRunLabels(comparison);
  return (
    <Card style={styles.card}>
      {RUN_SIDES.map((side) => {
        const { name, startedAt, surveySummary } = comparison[side];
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
            {comparison.kind !== 'floor' && (
              <GradeShareBar shares={getTimeShares(surveySummary)} hasLegend />
            )}
          </View>
        );
      })}
    </Card>
  );
}

export function ComparisonFigures({
  comparison,
  formatStart,
  maxRowCount,
}: RunsCardProps & { maxRowCount?: number }): ReactElement {
  return (
    <>
      {comparison.kind === 'speed' && (
        <SpeedRunsCard comparison={comparison} formatStart={formatStart} />
      )}
      <ComparisonTable comparison={comparison} maxRowCount={maxRowCount} />
      {comparison.kind !== 'speed' && (
        <SurveyRunsCard comparison={comparison} formatStart={formatStart} />
      )}
    </>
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import type { ActivityVerdict } from '@/modules/analysis/assessment/activity-verdicts';
import type { Grade } from '@/modules/model/grade';

import { Badge, GradeBadge } from '../badge';
import { GRADE_PRESENTATIONS } from '../grade-presentation';
import { ACTIVITY_PRESENTATIONS } from './activity-presentation';

export function getVerdictLabel(grade: Grade | null): string {
  return grade === null ? 'No verdict' : GRADE_PRESENTATIONS[grade].label;
}

export function VerdictBadge({ grade }: { grade: Grade | null }): ReactElement {
  if (grade === null) return <Badge tone="none" label={getVerdictLabel(grade)} />;
  return <GradeBadge grade={grade} />;
}

export function VerdictRow({ verdict }: { verdict: ActivityVerdict }): ReactElement {
  const { activity, grade } = verdict;
  const { label, icon: Icon } = ACTIVITY_PRESENTATIONS[activity];
  return (
    <View style={styles.row}>
      <Icon size={20} color={useTheme().colors.textSecondary} />
      <View style={styles.content}>
        <Text>{label}</Text>
        <VerdictBadge grade={grade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.medium,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.small,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

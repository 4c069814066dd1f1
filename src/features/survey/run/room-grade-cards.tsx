import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeBadge } from '@/components/domain/badge';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import { Card } from '@/components/ui/card';
import { MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { textVariants } from '@/components/ui/typography';
import { useFormatters } from '@/hooks/app-context';
import { formatWindowLatency } from '@/modules/format/reply-latency';
import type { Grade } from '@/modules/model/grade';

import { useRunOfType } from '../use-run';

type GradeCardProps = { label: string; grade: Grade | null; latencyMs: number | null };

function GradeCard({ label, grade, latencyMs }: GradeCardProps): ReactElement {
  const latency = formatWindowLatency(useFormatters(), grade, latencyMs);
  const description =
    grade === null ? 'not measured yet' : `${GRADE_PRESENTATIONS[grade].label}, ${latency.text}`;

  return (
    <View accessible aria-label={`${label}: ${description}`} style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          {grade !== null && <GradeBadge grade={grade} />}
        </View>
        <View style={styles.value}>
          <MetricValue
            quantity={latency}
            variant={latency.unit === '' ? 'metricSmall' : 'metricMedium'}
          />
        </View>
      </Card>
    </View>
  );
}

export function RoomGradeCards(): ReactElement {
  const grades = useRunOfType('room', (run) => run.summary.roomGrades);
  return (
    <View style={styles.row}>
      <GradeCard label="Best" grade={grades.bestGrade} latencyMs={grades.bestLatencyMs} />
      <GradeCard label="Worst" grade={grades.worstGrade} latencyMs={grades.worstLatencyMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  cell: { flex: 1, flexDirection: 'row' },
  card: { flex: 1, gap: 0, justifyContent: 'space-between', padding: spacing.medium },
  titleRow: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 26,
  },
  value: { justifyContent: 'center', minHeight: textVariants.metricMedium.lineHeight },
});

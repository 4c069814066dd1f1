import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeBadge } from '@/components/domain/badge';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { type Grade, GRADE_THRESHOLDS, GRADES } from '@/modules/model/grade';

const { fairMinLatencyMs, fairMaxLatencyMs, poorMinLostCount, windowProbeCount } = GRADE_THRESHOLDS;

const GRADE_CRITERIA: Record<Grade, string> = {
  good: `Under ${fairMinLatencyMs} ms`,
  fair: `${fairMinLatencyMs}–${fairMaxLatencyMs} ms`,
  poor: `Over ${fairMaxLatencyMs} ms`,
  none: 'No network',
};

export function GradeThresholdsSection(): ReactElement {
  return (
    <Section
      title="Survey grades"
      footnote={`From the middle response time of the last ${windowProbeCount} checks. If ${poorMinLostCount} or more of them get no reply, the grade is poor.`}
    >
      <ListCard>
        {GRADES.map((grade) => (
          <View key={grade} accessible style={styles.row}>
            <GradeBadge grade={grade} />
            <Text>{GRADE_CRITERIA[grade]}</Text>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    justifyContent: 'space-between',
    paddingVertical: spacing.medium,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/domain/badge';
import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { getReading } from '../reading-presentation';
import { useRun } from '../use-run';

/** The way back to the running or paused survey. */
export function ActiveRunCard(): ReactElement {
  const navigation = useAppNavigation();
  const { tones } = useTheme();
  const { formatElapsedTime } = useFormatters();
  const run = useRun((activeRun) => activeRun);

  return (
    <Card style={[styles.card, { borderColor: tones.accent.fill }]}>
      <View style={styles.titleRow}>
        <Text variant="heading">{TEST_TYPE_PRESENTATIONS[run.request.type].label} survey</Text>
        <Badge {...getReading(run)} />
      </View>
      {run.summary.gradeShares && <GradeShareBar shares={run.summary.gradeShares} />}
      <Text color="secondary" style={styles.description}>
        {formatElapsedTime(run.elapsedMs)} recorded. Finish this survey before you start another
        test.
      </Text>
      <Button label="Return to survey" onPress={() => navigation.navigate('SurveyRun')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.screen },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
  description: { fontVariant: ['tabular-nums'] },
});

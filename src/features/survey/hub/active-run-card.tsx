import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useFormatters } from '@/components/formatters-context';
import { GradeShareBar } from '@/components/grade-share-bar';
import { TEST_TYPE_PRESENTATIONS } from '@/components/test-presentation';
import { Text } from '@/components/text';
import { spacing, useTheme } from '@/components/theme';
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
      <GradeShareBar shares={run.summary.gradeShares} />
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

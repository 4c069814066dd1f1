import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { describeOutcome, getOutcomeTitle } from './describe-outcome';
import { OUTCOME_PRESENTATIONS } from './outcome-presentation';

export function OutcomeBanner({ comparison }: { comparison: Comparison }): ReactElement {
  const { colors, tones } = useTheme();
  const { icon: Icon, tone } = OUTCOME_PRESENTATIONS[comparison.outcome];
  const title = getOutcomeTitle(comparison);
  const message = describeOutcome(useFormatters(), comparison);
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.surface, { backgroundColor: colors.surface }]}>
      <View style={[styles.surface, styles.content, { backgroundColor: tones[tone].tint }]}>
        <View style={styles.titleRow}>
          <Icon size={26} color={tones[tone].text} />
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text>{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.card },
  content: { gap: spacing.small, padding: spacing.screen },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  title: { flex: 1 },
});

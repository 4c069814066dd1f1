import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Quantity } from '@/modules/format/number-formatters';
import { getTestTitle } from '@/modules/format/test-title';
import type { Test } from '@/modules/model/test-record';

import { useDayTimeFormatter } from './use-day-time-formatter';

type TestSummaryProps = { test: Test; leading: ReactNode; headline: Quantity | null };

export function TestSummary({ test, leading, headline }: TestSummaryProps): ReactElement {
  const formatDayTime = useDayTimeFormatter();
  return (
    <View style={styles.summary}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {getTestTitle(test)}
          </Text>
          {headline && <MetricValue quantity={headline} />}
        </View>
        <Text variant="caption" color="secondary">
          {`${formatDayTime(test.startedAt)} · ${NETWORK_PRESENTATIONS[test.networkType].label}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
  titleLine: {
    alignItems: 'baseline',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  title: { flexGrow: 1, maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { useFormatters } from '@/components/formatters-context';
import { Chevron } from '@/components/list-row';
import { Metric, MetricRow } from '@/components/metric';
import { listDirections } from '@/components/speed-result/direction-presentation';
import { getTransferSpeed } from '@/components/speed-result/transfer-speed';
import { Text } from '@/components/text';
import { spacing } from '@/components/theme';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';

/** Opens the last completed speed test. Before the first one, says what Start does. */
export function LastResultCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatSpeed } = useFormatters();
  const isHistoryLoading = useStore(
    useStores().historyStore,
    (state) => state.status === 'loading',
  );
  const test = useFinishedTests().find(
    ({ type, status }) => type === 'speed' && status === 'completed',
  );
  const result = test?.speedResult;
  if (isHistoryLoading) return null;
  if (!result) {
    return (
      <Text color="secondary" isCentered style={styles.introduction}>
        See how fast this connection is, and what it’s good for.
      </Text>
    );
  }

  return (
    <Card
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
      style={styles.card}
    >
      <View style={styles.metrics}>
        <MetricRow>
          {listDirections(result).map((direction) => {
            const { value, isLowerBound } = getTransferSpeed(result, direction);
            const quantity = formatSpeed(value, isLowerBound);
            return <Metric key={direction} label={`Last ${direction}`} quantity={quantity} />;
          })}
        </MetricRow>
      </View>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.medium },
  metrics: { flex: 1 },
  introduction: { alignSelf: 'center', marginBottom: spacing.medium, maxWidth: 250 },
});

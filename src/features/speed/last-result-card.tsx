import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DIRECTION_PRESENTATIONS } from '@/components/domain/speed-result/direction-presentation';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/list-row';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters, useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { getTransferSpeed, listDirections } from '@/modules/model/speed-result';

/** Opens the last completed speed test. Before the first one, says what Start does. */
export function LastResultCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatSpeed } = useFormatters();
  const isHistoryLoading = useStore(
    useStores().historyStore,
    (state) => state.status === 'loading',
  );
  const test = useFinishedTests()
    .filter((test) => test.type === 'speed')
    .find(({ status }) => status === 'completed');
  if (isHistoryLoading) return null;
  if (test === undefined) {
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
          {listDirections(test.speedResult).map((direction) => {
            const { noun } = DIRECTION_PRESENTATIONS[direction];
            const { value, isLowerBound } = getTransferSpeed(test.speedResult, direction);
            const quantity = formatSpeed(value, isLowerBound);
            return <Metric key={direction} label={`Last ${noun}`} quantity={quantity} />;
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

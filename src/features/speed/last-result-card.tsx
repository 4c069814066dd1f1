import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { useFormatters } from '@/components/formatters-context';
import { Chevron } from '@/components/list-row';
import { Metric, MetricRow } from '@/components/metric';
import { listDirections } from '@/components/speed-result/direction-presentation';
import { formatTransferSpeed } from '@/components/speed-result/transfer-speed';
import { spacing } from '@/components/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';

/** Opens the last completed speed test. Renders nothing before the first one. */
export function LastResultCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const test = useFinishedTests().find(
    ({ type, status }) => type === 'speed' && status === 'completed',
  );
  const result = test?.speedResult;
  if (!result) return null;

  return (
    <Card
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
      style={styles.card}
    >
      <View style={styles.metrics}>
        <MetricRow>
          {listDirections(result).map((direction) => {
            const { value, unit, isLowerBound } = formatTransferSpeed(
              result,
              direction,
              formatters,
            );
            const quantity = { value: isLowerBound ? `≥ ${value}` : value, unit };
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
});

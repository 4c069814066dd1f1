import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTION_PRESENTATIONS } from '@/components/domain/speed-result/direction-presentation';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import {
  listTransferIntervals,
  type TransferInterval,
} from '@/modules/measurement/speed-test/transfer-intervals';
import type { ThroughputSeries } from '@/modules/model/speed-result';

function IntervalRow({ startMs, endMs, byteCount, mbps }: TransferInterval): ReactElement {
  const { formatSecondsRange, formatBytes, formatSpeed } = useFormatters();
  const period = formatSecondsRange(startMs, endMs);
  const amount = formatBytes(byteCount).text;
  const speed = formatSpeed(mbps).text;
  return (
    <View accessible aria-label={`${period}: ${amount}, ${speed}`} style={styles.row}>
      <Text variant="caption" color="secondary" style={styles.period}>
        {period}
      </Text>
      <Text variant="caption" style={styles.amount}>
        {amount}
      </Text>
      <Text variant="label" style={styles.speed}>
        {speed}
      </Text>
    </View>
  );
}

/** The table that iperf3 prints: the data and speed of each second, one direction at a time. */
export function IntervalSection({
  series,
}: {
  series: readonly ThroughputSeries[];
}): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedSeries = series[selectedIndex];
  if (selectedSeries === undefined) return null;

  const receiver = selectedSeries.direction === 'download' ? 'this phone' : 'the server';
  return (
    <Section title="Intervals" footnote={`What ${receiver} received, including the ramp-up.`}>
      {series.length > 1 && (
        <SegmentedControl
          label="Direction"
          options={series.map(({ direction }, index) => ({
            value: index,
            label: DIRECTION_PRESENTATIONS[direction].label,
          }))}
          selectedValue={selectedIndex}
          onChange={setSelectedIndex}
        />
      )}
      <PagedListCard
        items={listTransferIntervals(selectedSeries)}
        renderRow={(interval) => <IntervalRow key={interval.startMs} {...interval} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small, paddingVertical: spacing.medium },
  period: { flex: 4 },
  amount: { flex: 4, fontVariant: ['tabular-nums'], textAlign: 'right' },
  speed: { flex: 6, fontVariant: ['tabular-nums'], textAlign: 'right' },
});

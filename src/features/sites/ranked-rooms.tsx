import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerdictBadge } from '@/components/domain/analysis/verdict-row';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import {
  describeSpeed,
  DIRECTION_PRESENTATIONS,
} from '@/components/domain/speed-result/direction-presentation';
import { ListCard } from '@/components/ui/card';
import { MetricValue } from '@/components/ui/metric';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters, useServices } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { RankedSpot } from '@/modules/analysis/assessment/spots';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';
import type { Formatters } from '@/modules/format/formatters';
import { formatReplyLatency } from '@/modules/format/reply-latency';
import { getTestGrade } from '@/modules/history/test-grade';
import type { TransferDirection } from '@/modules/model/speed-result';
import { getMedianSpeed } from '@/modules/model/survey-summary';
import type { RoomSurvey } from '@/modules/model/test-record';

function describeDetails(formatters: Formatters, test: RoomSurvey, nowMs: number): string {
  const { lossRatio } = getConnectionTotals(test.surveySummary);
  return [
    test.isReferenceMeasurement && 'Beside the router',
    test.roomSummary.wasWifiLost && 'Wi-Fi lost here',
    formatReplyLatency(formatters, test.surveySummary.medianLatencyMs).text,
    lossRatio > 0 && `${formatters.formatPercent(lossRatio)} no reply`,
    formatters.formatDay(test.startedAt, nowMs),
  ]
    .filter(Boolean)
    .join(' · ');
}

function RoomSpeed({
  test,
  direction,
}: {
  test: RoomSurvey;
  direction: TransferDirection;
}): ReactElement {
  const formatters = useFormatters();
  const { label, icon: Icon, tone } = DIRECTION_PRESENTATIONS[direction];
  const speed = getMedianSpeed(test.surveySummary, direction);
  return (
    <View aria-label={`${label} ${describeSpeed(formatters, speed)}`} style={styles.speed}>
      <Icon size={16} color={useTheme().tones[tone].text} />
      <MetricValue
        quantity={formatters.formatSpeed(speed.value, speed.isLowerBound)}
        variant="button"
      />
    </View>
  );
}

function RoomRow({ test, rank }: RankedSpot): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { clock } = useServices();
  const { colors } = useTheme();
  const grade = getTestGrade(test);

  return (
    <Touchable
      onPress={() => navigation.push('TestDetail', { testId: test.id })}
      style={styles.row}
    >
      <View style={[styles.rank, { backgroundColor: colors.surfaceRaised }]}>
        <Text variant="label" isCentered>
          {rank ?? '–'}
        </Text>
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {test.roomSummary.spotName}
          </Text>
          <VerdictBadge grade={grade} />
        </View>
        {test.surveySummary.medianDownMbps === null ? (
          <Text color="secondary">Speed not measured</Text>
        ) : (
          <View style={styles.speeds}>
            <RoomSpeed test={test} direction="download" />
            <RoomSpeed test={test} direction="upload" />
          </View>
        )}
        <Text variant="caption" color="secondary">
          {describeDetails(formatters, test, clock.getWallTimeMs())}
        </Text>
      </View>
    </Touchable>
  );
}

/** One section for each network type among `spots`. */
export function RankedRooms({ spots }: { spots: readonly RankedSpot[] }): ReactElement[] {
  const networkTypes = [...new Set(spots.map(({ test }) => test.networkType))];
  return networkTypes.map((networkType) => {
    const networkSpots = spots.filter(({ test }) => test.networkType === networkType);
    return (
      <Section
        key={networkType}
        title={`Rooms, best first · ${NETWORK_PRESENTATIONS[networkType].label}`}
        footnote={
          networkSpots.some(({ rank }) => rank === null)
            ? 'Rooms without a speed aren’t ranked. Survey them again to compare.'
            : undefined
        }
      >
        <ListCard>
          {networkSpots.map((spot) => (
            <RoomRow key={spot.test.id} {...spot} />
          ))}
        </ListCard>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  rank: { borderRadius: radii.full, justifyContent: 'center', minHeight: 28, minWidth: 28 },
  content: { flex: 1 },
  line: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  speeds: { columnGap: spacing.medium, flexDirection: 'row', flexWrap: 'wrap' },
  speed: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  name: { maxWidth: '100%' },
});

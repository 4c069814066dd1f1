import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts/throughput-chart';
import { Card } from '@/components/ui/card';
import { ExplainedFigure } from '@/components/ui/explained-figure';
import { MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { ContractedSpeeds } from '@/modules/analysis/trends/contracted-speeds';
import { gradeMeasuredSpeed } from '@/modules/analysis/trends/typical-speed';
import {
  getTransferSpeed,
  listDirections,
  type Measurement,
  type SpeedResult,
  type ThroughputSeries,
  type TransferDirection,
} from '@/modules/model/speed-result';
import { getMedianSpeed, type SurveySummary } from '@/modules/model/survey-summary';

import { METRIC_EXPLANATIONS } from '../metric-explanations';
import { DirectionLabel } from './direction-label';
import { describeSpeed, DIRECTION_PRESENTATIONS } from './direction-presentation';
import { describeContractedShare } from '../trends/trend-presentation';

/** A longer value, such as "1,020", fits half of a small phone only in smaller type. */
const MAX_LARGE_VALUE_LENGTH = 4;

type TransferCardsProps = {
  result: SpeedResult;
  series?: readonly ThroughputSeries[];
  /** Adds each speed's share of them. */
  contractedSpeeds?: ContractedSpeeds;
};

type TransferCardProps = {
  direction: TransferDirection;
  speed: Measurement;
  contractedMbps?: number | null;
  series?: readonly ThroughputSeries[];
};

function TransferCard({
  direction,
  speed,
  contractedMbps = null,
  series = [],
}: TransferCardProps): ReactElement {
  const { label, tone } = DIRECTION_PRESENTATIONS[direction];
  const { tones } = useTheme();
  const color = tones[tone].fill;
  const formatters = useFormatters();
  const quantity = formatters.formatSpeed(speed.value);
  const points = series.find((entry) => entry.direction === direction)?.points ?? [];
  const share = describeContractedShare(formatters, speed, contractedMbps);
  const shareGrade = gradeMeasuredSpeed(speed, contractedMbps);

  return (
    <Card style={styles.card}>
      <ExplainedFigure
        label={label}
        valueText={[describeSpeed(formatters, speed), share].filter(Boolean).join(', ')}
        explanation={METRIC_EXPLANATIONS[direction]}
        style={styles.figures}
      >
        <DirectionLabel direction={direction} variant="label" />
        <View>
          {speed.isLowerBound && (
            <Text variant="caption" color="secondary">
              at least
            </Text>
          )}
          <MetricValue
            quantity={quantity}
            variant={
              quantity.value.length > MAX_LARGE_VALUE_LENGTH ? 'metricMedium' : 'metricLarge'
            }
          />
          {share !== null && (
            <Text variant="label" style={{ color: tones[shareGrade ?? 'none'].text }}>
              {share}
            </Text>
          )}
          {speed.value === null && (
            <Text variant="caption" color="secondary">
              Not measured
            </Text>
          )}
        </View>
      </ExplainedFigure>
      {speed.value !== null && points.length > 0 && <Sparkline points={points} color={color} />}
    </Card>
  );
}

/** One card for each direction that the test was asked to measure. */
export function TransferCards({
  result,
  series,
  contractedSpeeds,
}: TransferCardsProps): ReactElement {
  return (
    <View style={styles.row}>
      {listDirections(result).map((direction) => (
        <TransferCard
          key={direction}
          direction={direction}
          speed={getTransferSpeed(result, direction)}
          contractedMbps={contractedSpeeds?.[direction]}
          series={series}
        />
      ))}
    </View>
  );
}

export function MedianSpeedCards({ summary }: { summary: SurveySummary }): ReactElement {
  return (
    <View style={styles.row}>
      <TransferCard direction="download" speed={getMedianSpeed(summary, 'download')} />
      <TransferCard direction="upload" speed={getMedianSpeed(summary, 'upload')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  card: { flex: 1, gap: spacing.small, paddingVertical: spacing.medium },
  figures: { flexGrow: 1, justifyContent: 'space-between' },
});

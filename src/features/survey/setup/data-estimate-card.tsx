import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Metric } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import {
  ASSUMED_SPEEDS,
  type LinkSpeeds,
  STREAM_BITRATE_MBPS,
} from '@/modules/measurement/survey/drive/data-estimate';
import type { DriveMode } from '@/modules/model/survey-summary';

type DataEstimateCardProps = {
  driveMode: DriveMode;
  bytesPerHour: number;
  measuredSpeeds: LinkSpeeds | null;
};

export function DataEstimateCard({
  driveMode,
  bytesPerHour,
  measuredSpeeds,
}: DataEstimateCardProps): ReactElement {
  const { formatBytes, formatNominalSpeed } = useFormatters();
  const { value, unit } = formatBytes(bytesPerHour);
  const { downMbps, upMbps } = measuredSpeeds ?? ASSUMED_SPEEDS;
  const speeds = `${formatNominalSpeed(downMbps).text} down and ${formatNominalSpeed(upMbps).value} up`;
  const speedBasis =
    measuredSpeeds === null ? `At ${speeds}` : `At your last cellular result, ${speeds}`;
  const basisByMode: Record<DriveMode, string> = {
    quality: 'One tiny request every 2 seconds.',
    speed30: `${speedBasis}. A faster connection uses more.`,
    stream: `Video at ${formatNominalSpeed(STREAM_BITRATE_MBPS).text} for the whole journey.`,
  };

  return (
    <Card style={styles.card}>
      <Metric
        label="Estimated data use"
        variant="metricMedium"
        quantity={{ value, unit: `${unit} an hour` }}
      />
      <Text variant="caption" color="secondary">
        {basisByMode[driveMode]}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import {
  listDirections,
  type SpeedResult,
  type TransferDetails,
} from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';

import { METRIC_EXPLANATIONS } from '../metric-explanations';
import { DirectionLabel } from './direction-label';

type TransferDetailsCardProps = {
  title: string;
  footnote?: string;
  result: SpeedResult;
  renderMetrics: (details: TransferDetails) => ReactNode;
};

function TransferDetailsCard({
  title,
  footnote,
  result,
  renderMetrics,
}: TransferDetailsCardProps): ReactElement | null {
  if (result.download === null && result.upload === null) return null;
  return (
    <Card title={title}>
      {listDirections(result).map((direction) => {
        const details = result[direction];
        if (details === null) return null;
        return (
          <View key={direction} style={styles.direction}>
            <DirectionLabel direction={direction} />
            {renderMetrics(details)}
          </View>
        );
      })}
      {footnote !== undefined && (
        <Text variant="caption" color="secondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

/** Loss, jitter and target bitrate for each direction of a UDP test. */
export function UdpCard({ result }: { result: SpeedResult }): ReactElement {
  const { formatLatency, formatPercent, formatSpeed } = useFormatters();
  return (
    <TransferDetailsCard
      title="UDP"
      footnote="A target above the connection’s speed causes loss by itself, which the verdicts don’t count."
      result={result}
      renderMetrics={(details) => (
        <MetricRow>
          <Metric
            label="Loss"
            explanation={METRIC_EXPLANATIONS.loss}
            quantity={{ value: formatPercent(details.udpLossRatio) }}
          />
          {details.udpHalfRateLossRatio !== null && (
            <Metric
              label="At half speed"
              explanation="The loss that remained at half the speed, which is the connection’s own and counts against calls and games."
              quantity={{ value: formatPercent(details.udpHalfRateLossRatio) }}
            />
          )}
          <Metric
            label="UDP jitter"
            explanation={METRIC_EXPLANATIONS.udpJitter}
            quantity={formatLatency(details.udpJitterMs)}
          />
          <Metric
            label="Target"
            explanation={METRIC_EXPLANATIONS.udpTarget}
            quantity={formatSpeed(details.udpTargetMbps)}
          />
        </MetricRow>
      )}
    />
  );
}

/** Round trips to the server and the router during each direction's transfer. */
export function LoadedLatencyCard({ test }: { test: SpeedTest }): ReactElement {
  const { formatLatency } = useFormatters();
  return (
    <TransferDetailsCard
      title="Latency while busy"
      result={test.speedResult}
      renderMetrics={(details) => (
        <MetricRow>
          <Metric
            label="To the server"
            explanation={METRIC_EXPLANATIONS.loadedLatency}
            quantity={formatLatency(details.loadedLatencyMs)}
          />
          {test.networkType === 'wifi' && (
            <Metric
              label="To the router"
              explanation={METRIC_EXPLANATIONS.loadedRouterRtt}
              quantity={formatLatency(details.loadedRouterRttMs)}
            />
          )}
        </MetricRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ direction: { gap: spacing.tiny } });

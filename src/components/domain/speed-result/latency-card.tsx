import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import type { NetworkType } from '@/modules/model/network';
import type { SpeedResult } from '@/modules/model/speed-result';

import { useFormatters } from '../formatters-context';

type LatencyCardProps = { result: SpeedResult; networkType: NetworkType };

/** "While busy" is the higher of the two directions. The router is measured only on Wi-Fi. */
export function LatencyCard({ result, networkType }: LatencyCardProps): ReactElement {
  const { formatLatency } = useFormatters();
  const loadedLatenciesMs = [result.download, result.upload].flatMap(
    (details) => details?.loadedLatencyMs ?? [],
  );
  const routerRtt =
    result.routerRttMs === null ? { value: 'n/a' } : formatLatency(result.routerRttMs);

  return (
    <Card>
      <MetricRow>
        <Metric label="Latency" quantity={formatLatency(result.latencyMs)} />
        <Metric label="Jitter" quantity={formatLatency(result.jitterMs)} />
        {networkType === 'wifi' && <Metric label="Router" quantity={routerRtt} />}
        {loadedLatenciesMs.length > 0 && (
          <Metric label="While busy" quantity={formatLatency(Math.max(...loadedLatenciesMs))} />
        )}
      </MetricRow>
    </Card>
  );
}

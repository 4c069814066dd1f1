import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { useFormatters } from '@/hooks/app-context';
import { getMeasurement } from '@/modules/analysis/assessment/speed-metrics';
import type { SpeedTest } from '@/modules/model/test-record';

/** Loaded latency is the maximum of both directions. The router is measured only on Wi-Fi. */
export function LatencyCard({ test }: { test: SpeedTest }): ReactElement {
  const { speedResult: result, networkType } = test;
  const { formatLatency } = useFormatters();
  const loadedLatencyMs = getMeasurement(result, 'loadedLatency').value;
  const routerRtt =
    result.routerRttMs === null ? { value: 'n/a' } : formatLatency(result.routerRttMs);

  return (
    <Card>
      <MetricRow>
        <Metric label="Latency" quantity={formatLatency(result.latencyMs)} />
        <Metric label="Jitter" quantity={formatLatency(result.jitterMs)} />
        {networkType === 'wifi' && <Metric label="Router" quantity={routerRtt} />}
        {loadedLatencyMs !== null && (
          <Metric label="While busy" quantity={formatLatency(loadedLatencyMs)} />
        )}
      </MetricRow>
    </Card>
  );
}

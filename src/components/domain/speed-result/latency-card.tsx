import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { useFormatters } from '@/hooks/app-context';
import { getMeasurement } from '@/modules/analysis/assessment/speed-metrics';
import type { SpeedTest } from '@/modules/model/test-record';

import { METRIC_EXPLANATIONS } from '../metric-explanations';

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
        <Metric
          label="Latency"
          explanation={METRIC_EXPLANATIONS.latency}
          quantity={formatLatency(result.latencyMs)}
        />
        <Metric
          label="Jitter"
          explanation={METRIC_EXPLANATIONS.jitter}
          quantity={formatLatency(result.jitterMs)}
        />
        {networkType === 'wifi' && (
          <Metric label="Router" explanation={METRIC_EXPLANATIONS.routerRtt} quantity={routerRtt} />
        )}
        {loadedLatencyMs !== null && (
          <Metric
            label="While busy"
            explanation={METRIC_EXPLANATIONS.loadedLatency}
            quantity={formatLatency(loadedLatencyMs)}
          />
        )}
      </MetricRow>
    </Card>
  );
}

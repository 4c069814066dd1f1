import type { ReactElement } from 'react';

import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { METRIC_EXPLANATIONS } from '@/components/domain/metric-explanations';
import { Card, Divider } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { useFormatters } from '@/hooks/app-context';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';
import { isRouteSurvey, type SurveyTest } from '@/modules/model/test-record';

import { LatencyGraph } from './latency-graph';
import type { SampleSelection } from './test-map';

export function SurveySummaryCard({ test }: { test: SurveyTest }): ReactElement {
  const { formatLatency, formatDistance, formatElapsedTime } = useFormatters();
  const { medianLatencyMs, distanceM, activeDurationMs } = test.surveySummary;
  const routerRttMs = test.type === 'room' ? test.roomSummary.medianRouterRttMs : null;
  return (
    <Card>
      <MetricRow>
        <Metric
          label="Typical"
          explanation={METRIC_EXPLANATIONS.medianLatency}
          quantity={formatLatency(medianLatencyMs)}
        />
        {isRouteSurvey(test) && (
          <Metric
            label="Distance"
            explanation={METRIC_EXPLANATIONS.distance}
            quantity={formatDistance(distanceM)}
          />
        )}
        {routerRttMs !== null && (
          <Metric
            label="Router"
            explanation={METRIC_EXPLANATIONS.routerRtt}
            quantity={formatLatency(routerRttMs)}
          />
        )}
        <Metric
          label="Time"
          explanation={METRIC_EXPLANATIONS.activeDuration}
          quantity={{ value: formatElapsedTime(activeDurationMs) }}
        />
      </MetricRow>
      <GradeShareBar shares={getTimeShares(test.surveySummary)} hasLegend />
    </Card>
  );
}

export function SurveyLatencyCard({
  test,
  selection,
}: {
  test: SurveyTest;
  selection: SampleSelection;
}): ReactElement {
  const { formatLatency, formatPercent, formatInteger } = useFormatters();
  const { p95LatencyMs, lostProbeCount, probeCount } = test.surveySummary;
  const lossRatio = probeCount === 0 ? null : lostProbeCount / probeCount;
  return (
    <Card>
      <LatencyGraph selection={selection} />
      <Divider />
      <MetricRow>
        <Metric
          label="95% within"
          explanation={METRIC_EXPLANATIONS.p95Latency}
          quantity={formatLatency(p95LatencyMs)}
        />
        <Metric
          label="No reply"
          explanation={METRIC_EXPLANATIONS.probeLoss}
          quantity={{ value: formatPercent(lossRatio) }}
        />
        <Metric
          label="Checks"
          explanation={METRIC_EXPLANATIONS.probeCount}
          quantity={{ value: formatInteger(probeCount) }}
        />
      </MetricRow>
    </Card>
  );
}

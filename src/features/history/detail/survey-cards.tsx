import type { ReactElement } from 'react';

import { GradeShareBar } from '@/components/domain/grade-share-bar';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Card, Divider } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { useFormatters } from '@/hooks/app-context';
import { isRouteSurvey, type SurveyTest } from '@/modules/model/test-record';

import { LatencyGraph } from './latency-graph';
import type { SampleSelection } from './test-map';

export function SurveySummaryCard({ test }: { test: SurveyTest }): ReactElement {
  const { formatLatency, formatDistance, formatElapsedTime } = useFormatters();
  const { medianLatencyMs, distanceM, activeDurationMs, gradeShares } = test.surveySummary;
  const routerRttMs = test.type === 'room' ? test.roomSummary.medianRouterRttMs : null;
  return (
    <Card>
      <MetricRow>
        <Metric label="Typical" quantity={formatLatency(medianLatencyMs)} />
        {isRouteSurvey(test) && <Metric label="Distance" quantity={formatDistance(distanceM)} />}
        {routerRttMs !== null && <Metric label="Router" quantity={formatLatency(routerRttMs)} />}
        <Metric label="Time" quantity={{ value: formatElapsedTime(activeDurationMs) }} />
      </MetricRow>
      <GradeShareBar shares={gradeShares} hasLegend />
    </Card>
  );
}

export function SurveyLatencyCard(
  props: LoadedTest<SurveyTest> & { selection: SampleSelection },
): ReactElement {
  const { formatLatency, formatPercent, formatInteger } = useFormatters();
  const { p95LatencyMs, lostProbeCount, probeCount } = props.test.surveySummary;
  const lossRatio = probeCount === 0 ? null : lostProbeCount / probeCount;
  return (
    <Card>
      <LatencyGraph {...props} />
      <Divider />
      <MetricRow>
        <Metric label="95% within" quantity={formatLatency(p95LatencyMs)} />
        <Metric label="No reply" quantity={{ value: formatPercent(lossRatio) }} />
        <Metric label="Checks" quantity={{ value: formatInteger(probeCount) }} />
      </MetricRow>
    </Card>
  );
}

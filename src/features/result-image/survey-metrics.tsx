import { type ReactElement, useMemo } from 'react';

import { MonitorSummaryCard } from '@/components/domain/analysis/monitor-summary-card';
import { describeIncompleteSpeedSamples } from '@/components/domain/analysis/speed-sample-presentation';
import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { getStallCountLabel } from '@/components/domain/stall-count-label';
import { type LoadedTest, useTestViews } from '@/components/domain/test-loader';
import { Card } from '@/components/ui/card';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';
import { formatReplyLatency, formatWindowLatency } from '@/modules/format/reply-latency';
import { listUnmergedPeriods } from '@/modules/history/unmerged-periods';
import type { RoomSummary } from '@/modules/model/survey-summary';
import type { MonitorSurvey, RouteSurvey, SurveyTest } from '@/modules/model/test-record';

import { RoomVerdictMetrics } from './room-verdict-metrics';

export function RoomMetrics({ room }: { room: RoomSummary }): ReactElement {
  const formatters = useFormatters();
  return (
    <Card>
      <MetricRow>
        <Metric
          label="Best"
          quantity={formatWindowLatency(formatters, room.bestGrade, room.bestLatencyMs)}
        />
        <Metric
          label="Worst"
          quantity={formatWindowLatency(formatters, room.worstGrade, room.worstLatencyMs)}
        />
        {room.medianRouterRttMs !== null && (
          <Metric label="Router" quantity={formatters.formatLatency(room.medianRouterRttMs)} />
        )}
      </MetricRow>
    </Card>
  );
}

/** There is no map, because a route's geometry alone can identify its location. */
export function RouteMetrics({ test }: { test: RouteSurvey }): ReactElement {
  const formatters = useFormatters();
  const { formatDistance, formatInteger, formatSpeed } = formatters;
  const segmentCount = useTestViews().degradedSegments.length;
  const summary = test.surveySummary;
  const { distanceM, stallCount, medianDownMbps, medianUpMbps } = summary;
  const sampleNote = describeIncompleteSpeedSamples(formatters, summary);
  return (
    <Card>
      <MetricRow>
        {distanceM !== null && <Metric label="Distance" quantity={formatDistance(distanceM)} />}
        <Metric label="Weak spots" quantity={{ value: formatInteger(segmentCount) }} />
        {stallCount !== null && (
          <Metric
            label={getStallCountLabel(summary)}
            quantity={{ value: formatInteger(stallCount) }}
          />
        )}
      </MetricRow>
      {medianDownMbps !== null && (
        <MetricRow>
          <Metric
            label="Typical download"
            quantity={formatSpeed(medianDownMbps, summary.isDownLowerBound)}
          />
          <Metric
            label="Typical upload"
            quantity={formatSpeed(medianUpMbps, summary.isUpLowerBound)}
          />
        </MetricRow>
      )}
      {sampleNote !== null && (
        <Text variant="caption" color="secondary">
          {sampleNote}
        </Text>
      )}
    </Card>
  );
}

/** The conclusion and the figures that every survey type has. */
export function SurveyMetrics({ test }: { test: SurveyTest }): ReactElement {
  const formatters = useFormatters();
  const { formatElapsedTime, formatPercent } = formatters;
  const summary = test.surveySummary;
  const { lossRatio } = getConnectionTotals(summary);
  return (
    <>
      {test.type === 'room' ? (
        <RoomVerdictMetrics test={test} />
      ) : (
        <ConclusionBanner {...describeSurveyConclusion(formatters, test)} />
      )}
      <Card>
        <MetricRow>
          <Metric label="No reply" quantity={{ value: formatPercent(lossRatio) }} />
          <Metric
            label="Latency"
            quantity={formatReplyLatency(formatters, summary.medianLatencyMs)}
          />
          <Metric label="Time" quantity={{ value: formatElapsedTime(summary.activeDurationMs) }} />
        </MetricRow>
        <GradeShareBar shares={getTimeShares(summary)} hasLegend />
      </Card>
    </>
  );
}

export function MonitorMetrics({ test, events }: LoadedTest<MonitorSurvey>): ReactElement {
  const formatters = useFormatters();
  const periods = useMemo(() => listUnmergedPeriods(test, events), [test, events]);
  return (
    <>
      <ConclusionBanner {...describeSurveyConclusion(formatters, test)} />
      <MonitorSummaryCard test={test} periods={periods} hasExplanations={false} />
    </>
  );
}

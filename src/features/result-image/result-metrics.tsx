import { type ReactElement, useMemo } from 'react';

import { LocalNetworkNote } from '@/components/domain/analysis/speed-assessment-card';
import { VerdictRow } from '@/components/domain/analysis/verdict-row';
import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { LatencyCard } from '@/components/domain/speed-result/latency-card';
import { TransferCards } from '@/components/domain/speed-result/transfer-cards';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Card } from '@/components/ui/card';
import { Metric, MetricRow, MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { assessSpeedResult } from '@/modules/analysis/assessment/speed-assessment';
import { findDegradedSegments } from '@/modules/analysis/outages/degraded-segments';
import { formatReplyLatency, formatWindowLatency } from '@/modules/format/reply-latency';
import type { RoomSummary, SurveySummary } from '@/modules/model/survey-summary';
import { filterEvents } from '@/modules/model/test-event';
import type { RouteSurvey, SpeedTest } from '@/modules/model/test-record';

function SpeedMetrics({ test, events }: LoadedTest<SpeedTest>): ReactElement {
  const assessment = assessSpeedResult(test.speedResult);
  const verdicts = assessment.verdicts.filter(({ grade }) => grade !== null);
  return (
    <>
      <TransferCards result={test.speedResult} series={filterEvents(events, 'throughput')} />
      <LatencyCard test={test} />
      {verdicts.length > 0 && (
        <Card>
          {assessment.serverScope === 'local' && <LocalNetworkNote />}
          {verdicts.map((verdict) => (
            <VerdictRow key={verdict.activity} verdict={verdict} />
          ))}
        </Card>
      )}
    </>
  );
}

function RoomMetrics({ room }: { room: RoomSummary }): ReactElement {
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
      {room.wasWifiLost && (
        <Text variant="label" color="poor">
          Wi-Fi lost here
        </Text>
      )}
    </Card>
  );
}

/** There is no map, because a route's geometry alone can identify its location. */
function RouteMetrics({ test, events }: LoadedTest<RouteSurvey>): ReactElement {
  const summary = test.surveySummary;
  const { formatDistance, formatInteger, formatSpeed } = useFormatters();
  const segmentCount = useMemo(() => findDegradedSegments(test, events).length, [test, events]);
  const { distanceM, stallCount, medianDownMbps, medianUpMbps, isDownLowerBound, isUpLowerBound } =
    summary;
  return (
    <Card>
      <MetricRow>
        {distanceM !== null && <Metric label="Distance" quantity={formatDistance(distanceM)} />}
        <Metric label="Weak spots" quantity={{ value: formatInteger(segmentCount) }} />
        {stallCount !== null && (
          <Metric label="Stalls" quantity={{ value: formatInteger(stallCount) }} />
        )}
      </MetricRow>
      {medianDownMbps !== null && (
        <MetricRow>
          <Metric
            label="Download, when connected"
            quantity={formatSpeed(medianDownMbps, isDownLowerBound)}
          />
          <Metric label="Upload" quantity={formatSpeed(medianUpMbps, isUpLowerBound)} />
        </MetricRow>
      )}
      {summary.wasDataLimitReached && (
        <Text variant="caption" color="secondary">
          Transfers stopped part-way, at the data limit.
        </Text>
      )}
    </Card>
  );
}

function SurveyMetrics({ summary }: { summary: SurveySummary }): ReactElement {
  const formatters = useFormatters();
  const { gradeShares, medianLatencyMs, activeDurationMs, lostProbeCount, probeCount } = summary;
  return (
    <>
      <Card>
        <MetricValue
          variant="metricExtraLarge"
          quantity={{
            value: formatters.formatPercent(gradeShares && gradeShares.good),
            unit: 'of the time good',
          }}
        />
        <GradeShareBar shares={gradeShares} hasLegend />
      </Card>
      <Card>
        <MetricRow>
          <Metric label="Latency" quantity={formatReplyLatency(formatters, medianLatencyMs)} />
          <Metric
            label="No reply"
            quantity={{ value: formatters.formatPercent(lostProbeCount / probeCount) }}
          />
          <Metric
            label="Time"
            quantity={{ value: formatters.formatElapsedTime(activeDurationMs) }}
          />
        </MetricRow>
      </Card>
    </>
  );
}

function TypeSpecificMetrics({ test, events }: LoadedTest): ReactElement {
  switch (test.type) {
    case 'speed':
      return <SpeedMetrics test={test} events={events} />;
    case 'coverage':
    case 'drive':
      return <RouteMetrics test={test} events={events} />;
    case 'room':
      return <RoomMetrics room={test.roomSummary} />;
  }
}

export function ResultMetrics({ test, events }: LoadedTest): ReactElement {
  return (
    <>
      {test.type !== 'speed' && <SurveyMetrics summary={test.surveySummary} />}
      <TypeSpecificMetrics test={test} events={events} />
    </>
  );
}

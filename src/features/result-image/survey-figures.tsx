import { type ReactElement, useMemo } from 'react';

import { useFormatters } from '@/components/domain/formatters-context';
import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { Card } from '@/components/ui/card';
import { Metric, MetricRow, MetricValue } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import { findDegradedSegments } from '@/modules/analysis/outages/degraded-segments';
import { formatReplyLatency, formatWindowLatency } from '@/modules/format/reply-latency';
import type { RoomSummary, SurveySummary } from '@/modules/model/survey-summary';
import type { TestEvent } from '@/modules/model/test-event';

type RouteFiguresProps = { summary: SurveySummary; events: readonly TestEvent[] };

export function RoomFigures({ room }: { room: RoomSummary }): ReactElement {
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

/** There is no map, because even the bare shape of a route can reveal where it is. */
export function RouteFigures({ summary, events }: RouteFiguresProps): ReactElement {
  const { formatDistance, formatInteger, formatSpeed } = useFormatters();
  const segmentCount = useMemo(() => findDegradedSegments(events).length, [events]);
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

export function SurveyFigures({ summary }: { summary: SurveySummary }): ReactElement {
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

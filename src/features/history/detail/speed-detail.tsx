import { Fragment, type ReactElement } from 'react';

import { SpeedAssessmentCard } from '@/components/analysis/speed-assessment-card';
import { Card } from '@/components/card';
import { ThroughputChart } from '@/components/charts/throughput-chart';
import { useFormatters } from '@/components/formatters-context';
import { DirectionLabel } from '@/components/speed-result/direction-label';
import { LatencyCard } from '@/components/speed-result/latency-card';
import { SpeedResultCards } from '@/components/speed-result/speed-result-cards';
import { LoadedLatencyCard } from '@/components/speed-result/transfer-details-cards';
import { assessSpeedResult } from '@/modules/analysis/speed-assessment';
import type { SpeedResult, ThroughputSeries } from '@/modules/model/speed-result';
import { filterEvents } from '@/modules/model/test-event';

import { EmbeddedMap } from './embedded-map';
import type { LoadedTest } from './test-loader';
import { useTestMap } from './use-test-map';

const CHART_HEIGHT = 96;

function ThroughputCard({ series }: { series: readonly ThroughputSeries[] }): ReactElement {
  const { unit } = useFormatters().formatSpeed(0);
  return (
    <Card title={`Speed over time, ${unit}`}>
      {series.map(({ direction, points }) => (
        <Fragment key={direction}>
          <DirectionLabel direction={direction} />
          <ThroughputChart direction={direction} points={points} height={CHART_HEIGHT} />
        </Fragment>
      ))}
    </Card>
  );
}

/** A failed or cancelled test shows whatever it measured before it ended. */
export function SpeedDetail({
  test,
  result,
  events,
}: LoadedTest & { result: SpeedResult }): ReactElement {
  const { mapProps } = useTestMap({ test, events });
  const series = filterEvents(events, 'throughput').filter(({ points }) => points.length > 0);
  const hasSpeed = result.downMbps !== null || result.upMbps !== null;
  const cardProps = { result, networkType: test.networkType };
  return (
    <>
      {hasSpeed && <SpeedResultCards {...cardProps} />}
      {!hasSpeed && result.latencyMs !== null && <LatencyCard {...cardProps} />}
      {test.status === 'completed' && (
        <SpeedAssessmentCard assessment={assessSpeedResult(result)} />
      )}
      {series.length > 0 && <ThroughputCard series={series} />}
      <LoadedLatencyCard {...cardProps} />
      <EmbeddedMap testId={test.id} mapProps={mapProps} />
    </>
  );
}

import { Fragment, type ReactElement } from 'react';

import { ThroughputChart } from '@/components/charts/throughput-chart';
import { SpeedAssessmentCard } from '@/components/domain/analysis/speed-assessment-card';
import { SpeedConclusionBanner } from '@/components/domain/analysis/speed-conclusion-banner';
import { DirectionLabel } from '@/components/domain/speed-result/direction-label';
import { LatencyCard } from '@/components/domain/speed-result/latency-card';
import { SpeedResultCards } from '@/components/domain/speed-result/speed-result-cards';
import { LoadedLatencyCard } from '@/components/domain/speed-result/transfer-details-cards';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Card } from '@/components/ui/card';
import { useFormatters } from '@/hooks/app-context';
import type { ThroughputSeries } from '@/modules/model/speed-result';
import { filterEvents } from '@/modules/model/test-event';
import type { SpeedTest } from '@/modules/model/test-record';

import { CommandSection } from './command-section';
import { IntervalSection } from './interval-section';
import { ServerCountSection } from './server-count-section';
import { EmbeddedMap, useTestMap } from './test-map';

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
export function SpeedDetail({ test, events }: LoadedTest<SpeedTest>): ReactElement {
  const result = test.speedResult;
  const { mapProps } = useTestMap(test);
  const series = filterEvents(events, 'throughput').filter(({ points }) => points.length > 0);
  const hasSpeed = result.downMbps !== null || result.upMbps !== null;
  return (
    <>
      <SpeedConclusionBanner test={test} />
      {hasSpeed && <SpeedResultCards test={test} />}
      {!hasSpeed && result.latencyMs !== null && <LatencyCard test={test} />}
      {test.status === 'completed' && <SpeedAssessmentCard result={result} />}
      {series.length > 0 && <ThroughputCard series={series} />}
      <LoadedLatencyCard test={test} />
      <EmbeddedMap testId={test.id} mapProps={mapProps} />
      <IntervalSection series={series} />
      <ServerCountSection result={result} />
      <CommandSection result={result} />
    </>
  );
}

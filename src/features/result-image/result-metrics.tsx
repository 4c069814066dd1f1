import type { ReactElement } from 'react';

import { LocalNetworkNote } from '@/components/domain/analysis/speed-assessment-card';
import { VerdictRow } from '@/components/domain/analysis/verdict-row';
import { LatencyCard } from '@/components/domain/speed-result/latency-card';
import { TransferCards } from '@/components/domain/speed-result/transfer-cards';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Card } from '@/components/ui/card';
import { assessSpeedResult } from '@/modules/analysis/assessment/speed-assessment';
import { filterEvents } from '@/modules/model/test-event';
import type { SpeedTest } from '@/modules/model/test-record';

import { RoomMetrics, RouteMetrics, SurveyMetrics } from './survey-metrics';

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
      {test.type !== 'speed' && <SurveyMetrics test={test} />}
      <TypeSpecificMetrics test={test} events={events} />
    </>
  );
}

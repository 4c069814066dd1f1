import type { ReactElement } from 'react';

import type { LoadedTest } from '@/components/domain/test-loader';

import { SpeedMetrics } from './speed-metrics';
import { RoomMetrics, RouteMetrics, SurveyMetrics } from './survey-metrics';

function TypeSpecificMetrics({ test, events }: LoadedTest): ReactElement | null {
  switch (test.type) {
    case 'speed':
      return <SpeedMetrics test={test} events={events} />;
    case 'coverage':
    case 'drive':
      return <RouteMetrics test={test} events={events} />;
    case 'room':
      return <RoomMetrics room={test.roomSummary} />;
    case 'floorPlan':
      return null;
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

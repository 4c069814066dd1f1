import type { ReactElement } from 'react';

import type { LoadedTest } from '@/components/domain/test-loader';
import { isRouteSurvey } from '@/modules/model/test-record';

import { FloorPlanMetrics } from './floor-plan-metrics';
import { SpeedMetrics } from './speed-metrics';
import { MonitorMetrics, RoomMetrics, RouteMetrics, SurveyMetrics } from './survey-metrics';

function TypeSpecificMetrics({ test, events }: LoadedTest): ReactElement {
  switch (test.type) {
    case 'speed':
      return <SpeedMetrics test={test} events={events} />;
    case 'coverage':
    case 'drive':
      return <RouteMetrics test={test} />;
    case 'room':
      return <RoomMetrics room={test.roomSummary} />;
    case 'monitor':
      return <MonitorMetrics test={test} events={events} />;
    case 'floorPlan':
      return <FloorPlanMetrics test={test} events={events} />;
  }
}

export function ResultMetrics({ test, events }: LoadedTest): ReactElement {
  return (
    <>
      {(isRouteSurvey(test) || test.type === 'room') && <SurveyMetrics test={test} />}
      <TypeSpecificMetrics test={test} events={events} />
    </>
  );
}

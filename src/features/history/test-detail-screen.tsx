import type { ReactElement } from 'react';

import { IncompleteTestNotice } from '@/components/domain/incomplete-test-notice';
import { MeasurementNote } from '@/components/domain/measurement-note';
import { type LoadedTest, TestLoader } from '@/components/domain/test-loader';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { getTestTitle } from '@/modules/format/test-title';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { FloorPlanDetail } from './detail/floor-plan-detail';
import { MonitorDetail } from './detail/monitor-detail';
import { RepeatSurveyButton } from './detail/repeat-survey-button';
import { RoomDetail } from './detail/room-detail';
import { RoomFooter } from './detail/room-footer';
import { RouteDetail } from './detail/route-detail';
import { SpeedDetail } from './detail/speed-detail';
import { SurveyConclusionBanner } from './detail/survey-conclusion-banner';
import { TestActions } from './detail/test-actions';
import { TestMetadata } from './detail/test-metadata';
import { TrendsButton } from './detail/trends-button';

function TestResults({ test, events }: LoadedTest): ReactElement {
  switch (test.type) {
    case 'speed':
      return <SpeedDetail test={test} events={events} />;
    case 'coverage':
    case 'drive':
      return <RouteDetail test={test} events={events} />;
    case 'room':
      return <RoomDetail test={test} events={events} />;
    case 'monitor':
      return <MonitorDetail test={test} events={events} />;
    case 'floorPlan':
      return <FloorPlanDetail test={test} events={events} />;
  }
}

function renderFooter(test: Test): ReactElement | null {
  if (test.type === 'room') return <RoomFooter test={test} />;
  if (test.type === 'monitor') return <TrendsButton test={test} />;
  return test.type === 'floorPlan' ? <RepeatSurveyButton test={test} /> : null;
}

export function TestDetailScreen({ route, navigation }: ScreenProps<'TestDetail'>): ReactElement {
  function renderScreen({ test, events }: LoadedTest): ReactElement {
    const actions = <TestActions test={test} />;
    return (
      <Screen
        header={
          <StackHeader title={getTestTitle(test)} onBack={navigation.goBack} trailing={actions} />
        }
        footer={renderFooter(test)}
      >
        <IncompleteTestNotice test={test} events={events} />
        {isRouteSurvey(test) && <SurveyConclusionBanner test={test} />}
        <TestResults test={test} events={events} />
        <TestMetadata test={test} events={events} />
        <MeasurementNote test={test} />
      </Screen>
    );
  }

  return <TestLoader testId={route.params.testId} renderScreen={renderScreen} />;
}

import type { ReactElement } from 'react';

import { IncompleteTestNotice } from '@/components/domain/incomplete-test-notice';
import { MeasurementNote } from '@/components/domain/measurement-note';
import { type LoadedTest, TestLoader } from '@/components/domain/test-loader';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { getTestTitle } from '@/modules/format/test-title';

import { FloorPlanDetail } from './detail/floor-plan-detail';
import { MonitorDetail } from './detail/monitor-detail';
import { RoomDetail } from './detail/room-detail';
import { RouteDetail } from './detail/route-detail';
import { SpeedDetail } from './detail/speed-detail';
import { TestActions } from './detail/test-actions';
import { renderTestFooter } from './detail/test-footer';
import { TestMetadata } from './detail/test-metadata';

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

export function TestDetailScreen({ route, navigation }: ScreenProps<'TestDetail'>): ReactElement {
  function renderScreen({ test, events }: LoadedTest): ReactElement {
    const actions = <TestActions test={test} />;
    return (
      <Screen
        header={
          <StackHeader title={getTestTitle(test)} onBack={navigation.goBack} trailing={actions} />
        }
        footer={renderTestFooter(test)}
      >
        <IncompleteTestNotice test={test} events={events} />
        <TestResults test={test} events={events} />
        <TestMetadata test={test} events={events} />
        <MeasurementNote test={test} />
      </Screen>
    );
  }

  return <TestLoader testId={route.params.testId} renderScreen={renderScreen} />;
}

import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { StackRoutes, ScreenProps } from '@/hooks/use-app-navigation';
import type { SurveyType } from '@/modules/model/test-record';

import { CoverageSetup } from './setup/coverage-setup';
import { DriveSetup } from './setup/drive-setup';
import { FloorPlanSetup } from './setup/floor-plan-setup';
import { MonitorSetup } from './setup/monitor-setup';
import { RoomSetup } from './setup/room-setup';
import { useActiveRequest } from './use-run';

const SETUP_VIEWS: Record<SurveyType, ComponentType<StackRoutes['SurveySetup']>> = {
  coverage: CoverageSetup,
  drive: DriveSetup,
  room: RoomSetup,
  floorPlan: FloorPlanSetup,
  monitor: MonitorSetup,
};

export function SurveySetupScreen({ navigation, route }: ScreenProps<'SurveySetup'>): ReactElement {
  const hasStarted = useActiveRequest() !== null;
  const SetupView = SETUP_VIEWS[route.params.surveyType];

  useEffect(() => {
    if (hasStarted) navigation.replace('SurveyRun');
  }, [hasStarted, navigation]);

  return <SetupView {...route.params} />;
}

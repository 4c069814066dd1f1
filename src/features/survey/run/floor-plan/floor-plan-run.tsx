import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { FloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';

import { RunControls } from '../run-controls';
import { RunNotices } from '../run-notices';

export function FloorPlanRun({ request }: { request: FloorPlanRequest }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<StackHeader title={request.floorName} onBack={navigation.goBack} />}
      footer={<RunControls />}
    >
      <RunNotices />
    </Screen>
  );
}

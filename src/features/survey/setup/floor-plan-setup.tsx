import type { ReactElement } from 'react';

import { ServerCard } from '@/components/domain/server-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { createFloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import { describeServer } from '@/modules/servers/server-address';

import { useSurveyStart } from './use-survey-start';

export function FloorPlanSetup(): ReactElement {
  const navigation = useAppNavigation();
  const { siteStore } = useStores();
  const { server } = useSelectedServer();
  const { canStart, isStarting, startSurvey } = useSurveyStart('floorPlan');

  function startOnFirstFloor(): void {
    const { sites, floors, createSite, addFloor } = siteStore.getState();
    const site = sites[0] ?? createSite({ name: 'Home' });
    const floor = floors[0] ?? addFloor(site.id, { name: 'Ground floor' });
    startSurvey(createFloorPlanRequest(floor, server));
  }

  return (
    <Screen
      header={<StackHeader title="Floor plan" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Start"
          isDisabled={!canStart}
          isLoading={isStarting}
          onPress={startOnFirstFloor}
        />
      }
    >
      <ServerCard server={server} description={describeServer(server)} />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ServerCard } from '@/components/domain/server-card';
import { SitePicker } from '@/components/domain/sites/site-picker';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useStores } from '@/hooks/app-context';
import type { StackRoutes } from '@/hooks/use-app-navigation';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useIsImportingFloorImage } from '@/hooks/use-floor-image-import';
import { useSurveyPoints, useSurveysOfFloor } from '@/hooks/use-floor-survey';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useSiteSelection } from '@/hooks/use-site-selection';
import { createFloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import type { Floor } from '@/modules/model/site';
import { describeServer } from '@/modules/servers/server-address';
import { suggestFloorName } from '@/modules/sites/floor-name';
import type { NewFloorFields } from '@/modules/sites/site-store';

import { AddFloorSection } from './floor-plan/add-floor-section';
import { FloorPicker } from './floor-plan/floor-picker';
import { FloorPlanInstructions } from './floor-plan/floor-plan-instructions';
import { OffWifiNotice } from './off-wifi-notice';
import { SetupFrame } from './setup-frame';
import { useSurveyStart } from './use-survey-start';

export function FloorPlanSetup(params: StackRoutes['SurveySetup']): ReactElement {
  const attemptWrite = useAttemptWrite();
  const siteState = useStore(useStores().siteStore);
  const siteSelection = useSiteSelection(params.siteId);
  const { server } = useSelectedServer();
  const { canStart, isStarting, startSurvey } = useSurveyStart('floorPlan');
  const isImportingImage = useIsImportingFloorImage();
  const [selectedFloorId, setSelectedFloorId] = useState(params.floorId);
  const [shouldRepeatPoints, setShouldRepeatPoints] = useState(params.previousTestId !== undefined);

  const floors = siteState.floors.filter(({ siteId }) => siteId === siteSelection.choice.id);
  const floor = floors.find(({ id }) => id === selectedFloorId) ?? floors[0];
  const suggestedName = suggestFloorName(floors);
  const surveys = useSurveysOfFloor(floor?.id);
  const previousTest = surveys.find(({ id }) => id === params.previousTestId) ?? surveys[0] ?? null;
  const previousPoints = useSurveyPoints(previousTest);
  const previousSurvey =
    previousTest && previousPoints?.length
      ? { testId: previousTest.id, points: previousPoints }
      : undefined;

  function addFloor(fields: NewFloorFields): Floor {
    const siteId = siteSelection.saveSite();
    if (siteId === null) throw new Error('The site of the new floor could not be saved');
    const addedFloor = siteState.addFloor(siteId, fields);
    setSelectedFloorId(addedFloor.id);
    return addedFloor;
  }

  function startOnFloor(selectedFloor: Floor): void {
    if (siteSelection.saveSite() === null) return;
    startSurvey(
      createFloorPlanRequest(
        selectedFloor,
        server,
        shouldRepeatPoints ? previousSurvey : undefined,
      ),
    );
  }

  function startOnBlankGrid(): void {
    attemptWrite(() =>
      startSurvey(createFloorPlanRequest(addFloor({ name: suggestedName }), server)),
    );
  }

  return (
    <SetupFrame
      surveyType="floorPlan"
      bytesPerHour={null}
      footer={
        <Button
          label="Start"
          isDisabled={!canStart || isImportingImage}
          isLoading={isStarting}
          onPress={floor ? () => startOnFloor(floor) : startOnBlankGrid}
        />
      }
    >
      <OffWifiNotice message="Join the Wi-Fi you want to map. Points taken without it count as “No connection”." />
      <ListCard>
        <SitePicker selection={siteSelection} />
      </ListCard>
      {floor && (
        <Section title="Floor">
          <FloorPicker floors={floors} selectedFloorId={floor.id} onSelect={setSelectedFloorId} />
          {previousSurvey && (
            <ListCard>
              <SwitchRow
                title="Repeat the same points"
                subtitle="Wayping guides you to each one and shows what changed."
                isEnabled={shouldRepeatPoints}
                onChange={setShouldRepeatPoints}
              />
            </ListCard>
          )}
        </Section>
      )}
      <AddFloorSection
        title={floor ? 'Add another floor' : 'Add your floor plan'}
        footnote={
          floor
            ? undefined
            : 'A sketch or an escape plan works too. Without one, you start on a blank grid.'
        }
        suggestedName={suggestedName}
        onAdd={addFloor}
      />
      <Section title="Server">
        <ServerCard server={server} description={describeServer(server)} />
      </Section>
      <Section title="How it works">
        <FloorPlanInstructions />
      </Section>
    </SetupFrame>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SitePicker } from '@/components/domain/sites/site-picker';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import { FormField } from '@/components/ui/form-field';
import { Chip } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/components/ui/theme';
import type { StackRoutes } from '@/hooks/use-app-navigation';
import { useNetworkState } from '@/hooks/use-network-type';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useSetting } from '@/hooks/use-setting';
import { useSiteSelection } from '@/hooks/use-site-selection';
import { useSiteGroups } from '@/hooks/use-sites';
import { estimateBytesPerHour } from '@/modules/measurement/survey/drive/data-estimate';
import {
  isReferenceSpot,
  listRecentSpotNames,
  spotFormSchema,
} from '@/modules/measurement/survey/room/spot-name';
import { listTestsOfChoice } from '@/modules/sites/site-choice';

import { RoomSpeedOptions } from './room-speed-options';
import { useActiveRequest } from '../use-run';
import { OffWifiNotice } from './off-wifi-notice';
import { SetupFrame } from './setup-frame';
import { SurveyInstructions } from './survey-instructions';
import { useSurveyStart } from './use-survey-start';

export function RoomSetup({
  siteId: initialSiteId,
  spot,
}: StackRoutes['SurveySetup']): ReactElement {
  const { canStart, isStarting, startSurvey } = useSurveyStart('room');
  const hasStarted = useActiveRequest() !== null;
  const siteSelection = useSiteSelection(initialSiteId);
  const network = useNetworkState();
  const { server } = useSelectedServer();
  const [shouldMeasureSpeed] = useSetting('shouldMeasureRoomSpeed');
  const [referenceChoice, setReferenceChoice] = useState(spot?.isReferenceMeasurement);
  const siteTests = listTestsOfChoice(useSiteGroups(), siteSelection.choice, network);
  const recentNames = listRecentSpotNames(siteTests);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: { spotName: spot?.spotName ?? '' },
  });
  const enteredName = useWatch({ control, name: 'spotName' }).trim();
  const hasNewName = !['', spot?.spotName, ...recentNames].includes(enteredName);
  const isOnWifi = network.type === 'wifi';
  const isReferenceMeasurement =
    isOnWifi && (referenceChoice ?? isReferenceSpot(enteredName, siteTests));
  const bytesPerHour = estimateBytesPerHour('quality');

  const submitForm = handleSubmit(({ spotName }) => {
    if (!canStart) return;
    const siteId = siteSelection.saveSite();
    const speedServer = shouldMeasureSpeed ? server : undefined;
    startSurvey({ type: 'room', spotName, siteId, isReferenceMeasurement, speedServer });
  });

  return (
    <SetupFrame surveyType="room" bytesPerHour={bytesPerHour}>
      <OffWifiNotice message="To test your Wi-Fi here, join it first. Spots on other networks are ranked apart." />
      <FormField
        control={control}
        name="spotName"
        label="Spot name"
        placeholder="Kitchen, desk, garden…"
        autoCapitalize="sentences"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {recentNames.length > 0 && (
        <View role="group" aria-label="Recent spots" style={styles.recentNames}>
          {recentNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === enteredName}
              onPress={() => setValue('spotName', name, { shouldValidate: true })}
            />
          ))}
        </View>
      )}
      <ListCard>
        <SitePicker selection={siteSelection} />
        {isOnWifi && (
          <SwitchRow
            title="Beside the router"
            subtitle="Shows whether Wi-Fi limits other rooms."
            isEnabled={isReferenceMeasurement}
            onChange={setReferenceChoice}
          />
        )}
      </ListCard>
      <Button
        label="Start"
        isDisabled={!canStart}
        isLoading={isStarting}
        onPress={() => void submitForm()}
      />
      {isOnWifi && <RoomSpeedOptions server={server} />}
      <Section title="How it works">
        <SurveyInstructions
          title="Walk slowly around the spot"
          subtitle="Give it about a minute. Use the same name another time to see what changed."
          bytesPerHour={bytesPerHour}
        />
      </Section>
      <DiscardChangesGuard hasChanges={hasNewName && !hasStarted} />
    </SetupFrame>
  );
}

const styles = StyleSheet.create({
  recentNames: { columnGap: spacing.small, flexDirection: 'row', flexWrap: 'wrap' },
});

import { zodResolver } from '@hookform/resolvers/zod';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Chip } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { spacing } from '@/components/ui/theme';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useNetworkType } from '@/hooks/use-network-type';
import { estimateBytesPerHour } from '@/modules/measurement/survey/drive/data-estimate';
import { listRecentSpotNames, spotFormSchema } from '@/modules/measurement/survey/room/spot-name';

import { useActiveRequest } from '../use-run';
import { SetupFrame } from './setup-frame';
import { SurveyInstructions } from './survey-instructions';
import { useSurveyStart } from './use-survey-start';

function OffWifiNotice(): ReactElement | null {
  const networkType = useNetworkType();
  if (networkType === 'wifi' || networkType === 'none') return null;
  return (
    <Notice
      icon={WifiOff}
      tone="fair"
      title={networkType === 'cellular' ? 'You’re not on Wi-Fi' : 'You may not be on Wi-Fi'}
      message="To test your Wi-Fi here, join it first. Spots on other networks are ranked apart."
    />
  );
}

export function RoomSetup(): ReactElement {
  const { canStart, isStarting, startSurvey } = useSurveyStart('room');
  const hasStarted = useActiveRequest() !== null;
  const tests = useFinishedTests();
  const recentNames = useMemo(() => listRecentSpotNames(tests), [tests]);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: { spotName: '' },
  });
  const enteredName = useWatch({ control, name: 'spotName' }).trim();
  const hasNewName = enteredName !== '' && !recentNames.includes(enteredName);
  const submitForm = handleSubmit(({ spotName }) => startSurvey({ type: 'room', spotName }));
  const bytesPerHour = estimateBytesPerHour('quality');

  return (
    <SetupFrame surveyType="room" bytesPerHour={bytesPerHour}>
      <OffWifiNotice />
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
      <Button
        label="Start"
        isDisabled={!canStart}
        isLoading={isStarting}
        onPress={() => void submitForm()}
      />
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

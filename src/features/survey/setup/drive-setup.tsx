import { type ReactElement, useState } from 'react';

import { ServerCard } from '@/components/domain/server-card';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatters } from '@/hooks/app-context';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useNetworkType } from '@/hooks/use-network-type';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useSetting } from '@/hooks/use-setting';
import {
  ASSUMED_SPEEDS,
  estimateBytesPerHour,
  findLastSpeeds,
} from '@/modules/measurement/survey/drive/data-estimate';
import { describeServer } from '@/modules/servers/server-address';

import { CarrierPicker } from './carrier-picker';
import { CellularLimitSection } from './cellular-limit-section';
import { DataEstimateCard } from './data-estimate-card';
import { DriveModePicker } from './drive-mode-picker';
import { SetupFrame } from './setup-frame';
import { useSurveyStart } from './use-survey-start';

export function DriveSetup(): ReactElement {
  const { formatBytes, formatDuration } = useFormatters();
  const { canStart, isStarting, startSurvey } = useSurveyStart('drive');
  const { server } = useSelectedServer();
  const isOnWifi = useNetworkType() === 'wifi';
  const [driveMode, setDriveMode] = useSetting('driveMode');
  const [cellularLimitBytes] = useSetting('cellularLimitBytes');
  const [shouldSpeakAlerts, setShouldSpeakAlerts] = useSetting('shouldSpeakAlerts');
  const [isConfirming, setIsConfirming] = useState(false);

  const measuredSpeeds = findLastSpeeds(useFinishedTests(), 'cellular');
  const bytesPerHour = estimateBytesPerHour(driveMode, measuredSpeeds ?? ASSUMED_SPEEDS);
  const hasTransfers = driveMode !== 'quality';
  const limitText =
    cellularLimitBytes === null ? 'You haven’t set a limit.' : describeLimit(cellularLimitBytes);

  function describeLimit(limitBytes: number): string {
    const minuteCount = Math.max(1, Math.round((60 * limitBytes) / bytesPerHour));
    const duration = formatDuration(minuteCount * 60_000);
    return `Your ${formatBytes(limitBytes).text} limit lasts about ${duration}. After that, the drive records quality only.`;
  }

  function startDrive(): void {
    setIsConfirming(false);
    startSurvey({ type: 'drive', driveMode, server, cellularLimitBytes, shouldSpeakAlerts });
  }

  return (
    <SetupFrame
      surveyType="drive"
      bytesPerHour={bytesPerHour}
      footer={
        <Button
          label="Start"
          isDisabled={!canStart}
          isLoading={isStarting}
          onPress={hasTransfers ? () => setIsConfirming(true) : startDrive}
        />
      }
    >
      <DriveModePicker selectedMode={driveMode} onChange={setDriveMode} />
      <DataEstimateCard
        driveMode={driveMode}
        bytesPerHour={bytesPerHour}
        measuredSpeeds={measuredSpeeds}
      />
      {driveMode === 'speed30' && (
        <ServerCard server={server} description={describeServer(server)} />
      )}
      <CarrierPicker />
      {hasTransfers && <CellularLimitSection surveyName="drive" />}
      <Section
        title="While you drive"
        footnote="Mount your phone and start before you set off. Leaving Wayping or locking the phone pauses the survey."
      >
        <ListCard>
          <SwitchRow
            title="Spoken alerts"
            subtitle="Hear when a dead zone is ahead, the connection drops or returns, or the drive pauses."
            isEnabled={shouldSpeakAlerts}
            onChange={setShouldSpeakAlerts}
          />
        </ListCard>
      </Section>
      {isConfirming && (
        <Dialog
          title={isOnWifi ? 'Use cellular data once you leave Wi-Fi?' : 'Use cellular data?'}
          message={`This mode uses about ${formatBytes(bytesPerHour).text} an hour. ${limitText}`}
          confirmLabel="Start drive"
          onConfirm={startDrive}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SetupFrame>
  );
}

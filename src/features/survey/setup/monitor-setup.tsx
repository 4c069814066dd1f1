import BatteryLow from 'lucide-react-native/icons/battery-low';
import Database from 'lucide-react-native/icons/database';
import Moon from 'lucide-react-native/icons/moon';
import Plug from 'lucide-react-native/icons/plug';
import { type ReactElement, useState } from 'react';

import { ServerCard } from '@/components/domain/server-card';
import { SitePicker } from '@/components/domain/sites/site-picker';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import type { StackRoutes } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useNetworkType } from '@/hooks/use-network-type';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useSetting } from '@/hooks/use-setting';
import { useSiteSelection } from '@/hooks/use-site-selection';
import { HOUR_MS } from '@/lib/utils/durations';
import { ASSUMED_SPEEDS, findLastSpeeds } from '@/modules/measurement/survey/drive/data-estimate';
import {
  isBatteryLow,
  LOW_BATTERY_PERCENT,
} from '@/modules/measurement/survey/monitor/battery-guard';
import {
  clampSpeedIntervalMs,
  DEFAULT_MONITOR_DURATION_MS,
  estimateMonitorBytesPerHour,
  listSpeedIntervalsMs,
  MONITOR_DURATIONS_MS,
} from '@/modules/measurement/survey/monitor/monitor-options';
import { describeServer } from '@/modules/servers/server-address';

import { useBatteryState } from '../use-battery-state';
import { CellularLimitSection } from './cellular-limit-section';
import { SetupFrame } from './setup-frame';
import { useSurveyStart } from './use-survey-start';

function ChargerRow({ isPluggedIn }: { isPluggedIn: boolean }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={Plug} tone={isPluggedIn ? 'good' : 'fair'} />}
      title={isPluggedIn ? 'Leave it on the charger' : 'Plug in a charger'}
      subtitle={`Without one, the monitor finishes and saves at ${LOW_BATTERY_PERCENT}% battery.`}
    />
  );
}

export function MonitorSetup(params: StackRoutes['SurveySetup']): ReactElement {
  const { formatBytes, formatDuration, formatNominalSpeed } = useFormatters();
  const { canStart, isStarting, startSurvey } = useSurveyStart('monitor');
  const { server } = useSelectedServer();
  const siteSelection = useSiteSelection(params.siteId);
  const networkType = useNetworkType();
  const batteryState = useBatteryState();
  const [cellularLimitBytes] = useSetting('cellularLimitBytes');
  const [durationMs, setDurationMs] = useState(DEFAULT_MONITOR_DURATION_MS);
  const [selectedIntervalMs, selectIntervalMs] = useState<number | null>(null);

  const intervalMs = selectedIntervalMs && clampSpeedIntervalMs(server, selectedIntervalMs);
  const speeds = findLastSpeeds(useFinishedTests(), networkType) ?? ASSUMED_SPEEDS;
  const bytesPerHour = estimateMonitorBytesPerHour(intervalMs, speeds);
  const needsCharger = batteryState !== null && isBatteryLow(batteryState);

  function startMonitor(): void {
    const siteId = siteSelection.saveSite();
    if (siteId === null) return;
    const speedSampling = intervalMs === null ? null : { intervalMs, server, cellularLimitBytes };
    startSurvey({ type: 'monitor', durationMs, siteId, speedSampling });
  }

  return (
    <SetupFrame
      surveyType="monitor"
      bytesPerHour={bytesPerHour}
      footer={
        <Button
          label="Start"
          isDisabled={!canStart || needsCharger}
          isLoading={isStarting}
          onPress={startMonitor}
        />
      }
    >
      {needsCharger && (
        <Notice
          icon={BatteryLow}
          tone="poor"
          title="Your battery is too low"
          message="Plug in a charger to start."
        />
      )}
      <Text color="secondary">
        Catch every drop, and learn whether it was your Wi-Fi or beyond your router.
      </Text>
      <ListCard>
        <SitePicker selection={siteSelection} />
      </ListCard>
      <Section title="How long">
        <SegmentedControl
          label="How long"
          options={MONITOR_DURATIONS_MS.map((value) => ({ value, label: formatDuration(value) }))}
          selectedValue={durationMs}
          onChange={setDurationMs}
        />
      </Section>
      <Section
        title="A speed sample every"
        footnote={
          intervalMs !== null && server.builtIn
            ? 'With your own server, you can sample every 10 minutes.'
            : undefined
        }
      >
        <SegmentedControl
          label="A speed sample every"
          options={[null, ...listSpeedIntervalsMs(server)].map((value) => ({
            value,
            label: value === null ? 'Off' : formatDuration(value),
          }))}
          selectedValue={intervalMs}
          onChange={selectIntervalMs}
        />
      </Section>
      {intervalMs !== null && <ServerCard server={server} description={describeServer(server)} />}
      {intervalMs !== null && networkType !== 'wifi' && (
        <CellularLimitSection surveyName="monitor" />
      )}
      <Section title="Before you start">
        <ListCard>
          <ListRow
            leading={<IconTile icon={Database} />}
            title={`About ${formatBytes((bytesPerHour * durationMs) / HOUR_MS).text} of data`}
            subtitle={
              intervalMs === null
                ? 'One tiny check of your router and the internet every 2 seconds.'
                : `At ${formatNominalSpeed(speeds.downMbps).text}. A faster or unsteady connection uses more.`
            }
          />
          <ChargerRow isPluggedIn={batteryState?.isPluggedIn ?? false} />
          <ListRow
            leading={<IconTile icon={Moon} />}
            title="Keep Wayping open"
            subtitle="The screen stays on, black and dim. Leaving the app or locking the phone pauses the monitor."
          />
        </ListCard>
      </Section>
    </SetupFrame>
  );
}

import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import {
  ASSUMED_WIFI_SPEEDS,
  estimateSpeedSampleBytes,
} from '@/modules/measurement/speed-test/speed-sample-estimate';
import type { Server } from '@/modules/model/server';

export function RoomSpeedOptions({ server }: { server: Server }): ReactElement {
  const navigation = useAppNavigation();
  const { formatBytes, formatNominalSpeed } = useFormatters();
  const [shouldMeasureSpeed, setShouldMeasureSpeed] = useSetting('shouldMeasureRoomSpeed');
  const dataUse = formatBytes(estimateSpeedSampleBytes()).text;
  const assumedSpeed = formatNominalSpeed(ASSUMED_WIFI_SPEEDS.downMbps).text;

  return (
    <Section title="Speed">
      <ListCard>
        <SwitchRow
          title="Measure speed at Finish"
          subtitle={`About ${dataUse} at ${assumedSpeed}. Never on cellular data.`}
          isEnabled={shouldMeasureSpeed}
          onChange={setShouldMeasureSpeed}
        />
        {shouldMeasureSpeed && (
          <ListRow
            title="Server"
            value={server.name}
            onPress={() => navigation.navigate('ServerPicker')}
          />
        )}
      </ListCard>
    </Section>
  );
}

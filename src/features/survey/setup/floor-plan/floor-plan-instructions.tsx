import Database from 'lucide-react-native/icons/database';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/app-context';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import {
  ASSUMED_WIFI_SPEEDS,
  estimateSpeedSampleBytes,
} from '@/modules/measurement/speed-test/speed-sample-estimate';
import { findLastSpeeds } from '@/modules/measurement/survey/drive/data-estimate';

export function FloorPlanInstructions(): ReactElement {
  const { formatBytes, formatNominalSpeed } = useFormatters();
  const measuredSpeeds = findLastSpeeds(useFinishedTests(), 'wifi');
  const speeds = measuredSpeeds ?? ASSUMED_WIFI_SPEEDS;
  const speedsText = `${formatNominalSpeed(speeds.downMbps).text} down and ${formatNominalSpeed(speeds.upMbps).value} up`;
  const basis = measuredSpeeds === null ? speedsText : `your last Wi-Fi result, ${speedsText}`;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Pointer} />}
        title="Tap where you stand"
        subtitle="Hold still until the phone vibrates, then move on. Two or three points a room make a good map."
      />
      <ListRow
        leading={<IconTile icon={Database} />}
        title={`About ${formatBytes(estimateSpeedSampleBytes(speeds)).text} a point`}
        subtitle={`At ${basis}. Faster Wi-Fi uses more. Points never use cellular data.`}
      />
    </ListCard>
  );
}

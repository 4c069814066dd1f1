import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import TvMinimalPlay from 'lucide-react-native/icons/tv-minimal-play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DRIVE_MODE_LABELS } from '@/components/domain/test-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RadioIndicator } from '@/components/ui/radio-indicator';
import { Touchable } from '@/components/ui/touchable';
import { type DriveMode, driveModeSchema } from '@/modules/model/survey-summary';

const MODE_DETAILS: Record<DriveMode, { icon: LucideIcon; description: string }> = {
  quality: { icon: Route, description: 'Grades the connection along the route.' },
  speed30: { icon: Gauge, description: 'Adds a short download and upload test.' },
  stream: { icon: TvMinimalPlay, description: 'Plays silent video and logs every stall.' },
};

type DriveModePickerProps = { selectedMode: DriveMode; onChange: (mode: DriveMode) => void };

export function DriveModePicker({ selectedMode, onChange }: DriveModePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mode">
      <ListCard>
        {driveModeSchema.options.map((mode) => {
          const isSelected = mode === selectedMode;
          const tone = isSelected ? 'accent' : 'none';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
            >
              <ListRow
                leading={<IconTile icon={MODE_DETAILS[mode].icon} tone={tone} />}
                title={DRIVE_MODE_LABELS[mode]}
                subtitle={MODE_DETAILS[mode].description}
                trailing={<RadioIndicator isSelected={isSelected} />}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

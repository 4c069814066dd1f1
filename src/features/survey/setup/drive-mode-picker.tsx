import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import TvMinimalPlay from 'lucide-react-native/icons/tv-minimal-play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { DRIVE_MODE_LABELS } from '@/components/test-presentation';
import { useTheme } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { type DriveMode, driveModeSchema } from '@/modules/model/survey-summary';

const MODE_DETAILS: Record<DriveMode, { icon: LucideIcon; description: string }> = {
  quality: { icon: Route, description: 'Grades the connection along the route.' },
  speed30: { icon: Gauge, description: 'Adds a short download and upload test.' },
  stream: { icon: TvMinimalPlay, description: 'Plays silent video and logs every stall.' },
};

type DriveModePickerProps = { selectedMode: DriveMode; onChange: (mode: DriveMode) => void };

export function DriveModePicker({ selectedMode, onChange }: DriveModePickerProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View role="radiogroup" aria-label="Mode">
      <ListCard>
        {driveModeSchema.options.map((mode) => {
          const isSelected = mode === selectedMode;
          const tone = isSelected ? 'accent' : 'none';
          const RadioIcon = isSelected ? CircleDot : Circle;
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
                trailing={
                  <RadioIcon
                    size={22}
                    color={tones[tone].text}
                    strokeWidth={isSelected ? 4 : 1.5}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

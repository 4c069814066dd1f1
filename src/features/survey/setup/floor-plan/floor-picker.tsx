import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/domain/floor-plan/floor-thumbnail';
import { FloorMenuButton } from '@/components/domain/sites/floor-menu-button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RadioIndicator } from '@/components/ui/radio-indicator';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/app-context';
import { useSurveysOfFloor } from '@/hooks/use-floor-survey';
import type { Floor } from '@/modules/model/site';

const THUMBNAIL_SIZE = 56;

type FloorOptionProps = { floor: Floor; isSelected: boolean; onPress: () => void };

function FloorOption({ floor, isSelected, onPress }: FloorOptionProps): ReactElement {
  const { formatCount } = useFormatters();
  const surveyCount = useSurveysOfFloor(floor.id).length;
  return (
    <View style={styles.row}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
        <ListRow
          leading={
            <>
              <RadioIndicator isSelected={isSelected} />
              <PlanThumbnail
                image={floor.image}
                aspectRatio={floor.aspectRatio}
                frameSize={THUMBNAIL_SIZE}
              />
            </>
          }
          title={floor.name}
          subtitle={surveyCount === 0 ? 'Not surveyed yet' : formatCount(surveyCount, 'survey')}
        />
      </Touchable>
      <FloorMenuButton floor={floor} />
    </View>
  );
}

type FloorPickerProps = {
  floors: readonly Floor[];
  selectedFloorId: string;
  onSelect: (floorId: string) => void;
};

export function FloorPicker({ floors, selectedFloorId, onSelect }: FloorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Floor">
      <ListCard>
        {floors.map((floor) => (
          <FloorOption
            key={floor.id}
            floor={floor}
            isSelected={floor.id === selectedFloorId}
            onPress={() => onSelect(floor.id)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.small },
});

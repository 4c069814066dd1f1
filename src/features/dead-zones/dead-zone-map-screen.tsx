import type { ReactElement } from 'react';

import { NO_VERTICAL_INSETS } from '@/components/map/route-map';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useTrips } from '@/hooks/use-trips';

import { TripLoadProgress } from './trip-load-progress';
import { useFilteredZones } from './use-filtered-zones';
import { ZoneMap } from './zone-map';

export function DeadZoneMapScreen({ route, navigation }: ScreenProps<'DeadZoneMap'>): ReactElement {
  const { filter, focusPositions } = route.params;
  const tripLoad = useTrips();
  const zones = useFilteredZones(tripLoad.trips, filter);
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Dead zone map" onBack={navigation.goBack} />}
      footer={
        <Text variant="caption" color="secondary" isCentered>
          Blue is where you measured. Numbers are dead zones, and grey dots are one-off outages.
        </Text>
      }
    >
      {zones === null ? (
        <TripLoadProgress tripLoad={tripLoad} />
      ) : (
        <ZoneMap
          {...zones}
          layout="fullScreen"
          insets={NO_VERTICAL_INSETS}
          focusPositions={focusPositions}
        />
      )}
    </Screen>
  );
}

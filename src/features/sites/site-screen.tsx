import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { describeSiteGroup } from '@/components/domain/sites/site-presentation';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useSiteGroups } from '@/hooks/use-sites';
import { rankSpots } from '@/modules/analysis/assessment/spots';

export function SiteScreen({ navigation, route }: ScreenProps<'Site'>): ReactElement {
  const group = useSiteGroups().find(({ key }) => key === route.params.groupKey);
  if (group === undefined) {
    return (
      <Screen header={<StackHeader title="Place" onBack={navigation.goBack} />}>
        <StateView
          icon={MapPinOff}
          tone="none"
          title="This place is no longer here"
          message="It was deleted, or its tests were moved."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<StackHeader title={describeSiteGroup(group).name} onBack={navigation.goBack} />}
    >
      <ListCard>
        {rankSpots(group.tests).map(({ test }) => (
          <ListRow
            key={test.id}
            title={test.roomSummary.spotName}
            onPress={() => navigation.push('TestDetail', { testId: test.id })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

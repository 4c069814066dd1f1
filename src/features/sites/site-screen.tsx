import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useMemo } from 'react';

import { RoomNextStepButton } from '@/components/domain/analysis/room-next-step-button';
import { NotFoundScreen } from '@/components/domain/not-found-screen';
import { ReportButton } from '@/components/domain/report-button';
import { describeSiteGroup } from '@/components/domain/sites/site-presentation';
import { useSiteConclusion } from '@/components/domain/sites/use-site-conclusion';
import { Button, ButtonRow } from '@/components/ui/button';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { type ScreenProps, useAppNavigation } from '@/hooks/use-app-navigation';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { useOpenSurveySetup } from '@/hooks/use-open-survey-setup';
import { useSiteGroups } from '@/hooks/use-sites';
import { rankSpots } from '@/modules/analysis/assessment/spots';
import type { SiteGroup } from '@/modules/sites/site-groups';

import { ConnectionCard } from './connection-card';
import { FloorList } from './floor-list';
import { NetworkGroupNotice } from './network-group-notice';
import { RankedRooms } from './ranked-rooms';
import { SiteActions } from './site-actions';

function SurveyButtons({ group }: { group: SiteGroup }): ReactElement {
  const openSetup = useOpenSurveySetup(group);
  return (
    <ButtonRow>
      {group.kind === 'site' && (
        <Button
          label="Map a floor"
          variant="secondary"
          onPress={() => openSetup({ surveyType: 'floorPlan' })}
        />
      )}
      <Button label="Add a room" onPress={() => openSetup({ surveyType: 'room' })} />
    </ButtonRow>
  );
}

function SiteView({ group }: { group: SiteGroup }): ReactElement {
  const navigation = useAppNavigation();
  const { tests } = group;
  const site = group.kind === 'site' ? group.site : null;
  const canEdit = useCanEditRecord(site ?? { userId: null });
  const { floors, conclusion, presentation } = useSiteConclusion(group);
  const spots = useMemo(() => rankSpots(tests), [tests]);

  return (
    <Screen
      header={
        <StackHeader
          title={describeSiteGroup(group).name}
          onBack={navigation.goBack}
          trailing={site && <SiteActions site={site} tests={tests} />}
        />
      }
      footer={canEdit && <SurveyButtons group={group} />}
    >
      {conclusion === null && (
        <StateView
          icon={MapPinHouse}
          title="Nothing surveyed here yet"
          message="Start beside the router, then survey a few rooms to see where Wi-Fi fades."
        />
      )}
      {conclusion && presentation && (
        <ConclusionBanner {...presentation}>
          {conclusion.kind === 'weakestSpot' && <RoomNextStepButton conclusion={conclusion.room} />}
          {conclusion.kind === 'floor' && (
            <Button
              variant="surface"
              label="See the heat map"
              onPress={() => navigation.push('TestDetail', { testId: conclusion.test.id })}
            />
          )}
        </ConclusionBanner>
      )}
      {conclusion && (
        <ReportButton variant="secondary" subject={{ kind: 'site', groupKey: group.key }} />
      )}
      <FloorList floors={floors} />
      <RankedRooms spots={spots} />
      {spots.length > 1 && (
        <Text variant="caption" color="secondary">
          Rooms that keep their connection come first, then the fastest. A mesh node belongs in a
          good room on the way to a poor one, not in the poor one.
        </Text>
      )}
      {group.kind === 'site' && <ConnectionCard group={group} />}
      {group.kind === 'network' && <NetworkGroupNotice group={group} />}
    </Screen>
  );
}

export function SiteScreen({ navigation, route }: ScreenProps<'Site'>): ReactElement {
  const group = useSiteGroups().find(({ key }) => key === route.params.groupKey);
  if (group !== undefined) return <SiteView group={group} />;

  return (
    <NotFoundScreen
      headerTitle="Place"
      icon={MapPinOff}
      title="This place is no longer here"
      message="It was deleted, or its tests were moved."
    />
  );
}

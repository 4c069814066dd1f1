import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import type { ReactElement } from 'react';

import { InsightPrompt } from '@/components/domain/insight-prompt';
import { SiteRow } from '@/components/domain/sites/site-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSiteGroups } from '@/hooks/use-sites';

/** The Insights section that lists sites, and the networks whose rooms have no site. */
export function SitesSection(): ReactElement {
  const navigation = useAppNavigation();
  const groups = useSiteGroups().filter(
    ({ kind, tests }) => kind === 'site' || tests.some(({ type }) => type === 'room'),
  );

  return (
    <Section title="Places">
      {groups.length === 0 ? (
        <InsightPrompt
          icon={MapPinHouse}
          title="Find where your Wi-Fi fades"
          message="Survey the rooms of a home or office to see them ranked here."
          action={{
            label: 'Survey a room',
            onPress: () => navigation.navigate('SurveySetup', { surveyType: 'room' }),
          }}
        />
      ) : (
        <PagedListCard
          items={groups}
          renderRow={(group) => <SiteRow key={group.key} group={group} />}
        />
      )}
    </Section>
  );
}

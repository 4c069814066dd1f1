import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NetworkPill } from '@/components/domain/network-pill';
import { SiteRow } from '@/components/domain/sites/site-row';
import { ListCard } from '@/components/ui/card';
import { OfflineNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useNetworkType } from '@/hooks/use-network-type';
import { useSiteGroups } from '@/hooks/use-sites';

import { ActiveRunCard } from './hub/active-run-card';
import { SurveySections } from './hub/survey-sections';
import { useActiveRequest } from './use-run';

function LatestSiteSection(): ReactElement | null {
  const group = useSiteGroups().find(({ tests }) =>
    tests.some(({ type }) => type === 'room' || type === 'floorPlan'),
  );
  if (group === undefined) return null;

  return (
    <Section title="Latest place">
      <ListCard>
        <SiteRow group={group} />
      </ListCard>
    </Section>
  );
}

export function SurveyHubScreen(): ReactElement {
  const networkType = useNetworkType();
  const hasActiveRun = useActiveRequest() !== null;
  const isFocused = useIsFocused();

  return (
    <Screen header={<TabHeader title="Survey" trailing={<NetworkPill />} />}>
      {hasActiveRun && isFocused && <ActiveRunCard />}
      {!hasActiveRun && networkType === 'none' && <OfflineNotice />}
      <SurveySections isAvailable={!hasActiveRun} />
      <LatestSiteSection />
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { SpotRankingRow } from '@/components/domain/analysis/spot-links';
import { NetworkPill } from '@/components/domain/network-pill';
import { ListCard } from '@/components/ui/card';
import { OfflineNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useNetworkType } from '@/hooks/use-network-type';
import { rankSpots } from '@/modules/analysis/assessment/spots';

import { ActiveRunCard } from './hub/active-run-card';
import { SurveySections } from './hub/survey-sections';
import { useActiveRequest } from './use-run';

function SpotRankingLink(): ReactElement | null {
  const tests = useFinishedTests();
  const spotCount = useMemo(() => rankSpots(tests).length, [tests]);
  if (spotCount === 0) return null;

  return (
    <ListCard>
      <SpotRankingRow spotCount={spotCount} />
    </ListCard>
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
      <SpotRankingLink />
    </Screen>
  );
}

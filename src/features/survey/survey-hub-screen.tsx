import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NetworkPill } from '@/components/domain/network-pill';
import { OfflineNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useNetworkType } from '@/hooks/use-network-type';
import type { SurveyType } from '@/modules/model/test-record';

import { ActiveRunCard } from './hub/active-run-card';
import { SpotRankingLink } from './hub/spot-ranking-link';
import { SurveyCard } from './hub/survey-card';
import { useActiveRequest } from './use-run';

const SURVEY_TYPES: SurveyType[] = ['coverage', 'drive', 'room'];

export function SurveyHubScreen(): ReactElement {
  const networkType = useNetworkType();
  const hasActiveRun = useActiveRequest() !== null;
  const isFocused = useIsFocused();

  return (
    <Screen
      header={<TabHeader title="Survey" trailing={<NetworkPill networkType={networkType} />} />}
    >
      {hasActiveRun && isFocused && <ActiveRunCard />}
      {!hasActiveRun && networkType === 'none' && <OfflineNotice />}
      {SURVEY_TYPES.map((surveyType) => (
        <SurveyCard key={surveyType} surveyType={surveyType} isAvailable={!hasActiveRun} />
      ))}
      <SpotRankingLink />
    </Screen>
  );
}

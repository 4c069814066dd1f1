import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Opens a survey that paused without being asked to, so that the user can resume or stop it. */
export function useOpenInterruptedSurvey(): void {
  const navigation = useAppNavigation();
  const isInterrupted = useStore(
    useStores().surveyStore,
    ({ run }) => run?.status === 'paused' && run.pauseReason !== 'user',
  );

  useEffect(() => {
    if (isInterrupted) navigation.navigate('SurveyRun');
  }, [isInterrupted, navigation]);
}

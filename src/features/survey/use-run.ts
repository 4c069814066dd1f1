import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { SurveyRequest, SurveyRun } from '@/modules/measurement/survey/survey-definitions';
import type { SurveyType } from '@/modules/model/test-record';

/** The request of the running or paused survey, or null without one. */
export function useActiveRequest(): SurveyRequest | null {
  return useStore(useStores().surveyStore, ({ run }) => run?.request ?? null);
}

/** For components that are mounted only while a survey is running or paused. */
export function useRun<Value>(selector: (run: SurveyRun) => Value): Value {
  return useStore(useStores().surveyStore, ({ run }) => {
    if (run === null) throw new Error('useRun requires an active survey, but run=null');
    return selector(run);
  });
}

export function useIsRunPaused(): boolean {
  return useRun(({ status }) => status === 'paused');
}

/** For components that are mounted only during a survey of `surveyType`. */
export function useRunOfType<Type extends SurveyType, Value>(
  surveyType: Type,
  selector: (run: Extract<SurveyRun, { type: Type }>) => Value,
): Value {
  return useRun((run) => {
    if (run.type !== surveyType) {
      throw new Error(`Expected run.type=${surveyType}, but run.type=${run.type}`);
    }
    return selector(run as Extract<SurveyRun, { type: Type }>);
  });
}

/** Opens the run screen when a survey pauses for a reason other than `user`. */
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

import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import type { LiveSurveyState } from '@/modules/measurement/survey/live-survey-store';
import type { SurveyRequest, SurveyRun } from '@/modules/measurement/survey/survey-state';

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

export function useLiveSurvey<Value>(selector: (state: LiveSurveyState) => Value): Value {
  return useStore(useStores().liveSurveyStore, selector);
}

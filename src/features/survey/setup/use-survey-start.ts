import { useMutation } from '@tanstack/react-query';

import { useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import { useActiveTestType } from '@/hooks/use-active-test-type';
import { useNetworkType } from '@/hooks/use-network-type';
import { canReceiveFixes } from '@/modules/device/location-provider';
import {
  SURVEY_DEFINITIONS,
  type SurveyRequest,
} from '@/modules/measurement/survey/survey-definitions';
import type { SurveyType } from '@/modules/model/test-record';

import { useLocationAccess } from '../use-location-access';

type SurveyStart = {
  /** `SetupFrame` says why a survey cannot start. */
  canStart: boolean;
  isStarting: boolean;
  startSurvey: (request: SurveyRequest) => void;
};

export function useSurveyStart(surveyType: SurveyType): SurveyStart {
  const { surveyStore } = useStores();
  const isOnline = useNetworkType() !== 'none';
  const access = useLocationAccess();
  const mayReceiveFixes = access === null || access === 'notAsked' || canReceiveFixes(access);
  const isLocationReady = mayReceiveFixes || !SURVEY_DEFINITIONS[surveyType].needsLocation;
  const isLockFree = useActiveTestType() === null;
  const { mutate, isPending } = useMutation({
    mutationFn: (request: SurveyRequest) => surveyStore.getState().startSurvey(request),
    onSuccess: (outcome) => {
      if (outcome === 'storageError') {
        showErrorToast('The survey couldn’t be saved. Free some storage, then try again.');
      }
    },
    onError: () => showErrorToast('The survey couldn’t start. Try again.'),
  });

  return {
    canStart: isOnline && isLockFree && isLocationReady,
    isStarting: isPending,
    startSurvey: mutate,
  };
}

import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import { useNetworkType } from '@/hooks/use-network-type';
import { canReceiveFixes } from '@/modules/location/location-provider';
import type { SurveyRequest } from '@/modules/measurement/survey/survey-state';

import { useLocationAccess } from '../use-location-access';

type SurveyStart = {
  /** `SetupFrame` says why a survey cannot start. */
  canStart: boolean;
  isStarting: boolean;
  startSurvey: (request: SurveyRequest) => void;
};

export function useSurveyStart(): SurveyStart {
  const { surveyStore, activeRunStore } = useStores();
  const isOnline = useNetworkType() !== 'none';
  const access = useLocationAccess();
  const isLockFree = useStore(activeRunStore, (state) => state.activeTestType === null);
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
    canStart:
      isOnline &&
      isLockFree &&
      (access === null || access === 'notAsked' || canReceiveFixes(access)),
    isStarting: isPending,
    startSurvey: mutate,
  };
}

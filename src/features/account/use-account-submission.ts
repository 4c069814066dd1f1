import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { showSuccessToast } from '@/hooks/toasts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { AccountFailure } from '@/modules/account/account-store';

export type AccountAction<Input> = (input: Input) => Promise<AccountFailure | null>;

type AccountSubmission<Input> = {
  submitInput: (input: Input) => void;
  isSubmitting: boolean;
  hasSucceeded: boolean;
  failure: AccountFailure | null;
};

/** Tracks a form's `action`. With `successMessage`, success shows it and returns to Settings. */
export function useAccountSubmission<Input>(
  action: AccountAction<Input>,
  successMessage?: string,
): AccountSubmission<Input> {
  const navigation = useAppNavigation();
  // `gcTime: 0` drops the submitted password from the mutation cache when the form closes.
  const { mutate, isPending, data } = useMutation({ mutationFn: action, gcTime: 0 });
  const hasSucceeded = data === null;

  useEffect(() => {
    if (!hasSucceeded || successMessage === undefined) return;
    showSuccessToast(successMessage);
    navigation.popToTop();
  }, [hasSucceeded, successMessage, navigation]);

  function submitInput(input: Input): void {
    // The keyboard would cover the failure notice.
    Keyboard.dismiss();
    if (!isPending) mutate(input);
  }

  return { submitInput, isSubmitting: isPending, hasSucceeded, failure: data ?? null };
}

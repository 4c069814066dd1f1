import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import type { AccountFailure } from '@/modules/account/account-store';

export type AccountSubmission<Input> = {
  submitInput: (input: Input) => void;
  isSubmitting: boolean;
  hasSucceeded: boolean;
  failure: AccountFailure | null;
};

/** Tracks one account action that a form submits. */
export function useAccountSubmission<Input>(
  action: (input: Input) => Promise<AccountFailure | null>,
): AccountSubmission<Input> {
  // `gcTime: 0` drops the submitted password from the mutation cache when the form closes.
  const { mutate, isPending, data } = useMutation({ mutationFn: action, gcTime: 0 });

  function submitInput(input: Input): void {
    // The keyboard would cover the failure notice.
    Keyboard.dismiss();
    if (!isPending) mutate(input);
  }

  return {
    submitInput,
    isSubmitting: isPending,
    hasSucceeded: data === null,
    failure: data ?? null,
  };
}

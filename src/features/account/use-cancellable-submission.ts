import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

type Submission<Input, Result> = {
  submitInput: (input: Input) => void;
  clearResult: () => void;
  isSubmitting: boolean;
  /** Undefined until a submission has ended without being cancelled. */
  result: Result | undefined;
};

/** Tracks a form's `action`, and aborts its signal when the user leaves the screen. */
export function useCancellableSubmission<Input, Result>(
  action: (input: Input, signal: AbortSignal) => Promise<Result>,
): Submission<Input, Result> {
  const controllerRef = useRef<AbortController | null>(null);
  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: (input: Input) => {
      controllerRef.current = new AbortController();
      return action(input, controllerRef.current.signal);
    },
    // Drops the submitted password from the mutation cache when the form closes.
    gcTime: 0,
  });

  useFocusEffect(
    useCallback(
      () => () => {
        controllerRef.current?.abort();
        reset();
      },
      [reset],
    ),
  );

  function submitInput(input: Input): void {
    // The keyboard would cover the failure notice.
    Keyboard.dismiss();
    if (!isPending) mutate(input);
  }

  return { submitInput, clearResult: reset, isSubmitting: isPending, result: data };
}

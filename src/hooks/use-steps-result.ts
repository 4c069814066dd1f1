import { useEffect, useState } from 'react';

import type { Steps } from '@/lib/utils/steps';
import { createTimeSlicer } from '@/lib/utils/time-slicer';

import { useServices } from './app-context';

/**
 * Runs a long calculation between frames, and again when the memoized `createSteps` changes. Returns
 * null until the first result, then the latest one. A failure reaches the error boundary.
 */
export function useStepsResult<Result>(createSteps: () => Steps<Result> | null): Result | null {
  const { clock } = useServices();
  const [outcome, setOutcome] = useState<{ result: Result | null } | { error: unknown }>({
    result: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function calculateResult(): Promise<Result | null> {
      const steps = createSteps();
      return steps && createTimeSlicer(clock, signal).runSteps(steps);
    }

    calculateResult().then(
      (result) => signal.aborted || setOutcome({ result }),
      (error: unknown) => signal.aborted || setOutcome({ error }),
    );
    return () => controller.abort();
  }, [clock, createSteps]);

  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}

import { useCallback } from 'react';

import { useServices } from './app-context';
import { showErrorToast } from './toasts';

const FAILURE_TOASTS = {
  save: {
    title: 'Couldn’t save that change',
    description: 'Free up some storage, then try again.',
  },
  deleteTest: {
    title: 'Couldn’t delete the test',
    description: 'This phone’s storage didn’t respond. Try again.',
  },
};

/** Returns a function that runs `write`. If that throws, it shows a toast and returns false. */
export function useAttemptWrite(
  operation: keyof typeof FAILURE_TOASTS = 'save',
): (write: () => void) => boolean {
  const { logger } = useServices();

  return useCallback(
    (write) => {
      try {
        write();
        return true;
      } catch (error) {
        const { title, description } = FAILURE_TOASTS[operation];
        logger.logError(`Writing a change failed: operation=${operation}`, error);
        showErrorToast(title, { description });
        return false;
      }
    },
    [logger, operation],
  );
}

import { useServices } from './app-context';
import { showErrorToast } from './toasts';

/** Returns a function that runs `write`. If that throws, it shows a toast and returns false. */
export function useAttemptWrite(): (write: () => void) => boolean {
  const { logger } = useServices();
  return (write) => {
    try {
      write();
      return true;
    } catch (error) {
      logger.logError('Writing a change failed', error);
      showErrorToast('Couldn’t save that change', {
        description: 'Free up some storage, then try again.',
      });
      return false;
    }
  };
}

import { useServices } from './app-context';
import { showErrorToast, showSuccessToast } from './toasts';

/** Returns a function that copies `text` to the clipboard, and says whether that worked. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { clipboard, logger } = useServices();
  return async (text, successMessage) => {
    try {
      await clipboard.writeText(text);
      showSuccessToast(successMessage);
    } catch (error) {
      logger.logError('clipboard.writeText failed', error);
      showErrorToast('Couldn’t copy that. Try again.');
    }
  };
}

import { useEffect } from 'react';

import { showSuccessToast } from '@/hooks/toasts';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Shows `successMessage` and closes the account forms when `hasSucceeded` becomes true. */
export function useReturnToSettings(hasSucceeded: boolean, successMessage: string): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!hasSucceeded) return;
    showSuccessToast(successMessage);
    navigation.popToTop();
  }, [hasSucceeded, successMessage, navigation]);
}

import { useEffect } from 'react';

import { showSuccessToast } from '@/hooks/toasts';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Closes every account screen and shows `message`, once `hasSucceeded` is true. */
export function useReturnToSettings(hasSucceeded: boolean, message: string): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!hasSucceeded) return;
    showSuccessToast(message);
    navigation.popToTop();
  }, [hasSucceeded, message, navigation]);
}

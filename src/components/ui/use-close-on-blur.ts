import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * Calls `onClose` when another screen takes over. A dialog or sheet is drawn above the navigator,
 * and would otherwise stay on top of that screen.
 */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
}

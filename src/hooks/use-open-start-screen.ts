import { useStores } from './app-context';
import { useAppNavigation } from './use-app-navigation';

/** Returns a function that opens the Speed tab and closes its result, unless that is unsaved. */
export function useOpenStartScreen(): () => void {
  const navigation = useAppNavigation();
  const { speedTestStore } = useStores();
  return () => {
    const { outcome, dismissOutcome } = speedTestStore.getState();
    if (outcome?.isSaved) dismissOutcome();
    navigation.navigate('Tabs', { screen: 'Speed' }, { pop: true });
  };
}

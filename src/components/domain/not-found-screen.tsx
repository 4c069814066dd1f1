import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type NotFoundScreenProps = {
  headerTitle: string;
  icon: LucideIcon;
  title: string;
  message?: string;
};

/** Replaces a screen whose route parameters name a record that was deleted or moved. */
export function NotFoundScreen({ headerTitle, ...stateProps }: NotFoundScreenProps): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <Screen header={<StackHeader title={headerTitle} onBack={goBack} />}>
      <StateView {...stateProps} tone="none" action={{ label: 'Go back', onPress: goBack }} />
    </Screen>
  );
}

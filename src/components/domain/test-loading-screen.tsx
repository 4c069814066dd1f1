import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { LoadingView, StateView } from '@/components/ui/state-view';

type LoadStateProps = {
  isDeleted: boolean;
  isError: boolean;
  onBack: () => void;
  onRetry: () => void;
};

function LoadState({ isDeleted, isError, onBack, onRetry }: LoadStateProps): ReactElement {
  if (isDeleted) {
    return (
      <StateView
        icon={Trash2}
        tone="none"
        title="This test was deleted"
        action={{ label: 'Go back', onPress: onBack }}
      />
    );
  }
  if (!isError) return <LoadingView label="Loading the test…" />;
  return (
    <StateView
      icon={TriangleAlert}
      tone="fair"
      title="Couldn’t open this test"
      message="Its measurements couldn’t be read from this phone’s storage."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** Replaces a screen until a test's events have loaded, and when the test no longer exists. */
export function TestLoadingScreen({
  title,
  ...stateProps
}: LoadStateProps & { title: string }): ReactElement {
  return (
    <Screen header={<StackHeader title={title} onBack={stateProps.onBack} />}>
      <LoadState {...stateProps} />
    </Screen>
  );
}

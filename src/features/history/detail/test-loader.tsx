import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-header';
import { LoadingView, StateView } from '@/components/state-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTest } from '@/hooks/use-test';
import { useTestEvents } from '@/hooks/use-test-events';
import { getTestTitle } from '@/modules/format/test-title';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

export type LoadedTest<TestVariant = Test> = { test: TestVariant; events: readonly TestEvent[] };

type TestLoaderProps = { testId: string; renderScreen: (loadedTest: LoadedTest) => ReactElement };

/** Shows its own screen until a test's events have loaded, and when the test no longer exists. */
export function TestLoader({ testId, renderScreen }: TestLoaderProps): ReactElement {
  const { goBack } = useAppNavigation();
  const test = useTest(testId);
  const { data: events, isError, refetch } = useTestEvents(testId);
  if (test !== null && events !== undefined) return renderScreen({ test, events });

  return (
    <Screen
      header={<StackHeader title={test === null ? 'Test' : getTestTitle(test)} onBack={goBack} />}
    >
      {test === null && (
        <StateView
          icon={Trash2}
          tone="none"
          title="This test was deleted"
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
      {test !== null && isError && (
        <StateView
          icon={TriangleAlert}
          tone="fair"
          title="Couldn’t open this test"
          message="Its measurements couldn’t be read from this phone’s storage."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {test !== null && !isError && <LoadingView label="Loading the test…" />}
    </Screen>
  );
}

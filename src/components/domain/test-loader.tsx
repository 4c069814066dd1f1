import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { LoadingView, StateView } from '@/components/ui/state-view';
import { useServices } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTest } from '@/hooks/use-test';
import { getTestTitle } from '@/modules/format/test-title';
import { completeSummary } from '@/modules/history/complete-summary';
import { readEvents } from '@/modules/history/event-files';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

type TestLoadingScreenProps = { title: string; isDeleted: boolean; query: UseQueryResult };

/** Replaces a screen while `query` is pending or has failed, and when its test was deleted. */
export function TestLoadingScreen({
  title,
  isDeleted,
  query,
}: TestLoadingScreenProps): ReactElement {
  const { goBack } = useAppNavigation();

  function renderState(): ReactElement {
    if (isDeleted) {
      return (
        <StateView
          icon={Trash2}
          tone="none"
          title="This test was deleted"
          action={{ label: 'Go back', onPress: goBack }}
        />
      );
    }
    if (!query.isError) return <LoadingView label="Loading the test…" />;
    return (
      <StateView
        icon={TriangleAlert}
        tone="fair"
        title="Couldn’t open this test"
        message="Its measurements couldn’t be read from this phone’s storage."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }

  return <Screen header={<StackHeader title={title} onBack={goBack} />}>{renderState()}</Screen>;
}

export type LoadedTest<TestVariant = Test> = { test: TestVariant; events: readonly TestEvent[] };

type TestLoaderProps = {
  testId: string;
  /** The title of the loading screen. Defaults to the test's title. */
  title?: string;
  renderScreen: (loadedTest: LoadedTest) => ReactElement;
};

/** Loads the events of a finished test, then calls `renderScreen`. */
export function TestLoader({ testId, title, renderScreen }: TestLoaderProps): ReactElement {
  const { fileStore } = useServices();
  const test = useTest(testId);
  const query = useQuery({
    queryKey: ['testEvents', testId],
    queryFn: () => readEvents(fileStore, testId),
    // The events never change, and a long survey is too large to keep after its screen closes.
    staleTime: Infinity,
    gcTime: 0,
  });
  const events = query.data;
  const loadedTest = useMemo(
    () => test && events && { test: completeSummary(test, events), events },
    [test, events],
  );
  if (loadedTest) return renderScreen(loadedTest);

  const defaultTitle = test === null ? 'Test' : getTestTitle(test);
  return (
    <TestLoadingScreen title={title ?? defaultTitle} isDeleted={test === null} query={query} />
  );
}

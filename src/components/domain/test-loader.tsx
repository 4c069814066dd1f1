import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, type ReactElement, useContext, useMemo } from 'react';

import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { LoadingView, StateView } from '@/components/ui/state-view';
import { useServices } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTest } from '@/hooks/use-test';
import { createTimeSlicer } from '@/lib/utils/time-slicer';
import { getTestTitle } from '@/modules/format/test-title';
import { readEventsInSlices } from '@/modules/history/event-files';
import { buildTestViewsInSteps, type TestViews } from '@/modules/history/test-views';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import { NotFoundScreen } from './not-found-screen';

type TestLoadingScreenProps = { title: string; isDeleted: boolean; query: UseQueryResult };

/** Replaces a screen while `query` is pending or has failed, and when its test was deleted. */
export function TestLoadingScreen({
  title,
  isDeleted,
  query,
}: TestLoadingScreenProps): ReactElement {
  const { goBack } = useAppNavigation();

  if (isDeleted) {
    return <NotFoundScreen headerTitle={title} icon={Trash2} title="This test was deleted" />;
  }

  function renderState(): ReactElement {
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

const TestViewsContext = createContext<TestViews | null>(null);

/** Returns the views of the test that the enclosing TestLoader has loaded. */
export function useTestViews(): TestViews {
  const views = useContext(TestViewsContext);
  if (views === null) throw new Error('useTestViews requires an enclosing TestLoader');
  return views;
}

function applyCompletedSummary(test: Test, { surveySummary }: TestViews): Test {
  return test.type === 'speed' || surveySummary === null ? test : { ...test, surveySummary };
}

/** Loads the events of a finished test, then calls `renderScreen`. */
export function TestLoader({ testId, title, renderScreen }: TestLoaderProps): ReactElement {
  const { fileStore, clock } = useServices();
  const test = useTest(testId);
  const query = useQuery({
    queryKey: ['testEvents', testId],
    queryFn:
      test === null
        ? skipToken
        : async ({ signal }) => {
            const timeSlicer = createTimeSlicer(clock, signal);
            const events = await readEventsInSlices(fileStore, testId, timeSlicer);
            return {
              events,
              views: await timeSlicer.runSteps(buildTestViewsInSteps(test, events)),
            };
          },
    structuralSharing: false,
    // The events never change, and a long survey is too large to keep after its screen closes.
    staleTime: Infinity,
    gcTime: 0,
  });
  const { events, views } = query.data ?? {};
  const completedTest = useMemo(
    () => test && views && applyCompletedSummary(test, views),
    [test, views],
  );
  if (completedTest && events && views) {
    return (
      <TestViewsContext value={views}>
        {renderScreen({ test: completedTest, events })}
      </TestViewsContext>
    );
  }

  const defaultTitle = test === null ? 'Test' : getTestTitle(test);
  return (
    <TestLoadingScreen title={title ?? defaultTitle} isDeleted={test === null} query={query} />
  );
}

import type { ReactElement } from 'react';

import { TestLoadingScreen } from '@/components/domain/test-loading-screen';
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
    <TestLoadingScreen
      title={test === null ? 'Test' : getTestTitle(test)}
      isDeleted={test === null}
      isError={isError}
      onBack={goBack}
      onRetry={() => void refetch()}
    />
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import { useTest } from '@/hooks/use-test';
import type { SpeedTestOutcome } from '@/modules/measurement/speed-test/speed-test-store';

import { DiscardResultDialog } from './discard-result-dialog';
import { IdleView } from './idle-view';
import { OutcomeView } from './outcome-view';
import { RunningView } from './running-view';

function OutcomeUnlessDeleted({ outcome }: { outcome: SpeedTestOutcome }): ReactElement {
  const isDeleted = useTest(outcome.test.id) === null && outcome.isSaved;
  if (isDeleted) return <IdleView />;
  return (
    <>
      <OutcomeView outcome={outcome} />
      <DiscardResultDialog />
    </>
  );
}

export function SpeedScreen(): ReactElement {
  const { speedTestStore } = useStores();
  const isRunning = useStore(speedTestStore, (state) => state.progress !== null);
  const outcome = useStore(speedTestStore, (state) => state.outcome);

  if (isRunning) return <RunningView />;
  return outcome === null ? <IdleView /> : <OutcomeUnlessDeleted outcome={outcome} />;
}

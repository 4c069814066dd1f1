import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';

import { IdleView } from './idle-view';
import { OutcomeView } from './outcome-view';
import { RunningView } from './running-view';

export function SpeedScreen(): ReactElement {
  const { speedTestStore, historyStore } = useStores();
  const isRunning = useStore(speedTestStore, (state) => state.progress !== null);
  const outcome = useStore(speedTestStore, (state) => state.outcome);
  const isOutcomeDeleted = useStore(
    historyStore,
    (state) => outcome !== null && state.testsById.get(outcome.test.id)?.deleted,
  );

  if (isRunning) return <RunningView />;
  if (outcome === null || isOutcomeDeleted) return <IdleView />;
  return <OutcomeView outcome={outcome} />;
}

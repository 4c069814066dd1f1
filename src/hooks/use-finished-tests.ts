import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listFinishedTests } from '@/modules/history/finished-tests';
import type { Test } from '@/modules/model/test-record';

import { useStores } from './app-context';

/** The tests that History lists, newest first. */
export function useFinishedTests(): Test[] {
  const { historyStore } = useStores();
  const testsById = useStore(historyStore, (state) => state.testsById);
  const pendingDeletionsById = useStore(historyStore, (state) => state.pendingDeletionsById);
  return useMemo(
    () => listFinishedTests(testsById).filter((test) => !pendingDeletionsById.has(test.id)),
    [testsById, pendingDeletionsById],
  );
}

import { useStore } from 'zustand';

import type { Test } from '@/modules/model/test-record';

import { useStores } from './app-context';

/** Returns null when the test does not exist or was deleted, possibly from another phone. */
export function useTest(testId: string): Test | null {
  const test = useStore(useStores().historyStore, (state) =>
    state.pendingDeletionsById.has(testId) ? undefined : state.testsById.get(testId),
  );
  return test === undefined || test.deleted ? null : test;
}

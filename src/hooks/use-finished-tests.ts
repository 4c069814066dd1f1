import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listFinishedTests } from '@/modules/history/finished-tests';
import type { Test } from '@/modules/model/test-record';

import { useStores } from './app-context';

/** The tests that History lists, newest first. */
export function useFinishedTests(): Test[] {
  const testsById = useStore(useStores().historyStore, (state) => state.testsById);
  return useMemo(() => listFinishedTests(testsById), [testsById]);
}

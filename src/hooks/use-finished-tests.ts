import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Test } from '@/modules/model/test-record';
import { listFinishedTests } from '@/modules/storage/finished-tests';

import { useStores } from './app-context';

/** The tests that History lists, newest first. */
export function useFinishedTests(): Test[] {
  const testsById = useStore(useStores().historyStore, (state) => state.testsById);
  return useMemo(() => listFinishedTests(testsById), [testsById]);
}

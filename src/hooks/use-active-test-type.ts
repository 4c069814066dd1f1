import { useStore } from 'zustand';

import type { TestType } from '@/modules/model/test-record';

import { useStores } from './app-context';

/** The type of the running or paused test. Another test can start only while it is null. */
export function useActiveTestType(): TestType | null {
  return useStore(useStores().activeRunStore, (state) => state.activeTestType);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeepAwake } from '@/modules/device/device-actions';
import type { TestType } from '@/modules/model/test-record';

/** The lock that lets only one test run at a time. The screen is awake exactly while it measures. */
type ActiveRunState = {
  /** The type of the running or paused test. */
  activeTestType: TestType | null;
  /** False while the test is paused. Sync and server probes wait while it is true. */
  isMeasuring: boolean;
  /** Starts measuring, or returns false when another test holds the lock. */
  acquireLock: (testType: TestType) => boolean;
  setMeasuring: (isMeasuring: boolean) => void;
  releaseLock: () => void;
};
export type ActiveRunStore = StoreApi<ActiveRunState>;

export function createActiveRunStore({ keepAwake }: { keepAwake: KeepAwake }): ActiveRunStore {
  const store = createStore<ActiveRunState>((set, get) => ({
    activeTestType: null,
    isMeasuring: false,
    acquireLock: (testType) => {
      if (get().activeTestType !== null) return false;
      set({ activeTestType: testType, isMeasuring: true });
      return true;
    },
    setMeasuring: (isMeasuring) => set({ isMeasuring }),
    releaseLock: () => set({ activeTestType: null, isMeasuring: false }),
  }));

  store.subscribe(({ isMeasuring }, previousState) => {
    if (isMeasuring !== previousState.isMeasuring) keepAwake.setKeepAwake(isMeasuring);
  });
  return store;
}

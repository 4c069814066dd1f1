import { useStore } from 'zustand';

import { useStores } from '@/hooks/app-context';
import type { SpeedTestProgress } from '@/modules/measurement/speed-test/progress';

/** Subscribes to one field of the running test, so that other updates cause no render. */
export function useProgress<Key extends keyof SpeedTestProgress>(
  key: Key,
): SpeedTestProgress[Key] | null {
  return useStore(useStores().speedTestStore, (state) => state.progress?.[key] ?? null);
}

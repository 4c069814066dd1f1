import type { Clock } from '@/lib/utils/clock';

import { canReceiveFixes, type LocationFix, type LocationProvider } from './location-provider';

const FIX_TIMEOUT_MS = 4000;

type CurrentFixDependencies = { locationProvider: LocationProvider; clock: Clock };

/** Never prompts. Resolves to null without access, or when no fix arrives within 4 s. */
export async function getCurrentFix({
  locationProvider,
  clock,
}: CurrentFixDependencies): Promise<LocationFix | null> {
  if (!canReceiveFixes(await locationProvider.getAccess())) return null;

  return new Promise((resolve) => {
    const cancelTimeout = clock.startTimeout(() => endWatch(null), FIX_TIMEOUT_MS);
    const unsubscribe = locationProvider.watchFixes(endWatch);

    function endWatch(fix: LocationFix | null): void {
      cancelTimeout();
      unsubscribe();
      resolve(fix);
    }
  });
}

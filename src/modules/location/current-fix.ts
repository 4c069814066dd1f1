import {
  canReceiveFixes,
  type LocationDependencies,
  type LocationFix,
} from '@/modules/device/location-provider';

const FIX_TIMEOUT_MS = 4000;

/** Never prompts. Resolves to null without access, or when no fix arrives within 4 s. */
export async function getCurrentFix({
  locationProvider,
  clock,
}: LocationDependencies): Promise<LocationFix | null> {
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

import { runOnAbort } from '@/lib/utils/abort';
import {
  type LocationDependencies,
  type LocationFix,
  MAX_FIX_AGE_MS,
} from '@/modules/device/location-provider';
import { type Position, UNKNOWN_POSITION } from '@/modules/model/position';

/** iOS ends a watch on an error, and can pause it while the phone is stationary. */
const WATCH_RESTART_TIMEOUT_MS = 8000;

/** Watches the location until `signal` aborts. Returns a getter of the current position. */
export function trackPosition(
  { locationProvider, clock }: LocationDependencies,
  signal: AbortSignal,
): () => Position {
  let lastPosition = UNKNOWN_POSITION;
  let lastFixTimeMs = -Infinity;
  let cancelRestart = clock.startTimeout(restartWatch, WATCH_RESTART_TIMEOUT_MS);
  let stopWatch = locationProvider.watchFixes(storeFix);

  function scheduleRestart(): void {
    cancelRestart();
    cancelRestart = clock.startTimeout(restartWatch, WATCH_RESTART_TIMEOUT_MS);
  }

  function storeFix(fix: LocationFix): void {
    lastPosition = fix;
    lastFixTimeMs = clock.getMonotonicTimeMs();
    scheduleRestart();
  }

  function restartWatch(): void {
    // The watches overlap, so the receiver stays on while it searches for satellites.
    const stopPreviousWatch = stopWatch;
    stopWatch = locationProvider.watchFixes(storeFix);
    stopPreviousWatch();
    scheduleRestart();
  }

  runOnAbort(signal, () => {
    cancelRestart();
    stopWatch();
  });

  return () =>
    clock.getMonotonicTimeMs() - lastFixTimeMs > MAX_FIX_AGE_MS ? UNKNOWN_POSITION : lastPosition;
}

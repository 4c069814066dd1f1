import type { Clock } from '@/lib/utils/clock';
import type { Unsubscribe } from '@/lib/utils/subscription';
import type { Coordinates, Position } from '@/modules/model/position';

/** A fix older than this no longer tells where the phone is. */
export const MAX_FIX_AGE_MS = 10_000;

/** `approximate` is a permission that hides the precise position. */
export type LocationAccess = 'notAsked' | 'denied' | 'servicesOff' | 'approximate' | 'granted';

export type LocationFix = Position & Coordinates;

export type LocationProvider = {
  /** Never prompts. */
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission prompt if the system still allows one. */
  requestAccess: () => Promise<LocationAccess>;
  /** Delivers about one new fix a second, and none without access or reception. Never prompts. */
  watchFixes: (onFix: (fix: LocationFix) => void) => Unsubscribe;
};

export type LocationDependencies = { locationProvider: LocationProvider; clock: Clock };

export function canReceiveFixes(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

import type { Coordinates, Position } from '@/modules/model/position';

/** A fix with a larger accuracy radius is kept, and drawn hollow. */
const MAX_PRECISE_ACCURACY_M = 50;

/** A fix, with the time and the index of the first sample that stored it. */
export type TimedFix = {
  coordinates: Coordinates;
  accuracyM: number;
  elapsedMs: number;
  sampleIndex: number;
};

export function hasPreciseAccuracy({ accuracyM }: Pick<Position, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) <= MAX_PRECISE_ACCURACY_M;
}

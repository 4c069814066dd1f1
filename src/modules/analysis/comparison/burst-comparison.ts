import { harmonicMean } from 'simple-statistics';

import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';

import type { Change } from './change';

/** Interruptions that total this much, against none, are more than an unsteady link's chance. */
export const MIN_INTERRUPTION_CHANGE_MS = 40_000;

/** The arcsine transform gives every ratio the same variance. A flag on its own is no burst. */
function getTransformedBurstRatio(flags: readonly boolean[]): number {
  const burstFlags = flags.filter((flag, index) => flag && (flags[index - 1] || flags[index + 1]));
  return Math.asin(Math.sqrt(burstFlags.length / flags.length));
}

/**
 * Compares the share of probes in bursts, given a flag for each probe that is true when it was bad.
 * The t-test cannot, because it takes one long burst as proof that the series varies widely.
 */
export function compareBursts(
  beforeFlags: readonly boolean[],
  afterFlags: readonly boolean[],
): Change {
  if (beforeFlags.length === 0 || afterFlags.length === 0) return 'same';

  const durationMs = harmonicMean([beforeFlags.length, afterFlags.length]) * SAMPLE_INTERVAL_MS;
  const difference = getTransformedBurstRatio(afterFlags) - getTransformedBurstRatio(beforeFlags);
  if (difference ** 2 * durationMs < MIN_INTERRUPTION_CHANGE_MS) return 'same';
  return difference < 0 ? 'better' : 'worse';
}

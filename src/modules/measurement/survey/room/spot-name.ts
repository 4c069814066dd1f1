import { z } from 'zod';

import { createComparisonKey } from '@/lib/utils/text';
import { nameSchema } from '@/modules/model/name-schema';
import type { Test } from '@/modules/model/test-record';

const MAX_RECENT_NAME_COUNT = 6;

export const spotFormSchema = z.object({
  spotName: nameSchema.min(1, 'Name this spot, so that you can compare it later.'),
});

/** Returns each spot once, in its latest spelling. `tests` is ordered newest first. */
export function listRecentSpotNames(tests: readonly Test[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const room of tests.filter((test) => test.type === 'room')) {
    const { spotName } = room.roomSummary;
    const key = createComparisonKey(spotName);
    if (!namesByKey.has(key)) namesByKey.set(key, spotName);
    if (namesByKey.size === MAX_RECENT_NAME_COUNT) break;
  }
  return [...namesByKey.values()];
}

/** Whether `spotName` is the spot that was last marked as beside the router. */
export function isReferenceSpot(spotName: string, tests: readonly Test[]): boolean {
  const reference = tests
    .filter((test) => test.type === 'room')
    .find((room) => room.isReferenceMeasurement);
  return (
    reference !== undefined &&
    createComparisonKey(reference.roomSummary.spotName) === createComparisonKey(spotName)
  );
}

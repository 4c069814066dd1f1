import type { RoomSurvey, Test } from '@/modules/model/test-record';

import { concludeRoom, type RoomConclusion } from './room-conclusion';
import { rankSpots } from './spots';
import { assessSurvey } from './survey-assessment';

export type SiteConclusion =
  | { kind: 'problem'; grade: 'fair' | 'poor'; room: RoomConclusion; spotCount: number }
  | { kind: 'ungraded'; grade: null; room: RoomConclusion }
  | { kind: 'good'; grade: 'good'; spots: RoomSurvey[] };

/**
 * Concludes from the weakest spot on the first ranked network type, given `siteTests` newest first.
 * Returns null when no spot is ranked.
 */
export function concludeSite(siteTests: readonly Test[]): SiteConclusion | null {
  const rankedTests = rankSpots(siteTests).map(({ test }) => test);
  const spots = rankedTests.filter((test) => test.networkType === rankedTests[0]?.networkType);
  if (spots.length === 0) return null;

  for (const grade of ['poor', 'fair', null] as const) {
    const weakestSpot = spots.findLast((test) => assessSurvey(test).grade === grade);
    if (weakestSpot === undefined) continue;
    const room = concludeRoom(weakestSpot, siteTests);
    return grade === null
      ? { kind: 'ungraded', grade, room }
      : { kind: 'problem', grade, room, spotCount: spots.length };
  }
  return { kind: 'good', grade: 'good', spots };
}

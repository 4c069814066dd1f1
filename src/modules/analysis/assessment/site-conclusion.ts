import { findMinBy } from '@/lib/utils/extremes';
import { getTestGrade } from '@/modules/history/test-grade';
import type { FloorPlanSurvey, RoomSurvey, Test } from '@/modules/model/test-record';
import type { SurveyedFloor } from '@/modules/sites/surveyed-floors';

import type { VerdictGrade } from './activity-verdicts';
import { concludeRoom, type RoomConclusion } from './room-conclusion';
import { rankSpots } from './spots';

export type SpotsConclusion =
  | { kind: 'weakestSpot'; room: RoomConclusion; spotCount: number }
  | { kind: 'goodSpots'; spots: RoomSurvey[] };

export type SiteConclusion = { grade: VerdictGrade | null } & (
  SpotsConclusion | { kind: 'floor'; test: FloorPlanSurvey; floorName: string }
);

/**
 * Concludes from the worst floor or spot, given `siteTests` newest first. Only the first ranked
 * network type counts. Returns null when nothing has been surveyed.
 */
export function concludeSite(
  siteTests: readonly Test[],
  floors: readonly SurveyedFloor[],
): SiteConclusion | null {
  const rankedTests = rankSpots(siteTests).map(({ test }) => test);
  const spots = rankedTests.filter((test) => test.networkType === rankedTests[0]?.networkType);

  for (const grade of ['poor', 'fair', null, 'good'] as const) {
    const worstFloor = findMinBy(floors, ({ test }) =>
      test !== null && getTestGrade(test) === grade
        ? (test.floorPlanSummary.minDownMbps ?? 0)
        : null,
    );
    if (worstFloor?.test) {
      return { kind: 'floor', grade, test: worstFloor.test, floorName: worstFloor.floor.name };
    }
    const weakestSpot = spots.findLast((test) => getTestGrade(test) === grade);
    if (weakestSpot === undefined) continue;
    if (grade === 'good') return { kind: 'goodSpots', grade, spots };
    const room = concludeRoom(weakestSpot, siteTests);
    return { kind: 'weakestSpot', grade, room, spotCount: spots.length };
  }
  return null;
}

import { createComparisonKey } from '@/lib/utils/text';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import { GRADES, type GradeShares } from '@/modules/model/grade';
import type { RoomSurvey, Test } from '@/modules/model/test-record';

/** A named spot, described by its latest survey that was long enough to grade. */
export type RankedSpot = {
  test: RoomSurvey;
  spotName: string;
  gradeShares: GradeShares;
  /** Null when no probe had a reply. */
  medianLatencyMs: number | null;
};

function getSpotKey({ roomSummary }: RoomSurvey): string {
  return createComparisonKey(roomSummary.spotName);
}

/** Spot names match regardless of case, accents and spacing. */
export function isSameSpot(first: Test, second: Test): boolean {
  return (
    first.type === 'room' && second.type === 'room' && getSpotKey(first) === getSpotKey(second)
  );
}

/** Returns the latest survey of the same spot before `test`. `tests` is ordered newest first. */
export function findPreviousSurvey(test: Test, tests: readonly Test[]): Test | null {
  const previousSurvey = tests.find(
    (other) => other.startedAt < test.startedAt && hasResult(other) && isSameSpot(other, test),
  );
  return previousSurvey ?? null;
}

function createSpot(test: Test): RankedSpot | null {
  if (test.type !== 'room' || !hasResult(test)) return null;
  const { spotName, worstGrade } = test.roomSummary;
  const { gradeShares, medianLatencyMs } = test.surveySummary;
  return worstGrade && gradeShares && { test, spotName, gradeShares, medianLatencyMs };
}

/** From 0, always good, to 3, always offline. */
function calculateMeanGradeRank({ gradeShares }: RankedSpot): number {
  return GRADES.reduce((sum, grade, rank) => sum + rank * gradeShares[grade], 0);
}

function compareSpots(first: RankedSpot, second: RankedSpot): number {
  return (
    calculateMeanGradeRank(first) - calculateMeanGradeRank(second) ||
    (first.medianLatencyMs ?? Number.MAX_VALUE) - (second.medianLatencyMs ?? Number.MAX_VALUE)
  );
}

/** Returns every named spot, best first. `tests` is ordered newest first. */
export function rankSpots(tests: readonly Test[]): RankedSpot[] {
  const spotsByKey = new Map<string, RankedSpot>();
  for (const spot of tests.flatMap((test) => createSpot(test) ?? [])) {
    const key = getSpotKey(spot.test);
    if (!spotsByKey.has(key)) spotsByKey.set(key, spot);
  }
  return [...spotsByKey.values()].sort(compareSpots);
}

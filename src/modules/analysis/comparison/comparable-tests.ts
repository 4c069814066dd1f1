import { createComparisonKey } from '@/lib/utils/text';
import { getTestTitle } from '@/modules/format/test-title';
import type { FloorPlanSurvey, Test } from '@/modules/model/test-record';

/** Whether `test` measured something that can be compared or shared as an image. */
export function hasResult(test: Test): boolean {
  if (test.status !== 'completed') return false;
  if (test.type === 'floorPlan') return test.floorPlanSummary.pointCount > 0;
  return test.type === 'speed' || test.surveySummary.probeCount > 0;
}

function getFloorId(test: Test): string | null {
  return test.type === 'floorPlan' ? test.floorId : null;
}

export function canCompareTests(first: Test, second: Test): boolean {
  return (
    first.id !== second.id &&
    first.type === second.type &&
    getFloorId(first) === getFloorId(second) &&
    hasResult(first) &&
    hasResult(second)
  );
}

/** Returns the tests that `test` can be compared with, those of the same title first. */
export function listComparableTests(test: Test, tests: readonly Test[]): Test[] {
  const titleKey = createComparisonKey(getTestTitle(test));
  const hasSameTitle = (other: Test): boolean =>
    createComparisonKey(getTestTitle(other)) === titleKey;
  const candidates = tests.filter((other) => canCompareTests(test, other));
  return [
    ...candidates.filter(hasSameTitle),
    ...candidates.filter((other) => !hasSameTitle(other)),
  ];
}

/** Returns the survey that `test` repeats, or else the floor's latest earlier one. `tests` is newest first. */
export function findPreviousFloorSurvey(
  test: FloorPlanSurvey,
  tests: readonly Test[],
): FloorPlanSurvey | null {
  const earlierSurveys = tests
    .filter((other) => other.type === 'floorPlan')
    .filter((other) => other.startedAt < test.startedAt && canCompareTests(test, other));
  const { previousTestId } = test.floorPlanSummary;
  return earlierSurveys.find(({ id }) => id === previousTestId) ?? earlierSurveys[0] ?? null;
}

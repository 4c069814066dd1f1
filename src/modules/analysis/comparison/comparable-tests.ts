import { createComparisonKey } from '@/lib/utils/text';
import { getTestTitle } from '@/modules/format/test-title';
import type { Test } from '@/modules/model/test-record';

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

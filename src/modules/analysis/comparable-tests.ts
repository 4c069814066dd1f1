import type { Test } from '@/modules/model/test-record';

/** Whether `test` measured something that can be compared or shared as an image. */
export function hasResult({ status, speedResult, surveySummary }: Test): boolean {
  const hasProbes = surveySummary !== null && surveySummary.probeCount > 0;
  return status === 'completed' && (speedResult !== null || hasProbes);
}

export function canCompareTests(first: Test, second: Test): boolean {
  return (
    first.id !== second.id && first.type === second.type && hasResult(first) && hasResult(second)
  );
}

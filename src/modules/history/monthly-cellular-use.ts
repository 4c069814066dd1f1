import dayjs from 'dayjs';

import type { TestRecord } from '@/modules/model/test-record';

type CellularUse = Pick<TestRecord, 'startedAt' | 'endedAt' | 'cellularBytesUsed'>;

/** Assumes a constant rate from the start to the end. */
function estimateBytesBefore(
  { startedAt, endedAt, cellularBytesUsed }: CellularUse,
  timeMs: number,
): number {
  if (timeMs <= startedAt) return 0;
  if (endedAt === null || timeMs >= endedAt) return cellularBytesUsed;
  return (cellularBytesUsed * (timeMs - startedAt)) / (endedAt - startedAt);
}

/**
 * Sums the use in the local calendar month of `nowMs`, tombstones included. A test that spans two
 * months is divided between them by time.
 */
export function sumMonthlyCellularBytes(tests: Iterable<CellularUse>, nowMs: number): number {
  const monthStartMs = dayjs(nowMs).startOf('month').valueOf();
  const nextMonthStartMs = dayjs(monthStartMs).add(1, 'month').valueOf();
  let byteCount = 0;
  for (const test of tests) {
    byteCount +=
      estimateBytesBefore(test, nextMonthStartMs) - estimateBytesBefore(test, monthStartMs);
  }
  return byteCount;
}

import dayjs from 'dayjs';

import type { TestRecord } from '@/modules/model/test-record';

/** Sums the tests that started in the local calendar month of `nowMs`, tombstones included. */
export function sumMonthlyCellularBytes(tests: Iterable<TestRecord>, nowMs: number): number {
  const monthStartMs = dayjs(nowMs).startOf('month').valueOf();
  const monthEndMs = dayjs(nowMs).endOf('month').valueOf();
  let byteCount = 0;
  for (const { startedAt, cellularBytesUsed } of tests) {
    if (startedAt >= monthStartMs && startedAt <= monthEndMs) byteCount += cellularBytesUsed;
  }
  return byteCount;
}

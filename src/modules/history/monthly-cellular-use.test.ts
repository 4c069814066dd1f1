import { createTombstone } from '@/modules/model/test-record';
import { buildTest } from '@dev/sample-data/record-builders';

import { sumMonthlyCellularBytes } from './monthly-cellular-use';

const NOW_MS = Date.parse('2026-06-15T12:00');

function buildCellularTest(localTime: string, cellularBytesUsed: number) {
  return buildTest({ startedAt: Date.parse(localTime), bytesUsed: 9000, cellularBytesUsed });
}

describe('sumMonthlyCellularBytes', () => {
  it('sums the cellular bytes from the first local midnight of the month', () => {
    const tests = [
      buildCellularTest('2026-06-01T00:00', 100),
      buildCellularTest('2026-06-15T11:00', 20),
    ];
    expect(sumMonthlyCellularBytes(tests, NOW_MS)).toBe(120);
  });

  it('ignores other months', () => {
    const tests = [
      buildCellularTest('2026-05-31T23:59', 100),
      buildCellularTest('2026-07-01T00:00', 20),
    ];
    expect(sumMonthlyCellularBytes(tests, NOW_MS)).toBe(0);
  });

  it('divides a drive across midnight between the months', () => {
    const drive = {
      ...buildCellularTest('2026-05-31T23:00', 400),
      endedAt: Date.parse('2026-06-01T03:00'),
    };
    expect(sumMonthlyCellularBytes([drive], NOW_MS)).toBe(300);
  });

  it('counts a deleted test', () => {
    const tombstone = createTombstone(buildCellularTest('2026-06-10T12:00', 100), NOW_MS);
    expect(sumMonthlyCellularBytes([tombstone], NOW_MS)).toBe(100);
  });
});

import type { TransferDirection } from '@/modules/model/speed-result';

import { listTransferIntervals } from './transfer-intervals';

function listIntervals(direction: TransferDirection, stepMs: number, speedsMbps: number[]) {
  const points = speedsMbps.map((mbps, index) => ({ elapsedMs: (index + 1) * stepMs, mbps }));
  return listTransferIntervals({ kind: 'throughput', direction, points });
}

describe('listTransferIntervals', () => {
  it("returns the server's intervals for an upload", () => {
    expect(listIntervals('upload', 1000, [8, 0])).toEqual([
      { startMs: 0, endMs: 1000, byteCount: 1_000_000, mbps: 8 },
      { startMs: 1000, endMs: 2000, byteCount: 0, mbps: 0 },
    ]);
  });

  it('counts each second of a download once', () => {
    expect(listIntervals('download', 250, [8, 8, 8, 8, 10, 12, 14, 16])).toEqual([
      { startMs: 0, endMs: 1000, byteCount: 1_000_000, mbps: 8 },
      { startMs: 1000, endMs: 2000, byteCount: 2_000_000, mbps: 16 },
    ]);
  });

  it("shows an outage in a download's last half second as 0", () => {
    expect(listIntervals('download', 250, [8, 8, 8, 8, 6, 4]).at(-1)).toEqual({
      startMs: 1000,
      endMs: 1500,
      byteCount: 0,
      mbps: 0,
    });
  });
});

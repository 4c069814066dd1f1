import { convertIntervalsToPoints } from './throughput';

describe('convertIntervalsToPoints', () => {
  it('gives the rate of each interval at its end', () => {
    const intervals = [
      { endMs: 1000, byteCount: 125_000 },
      { endMs: 2000, byteCount: 250_000 },
    ];
    expect(convertIntervalsToPoints(intervals)).toEqual([
      { elapsedMs: 1000, mbps: 1 },
      { elapsedMs: 2000, mbps: 2 },
    ]);
  });

  it('drops the final fragment of an interval', () => {
    const intervals = [{ endMs: 20, byteCount: 250_000 }];
    expect(convertIntervalsToPoints(intervals)).toEqual([]);
  });
});

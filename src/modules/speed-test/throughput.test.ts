import { convertIntervalsToPoints } from './throughput';

describe('convertIntervalsToPoints', () => {
  it('continues the time axis after the omitted period', () => {
    const intervals = [
      { endMs: 1000, byteCount: 125_000, isOmitted: true },
      { endMs: 1000, byteCount: 250_000, isOmitted: false },
    ];
    expect(convertIntervalsToPoints(intervals, 1000)).toEqual([
      { elapsedMs: 1000, mbps: 1 },
      { elapsedMs: 2000, mbps: 2 },
    ]);
  });

  it('keeps the rate right when the server skips its last omitted interval', () => {
    const intervals = [{ endMs: 1000, byteCount: 250_000, isOmitted: false }];
    expect(convertIntervalsToPoints(intervals, 1000)).toEqual([{ elapsedMs: 2000, mbps: 2 }]);
  });

  it('drops the final fragment of an interval', () => {
    const intervals = [{ endMs: 20, byteCount: 250_000, isOmitted: false }];
    expect(convertIntervalsToPoints(intervals, 0)).toEqual([]);
  });
});

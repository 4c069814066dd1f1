import { locateBottleneck } from './bottleneck';
import { concludeConnection } from './connection-conclusion';
import type { ConnectionMeasurements } from './connection-measurements';

const GOOD_MEASUREMENTS = { downMbps: 100, upMbps: 20, latencyMs: 12 };

function getLocation(
  original: Partial<ConnectionMeasurements>,
  reference: Partial<ConnectionMeasurements>,
) {
  const { problem } = concludeConnection({ ...GOOD_MEASUREMENTS, ...original });
  return locateBottleneck(problem!.requirement, { ...GOOD_MEASUREMENTS, ...reference }).location;
}

describe('locateBottleneck', () => {
  it.each([
    [{ downMbps: 2.5 }, { downMbps: 60 }],
    [{ latencyMs: 300 }, { latencyMs: 20 }],
    [{ lossRatio: 0.15 }, { lossRatio: 0 }],
  ])('returns wifi when %j becomes %j', (original, reference) => {
    expect(getLocation(original, reference)).toBe('wifi');
  });

  it('returns connection when the reference is as slow', () => {
    expect(getLocation({ downMbps: 2.5 }, { downMbps: 2.8 })).toBe('connection');
  });

  it('returns both when the reference is much faster but still poor', () => {
    expect(getLocation({ downMbps: 1.5 }, { downMbps: 4 })).toBe('both');
  });

  it('judges the reference by every activity, not only the one that the original failed', () => {
    expect(getLocation({ downMbps: 0.5 }, { downMbps: 2 })).toBe('both');
  });

  it('returns unknown when a small difference crosses a threshold', () => {
    expect(getLocation({ downMbps: 14 }, { downMbps: 16 })).toBe('unknown');
  });

  it('returns unknown when a similar reference speed is a lower bound', () => {
    expect(getLocation({ downMbps: 2.5 }, { downMbps: 3, lowerBoundMetrics: ['download'] })).toBe(
      'unknown',
    );
  });

  it('returns unknown when the reference omits the metric', () => {
    expect(getLocation({ lossRatio: 0.15 }, {})).toBe('unknown');
  });
});

import { calculateMean, calculateMedian, calculateQuantile } from './statistics';

describe('statistics', () => {
  it('averages the two middle values for the median of an even count', () => {
    expect(calculateMedian([40, 10, 20, 30])).toBe(25);
  });

  it('interpolates a quantile between ranks', () => {
    expect(calculateQuantile([0, 100], 0.95)).toBe(95);
  });

  it('returns a null median for no values', () => {
    expect(calculateMedian([])).toBeNull();
  });

  it('returns a null mean for no values', () => {
    expect(calculateMean([])).toBeNull();
  });
});

import { calculateJitterMs } from './idle-latency';

describe('calculateJitterMs', () => {
  it('is the mean absolute difference of consecutive round trips', () => {
    expect(calculateJitterMs([20, 24, 22])).toBe(3);
  });

  it('is null for a single round trip', () => {
    expect(calculateJitterMs([20])).toBeNull();
  });
});

import { concludeConnection } from './connection-conclusion';
import type { ConnectionMeasurements } from './connection-measurements';

function concludeWith(overrides: Partial<ConnectionMeasurements>) {
  return concludeConnection({ downMbps: 100, upMbps: 20, latencyMs: 12, ...overrides });
}

describe('concludeConnection', () => {
  it('does not judge the metrics that a method omits', () => {
    expect(concludeWith({})).toMatchObject({ grade: 'good', problem: null });
  });

  it('has no grade when a value is null', () => {
    expect(concludeWith({ upMbps: null }).grade).toBeNull();
  });

  it('does not name a fair problem for an activity that could be poor', () => {
    expect(concludeWith({ upMbps: null, jitterMs: 19 }).problem).toBeNull();
  });

  it('counts loss against calls and games only', () => {
    expect(concludeWith({ lossRatio: 0.15 }).problem).toMatchObject({
      grade: 'poor',
      activities: ['videoCalls', 'gaming'],
    });
  });

  it('names loss before speed', () => {
    expect(concludeWith({ lossRatio: 0.15, downMbps: 2 }).problem?.kind).toBe('loss');
  });

  it('names speed before delay', () => {
    expect(concludeWith({ downMbps: 2, latencyMs: 900 }).problem?.kind).toBe('speed');
  });

  it('names a poor delay before a fair speed', () => {
    expect(concludeWith({ downMbps: 10, latencyMs: 900 }).problem?.kind).toBe('delay');
  });

  it.each([
    [{ downMbps: 14.96 }, 'good'],
    [{ downMbps: 14.94 }, 'fair'],
    [{ latencyMs: 59.4 }, 'good'],
    [{ latencyMs: 59.6 }, 'fair'],
    [{ lossRatio: 0.0094 }, 'good'],
    [{ lossRatio: 0.0096 }, 'fair'],
  ])('grades %j as displayed, which is %s', (overrides, grade) => {
    expect(concludeWith(overrides).grade).toBe(grade);
  });
});

import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';

import { compareRuns } from './comparison';

describe('compareRuns', () => {
  it('takes the earlier run as before, whichever comes first', () => {
    const earlier = buildTest({ startedAt: 1, speedResult: buildSpeedResult({ latencyMs: 90 }) });
    const later = buildTest({ startedAt: 2 });
    expect(compareRuns({ test: later, events: [] }, { test: earlier, events: [] })).toMatchObject({
      before: earlier,
      after: later,
      outcome: 'better',
    });
  });

  it('throws for runs of different types', () => {
    const speedRun = { test: buildTest(), events: [] };
    const roomRun = { test: buildTest({ type: 'room' }), events: [] };
    expect(() => compareRuns(speedRun, roomRun)).toThrow(
      'Cannot compare type=speed with type=room',
    );
  });
});

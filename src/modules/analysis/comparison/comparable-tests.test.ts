import { buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';

import { canCompareTests, listComparableTests } from './comparable-tests';

describe('canCompareTests', () => {
  const room = buildTest({ id: 'first', type: 'room' });

  it('accepts two completed tests of one type', () => {
    expect(canCompareTests(room, buildTest({ type: 'room' }))).toBe(true);
  });

  it('refuses tests of different types', () => {
    expect(canCompareTests(room, buildTest({ type: 'coverage' }))).toBe(false);
  });

  it('refuses a test and itself', () => {
    expect(canCompareTests(room, room)).toBe(false);
  });

  it.each(['failed', 'cancelled', 'paused'] as const)('refuses a %s test', (status) => {
    expect(canCompareTests(room, buildTest({ type: 'room', status }))).toBe(false);
  });

  it('refuses a survey without a probe', () => {
    const surveySummary = buildSurveySummary({ probeCount: 0 });
    expect(canCompareTests(room, buildTest({ type: 'room', surveySummary }))).toBe(false);
  });
});

describe('listComparableTests', () => {
  it('lists the tests of the same title first', () => {
    const tests = [
      buildTest({ id: 'other', name: 'Office' }),
      buildTest({ id: 'same', name: 'home' }),
    ];
    expect(listComparableTests(buildTest({ name: 'Home' }), tests)).toMatchObject([
      { id: 'same' },
      { id: 'other' },
    ]);
  });
});

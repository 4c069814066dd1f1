import type { SurveySummary } from '@/modules/model/survey-summary';
import { buildRoomSummary, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';

import { findPreviousSurvey, rankSpots } from './spots';

function buildRoom(spotName: string, startedAt: number, summary: Partial<SurveySummary> = {}) {
  return buildTest({
    type: 'room',
    startedAt,
    roomSummary: buildRoomSummary({ spotName }),
    surveySummary: buildSurveySummary(summary),
  });
}

describe('findPreviousSurvey', () => {
  it('returns the latest earlier survey of the spot', () => {
    const tests = [
      buildRoom('Hall', 5),
      buildRoom('Loft', 3),
      buildRoom('Hall', 2),
      buildRoom('Hall', 1),
    ];
    expect(findPreviousSurvey(buildRoom('Hall', 4), tests)?.startedAt).toBe(2);
  });

  it('ignores case, accents and spacing', () => {
    expect(
      findPreviousSurvey(buildRoom('Café bar', 2), [buildRoom('cafe  BAR ', 1)])?.startedAt,
    ).toBe(1);
  });

  it('skips a survey without a result', () => {
    expect(
      findPreviousSurvey(buildRoom('Hall', 2), [buildRoom('Hall', 1, { probeCount: 0 })]),
    ).toBeNull();
  });

  it('does not match tests that have no spot', () => {
    expect(
      findPreviousSurvey(buildTest({ startedAt: 2 }), [buildTest({ startedAt: 1 })]),
    ).toBeNull();
  });
});

describe('rankSpots', () => {
  it('ranks by time in each grade before latency', () => {
    const gradeShares = { good: 0.6, fair: 0, poor: 0.4, none: 0 };
    const tests = [
      buildRoom('Shed', 2, { gradeShares, medianLatencyMs: 10 }),
      buildRoom('Hall', 1),
    ];
    expect(rankSpots(tests)).toMatchObject([{ spotName: 'Hall' }, { spotName: 'Shed' }]);
  });

  it('ranks spots with equal grades by latency', () => {
    const tests = [
      buildRoom('Loft', 2, { medianLatencyMs: 40 }),
      buildRoom('Hall', 1, { medianLatencyMs: 20 }),
    ];
    expect(rankSpots(tests)).toMatchObject([{ spotName: 'Hall' }, { spotName: 'Loft' }]);
  });

  it('uses only the latest survey of a spot', () => {
    const tests = [buildRoom('Hall', 2, { medianLatencyMs: 50 }), buildRoom('hall', 1)];
    expect(rankSpots(tests)).toMatchObject([{ medianLatencyMs: 50 }]);
  });

  it('skips a survey that was too short to grade', () => {
    const shortSurvey = buildTest({
      type: 'room',
      roomSummary: buildRoomSummary({ worstGrade: null }),
    });
    expect(rankSpots([shortSurvey])).toEqual([]);
  });

  it('skips other types of test', () => {
    expect(rankSpots([buildTest(), buildTest({ type: 'coverage' })])).toEqual([]);
  });
});

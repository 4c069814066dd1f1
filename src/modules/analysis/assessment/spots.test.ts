import type { SurveySummary } from '@/modules/model/survey-summary';
import type { Test } from '@/modules/model/test-record';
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

  it('skips a survey on another network type', () => {
    const cellularSurvey = { ...buildRoom('Hall', 1), networkType: 'cellular' as const };
    expect(findPreviousSurvey(buildRoom('Hall', 2), [cellularSurvey])).toBeNull();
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
  function listRankedNames(tests: Test[]) {
    return rankSpots(tests).map(({ test }) => test.roomSummary.spotName);
  }

  it('ranks a steady slow spot above a quick one with 65% loss', () => {
    const garage = buildRoom('Garage', 2, {
      probeCount: 40,
      lostProbeCount: 26,
      medianLatencyMs: 20,
    });
    expect(listRankedNames([garage, buildRoom('Hall', 1, { medianLatencyMs: 172 })])).toEqual([
      'Hall',
      'Garage',
    ]);
  });

  it('ranks by latency when one probe is the only loss', () => {
    const hall = buildRoom('Hall', 1, { probeCount: 15, lostProbeCount: 1, medianLatencyMs: 20 });
    expect(listRankedNames([buildRoom('Loft', 2, { medianLatencyMs: 40 }), hall])).toEqual([
      'Hall',
      'Loft',
    ]);
  });

  it('ranks a spot that lost Wi-Fi without a counted loss below one that kept it', () => {
    const shed = buildTest({
      type: 'room',
      roomSummary: buildRoomSummary({ spotName: 'Shed', wasWifiLost: true }),
    });
    expect(listRankedNames([shed, buildRoom('Hall', 1, { medianLatencyMs: 172 })])).toEqual([
      'Hall',
      'Shed',
    ]);
  });

  it('ranks a quick spot with a short outage below a steady one', () => {
    const summary = { probeCount: 300, lostProbeCount: 13, outageCount: 1, medianLatencyMs: 20 };
    const rooms = [buildRoom('Shed', 2, summary), buildRoom('Hall', 1, { medianLatencyMs: 40 })];
    expect(listRankedNames(rooms)).toEqual(['Hall', 'Shed']);
  });

  it('ranks cellular spots apart, after Wi-Fi spots', () => {
    const shed = {
      ...buildRoom('Shed', 2, { medianLatencyMs: 10 }),
      networkType: 'cellular' as const,
    };
    const hall = buildRoom('Hall', 1, { medianLatencyMs: 172 });
    expect(rankSpots([shed, hall])).toEqual([
      { test: hall, rank: 1 },
      { test: shed, rank: 1 },
    ]);
  });

  it('uses only the latest survey of a spot', () => {
    expect(listRankedNames([buildRoom('Hall', 2), buildRoom('hall', 1)])).toEqual(['Hall']);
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

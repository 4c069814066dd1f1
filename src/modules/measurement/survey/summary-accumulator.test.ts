import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { SurveyType } from '@/modules/model/test-record';
import { buildSample } from '@dev/sample-data/record-builders';
import { buildDriveRequest } from '@tests/support/survey-phone';

import { SURVEY_DEFINITIONS } from './survey-definitions';

const LOST = { latencyMs: null, lost: true, probeFailure: 'timeout' } as const;
const OFFLINE = { ...LOST, probeFailure: 'offline', networkType: 'none', grade: 'none' } as const;

const REQUESTS = {
  coverage: { type: 'coverage' },
  drive: buildDriveRequest(),
  room: { type: 'room', spotName: 'Kitchen' },
} as const;

/** A number is a reply with that latency. */
function summarizeSurvey(type: SurveyType, entries: (number | Partial<Sample> | 'pause')[]) {
  const request = REQUESTS[type];
  const { addEvent, createResults } = SURVEY_DEFINITIONS[type].createAccumulator(
    { type, networkType: 'wifi' },
    request,
  );
  for (const entry of entries) {
    if (entry === 'pause') addEvent({ kind: 'pause', timestamp: 0, elapsedMs: 0, reason: 'user' });
    else addEvent(buildSample(typeof entry === 'number' ? { latencyMs: entry } : entry));
  }
  const { surveySummary, roomSummary } = createResults({
    request,
    elapsedMs: 0,
    probeRegion: null,
    cellularBytesUsed: 0,
  });
  return { ...surveySummary, ...roomSummary };
}

function repeatEntry<Entry>(count: number, entry: Entry): Entry[] {
  return Array(count).fill(entry);
}

describe('a survey summary', () => {
  it('has the median and 95th percentile of the replies', () => {
    expect(summarizeSurvey('coverage', [10, 20, LOST, 30, 40, 140])).toMatchObject({
      medianLatencyMs: 30,
      p95LatencyMs: expect.closeTo(120),
    });
  });

  it('has no distance when every fix is too imprecise to show movement', () => {
    expect(summarizeSurvey('coverage', repeatEntry(5, { accuracyM: 2000 })).distanceM).toBeNull();
  });

  it('counts offline samples as lost probes', () => {
    expect(summarizeSurvey('coverage', [20, LOST, OFFLINE])).toMatchObject({
      probeCount: 3,
      lostProbeCount: 2,
    });
  });

  it('has the share of each grade', () => {
    const { gradeShares } = summarizeSurvey('coverage', [20, 20, { grade: 'poor' }, OFFLINE]);
    expect(gradeShares).toEqual({ good: 0.5, fair: 0, poor: 0.25, none: 0.25 });
  });

  it.each([
    ['under own load', { latencyMs: 900, isTransferActive: true, grade: null }],
    ['with a service error', { latencyMs: null, probeFailure: 'serviceError', grade: null }],
  ] as const)('omits a sample %s', (_description, sample) => {
    expect(summarizeSurvey('drive', [20, sample])).toEqual(summarizeSurvey('drive', [20]));
  });

  it('counts a lost first probe as poor', () => {
    expect(summarizeSurvey('coverage', [{ ...LOST, grade: null }])).toMatchObject({
      gradeShares: { poor: 1 },
    });
  });

  it('has null for everything that was not measured', () => {
    expect(
      summarizeSurvey('coverage', [
        { ...UNKNOWN_POSITION, latencyMs: null, probeFailure: 'serviceError', grade: null },
      ]),
    ).toMatchObject({
      distanceM: null,
      gradeShares: null,
      medianLatencyMs: null,
      medianDownMbps: null,
      stallCount: null,
    });
  });
});

describe('a room summary', () => {
  it('has no grades for fewer than five probes', () => {
    expect(summarizeSurvey('room', repeatEntry(4, 20))).toMatchObject({
      bestGrade: null,
      lastGrade: null,
      worstGrade: null,
    });
  });

  it('has the medians of the best, last and worst windows', () => {
    const entries = [...repeatEntry(5, 20), ...repeatEntry(5, 200), ...repeatEntry(5, 80)];
    expect(summarizeSurvey('room', entries)).toMatchObject({
      bestGrade: 'good',
      bestLatencyMs: 20,
      lastGrade: 'fair',
      lastLatencyMs: 80,
      worstGrade: 'poor',
      worstLatencyMs: 200,
    });
  });

  it('prefers a complete window to an incomplete one of the same grade', () => {
    expect(summarizeSurvey('room', [5, ...repeatEntry(5, 40)]).bestLatencyMs).toBe(40);
  });

  it('ranks by grade before median', () => {
    expect(summarizeSurvey('room', [LOST, LOST, 10, 10, 10, ...repeatEntry(5, 100)])).toMatchObject(
      {
        worstGrade: 'poor',
        worstLatencyMs: 10,
      },
    );
  });

  it('has a poor worst without a latency after five replies and five lost probes', () => {
    expect(summarizeSurvey('room', [...repeatEntry(5, 20), ...repeatEntry(5, LOST)])).toMatchObject(
      {
        worstGrade: 'poor',
        worstLatencyMs: null,
      },
    );
  });

  it('ranks offline below poor', () => {
    expect(summarizeSurvey('room', [...repeatEntry(5, 900), OFFLINE])).toMatchObject({
      worstGrade: 'none',
      worstLatencyMs: null,
    });
  });

  it('forms no window across a pause', () => {
    expect(summarizeSurvey('room', [200, 200, 200, 'pause', 20, 20]).lastLatencyMs).toBe(20);
  });

  describe.each([
    ['Start', []],
    ['Resume', [...repeatEntry(5, 20), 'pause' as const]],
  ])('just after %s', (_action, earlierEntries) => {
    it.each([
      ['an offline sample', [OFFLINE], 'none'],
      ['two lost probes', [LOST, LOST, 'pause' as const], 'poor'],
      ['slow replies', [200, 200], 'poor'],
    ])('takes the worst from %s', (_description, entries, expectedGrade) => {
      const allEntries = [...earlierEntries, ...entries, ...repeatEntry(8, 20)];
      expect(summarizeSurvey('room', allEntries).worstGrade).toBe(expectedGrade);
    });
  });

  it('takes the best from a grade that only an incomplete window had', () => {
    expect(summarizeSurvey('room', [20, 20, ...repeatEntry(5, 200)])).toMatchObject({
      bestGrade: 'good',
      bestLatencyMs: 20,
    });
  });

  it('takes the last from an incomplete window after Resume', () => {
    expect(summarizeSurvey('room', [...repeatEntry(5, 20), 'pause', 200]).lastGrade).toBe('poor');
  });

  it.each([
    ['an offline sample', [20, OFFLINE], 'none'],
    ['two lost probes', [20, LOST, LOST], 'poor'],
  ])('reports %s among fewer than five probes', (_description, entries, expectedGrade) => {
    expect(summarizeSurvey('room', entries).worstGrade).toBe(expectedGrade);
  });

  it('is not improved by cellular samples after Wi-Fi is lost', () => {
    const cellularSamples = repeatEntry(10, { latencyMs: 15, networkType: 'cellular' } as const);
    expect(summarizeSurvey('room', [120, 120, 120, 70, 70, ...cellularSamples])).toMatchObject({
      wasWifiLost: true,
      bestLatencyMs: 120,
      lastGrade: 'poor',
      medianLatencyMs: 120,
    });
  });
});

import fc from 'fast-check';

import { completeSteps } from '@/lib/utils/steps';
import { createFormatters } from '@/modules/format/formatters';
import type { ProbeLatenciesMs } from '@/modules/grading/grade';
import { completeSummaryInSteps } from '@/modules/history/complete-summary';
import { getSurveyHeadline } from '@/modules/history/survey-headline';
import { summarizeSpeedSamples } from '@/modules/measurement/survey/drive/median-speed';
import { createBaseAccumulator } from '@/modules/measurement/survey/summary-accumulator';
import type { Sample, SpeedSample } from '@/modules/model/survey-events';
import type { SurveySummary } from '@/modules/model/survey-summary';
import type { SurveyTest, SurveyType } from '@/modules/model/test-record';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSpeedSample, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { assessSurvey, SURVEY_PROBLEMS } from './survey-assessment';
import { getTimeShares } from '../outages/time-shares';

const formatters = createFormatters(DEFAULT_LOCALE, 'mbit');
const NO_SPEEDS = { speedDownMbps: null, speedUpMbps: null };
const FAILED_SAMPLE = buildSpeedSample({ ...NO_SPEEDS, failureReason: 'noConnection' });
const REFUSED_SAMPLE = buildSpeedSample({ ...NO_SPEEDS, failureReason: 'busy' });
const FAST_SAMPLES = Array(7).fill(buildSpeedSample({ speedDownMbps: 89.4 }));
const SERVICE_ERROR = { latencyMs: null, probeFailure: 'serviceError', grade: null } as const;

function summarizeSamples(type: SurveyType, samples: Sample[]) {
  const accumulator = createBaseAccumulator({ type, networkType: 'wifi' });
  samples.forEach(accumulator.addEvent);
  const run = { elapsedMs: samples.length * 2000, probeRegion: null, cellularBytesUsed: 0 };
  return buildTest({ type, surveySummary: accumulator.createSummary(run) });
}

function buildRoom(latenciesMs: ProbeLatenciesMs) {
  return summarizeSamples('room', buildProbeSeries(latenciesMs));
}

function buildSpeedDrive(samples: SpeedSample[]) {
  const surveySummary = buildSurveySummary(summarizeSpeedSamples(samples));
  return buildTest({ type: 'drive', driveMode: 'speed30', surveySummary });
}

function buildStreamDrive(fields: Partial<SurveySummary>) {
  return buildTest({
    type: 'drive',
    driveMode: 'stream',
    surveySummary: buildSurveySummary(fields),
  });
}

/** Returns `test` as release 1.0.0 would have stored it. */
function removeTotals(test: SurveyTest) {
  const surveySummary = {
    ...test.surveySummary,
    outageCount: null,
    outageDurationMs: null,
    unmeasuredDurationMs: null,
    speedSampleCount: null,
    failedSpeedSampleCount: null,
    refusedSpeedSampleCount: null,
    stallDurationMs: null,
  };
  return { ...test, surveySummary };
}

const FOUR_HOUR_ROOM = buildRoom(
  Array.from({ length: 7200 }, (_, index) => (index % 2400 >= 2360 ? null : 23)),
);
const UNMEASURED_WALK = summarizeSamples(
  'coverage',
  buildProbeSeries(Array(100).fill(30)).map((sample, index) =>
    index < 10 ? sample : { ...sample, ...SERVICE_ERROR },
  ),
);

describe.each<[string, SurveyTest, [finding: string, grade: string | null, headline?: string]]>([
  ['a steady room', buildRoom(Array(30).fill(23)), ['noProblem', 'good', '23 ms']],
  ['a slow room', buildRoom(Array(30).fill(172)), ['delay', 'poor', '172 ms']],
  [
    'a room with a slow period',
    buildRoom([...Array(30).fill(23), ...Array(10).fill(400)]),
    ['delay', 'fair', '80% good'],
  ],
  ['three probes', buildRoom([23, 23, 23]), ['tooShort', null]],
  ['four hours with three outages', FOUR_HOUR_ROOM, ['outage', 'poor', '4 min offline']],
  [
    '25% loss without an outage',
    buildRoom(Array(10).fill([23, 23, 23, null]).flat()),
    ['loss', 'poor', '25% no reply'],
  ],
  [
    'a short outage in a slow room',
    buildRoom([...Array(98).fill(400), null, null]),
    ['outage', 'poor', '4 s offline'],
  ],
  [
    'a walk that is 90% unmeasured',
    UNMEASURED_WALK,
    ['probesUnmeasured', null, '90% not measured'],
  ],
  [
    'that walk without stored totals',
    removeTotals(UNMEASURED_WALK),
    ['probesUnmeasured', null, '90% not measured'],
  ],
  ['a fast drive', buildSpeedDrive(FAST_SAMPLES), ['noProblem', 'good', '89.4 Mbit/s']],
  [
    'a drive without sample counts',
    removeTotals(buildSpeedDrive(FAST_SAMPLES)),
    ['speedUnmeasured', null, '1 min recorded'],
  ],
  [
    'a slow drive',
    buildSpeedDrive([buildSpeedSample({ speedDownMbps: 2.5 })]),
    ['lowDownload', 'poor', '2.50 Mbit/s'],
  ],
  [
    '23 failed samples of 30',
    buildSpeedDrive([...FAST_SAMPLES, ...Array(23).fill(FAILED_SAMPLE)]),
    ['failedSpeedSamples', 'poor', '23 of 30 failed'],
  ],
  [
    '23 refused samples of 30',
    buildSpeedDrive([...FAST_SAMPLES, ...Array(23).fill(REFUSED_SAMPLE)]),
    ['speedUnmeasured', null, '23 of 30 refused'],
  ],
  [
    'a stream that the data limit stopped',
    buildStreamDrive({ stallCount: 0, wasDataLimitReached: true }),
    ['dataLimit', null, 'Data limit reached'],
  ],
  [
    'two stalls before the data limit',
    buildStreamDrive({ stallCount: 2, stallDurationMs: 2000, wasDataLimitReached: true }),
    ['stalls', 'fair', '2+ stalls'],
  ],
  [
    'a stream that never played',
    buildStreamDrive({}),
    ['streamUnmeasured', null, 'No video played'],
  ],
])('%s', (_, test, [finding, grade, headline]) => {
  it(`has the finding ${finding} and the grade ${grade}`, () => {
    expect(assessSurvey(test)).toMatchObject({ finding, grade });
  });

  it(`has the headline ${headline}`, () => {
    expect(getSurveyHeadline(test, formatters)?.text).toBe(headline);
  });
});

describe('completeSummaryInSteps', () => {
  const completeSummary = (test, events) => completeSteps(completeSummaryInSteps(test, events));
  const samples = buildProbeSeries([23, null, null, 23, 23]);
  const room = summarizeSamples('room', samples);

  it('restores the totals from the events', () => {
    expect(completeSummary(removeTotals(room), samples)).toEqual(room);
  });

  it('restores nothing from incomplete events', () => {
    expect(completeSummary(removeTotals(room), samples.slice(0, 1))).toEqual(removeTotals(room));
  });
});

describe('monotonicity', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
  const probes = fc.array(
    fc.oneof(
      { arbitrary: fc.constantFrom(20, 25, 30, 55, 70, 400), weight: 40 },
      fc.constant(null),
    ),
    { minLength: 1, maxLength: 120, size: 'max' },
  );
  const measuredSample = fc
    .record({
      speedDownMbps: fc.integer({ min: 1, max: 40 }),
      speedUpMbps: fc.integer({ min: 1, max: 9 }),
      isDownLowerBound: fc.boolean(),
    })
    .map(buildSpeedSample);
  const speedSamples = fc.array(
    fc.oneof(
      { arbitrary: measuredSample, weight: 8 },
      fc.constantFrom(FAILED_SAMPLE, REFUSED_SAMPLE),
    ),
    { minLength: 1 },
  );
  const indexes = fc.array(fc.nat(), { minLength: 1, maxLength: 4 });

  function replaceItems<Item>(items: Item[], replacedIndexes: number[], replacement: Item) {
    const wrappedIndexes = replacedIndexes.map((index) => index % items.length);
    return items.map((item, index) => (wrappedIndexes.includes(index) ? replacement : item));
  }

  function getGradeRank(test: SurveyTest) {
    return ['good', null, 'fair', 'poor'].indexOf(assessSurvey(test).grade);
  }

  /** The grade, the finding and each figure that a headline shows. Higher is worse. */
  function listSeverities(test: SurveyTest) {
    const { surveySummary } = test;
    return [
      getGradeRank(test),
      SURVEY_PROBLEMS.toReversed().findIndex((problem) => problem === assessSurvey(test).finding),
      surveySummary.outageDurationMs!,
      -(getTimeShares(surveySummary)?.good ?? 0),
    ];
  }

  function listImprovements(before: SurveyTest, after: SurveyTest) {
    const severitiesBefore = listSeverities(before);
    return listSeverities(after).filter((severity, index) => severity < severitiesBefore[index]!);
  }

  it('never improves when more probes are lost', () => {
    fc.assert(
      fc.property(probes, indexes, (latenciesMs, lostIndexes) => {
        const after = buildRoom(replaceItems(latenciesMs, lostIndexes, null));
        expect(listImprovements(buildRoom(latenciesMs), after)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never improves when more speed samples fail', () => {
    fc.assert(
      fc.property(speedSamples, indexes, (samples, failedIndexes) => {
        const after = buildSpeedDrive(replaceItems(samples, failedIndexes, FAILED_SAMPLE));
        expect(listImprovements(buildSpeedDrive(samples), after)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never gives a better grade to a survey that was stored without totals', () => {
    fc.assert(
      fc.property(probes.map(buildRoom), (room) => {
        expect(getGradeRank(removeTotals(room))).toBeGreaterThanOrEqual(getGradeRank(room));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

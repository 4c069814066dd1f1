import { compareRuns } from '@/modules/analysis/comparison/comparison';
import { createFormatters } from '@/modules/format/formatters';
import type { ProbeLatenciesMs } from '@/modules/grading/grade';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSpeedResult, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { describeOutcome, getOutcomeTitle } from './describe-outcome';

const formatters = createFormatters(DEFAULT_LOCALE, 'mbit');

/** Each latency lasts for 20 probes. */
function buildRun(type: 'room' | 'coverage', latenciesMs: ProbeLatenciesMs) {
  const probeLatenciesMs = latenciesMs.flatMap((latencyMs) => Array(20).fill(latencyMs));
  return {
    test: buildTest({ type }),
    events: buildProbeSeries(probeLatenciesMs, { speedMps: 2.5 }),
  };
}

function getOutcomeText(
  type: 'room' | 'coverage',
  before: ProbeLatenciesMs,
  after: ProbeLatenciesMs,
) {
  const comparison = compareRuns(buildRun(type, before), buildRun(type, after));
  return `${getOutcomeTitle(comparison)}: ${describeOutcome(formatters, comparison)}`;
}

describe('rooms', () => {
  it('gives the size of a latency change', () => {
    expect(getOutcomeText('room', [132], [41])).toMatch(
      'Kitchen got better: Typical latency is 91 ms lower.',
    );
  });

  it('names lost probes as the change', () => {
    expect(getOutcomeText('room', [40], [null])).toMatch(
      'Kitchen got worse: More replies went missing.',
    );
  });

  it('says that there is no clear change', () => {
    expect(getOutcomeText('room', [40], [41])).toMatch('No clear change: Any difference is');
  });

  it('names a long outage as the change', () => {
    expect(getOutcomeText('room', [40, null, 40], [40, 40, 40])).toMatch(
      'Kitchen got better: Fewer replies went missing.',
    );
  });

  it('names a long latency spike as the change', () => {
    expect(getOutcomeText('room', [40, 40, 40], [40, 900, 40])).toMatch(
      'Kitchen got worse: More replies were very slow.',
    );
  });

  it('explains why a somewhat longer outage is no clear change', () => {
    expect(getOutcomeText('room', [40, null, 40, 40], [40, null, null, 40])).toMatch(
      'No clear change: One survey missed more replies',
    );
  });
});

describe('speed tests', () => {
  it('names a speed with too few readings to compare', () => {
    const comparison = compareRuns(
      { test: buildTest({ speedResult: buildSpeedResult({ upMbps: 20 }) }), events: [] },
      { test: buildTest({ speedResult: buildSpeedResult({ upMbps: 28 }) }), events: [] },
    );
    expect(describeOutcome(formatters, comparison)).toBe(
      'There are too few comparable readings to tell whether upload speed really changed.',
    );
  });
});

describe('routes', () => {
  it('names video playback as the change', () => {
    const test = buildTest({ type: 'drive', surveySummary: buildSurveySummary({ stallCount: 1 }) });
    const probes = buildProbeSeries(Array(60).fill(30), { speedMps: 25 });
    const comparison = compareRuns(
      { test, events: [...probes, { ...probes[5]!, kind: 'stall', durationMs: 1000 }] },
      { test, events: [...probes, { ...probes[5]!, kind: 'stall', durationMs: 90_000 }] },
    );
    expect(describeOutcome(formatters, comparison)).toBe(
      'Where the routes overlap, video playback is worse.',
    );
  });

  it('gives the share that changed and the latency change', () => {
    expect(getOutcomeText('coverage', [30, 30], [200, 200])).toBe(
      'The route got worse: Where the routes overlap, 100% of the way is worse and typical latency is 170 ms higher.',
    );
  });

  it('says that there is no clear change', () => {
    expect(getOutcomeText('coverage', [30, 30], [31, 31])).toMatch(
      'No clear change: Where the routes overlap, any difference',
    );
  });
});

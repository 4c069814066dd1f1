import fc from 'fast-check';

import { rankSpots } from '@/modules/analysis/assessment/spots';
import { createRoomAccumulator } from '@/modules/measurement/survey/room/room-accumulator';
import { drawLatenciesMs } from '@dev/sample-data/log-normal-latencies';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSpeedSample, buildTest } from '@dev/sample-data/record-builders';
import { createSeededRandom } from '@dev/sample-data/seeded-random';

import { compareRuns } from './comparison';
import type { ComparedRun } from './run-estimates';

type Values = (number | null)[];

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const VALUE_COUNT = 30;
const OUTCOME_SCORES = { worse: -1, mixed: 0, same: 0, inconclusive: 0, noOverlap: 0, better: 1 };

const valuesArbitrary = fc
  .record({
    seed: fc.nat(),
    medianMs: fc.integer({ min: 20, max: 250 }),
    lossRatio: fc.constantFrom(0, 0, 0.1, 0.4),
    lossBurstLength: fc.constantFrom(1, 5),
  })
  .map(({ seed, ...distribution }) =>
    drawLatenciesMs(createSeededRandom(seed), VALUE_COUNT, distribution),
  );

/** Successive versions of a series, each with one more value lost: at random, in order, or highest first. */
const lossSequenceArbitrary = valuesArbitrary.chain((values) => {
  const indices = [...values.keys()];
  const descendingIndices = indices.toSorted(
    (first, second) => (values[second] ?? 0) - (values[first] ?? 0),
  );
  return fc
    .oneof(
      fc.shuffledSubarray(indices, { minLength: VALUE_COUNT }),
      fc.constantFrom(indices, descendingIndices),
    )
    .map((lossOrder) =>
      indices.map((lostCount) =>
        values.map((value, index) => (lossOrder.indexOf(index) < lostCount ? null : value)),
      ),
    );
});

function buildRoom(latenciesMs: Values, spotName = 'Hall') {
  const events = buildProbeSeries(latenciesMs);
  const accumulator = createRoomAccumulator(
    { type: 'room', networkType: 'wifi' },
    { spotName: spotName },
  );
  events.forEach(accumulator.addEvent);
  const totals = { elapsedMs: 60_000, probeRegion: null, cellularBytesUsed: 0 };
  return { test: buildTest(accumulator.createResults(totals)), events };
}

function buildDrive(latenciesMs: Values) {
  return {
    test: buildTest({ type: 'drive' }),
    events: buildProbeSeries(latenciesMs, { speedMps: 25 }),
  };
}

function buildSpeedDrive(speedsMbps: Values) {
  const { test, events } = buildDrive(Array(VALUE_COUNT).fill(30));
  const speedSamples = events.map(({ lat, lon, elapsedMs }, index) => {
    const speedDownMbps = speedsMbps[index];
    const failureReason = speedDownMbps === null ? 'noConnection' : null;
    return buildSpeedSample({ lat, lon, elapsedMs, speedDownMbps, failureReason });
  });
  return { test, events: [...events, ...speedSamples] };
}

function sortDescending(scores: number[]) {
  return scores.toSorted((first, second) => second - first);
}

it.each<[string, (values: Values) => ComparedRun]>([
  ['probes of a room', buildRoom],
  ['probes of a route', buildDrive],
  ['speed samples', buildSpeedDrive],
])('never improves a comparison when more %s are lost', (_, buildRun) => {
  const property = fc.property(valuesArbitrary, lossSequenceArbitrary, (beforeValues, sequence) => {
    const before = buildRun(beforeValues);
    const scores = sequence.map(
      (values) => OUTCOME_SCORES[compareRuns(before, buildRun(values)).outcome],
    );
    expect(scores).toEqual(sortDescending(scores));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('never improves the rank of a spot when more probes are lost', () => {
  const property = fc.property(lossSequenceArbitrary, (sequence) => {
    const rooms = sequence.map(
      (latenciesMs, index) => buildRoom(latenciesMs, `Spot ${index}`).test,
    );
    expect(rankSpots(rooms).map(({ test }) => test.name)).toEqual(rooms.map(({ name }) => name));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

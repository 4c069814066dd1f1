import fc from 'fast-check';

import { createTimeSlicer } from '@/lib/utils/time-slicer';
import { buildSpeedSample } from '@dev/sample-data/record-builders';
import { convertToCoordinates } from '@dev/sample-data/street-grid';
import { buildTrip, type TripOptions } from '@dev/sample-data/trip-builders';

import { compareCarriers } from './carrier-comparison';

const CARRIERS = ['Alpha', 'Beta'];

function buildRoad(startM, endM, eastM = 0) {
  return [
    [eastM, startM],
    [eastM, endM],
  ];
}

function buildTrips(alphaOptions: TripOptions[], betaOptions: TripOptions[]) {
  return [
    ...alphaOptions.map((options) => ({ carrier: 'Alpha', ...options })),
    ...betaOptions.map((options) => ({ carrier: 'Beta', ...options })),
  ].map(buildTrip);
}

function runComparison(trips, carriers = CARRIERS) {
  return compareCarriers(trips, carriers, createTimeSlicer({ getMonotonicTimeMs: () => 0 }));
}

function compareTrips(alphaOptions: TripOptions[], betaOptions: TripOptions[]) {
  return runComparison(buildTrips(alphaOptions, betaOptions));
}

function getWinner({ outcome, after }) {
  return outcome === 'better' ? after.carrier : null;
}

function getValue(comparison, carrier, metricName) {
  const side = comparison.after.carrier === carrier ? 'after' : 'before';
  return comparison.metrics.find(({ metric }) => metric === metricName)[side].value;
}

/** Adds one speed sample every 250 m from the road's start. */
function addSpeeds(trip, speedsMbps) {
  const speedSamples = speedsMbps.map((mbps, index) =>
    buildSpeedSample({
      ...convertToCoordinates({ eastM: 0, northM: index * 250 }),
      speedDownMbps: mbps,
      speedUpMbps: mbps,
      failureReason: mbps === null ? 'noConnection' : null,
    }),
  );
  return { ...trip, speedSamples };
}

describe('compareCarriers', () => {
  it.each(CARRIERS)('names %s as better when it has no outage', async (carrier) => {
    const trips = CARRIERS.map((name, index) =>
      buildTrip({ carrier: name, outages: name === carrier ? [] : [[1000, 2000]] }, index),
    );
    expect(getWinner(await runComparison(trips))).toBe(carrier);
  });

  it('lets connection decide before speed', async () => {
    const [alpha, beta] = buildTrips([{ outages: [[1000, 2000]] }], [{}]);
    const trips = [addSpeeds(alpha, Array(20).fill(300)), addSpeeds(beta, Array(20).fill(10))];
    expect(getWinner(await runComparison(trips))).toBe('Beta');
  });

  it('lets speed decide between equal connections', async () => {
    const [alpha, beta] = buildTrips([{}], [{}]);
    const trips = [addSpeeds(alpha, Array(20).fill(300)), addSpeeds(beta, Array(20).fill(10))];
    expect(getWinner(await runComparison(trips))).toBe('Alpha');
  });

  it('compares speed only where both carriers sampled it', async () => {
    const [alpha, beta] = buildTrips([{}], [{}]);
    const townSpeedsMbps = Array(7).fill(200);
    const trips = [
      addSpeeds(alpha, townSpeedsMbps),
      addSpeeds(beta, [...townSpeedsMbps, ...Array(13).fill(5)]),
    ];
    expect(getValue(await runComparison(trips), 'Beta', 'download')).toBe(200);
  });

  it('counts a speed sample without a connection as 0', async () => {
    const [alpha, beta] = buildTrips([{}], [{}]);
    const trips = [
      addSpeeds(alpha, [300, ...Array(19).fill(null)]),
      addSpeeds(beta, Array(20).fill(10)),
    ];
    expect(getValue(await runComparison(trips), 'Alpha', 'download')).toBe(0);
  });

  it('needs several trips to tell a short outage from chance', async () => {
    const outage = { outages: [[1000, 1200]] };
    expect(getWinner(await compareTrips([outage], [{}]))).toBeNull();
    expect(getWinner(await compareTrips(Array(5).fill(outage), Array(5).fill({})))).toBe('Beta');
  });

  it('ignores an outage on ground that one carrier did not measure', async () => {
    const comparison = await compareTrips(
      [{ outages: [[3500, 4900]] }],
      [{ corners: buildRoad(0, 3000) }],
    );
    expect(getValue(comparison, 'Alpha', 'outageRatio')).toBe(0);
  });

  it('is not swayed by extra trips on the good part of the road', async () => {
    const outages = [[3000, 4000]];
    const shortTrips = Array(12).fill({ corners: buildRoad(0, 2500) });
    const comparison = await compareTrips([{ outages }, ...shortTrips], [{ outages }]);
    expect(getValue(comparison, 'Alpha', 'outageRatio')).toBeCloseTo(0.2, 1.5);
  });

  it('is not swayed by slow traffic in an outage', async () => {
    const outages = [[4000, 5000]];
    const comparison = await compareTrips(
      [
        { corners: buildRoad(0, 4000), speedMps: 30 },
        { corners: buildRoad(4000, 5000), speedMps: 2, outages },
      ],
      [{ outages }],
    );
    expect(comparison.outcome).toBe('same');
  });

  it('counts a road once, whatever the direction and lane', async () => {
    const { distancesM } = await compareTrips(
      [{}, { corners: buildRoad(5000, 0, 40) }],
      [{ corners: buildRoad(5000, 0, 80), speedMps: 30 }],
    );
    expect(distancesM.same / 1000).toBeCloseTo(5, 0);
  });

  it('finds no overlap between roads that only cross', async () => {
    const corners = [
      [-2000, 2500],
      [2000, 2500],
    ];
    expect((await compareTrips([{}], [{ corners }])).outcome).toBe('noOverlap');
  });

  it.each([0, 1])('finds no overlap among %d trips', async (tripCount) => {
    expect((await compareTrips(Array(tripCount).fill({}), [])).outcome).toBe('noOverlap');
  });

  it('counts only the trips on shared ground, in any spelling', async () => {
    const { before } = await compareTrips(
      [{}, { carrier: ' ALPHA' }, { corners: buildRoad(0, 5000, 900) }],
      [{}],
    );
    expect(before).toMatchObject({ carrier: 'Alpha', tripCount: 2 });
  });

  it('maps where each carrier loses connection', async () => {
    const { changePaths } = await compareTrips(
      [{ outages: [[500, 3000]] }],
      [{ outages: [[4000, 4200]] }],
    );
    expect(changePaths.map(({ change }) => change)).toEqual([
      'same',
      'better',
      'same',
      'worse',
      'same',
    ]);
  });

  it('gives the same result in any order of trips and carriers', async () => {
    const trips = buildTrips([{ outages: [[500, 900]] }, { speedMps: 25 }], [{}, { speedMps: 9 }]);
    expect(await runComparison(trips.toReversed(), ['Beta', 'Alpha'])).toEqual(
      await runComparison(trips),
    );
  });

  it('never improves the standing of a carrier that loses more probes', async () => {
    const rangeArbitrary = fc
      .tuple(fc.integer({ min: 0, max: 4900 }), fc.constantFrom(30, 30, 90, 400, 1200))
      .map(([startM, lengthM]) => [startM, startM + lengthM]);
    const tripsArbitrary = fc.array(
      fc.record({
        corners: fc.constantFrom(buildRoad(0, 5000), buildRoad(5000, 0, 40), buildRoad(0, 3000)),
        speedMps: fc.constantFrom(10, 15, 30),
        outages: fc.array(rangeArbitrary, { maxLength: 3 }),
      }),
      { minLength: 1, maxLength: 3 },
    );
    const lossesArbitrary = fc.array(rangeArbitrary, { minLength: 8, maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(
        tripsArbitrary,
        tripsArbitrary,
        lossesArbitrary,
        async (alphaOptions, betaOptions, losses) => {
          const pendingScores = [...losses.keys()].map(async (lossCount) => {
            const lossyOptions = alphaOptions.map((options) => ({
              ...options,
              outages: [...options.outages, ...losses.slice(0, lossCount)],
            }));
            return (
              { Alpha: 1, Beta: -1 }[getWinner(await compareTrips(lossyOptions, betaOptions))] ?? 0
            );
          });
          const scores = await Promise.all(pendingScores);
          expect(scores).toEqual(scores.toSorted((first, second) => second - first));
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});

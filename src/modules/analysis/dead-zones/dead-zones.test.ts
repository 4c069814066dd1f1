import { shuffle } from 'simple-statistics';

import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { convertToGridPoint } from '@dev/sample-data/street-grid';
import { buildTrip, type RoadRange, type TripOptions } from '@dev/sample-data/trip-builders';

import { type DeadZone, findDeadZones } from './dead-zones';

const SEEDS = Array.from({ length: 15 }, (_, seed) => seed);
const ZONE: RoadRange = [2100, 2250];
const NEXT_ZONE: RoadRange = [2400, 2550];
const FAILED_TRIP = { outages: [ZONE] };

const findZones = (trips: TripOptions[]) => findDeadZones(trips.map(buildTrip)).zones;
const getCounts = (zone: DeadZone) => `${zone.outageTripCount} of ${zone.tripCount}`;
const getNorthM = (zone: DeadZone) => convertToGridPoint(zone).northM;
const createRoad = (eastM: number, ...northsM: number[]): TripOptions['corners'] =>
  northsM.map((northM) => [eastM, northM]);

describe('findDeadZones', () => {
  it('gives the middle, length and duration of ground where two trips failed', () => {
    const [zone] = findZones([FAILED_TRIP, FAILED_TRIP]);
    expect(getNorthM(zone)).toBeCloseTo(2175, -2);
    expect(zone).toMatchObject({ lengthM: expect.closeTo(150, -1), typicalDurationMs: 10_000 });
  });

  it('lists the outages of a single round trip as one-offs', () => {
    const trips = [{ ...FAILED_TRIP, corners: createRoad(0, 0, 5000, 0) }, {}].map(buildTrip);
    expect(findDeadZones(trips)).toMatchObject({ zones: [], oneOffOutages: [{}, {}] });
  });

  it('counts a round trip once, with two passes', () => {
    const [zone] = findZones([FAILED_TRIP, { ...FAILED_TRIP, corners: createRoad(0, 0, 5000, 0) }]);
    expect(getCounts(zone)).toBe('2 of 2');
    expect(zone.passes.map(({ outages }) => outages.length)).toEqual([1, 1, 1]);
  });

  it('matches a faster trip in the other direction, 95 m to the side', () => {
    const returnTrip = { corners: createRoad(95, 5000, 0), speedMps: 33 };
    const zones = findZones([FAILED_TRIP, { ...returnTrip, ...FAILED_TRIP }, returnTrip, {}]);
    expect(zones.map(getCounts)).toEqual(['2 of 4']);
  });

  it.each<[string, TripOptions]>([
    ['turned off just before it', { corners: [...createRoad(0, 0, 2090), [2000, 2090]] }],
    ['ended just before it', { corners: createRoad(0, 0, 2120) }],
    ['only crossed it', { corners: [...createRoad(-900, 2175), ...createRoad(900, 2175)] }],
    ['took a road 130 m away', { corners: createRoad(130, 0, 5000) }],
    ['was paused', { pausedRanges: [ZONE] }],
    ['was on Wi-Fi', { wifiRanges: [ZONE] }],
    ['lost its connection on Wi-Fi', { wifiRanges: [ZONE], outages: [ZONE] }],
  ])('does not count a trip that %s', (_, trip) => {
    expect(findZones([FAILED_TRIP, FAILED_TRIP, trip]).map(getCounts)).toEqual(['2 of 2']);
  });

  it('finds a tunnel without GPS', () => {
    const trip: TripOptions = { outages: [ZONE], noFixRanges: [[1800, 2600]] };
    const [zone] = findZones([trip, trip]);
    expect(getNorthM(zone)).toBeCloseTo(2175, -2);
    expect(zone.isPositionEstimated).toBe(true);
  });

  it('keeps zones 150 m apart separate', () => {
    const trip = { outages: [ZONE, NEXT_ZONE] };
    expect(findZones([trip, trip, trip]).map(getCounts)).toEqual(['3 of 3', '3 of 3']);
  });

  it('counts one long outage in both zones that it spans, without joining them', () => {
    const trip = { outages: [ZONE, NEXT_ZONE] };
    const zones = findZones([trip, trip, { outages: [[1000, 4000]] }]);
    expect(zones.map(getCounts)).toEqual(['3 of 3', '3 of 3']);
  });

  it('keeps a zone whole when one trip reconnected briefly inside it', () => {
    const trip: TripOptions = { outages: [[2100, 2550]] };
    const analysis = findDeadZones([trip, trip, { outages: [ZONE, NEXT_ZONE] }].map(buildTrip));
    expect(analysis).toMatchObject({ zones: [{ outageTripCount: 3 }], oneOffOutages: [] });
  });

  it('makes no second zone of an outage that is only near the longest outages of a zone', () => {
    const longerTrip: TripOptions = { outages: [[2100, 2340]] };
    const trips = [
      FAILED_TRIP,
      FAILED_TRIP,
      longerTrip,
      longerTrip,
      { outages: [ZONE, NEXT_ZONE] },
    ];
    const analysis = findDeadZones(trips.map(buildTrip));
    expect(analysis).toMatchObject({ zones: [{ outageTripCount: 5 }], oneOffOutages: [{}] });
  });

  it('keeps two zones when one long outage is all that confirms each', () => {
    const zones = findZones([
      FAILED_TRIP,
      { outages: [[3000, 3150]] },
      { outages: [[1000, 4000]] },
    ]);
    expect(zones.map(getCounts)).toEqual(['2 of 3', '2 of 3']);
  });

  it('keeps the counts of neighbouring zones that different trips hit', () => {
    const nextTrip = { outages: [NEXT_ZONE] };
    const zones = findZones([FAILED_TRIP, FAILED_TRIP, FAILED_TRIP, nextTrip, nextTrip]);
    expect(zones.map(getCounts)).toEqual(['3 of 5', '2 of 5']);
  });

  it('does not join the zones of different trips through a long outage between them', () => {
    const nextTrip = { outages: [NEXT_ZONE] };
    const zones = findZones([
      FAILED_TRIP,
      FAILED_TRIP,
      FAILED_TRIP,
      nextTrip,
      nextTrip,
      { outages: [[1000, 4000]] },
    ]);
    expect(zones.map(getCounts)).toEqual(['4 of 6', '3 of 6']);
  });

  it('does not give a zone the trips of another that it only touches', () => {
    const nextTrip: TripOptions = {
      outages: [
        [2100, 2160],
        [2190, 2700],
      ],
    };
    const zones = findZones([FAILED_TRIP, FAILED_TRIP, FAILED_TRIP, nextTrip, nextTrip]);
    expect(zones.map(getCounts).filter((counts) => counts === '5 of 5')).toHaveLength(1);
  });

  it('ranks a zone that under a fifth of its trips hit below one that fewer trips passed', () => {
    const otherRoadTrip = { ...FAILED_TRIP, corners: createRoad(1000, 0, 5000) };
    const trips = [...Array(3).fill(FAILED_TRIP), ...Array(13).fill({})];
    const zones = findZones([...trips, otherRoadTrip, otherRoadTrip]);
    expect(zones.map(getCounts)).toEqual(['2 of 2', '3 of 16']);
  });

  it('ranks by the number of trips that failed', () => {
    const trips = [{ outages: [ZONE, NEXT_ZONE] }, { outages: [ZONE, NEXT_ZONE] }];
    const zones = findZones([...trips, { outages: [NEXT_ZONE] }]);
    expect(zones.map(getCounts)).toEqual(['3 of 3', '2 of 3']);
  });
});

/** Ten trips on 12 km, with three zones and a one-off outage for each trip in separate slots. */
function plantZones(seed: number) {
  const getRandom = createSeededRandom(seed);
  const drawBetween = (min: number, max: number) => min + (max - min) * getRandom();
  const slotsM = shuffle(
    Array.from({ length: 13 }, (_, index) => 600 + index * 900),
    getRandom,
  );
  const tripIndices = Array.from({ length: 10 }, (_, index) => index);
  const zones = [9, 5, 2].map((outageTripCount, index) => ({
    middleM: slotsM[index],
    radiusM: drawBetween(110, 280),
    tripIndices: shuffle(tripIndices, getRandom).slice(0, outageTripCount),
  }));
  const drawOutage = (middleM: number, radiusM: number): RoadRange => [
    middleM - radiusM + drawBetween(-40, 40),
    middleM + radiusM + drawBetween(-40, 40),
  ];
  const trips = tripIndices.map((tripIndex) => ({
    corners: shuffle(createRoad(drawBetween(-45, 45), 0, 12_000), getRandom),
    speedMps: drawBetween(12, 33),
    outages: [
      ...zones
        .filter((zone) => zone.tripIndices.includes(tripIndex))
        .map(({ middleM, radiusM }) => drawOutage(middleM, radiusM)),
      drawOutage(slotsM[3 + tripIndex], 120),
    ],
  }));
  return { zones, trips, getRandom };
}

describe.each(SEEDS)('zones planted with seed %i', (seed) => {
  const planted = plantZones(seed);
  const trips = planted.trips.map(buildTrip);
  const analysis = findDeadZones(trips);

  it('are found with their counts, apart from the one-off outages', () => {
    expect(analysis.zones.map(getCounts)).toEqual(['9 of 10', '5 of 10', '2 of 10']);
    expect(analysis.oneOffOutages).toHaveLength(10);
  });

  it('are positioned within 100 m', () => {
    const errorsM = planted.zones.map(({ middleM }, index) =>
      Math.abs(getNorthM(analysis.zones[index]) - middleM),
    );
    expect(Math.max(...errorsM)).toBeLessThan(100);
  });

  it('are the same in any order of trips', () => {
    expect(findDeadZones(shuffle(trips, planted.getRandom))).toEqual(analysis);
  });

  it('remain, and count a trip that fails everywhere', () => {
    const failedTrip = buildTrip({ ...planted.trips[0], outages: [[100, 11_900]] }, 0);
    const { zones } = findDeadZones([failedTrip, ...trips.slice(1)]);
    const counts = planted.zones.map(
      ({ middleM }) =>
        zones.find((zone) => Math.abs(getNorthM(zone) - middleM) < 100)?.outageTripCount,
    );
    expect(counts).toEqual(
      planted.zones.map(({ tripIndices }) => new Set([0, ...tripIndices]).size),
    );
  });
});

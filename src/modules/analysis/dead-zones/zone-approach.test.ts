import { filterEvents } from '@/modules/model/test-event';
import { convertToCoordinates } from '@dev/sample-data/street-grid';
import { buildTrip, recordTrip, type TripOptions } from '@dev/sample-data/trip-builders';

import { findDeadZones } from './dead-zones';
import { createApproachDetector } from './zone-approach';

const ZONE = { outages: [[2000, 2450]] };

function buildRoad(northOffsetsM, eastM = 0) {
  return { corners: northOffsetsM.map((northM) => [eastM, northM]) };
}

function recordSamples(options: TripOptions) {
  return filterEvents(recordTrip({ ...ZONE, ...options }, 9).events, 'sample');
}

function listWarningSamples(samples, earlierOptions: TripOptions = {}) {
  const trips = [0, 1, 2].map((dayIndex) => buildTrip({ ...ZONE, ...earlierOptions }, dayIndex));
  return samples.filter(createApproachDetector(findDeadZones(trips).zones, trips));
}

/** Returns the seconds from each warning to the next lost probe, to the nearest 5. */
function listLeadTimesS(samples, earlierOptions?: TripOptions) {
  return listWarningSamples(samples, earlierOptions).map(({ elapsedMs }) => {
    const lostSample = samples.find((sample) => sample.lost && sample.elapsedMs >= elapsedMs);
    return 5 * Math.round((lostSample.elapsedMs - elapsedMs) / 5000);
  });
}

describe('createApproachDetector', () => {
  it.each([8, 15, 35])('reports a zone once, 20 s ahead at %d m/s', (speedMps) => {
    expect(listLeadTimesS(recordSamples({ speedMps }))).toEqual([20]);
  });

  it('reports a zone from a direction that no trip has driven', () => {
    expect(listLeadTimesS(recordSamples(buildRoad([5000, 0], 40)))).toEqual([20]);
  });

  it('reports each pass of a round trip', () => {
    expect(listLeadTimesS(recordSamples(buildRoad([0, 3000, 0])))).toEqual([20, 20]);
  });

  it('reports a tunnel without GPS', () => {
    const tunnel = { noFixRanges: ZONE.outages };
    expect(listLeadTimesS(recordSamples(tunnel), tunnel)).toEqual([20]);
  });

  it('follows a bend before the zone', () => {
    const road = {
      corners: [
        [-2000, 1900],
        [0, 1900],
        [0, 4000],
      ],
    };
    expect(listLeadTimesS(recordSamples(road), road)).toEqual([20]);
  });

  it.each([
    ['leads away from it', buildRoad([1950, 0])],
    ['starts inside it', buildRoad([2100, 5000])],
    ['runs parallel to it', buildRoad([0, 5000], 150)],
    [
      'crosses its approach',
      {
        corners: [
          [-1000, 1900],
          [1000, 1900],
        ],
      },
    ],
  ])('ignores a zone on a drive that %s', (_description, road) => {
    expect(listWarningSamples(recordSamples(road))).toEqual([]);
  });

  it('does not repeat after a long stop before the zone', () => {
    const samples = recordSamples({})
      .flatMap((sample, index) => Array(index === 60 ? 100 : 1).fill(sample))
      .map((sample, index) => ({ ...sample, elapsedMs: index * 2000 }));
    expect(listWarningSamples(samples)).toHaveLength(1);
  });

  it('ignores a fix that jumps towards the zone', () => {
    const samples = recordSamples({});
    Object.assign(samples[20], convertToCoordinates({ eastM: 0, northM: 1800 }));
    expect(listLeadTimesS(samples)).toEqual([20]);
  });
});

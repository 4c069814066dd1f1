import getDistance from 'geolib/es/getDistance';

import { calculateDistanceM } from './distance';

describe('calculateDistanceM', () => {
  it.each([
    ['within a street', { lat: 52.37, lon: 4.89 }, { lat: 52.3701, lon: 4.8902 }],
    ['between continents', { lat: 52.37, lon: 4.89 }, { lat: -23.55, lon: -46.63 }],
    ['across the antimeridian', { lat: -16.8, lon: 179.999 }, { lat: -16.8, lon: -179.999 }],
  ])('agrees with geolib %s', (_description, from, to) => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(getDistance(from, to, 0.001), 2);
  });
});

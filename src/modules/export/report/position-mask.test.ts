import { calculateDistanceM } from '@/modules/location/distance';
import { convertToCoordinates } from '@dev/sample-data/street-grid';

import { createPositionMask, listTripEnds } from './position-mask';

const getPosition = (northM: number, eastM = 0) => convertToCoordinates({ eastM, northM });

describe('createPositionMask', () => {
  it('removes the first and last 300 m of a straight trip', () => {
    const path = [getPosition(0), getPosition(1000)];

    const [first, last] = listTripEnds(createPositionMask(path).clipPath(path));

    for (const distanceM of [
      calculateDistanceM(path[0], first),
      calculateDistanceM(path[1], last),
    ]) {
      expect(distanceM).toBeGreaterThan(300);
      expect(distanceM).toBeLessThan(311);
    }
  });

  it('splits an edge that passes the end of another trip', () => {
    const mask = createPositionMask([getPosition(1000, 100)]);

    expect(mask.clipPath([getPosition(0), getPosition(2000)])).toHaveLength(2);
  });

  it('leaves nothing of a trip under 600 m', () => {
    const path = [getPosition(0), getPosition(550)];

    expect(createPositionMask(path).clipPath(path)).toEqual([]);
  });

  it('keeps a path whole without centers', () => {
    const path = [getPosition(0), getPosition(550)];

    expect(createPositionMask([]).clipPath(path)).toEqual([path]);
  });
});

describe('a mask of two ends 8 m apart', () => {
  it('covers 300 m around the second', () => {
    const mask = createPositionMask([
      { lat: -0.00004, lon: 0 },
      { lat: 0.00004, lon: 0 },
    ]);
    expect(mask.isMasked({ lat: 0.00004 + 299 / 111_320, lon: 0 })).toBe(true);
  });
});

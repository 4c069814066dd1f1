import { buildTrip, type TripOptions } from '@dev/sample-data/trip-builders';

import { findDeadZones } from './dead-zones';
import { assessZoneStatus } from './zone-status';

const FAILED: TripOptions = { outages: [[900, 1200]] };
const CLEAR = {};
const OTHER_CARRIER = { carrier: 'Other' };

describe('assessZoneStatus', () => {
  it.each([
    ['active', 'the last trip failed', [FAILED, CLEAR, FAILED]],
    ['uncertain', 'two trips were clear since', [FAILED, FAILED, CLEAR, CLEAR]],
    ['cleared', 'three trips were clear since', [FAILED, FAILED, CLEAR, CLEAR, CLEAR]],
    [
      'uncertain',
      'it always failed rarely',
      [FAILED, CLEAR, CLEAR, CLEAR, FAILED, CLEAR, CLEAR, CLEAR],
    ],
    ['active', 'only another carrier was clear', [FAILED, FAILED, ...Array(3).fill(OTHER_CARRIER)]],
  ])('returns %s when %s', (expectedCode, _, trips) => {
    const [zone] = findDeadZones(trips.map(buildTrip)).zones;
    expect(assessZoneStatus(zone).code).toBe(expectedCode);
  });
});

import { completeSteps } from '@/lib/utils/steps';
import { buildTrack } from '@/modules/location/track';
import {
  buildNorthboundSamples,
  getPositionNorth,
  PAUSE_EVENT,
} from '@tests/support/route-overlays';

import { listRouteSegmentsInSteps } from './route-segments';

function listRouteSegments(events) {
  return completeSteps(listRouteSegmentsInSteps(buildTrack(events)));
}

describe('listRouteSegmentsInSteps', () => {
  it('continues a line of more than 2,000 positions in another segment', () => {
    const [first, second] = listRouteSegments(buildNorthboundSamples(Array(2001).fill({})));
    expect(second.coordinates).toEqual([first.coordinates[1999], expect.anything()]);
  });

  it('keeps every position, and shares the one where the grade changes', () => {
    const samples = buildNorthboundSamples([{}, {}, {}, { grade: 'fair' }]);
    expect(listRouteSegments(samples)).toEqual([
      { grade: 'good', isEstimated: false, coordinates: [0, 20, 40].map(getPositionNorth) },
      { grade: 'fair', isEstimated: false, coordinates: [40, 60].map(getPositionNorth) },
    ]);
  });

  it('splits the route at a pause', () => {
    const samples = buildNorthboundSamples([{}, {}, {}, {}]);
    const events = [...samples.slice(0, 2), PAUSE_EVENT, ...samples.slice(2)];
    expect(listRouteSegments(events)).toEqual([
      { grade: 'good', isEstimated: false, coordinates: [0, 20].map(getPositionNorth) },
      { grade: 'good', isEstimated: false, coordinates: [40, 60].map(getPositionNorth) },
    ]);
  });

  it('returns no segment for a single position', () => {
    expect(listRouteSegments(buildNorthboundSamples([{}]))).toEqual([]);
  });
});

import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { convertToCoordinates } from '@dev/sample-data/street-grid';
import { PAUSE_EVENT } from '@tests/support/route-overlays';

import { createRouteIndex, getMatchToleranceM, listTrackPaths } from './route-matching';
import { buildTrack } from './track';

/** Northbound, 160 m apart. */
const TRAIN_SAMPLES = buildProbeSeries(Array(30).fill(30), { speedMps: 80 });
const TRAIN_PATHS = listTrackPaths(buildTrack(TRAIN_SAMPLES));

describe('createRouteIndex', () => {
  const { findWaypoint, waypoints } = createRouteIndex(TRAIN_PATHS, 100);

  it('matches a position 85 m beside the midpoint of two samples', () => {
    expect(findWaypoint(convertToCoordinates({ eastM: 85, northM: 880 }))).not.toBeNull();
  });

  it('does not match a position beyond the tolerance', () => {
    expect(findWaypoint(convertToCoordinates({ eastM: 105, northM: 800 }))).toBeNull();
  });

  it('adds no waypoint for a repeated track', () => {
    expect(createRouteIndex([...TRAIN_PATHS, ...TRAIN_PATHS], 100).waypoints).toEqual(waypoints);
  });

  it('does not match the ground covered during a pause', () => {
    const track = buildTrack([
      ...TRAIN_SAMPLES.slice(0, 10),
      PAUSE_EVENT,
      ...TRAIN_SAMPLES.slice(20),
    ]);
    const position = convertToCoordinates({ eastM: 0, northM: 2400 });
    expect(createRouteIndex(listTrackPaths(track), 100).findWaypoint(position)).toBeNull();
  });
});

describe('getMatchToleranceM', () => {
  it.each([
    ['coverage', 80, 30],
    ['coverage', 1800, 100],
    ['drive', 80, 100],
  ] as const)(
    'gives a %s survey of %d m in a minute %d m',
    (type, distanceM, expectedToleranceM) => {
      const surveySummary = buildSurveySummary({ distanceM, activeDurationMs: 60_000 });
      expect(getMatchToleranceM(buildTest({ type, surveySummary }))).toBe(expectedToleranceM);
    },
  );
});

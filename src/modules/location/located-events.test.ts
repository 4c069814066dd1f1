import fc from 'fast-check';

import { UNKNOWN_POSITION } from '@/modules/model/position';
import { filterEvents } from '@/modules/model/test-event';
import {
  buildNorthboundSamples,
  buildTunnelDrive,
  getPositionNorth,
  PAUSE_EVENT,
} from '@tests/support/route-overlays';

import { locateEvents } from './located-events';
import { buildTrack } from './track';

function createEstimate(northM: number) {
  return {
    lat: expect.closeTo(getPositionNorth(northM).lat, 7),
    accuracyM: null,
    isPositionEstimated: true,
  };
}

function locateSurvey(events) {
  return locateEvents(buildTrack(events), events);
}

describe('locateEvents', () => {
  it('keeps a measured position', () => {
    const samples = buildNorthboundSamples([{}, {}]);
    expect(locateSurvey(samples)[1]).toEqual({ ...samples[1], isPositionEstimated: false });
  });

  it.each([
    ['stall', 170],
    ['speedSample', 110],
  ] as const)("places a %s between a gap's ends by time", (kind, northM) => {
    expect(filterEvents(locateSurvey(buildTunnelDrive()), kind)).toMatchObject([
      createEstimate(northM),
    ]);
  });

  it.each([
    ['a missing fix', UNKNOWN_POSITION],
    ['a jump', getPositionNorth(50_000)],
    ['a tower fix', { ...getPositionNorth(900), accuracyM: 800 }],
  ])('replaces %s with an estimate', (_description, position) => {
    expect(locateSurvey(buildNorthboundSamples([{}, {}, position, {}]))[2]).toMatchObject(
      createEstimate(40),
    );
  });

  it('begins a gap at the last new fix, although later samples repeat it', () => {
    const samples = buildNorthboundSamples([{}, {}, getPositionNorth(20), UNKNOWN_POSITION, {}]);
    expect(locateSurvey(samples)[2]).toMatchObject(createEstimate(40));
  });

  it('does not estimate across a pause', () => {
    const samples = buildNorthboundSamples([{}, UNKNOWN_POSITION, {}]);
    const events = [...samples.slice(0, 2), PAUSE_EVENT, ...samples.slice(2)];
    expect(locateSurvey(events)[1]).toMatchObject(UNKNOWN_POSITION);
  });

  it('estimates across the antimeridian', () => {
    const samples = buildNorthboundSamples([
      { lon: 179.9999 },
      UNKNOWN_POSITION,
      { lon: -179.9995 },
    ]);
    expect(locateSurvey(samples)[1]).toMatchObject({ lon: expect.closeTo(-179.9998, 7) });
  });
});

describe('buildTrack', () => {
  it('returns each sample once and in order, whatever the fixes and pauses', () => {
    const position = fc.constantFrom(
      {},
      {},
      UNKNOWN_POSITION,
      { lon: 50 },
      { lon: 4.9 },
      { accuracyM: 800 },
      getPositionNorth(0),
    );
    fc.assert(
      fc.property(
        fc.array(position, { maxLength: 80, size: 'max' }),
        fc.nat(80),
        (positions, pauseIndex) => {
          const samples = buildNorthboundSamples(positions);
          const events = [
            ...samples.slice(0, pauseIndex),
            PAUSE_EVENT,
            ...samples.slice(pauseIndex),
          ];
          expect(buildTrack(events).map(({ sample }) => sample.elapsedMs)).toEqual(
            samples.map(({ elapsedMs }) => elapsedMs),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

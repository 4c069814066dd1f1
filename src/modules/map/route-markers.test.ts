import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { StallEvent } from '@/modules/model/survey-events';
import { buildSpeedSample } from '@dev/sample-data/record-builders';
import {
  buildNorthboundSamples,
  filterOverlays,
  getPositionNorth,
  selectOverlays,
} from '@tests/support/route-overlays';

const SAMPLES = buildNorthboundSamples([{}, {}, {}]);

function buildSpeedSampleAt(northM: number, speedDownMbps: number | null) {
  const failureReason = speedDownMbps === null ? 'busy' : null;
  return buildSpeedSample({ ...getPositionNorth(northM), speedDownMbps, failureReason });
}

describe('route markers', () => {
  it.each([
    [50, false],
    [51, true],
  ])('marks a sample with accuracyM=%d as isImprecise=%s', (accuracyM, isImprecise) => {
    expect(selectOverlays(buildNorthboundSamples([{ accuracyM }]))).toMatchObject([
      { kind: 'sample', isImprecise },
    ]);
  });

  it('marks only the start of a good route when zoomed out', () => {
    expect(filterOverlays(selectOverlays(SAMPLES, { zoom: 15 }), 'sample')).toMatchObject([
      { coordinates: getPositionNorth(0) },
    ]);
  });

  it('marks every sample when zoomed in', () => {
    expect(filterOverlays(selectOverlays(SAMPLES, { zoom: 18 }), 'sample')).toHaveLength(3);
  });

  it('marks an outage without a position as an imprecise sample', () => {
    const samples = buildNorthboundSamples([{}, { ...UNKNOWN_POSITION, grade: 'none' }, {}]);
    expect(selectOverlays(samples, { zoom: 5 })).toMatchObject([
      { kind: 'sample', grade: 'none', isImprecise: true },
    ]);
  });

  it('marks a stall where it began', () => {
    const stall: StallEvent = { ...SAMPLES[1]!, kind: 'stall', durationMs: 900 };
    expect(filterOverlays(selectOverlays([...SAMPLES, stall]), 'stall')).toMatchObject([
      { durationMs: 900, coordinates: getPositionNorth(20) },
    ]);
  });

  it('puts a stall that began during an impossible jump on the route', () => {
    const stall: StallEvent = {
      ...SAMPLES[1]!,
      ...getPositionNorth(50_000),
      kind: 'stall',
      durationMs: 900,
    };
    expect(filterOverlays(selectOverlays([...SAMPLES, stall]), 'stall')).toMatchObject([
      { coordinates: getPositionNorth(20) },
    ]);
  });

  it('estimates the position of a speed sample without one', () => {
    const speedSample = { ...buildSpeedSampleAt(0, 80), ...UNKNOWN_POSITION };
    expect(filterOverlays(selectOverlays([...SAMPLES, speedSample]), 'speedSample')).toMatchObject([
      { coordinates: getPositionNorth(0), isEstimated: true },
    ]);
  });

  it('keeps the lower bound of a speed that the device limited', () => {
    const speedSample = { ...buildSpeedSampleAt(0, 80), isDownLowerBound: true };
    expect(filterOverlays(selectOverlays([...SAMPLES, speedSample]), 'speedSample')).toMatchObject([
      { isLowerBound: true },
    ]);
  });

  it('keeps the slowest of speed labels that would overlap', () => {
    const events = [
      ...SAMPLES,
      buildSpeedSampleAt(0, 80),
      buildSpeedSampleAt(20, 3),
      buildSpeedSampleAt(40, 90),
    ];
    expect(filterOverlays(selectOverlays(events, { zoom: 16.6 }), 'speedSample')).toMatchObject([
      { downMbps: 3 },
    ]);
  });

  it('does not let a busy server hide a measured speed', () => {
    const events = [...SAMPLES, buildSpeedSampleAt(0, null), buildSpeedSampleAt(20, 80)];
    expect(filterOverlays(selectOverlays(events, { zoom: 15 }), 'speedSample')).toMatchObject([
      { downMbps: 80 },
    ]);
  });
});

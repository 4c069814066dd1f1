import {
  buildNorthboundSamples,
  buildTunnelDrive,
  filterOverlays,
  getPositionNorth,
  PAUSE_EVENT,
  selectOverlays,
} from '@tests/support/route-overlays';

function createPath(...northingsM: number[]) {
  return northingsM.map(getPositionNorth);
}

describe('route lines', () => {
  it('joins consecutive samples of one grade and drops collinear vertices', () => {
    const samples = buildNorthboundSamples([{}, {}, {}, { grade: 'poor' }, { grade: 'poor' }]);
    expect(filterOverlays(selectOverlays(samples), 'line')).toMatchObject([
      { grade: 'good', path: createPath(0, 40) },
      { grade: 'poor', path: createPath(40, 80) },
    ]);
  });

  it('draws a pause as a gap without a grade', () => {
    const samples = buildNorthboundSamples([{}, {}, {}, {}]);
    const events = [...samples.slice(0, 2), PAUSE_EVENT, ...samples.slice(2)];
    expect(filterOverlays(selectOverlays(events), 'gap')).toMatchObject([
      { grade: null, path: createPath(20, 40) },
    ]);
  });

  it('draws each grade of a segment without fixes as an estimated line', () => {
    const lines = filterOverlays(selectOverlays(buildTunnelDrive()), 'estimatedLine');
    expect(lines.map(({ grade }) => grade)).toEqual(['good', 'none', 'good']);
  });

  it('replaces an impossible jump with an estimated line', () => {
    const samples = buildNorthboundSamples([{}, {}, getPositionNorth(50_000), {}]);
    expect(filterOverlays(selectOverlays(samples), 'estimatedLine')).toMatchObject([
      { path: createPath(20, 60) },
    ]);
  });

  it('keeps the grade while a speed sample suspends grading', () => {
    const samples = buildNorthboundSamples([{}, {}, { grade: null, isTransferActive: true }, {}]);
    expect(filterOverlays(selectOverlays(samples), 'line')).toMatchObject([{ grade: 'good' }]);
  });

  it('leaves a segment of service errors ungraded', () => {
    const samples = buildNorthboundSamples([{}, {}, { grade: null, probeFailure: 'serviceError' }]);
    expect(filterOverlays(selectOverlays(samples), 'line')).toMatchObject([
      { grade: 'good' },
      { grade: null },
    ]);
  });

  it('shows the prevailing grade where samples are too close to tell apart', () => {
    const samples = buildNorthboundSamples(
      Array.from({ length: 400 }, (_, index) => ({ grade: index % 10 === 0 ? 'fair' : 'good' })),
    );
    const lines = filterOverlays(selectOverlays(samples, { zoom: 10 }), 'line');
    expect(lines).toMatchObject([{ grade: 'good' }]);
  });

  it('draws a repeated lap only where its grade is worse', () => {
    const lap = createPath(0, 40, 80, 40);
    const poorLap = lap.map((position, index) =>
      index === 2 ? { ...position, grade: 'poor' as const } : position,
    );
    const samples = buildNorthboundSamples([...lap, ...lap, ...poorLap, ...lap]);
    expect(filterOverlays(selectOverlays(samples), 'line')).toMatchObject([
      { grade: 'good', path: createPath(0, 80, 0) },
      { grade: 'poor', path: createPath(40, 80) },
    ]);
  });

  it('finds a long gap when neither of its ends is in view', () => {
    const [first, second] = buildNorthboundSamples([{}, getPositionNorth(200_000)]);
    expect(selectOverlays([first!, PAUSE_EVENT, second!], { zoom: 20 })).toMatchObject([
      { kind: 'gap' },
    ]);
  });
});

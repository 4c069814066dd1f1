import { fireEvent, screen } from '@testing-library/react-native';

import type { DegradedSegment } from '@/modules/analysis/outages/degraded-segments';
import { renderComponent } from '@tests/support/render-component';

import { DegradedSegmentList } from './degraded-segment-list';

function buildSegment(overrides: Partial<DegradedSegment> = {}): DegradedSegment {
  return {
    kind: 'slow',
    startTimestamp: new Date(2026, 5, 15, 17, 26).getTime(),
    startElapsedMs: 0,
    durationMs: 218_000,
    lengthM: 260,
    worstLatencyMs: 231,
    probeCount: 109,
    lostProbeCount: 0,
    path: [{ lat: 52.37, lon: 4.89 }],
    ...overrides,
  };
}

/** Each segment is longer than the one before it. */
function buildSegments(length: number) {
  return Array.from({ length }, (_, index) =>
    buildSegment({ startElapsedMs: index, durationMs: index, lengthM: index + 1 }),
  );
}

function renderList(segments: DegradedSegment[]) {
  const onSelect = jest.fn();
  renderComponent(
    <DegradedSegmentList segments={segments} itemName="weak spot" onSelect={onSelect} />,
  );
  return onSelect;
}

describe('DegradedSegmentList', () => {
  it('shows the length, start, duration and worst latency of a slow segment', () => {
    renderList([buildSegment()]);
    expect(screen.getByRole('button', { name: 'Slow' })).toHaveTextContent(/260 m/);
    expect(screen.getByText('17:26 · 3 min 38 s · up to 231 ms')).toBeOnTheScreen();
  });

  it('shows an outage as no connection, without a latency', () => {
    renderList([buildSegment({ kind: 'outage', worstLatencyMs: null, lostProbeCount: 109 })]);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByText('17:26 · 3 min 38 s')).toBeOnTheScreen();
  });

  it('says when there are none', () => {
    renderList([]);
    expect(screen.getByText('No weak spots')).toBeOnTheScreen();
  });

  it('reports the pressed segment', () => {
    const onSelect = renderList([buildSegment()]);
    fireEvent.press(screen.getByRole('button'));
    expect(onSelect).toHaveBeenCalledWith(buildSegment());
  });

  it('makes no button of a segment without a position', () => {
    renderList([buildSegment({ path: [], lengthM: null })]);
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('renders five of 400 segments at first', () => {
    renderList(buildSegments(400));
    expect(screen.getAllByText(/^Slow/)).toHaveLength(5);
  });

  it('shows the remaining segments on request', () => {
    renderList(buildSegments(8));
    fireEvent.press(screen.getByText('Show 3 more'));
    expect(screen.getAllByText(/^Slow/)).toHaveLength(8);
  });

  it('lists an outage before a longer slow segment', () => {
    renderList([
      buildSegment(),
      buildSegment({ kind: 'outage', startElapsedMs: 1, durationMs: 4000 }),
    ]);
    expect(screen.getAllByRole('button')[0]).toHaveTextContent(/^No connection/);
  });

  it('sorts by time on request', () => {
    renderList(buildSegments(400));
    fireEvent.press(screen.getByText('In order'));
    expect(screen.getAllByText(/^\d+ m$/)[0]).toHaveTextContent('1 m');
  });

  it('lists the longest segment first', () => {
    renderList(buildSegments(400));
    expect(screen.getAllByText(/^\d+ m$/)[0]).toHaveTextContent('400 m');
  });
});

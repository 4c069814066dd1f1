import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createLatencySeries } from '@/modules/grading/latency-series';
import type { TestEvent } from '@/modules/model/test-event';
import { buildSample } from '@dev/sample-data/record-builders';
import { renderComponent } from '@tests/support/render-component';

import { LatencyChart } from './latency-chart';

const REPLY = buildSample({ latencyMs: 231 });
const LOST_PROBE = buildSample({ elapsedMs: 2000, latencyMs: null, lost: true });
const PAUSE = { kind: 'pause', timestamp: 0, elapsedMs: 0, reason: 'user' } as const;

function renderChart(events: TestEvent[], onSelectSample = jest.fn()) {
  renderComponent(
    <LatencyChart series={createLatencySeries(events)} onSelectSample={onSelectSample} />,
  );
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 256 } } });
}

describe('LatencyChart', () => {
  it('summarises the peak, lost probes and pauses for screen readers', () => {
    renderChart([REPLY, PAUSE, LOST_PROBE]);
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Latency graph: slowest reply 231 ms, 1 with no reply, with pauses',
    );
  });

  it('reports no latency when every probe was lost', () => {
    renderChart([LOST_PROBE, LOST_PROBE]);
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Latency graph: no replies, 2 with no reply',
    );
  });

  it('labels both grade thresholds', () => {
    renderChart([REPLY, REPLY]);
    expect(screen.getAllByText(/^(60|150) ms$/)).toHaveLength(2);
  });

  it('selects the sample at the tapped position', () => {
    const onSelectSample = jest.fn();
    renderChart([REPLY, LOST_PROBE, buildSample({ elapsedMs: 4000 })], onSelectSample);
    fireGestureHandler(getByGestureTestId('latency-plot-tap'), [{ x: 100 }]);
    expect(onSelectSample).toHaveBeenCalledWith(LOST_PROBE);
  });
});

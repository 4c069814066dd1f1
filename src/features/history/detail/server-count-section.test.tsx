import { screen } from '@testing-library/react-native';

import { NO_SERVER_COUNTS } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';
import { renderComponent } from '@tests/support/render-component';

import { ServerCountSection } from './server-count-section';

function renderCounts(retransmitCount: number | null) {
  const download = buildTransferDetails({ serverCounts: { ...NO_SERVER_COUNTS, retransmitCount } });
  renderComponent(<ServerCountSection result={buildSpeedResult({ download })} />);
}

describe('ServerCountSection', () => {
  it('shows a reported count of 0', () => {
    renderCounts(0);
    expect(screen.getByText('0')).toBeOnTheScreen();
  });

  it('omits a count that the server did not report', () => {
    renderCounts(null);
    expect(screen.queryByText('Retransmits')).not.toBeOnTheScreen();
  });
});

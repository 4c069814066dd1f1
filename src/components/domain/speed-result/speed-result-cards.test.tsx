import { screen } from '@testing-library/react-native';

import type { SpeedResult } from '@/modules/model/speed-result';
import {
  buildSpeedResult,
  buildTest,
  buildTransferDetails,
} from '@dev/sample-data/record-builders';
import { renderComponent } from '@tests/support/render-component';

import { SpeedResultCards } from './speed-result-cards';

function renderResult(overrides: Partial<SpeedResult>) {
  renderComponent(
    <SpeedResultCards test={buildTest({ speedResult: buildSpeedResult(overrides) })} />,
  );
}

describe('SpeedResultCards', () => {
  it.each([
    ['device', 'This phone was the limit'],
    ['udpTarget', 'The UDP target was the limit'],
    ['rampUp', 'The speed was still rising'],
  ] as const)('shows a speed limited by %s as a lower bound', (limitedBy, explanation) => {
    renderResult({ download: buildTransferDetails({ limitedBy }) });
    expect(screen.getByLabelText('Download: at least 100 Mbit/s')).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('says how long a transfer ran when it ended early', () => {
    renderResult({ mode: 'udp', download: buildTransferDetails({ udpEarlyEndMs: 1100 }) });
    expect(screen.getByText('Download ended early')).toBeOnTheScreen();
    expect(screen.getByText(/first 1\.1\ss/)).toBeOnTheScreen();
  });

  it('says when an upload used a lower UDP target than the chosen one', () => {
    renderResult({
      mode: 'udp',
      udpTargetMbps: 100,
      upload: buildTransferDetails({ udpTargetMbps: 19 }),
    });
    expect(screen.getByText('The upload target was lowered')).toBeOnTheScreen();
  });

  it('omits a direction that was not requested', () => {
    renderResult({ direction: 'download', upMbps: null, upload: null });
    expect(screen.queryByText('Upload')).not.toBeOnTheScreen();
  });

  it('shows a failed direction as not measured', () => {
    renderResult({ upMbps: null, upload: null });
    expect(screen.getByLabelText('Upload: not measured')).toBeOnTheScreen();
  });

  it('shows n/a on Wi-Fi without a gateway', () => {
    renderResult({ routerRttMs: null });
    expect(screen.getByLabelText('Router: n/a')).toBeOnTheScreen();
  });

  it('shows the higher loaded latency of the two directions', () => {
    renderResult({ upload: buildTransferDetails({ loadedLatencyMs: 118 }) });
    expect(screen.getByLabelText('While busy: 118 ms')).toBeOnTheScreen();
  });

  it('shows loss, jitter and the target of a UDP test', () => {
    const download = buildTransferDetails({
      udpLossRatio: 0.8,
      udpJitterMs: 1.5,
      udpTargetMbps: 50,
    });
    renderResult({ mode: 'udp', download });
    expect(screen.getByLabelText('Loss: 80%')).toBeOnTheScreen();
    expect(screen.getByLabelText('UDP jitter: 1.5 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target: 50.0 Mbit/s')).toBeOnTheScreen();
  });
});

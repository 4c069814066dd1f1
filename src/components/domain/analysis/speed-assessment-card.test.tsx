import { fireEvent, screen } from '@testing-library/react-native';

import type { SpeedResult } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';
import { renderComponent } from '@tests/support/render-component';

import { SpeedAssessmentCard } from './speed-assessment-card';

function renderCard(overrides: Partial<SpeedResult>) {
  renderComponent(<SpeedAssessmentCard result={buildSpeedResult(overrides)} />);
}

function pressVerdict(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('diagnosis', () => {
  it('names the direction that slows a fast connection', () => {
    renderCard({ upload: buildTransferDetails({ loadedLatencyMs: 118 }) });
    expect(screen.getByText(/slower to respond while uploading/)).toBeOnTheScreen();
  });

  it('attributes a high router round-trip time to Wi-Fi', () => {
    renderCard({ routerRttMs: 90, latencyMs: 110 });
    expect(screen.getByText(/90 ms.*110 ms.*most likely in your Wi-Fi/)).toBeOnTheScreen();
  });

  it('names a distant server as a possible cause beyond the router', () => {
    renderCard({ routerRttMs: 3, latencyMs: 180 });
    expect(screen.getByText(/beyond your Wi-Fi.*a distant server/)).toBeOnTheScreen();
  });

  it('is absent when speed is the main problem', () => {
    renderCard({ downMbps: 2.5, latencyMs: 180 });
    expect(screen.queryByText(/Wi-Fi/)).toBeNull();
  });

  it('is absent on a healthy connection', () => {
    renderCard({});
    expect(screen.queryByText(/Wi-Fi/)).toBeNull();
  });
});

describe('explanation of a verdict', () => {
  it('names the weakest requirement', () => {
    renderCard({ downMbps: 8 });
    pressVerdict('Streaming: Fair');
    expect(
      screen.getByText(
        'Download speed holds it back: it was 8.00 Mbit/s, but should be 15 Mbit/s or more.',
      ),
    ).toBeOnTheScreen();
  });

  it('names a requirement that was not measured', () => {
    renderCard({ upMbps: null, upload: null });
    pressVerdict('Video calls: No verdict');
    expect(screen.getByText('Upload speed wasn’t measured in this test.')).toBeOnTheScreen();
  });

  it('says that a speed is a lower bound', () => {
    renderCard({ downMbps: 10, download: buildTransferDetails({ limitedBy: 'udpTarget' }) });
    pressVerdict('Streaming: No verdict');
    expect(screen.getByText(/^Download speed was at least 10.0 Mbit\/s/)).toBeOnTheScreen();
  });
});

describe('a server on the local network', () => {
  const LOCAL_SERVER = { serverHost: '192.168.1.20', isBuiltInServer: false };

  it('says that the verdicts describe the local network only', () => {
    renderCard(LOCAL_SERVER);
    expect(screen.getByText(/describe your local network only/)).toBeOnTheScreen();
  });

  it.each([3, 70])(
    'names the server, not the provider, beyond a router at %d ms',
    (routerRttMs) => {
      renderCard({ ...LOCAL_SERVER, routerRttMs, latencyMs: 180 });
      expect(screen.getByText(/the server or its own link to the router\.$/)).toBeOnTheScreen();
    },
  );
});

describe('a test that the phone limited', () => {
  const details = buildTransferDetails({ limitedBy: 'device', loadedLatencyMs: null });
  const LIMITED_RESULT = { downMbps: 900, upMbps: 800, download: details, upload: details };

  it('says on the card why verdicts are missing', () => {
    renderCard(LIMITED_RESULT);
    expect(screen.getByText(/missing because this phone couldn’t keep up/)).toBeOnTheScreen();
  });

  it.each(['Browsing', 'Video calls', 'Gaming'])('names the phone as the cause for %s', (label) => {
    renderCard(LIMITED_RESULT);
    pressVerdict(`${label}: No verdict`);
    expect(screen.getByText(/^This phone couldn’t.*latency while busy/)).toBeOnTheScreen();
  });

  it('names the phone as the cause of a speed that is too low to grade', () => {
    renderCard({ ...LIMITED_RESULT, downMbps: 10 });
    pressVerdict('Streaming: No verdict');
    expect(screen.getByText(/but this phone couldn’t move data any faster/)).toBeOnTheScreen();
  });
});

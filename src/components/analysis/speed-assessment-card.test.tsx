import { fireEvent, screen } from '@testing-library/react-native';

import { assessSpeedResult } from '@/modules/analysis/speed-assessment';
import type { SpeedResult } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';
import { renderComponent } from '@tests/support/render-component';

import { SpeedAssessmentCard } from './speed-assessment-card';

function renderCard(overrides: Partial<SpeedResult>) {
  renderComponent(
    <SpeedAssessmentCard assessment={assessSpeedResult(buildSpeedResult(overrides))} />,
  );
}

function pressVerdict(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('diagnosis', () => {
  it('names the direction that slows a fast connection', () => {
    renderCard({ upload: buildTransferDetails({ loadedLatencyMs: 118 }) });
    expect(screen.getByText('Fast, but slower to respond while uploading')).toBeOnTheScreen();
  });

  it('blames the Wi-Fi for a slow router', () => {
    renderCard({ routerRttMs: 90, latencyMs: 110 });
    expect(screen.getByText(/90 ms.*110 ms.*most likely in your Wi-Fi/)).toBeOnTheScreen();
  });

  it('names a distant server as a possible cause beyond the router', () => {
    renderCard({ routerRttMs: 3, latencyMs: 180 });
    expect(screen.getByText(/beyond your Wi-Fi.*a distant server/)).toBeOnTheScreen();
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
        'Download speed holds it back: it was 8.00 Mbit/s, and good is 15.0 Mbit/s or more.',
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

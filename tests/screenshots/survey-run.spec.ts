import { type Page, test } from '@playwright/test';

import { SURVEY_SCENARIOS, type SurveyScenario } from '@dev/sample-data/survey-scenarios';
import { captureState } from '@tests/support/capture-state';
import { openPhone, pressButton, pressControl } from '@tests/support/phone-page';
import {
  openSurveySetup,
  recoverSurvey,
  setLocationState,
  setNetworkType,
  setProbeState,
  waitForGrade,
} from '@tests/support/survey-page';

const SHORT_WALK: SurveyScenario = {
  ...SURVEY_SCENARIOS['canal-walk'],
  durationS: 200,
  pauseRatio: 0.8,
  zones: [
    { range: [0.3, 0.7], peakLatencyMs: 260 },
    { range: [0.2, 0.3], accuracyM: 65 },
  ],
};

async function resumeRun(page: Page) {
  await pressButton(page, 'Resume');
  await waitForGrade(page, 'Good');
}

async function captureDriveState(page: Page, stateName: string) {
  await captureState(page, `drive-run-${stateName}`, ['small', 'large', 'landscape']);
}

test.beforeEach(({ page }) => openPhone(page));

test('coverage grades', async ({ page }) => {
  await recoverSurvey(page, SHORT_WALK);
  await captureState(page, 'coverage-run-recovered');
  await resumeRun(page);
  await captureState(page, 'coverage-run-good');

  await setProbeState(page, { delayMs: 90 });
  await pressControl(page.getByRole('radio', { name: '3D' }));
  await waitForGrade(page, 'Fair');
  await captureState(page, 'coverage-run-fair-3d');

  await setProbeState(page, { lossPercent: 100 });
  await pressControl(page.getByRole('radio', { name: '2D' }));
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 150);
  await waitForGrade(page, 'Poor');
  await captureState(page, 'coverage-run-poor-zoomed');

  await setNetworkType(page, 'none');
  await setLocationState(page, { hasReception: false });
  await page.getByText('Waiting for GPS').waitFor();
  await captureState(page, 'coverage-run-offline');
});

test('coverage interruptions', async ({ page }) => {
  await recoverSurvey(page, SHORT_WALK);
  await resumeRun(page);
  await pressButton(page, 'Pause');
  await captureState(page, 'coverage-run-paused');

  await resumeRun(page);
  await setProbeState(page, { response: 'serviceError' });
  await waitForGrade(page, 'No grade');
  await captureState(page, 'coverage-run-service-error');

  await page.evaluate(() => window.previewPhone.services.fileStore.setDiskFull(true));
  await waitForGrade(page, 'Paused');
  await captureState(page, 'coverage-run-storage-full');
});

test('coverage start', async ({ page }) => {
  await setProbeState(page, { lossPercent: 100 });
  await setLocationState(page, { hasReception: false });
  await openSurveySetup(page, 'Coverage');
  await pressButton(page, 'Start');
  await captureState(page, 'coverage-run-measuring');

  await setNetworkType(page, 'none');
  await setLocationState(page, { hasReception: true });
  await page.getByText('Map unavailable').waitFor();
  await captureState(page, 'coverage-run-map-unavailable');
});

test('drive with speed samples', async ({ page }) => {
  await recoverSurvey(page, { ...SURVEY_SCENARIOS['drive-speed'], durationS: 136 });
  await pressControl(page.getByRole('radio', { name: '3D' }));
  await resumeRun(page);
  await captureDriveState(page, 'speed');

  await page.evaluate(() => window.previewPhone.services.visibilityMonitor.setState('background'));
  await captureDriveState(page, 'paused');
});

test('drive with streaming', async ({ page }) => {
  await setLocationState(page, { movement: 'drive' });
  await page.evaluate(() =>
    window.previewPhone.stores.settingsStore
      .getState()
      .updateSettings({ driveMode: 'stream', cellularLimitBytes: 1_000_000 }),
  );
  await openSurveySetup(page, 'Drive');
  await pressButton(page, 'Start');
  await pressButton(page, 'Start drive');
  await page.getByLabel('Video: Playing').waitFor();
  await captureDriveState(page, 'streaming');

  await page.evaluate(() =>
    window.previewPhone.services.videoPlayer.setState({ condition: 'throttled' }),
  );
  await page.getByLabel('Video: Stalling').waitFor();
  await captureDriveState(page, 'stalling');

  await page.evaluate(() =>
    window.previewPhone.services.videoPlayer.setState({ condition: 'normal' }),
  );
  await setNetworkType(page, 'cellular');
  await page.getByText('Data limit reached').waitFor();
  await captureDriveState(page, 'data-limit');
});

test('room run', async ({ page }) => {
  await recoverSurvey(page, SURVEY_SCENARIOS.kitchen);
  await captureState(page, 'room-run-recovered');
  await setProbeState(page, { jitterMs: 12 });
  await resumeRun(page);
  await captureState(page, 'room-run-good');

  await setNetworkType(page, 'cellular');
  await page.getByLabel('Worst: Poor, No reply').waitFor();
  await captureState(page, 'room-run-wifi-lost');
});

test('room start', async ({ page }) => {
  await setProbeState(page, { lossPercent: 100 });
  await openSurveySetup(page, 'Room');
  await page
    .getByLabel('Spot name')
    .fill('The far corner of the upstairs guest bedroom, by the window');
  await pressButton(page, 'Start');
  await captureState(page, 'room-run-measuring');
});

import { test } from '@playwright/test';

import { SURVEY_SCENARIOS } from '@dev/sample-data/survey-scenarios';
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

test.beforeEach(({ page }) => openPhone(page));

test('location lost during a run', async ({ page }) => {
  await recoverSurvey(page, { ...SURVEY_SCENARIOS['canal-walk'], durationS: 200 });
  await setLocationState(page, { access: 'servicesOff' });
  await pressButton(page, 'Resume');
  await page.getByText('Location is switched off').waitFor();
  await captureState(page, 'coverage-run-location-off');

  await setLocationState(page, { access: 'denied' });
  await page.getByText('Location isn’t allowed').waitFor();
  await captureState(page, 'coverage-run-location-denied');

  await setLocationState(page, { access: 'notAsked' });
  await page.getByText('Location permission expired').waitFor();
  await captureState(page, 'coverage-run-location-expired');
});

test('captive portal', async ({ page }) => {
  await recoverSurvey(page, SURVEY_SCENARIOS.kitchen);
  await setProbeState(page, { response: 'captivePortal' });
  await pressButton(page, 'Resume');
  await page.getByText('You may need to sign in to this network').waitFor();
  await captureState(page, 'room-run-captive-portal');
});

test('drive from Wi-Fi into a dead zone', async ({ page }) => {
  await setLocationState(page, { movement: 'drive' });
  await setNetworkType(page, 'other');
  await openSurveySetup(page, 'Drive');
  await pressControl(page.getByRole('radio', { name: 'Speed every 30 s' }));
  await captureState(page, 'drive-setup-vpn');

  await setNetworkType(page, 'wifi');
  await pressButton(page, 'Start');
  await captureState(page, 'drive-setup-confirmation-wifi');

  await pressButton(page, 'Start drive');
  await page.getByLabel(/^Download, Mbit\/s: .*\d/).waitFor();
  await setProbeState(page, { lossPercent: 100 });
  await page.evaluate(() => window.previewPhone.linkStore.setState({ downMbps: 0, upMbps: 0 }));
  await waitForGrade(page, 'Poor');
  await page.getByText('No connection').waitFor({ timeout: 60_000 });
  await captureState(page, 'drive-run-no-connection', ['small', 'large', 'landscape']);

  await setLocationState(page, { access: 'servicesOff' });
  await page.getByText('Location is switched off').waitFor();
  await captureState(page, 'drive-run-location-off', ['small', 'large', 'landscape']);
});

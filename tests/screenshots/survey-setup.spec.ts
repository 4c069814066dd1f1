import { test } from '@playwright/test';

import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleHistory } from '@tests/support/sample-history-page';
import {
  openSurveySetup,
  setLocationState,
  setNetworkType,
  waitForGrade,
} from '@tests/support/survey-page';

test.beforeEach(({ page }) => openPhone(page));

test('survey hub', async ({ page }) => {
  await loadSampleHistory(page, ['kitchen', 'living-room']);
  await openTab(page, 'Survey');
  await captureState(page, 'survey-hub-ready');

  await setNetworkType(page, 'none');
  await captureState(page, 'survey-hub-offline');

  await setNetworkType(page, 'wifi');
  await pressButton(page, /^Coverage/);
  await pressButton(page, 'Start');
  await waitForGrade(page, 'Good');
  await pressButton(page, 'Back');
  await captureState(page, 'survey-hub-running');
});

test('coverage setup', async ({ page }) => {
  await openSurveySetup(page, 'Coverage');
  await captureState(page, 'coverage-setup-ready');

  const locationStates = [
    ['notAsked', 'Surveys use your location', 'not-asked'],
    ['denied', 'Location is needed', 'denied'],
    ['servicesOff', 'Location is switched off', 'off'],
    ['approximate', 'only approximate', 'approximate'],
  ] as const;
  for (const [access, message, stateName] of locationStates) {
    await setLocationState(page, { access });
    await page.getByText(message).waitFor();
    await captureState(page, `coverage-setup-location-${stateName}`);
  }

  await setLocationState(page, { access: 'granted' });
  await page.getByText('only approximate').waitFor({ state: 'detached' });
  await setNetworkType(page, 'cellular');
  await captureState(page, 'coverage-setup-cellular');
  await setNetworkType(page, 'none');
  await captureState(page, 'coverage-setup-offline');
});

test('drive setup', async ({ page }) => {
  await openSurveySetup(page, 'Drive');
  await captureState(page, 'drive-setup-quality');

  await pressControl(page.getByRole('radio', { name: 'Speed every 30 s' }));
  await captureState(page, 'drive-setup-speed');

  await setNetworkType(page, 'cellular');
  await pressControl(page.getByRole('radio', { name: 'Streaming' }));
  await captureState(page, 'drive-setup-streaming');
  const limitControl = page.getByRole('radiogroup', { name: 'Cellular data limit' });
  await captureScrolledState(limitControl, 'drive-setup-data-limit');

  await pressButton(page, 'Start');
  await captureState(page, 'drive-setup-confirmation');
});

test('room setup', async ({ page }) => {
  await openSurveySetup(page, 'Room');
  await pressButton(page, 'Start');
  await captureState(page, 'room-setup-missing-name', ['keyboard', 'small', 'large']);

  await loadSampleHistory(page, ['kitchen', 'living-room', 'garden-shed', 'too-short']);
  await pressButton(page, 'Kitchen');
  await captureState(page, 'room-setup-recent-names');
});

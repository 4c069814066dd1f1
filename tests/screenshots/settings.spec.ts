import { test } from '@playwright/test';

import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton } from '@tests/support/phone-page';
import { loadSampleHistory } from '@tests/support/sample-history-page';

test('settings and about', async ({ page }) => {
  await openPhone(page);
  await loadSampleHistory(page, ['speed-cellular']);
  await openTab(page, 'Settings');
  await captureState(page, 'settings');
  await captureScrolledState(page.getByText('About Wayping'), 'settings-grades');
  await pressButton(page, /About Wayping/);
  await captureState(page, 'about');
  await captureScrolledState(page.getByText('Server list licence'), 'about-credits');
  await pressButton(page, 'Server list licence');
  await captureState(page, 'about-licence');
});

test('help', async ({ page }) => {
  await openPhone(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Help/);
  await captureState(page, 'help');
  await captureScrolledState(page.getByText(/^No answer/), 'help-custom-server');
});

test('privacy', async ({ page }) => {
  await openPhone(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Privacy/);
  await captureState(page, 'privacy');
  await captureScrolledState(page.getByText('Your account', { exact: true }), 'privacy-deleting');
});

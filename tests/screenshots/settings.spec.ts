import { test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton } from '@tests/support/phone-page';
import { loadSampleHistory } from '@tests/support/sample-history-page';

test('settings and about', async ({ page }) => {
  await openPhone(page);
  await loadSampleHistory(page, ['speed-cellular']);
  await openTab(page, 'Settings');
  await captureState(page, 'settings');
  await page.getByText('About Wayping').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-grades');
  await pressButton(page, /About Wayping/);
  await captureState(page, 'about');
  await page.getByText('Server list licence').scrollIntoViewIfNeeded();
  await captureState(page, 'about-credits');
  await pressButton(page, 'Server list licence');
  await captureState(page, 'about-licence');
});

test('help', async ({ page }) => {
  await openPhone(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Help/);
  await captureState(page, 'help');
  await page.getByText(/^No answer/).scrollIntoViewIfNeeded();
  await captureState(page, 'help-custom-server');
});

test('privacy', async ({ page }) => {
  await openPhone(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Privacy/);
  await captureState(page, 'privacy');
  await page.getByText('Your account', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'privacy-deleting');
});

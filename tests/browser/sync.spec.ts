import { expect, type Page, test } from '@playwright/test';

import { TEST_LOGIN, createUniqueCredentials } from '@dev/emulators/test-login';
import { openAuthenticatedPhone, waitForTestLogin } from '@tests/support/account-page';
import { openTab, pressButton, pressControl } from '@tests/support/phone-page';

async function syncAndOpenHistory(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sync now');
  await page.getByText('Synced', { exact: true }).waitFor();
  await openTab(page, 'History');
}

test('acceptance check 11: a test run on A appears on B, and deleting it on B removes it from A', async ({
  browser,
  page: phoneA,
}) => {
  const contextB = await browser.newContext();
  const phoneB = await contextB.newPage();
  const credentials = createUniqueCredentials();
  await openAuthenticatedPhone(phoneA, 'Create account', credentials);
  await openAuthenticatedPhone(phoneB, 'Sign in', credentials);

  await openTab(phoneA, 'Speed');
  await pressButton(phoneA, /^Start/);
  await phoneA.getByRole('button', { name: 'Test again' }).waitFor({ timeout: 60_000 });
  await syncAndOpenHistory(phoneA);
  await syncAndOpenHistory(phoneB);
  await pressButton(phoneB, /^Speed test, .* Mbit\/s, .*Synced$/);

  await pressButton(phoneB, 'More actions');
  await pressButton(phoneB, 'Delete');
  await pressControl(phoneB.getByRole('dialog').getByRole('button', { name: 'Delete' }));
  await syncAndOpenHistory(phoneB);
  await syncAndOpenHistory(phoneA);

  await expect(phoneA.getByText('No tests yet. Run a speed test or a survey.')).toBeVisible();
  await contextB.close();
});

test("the dev panel's test login survives a restart", async ({ page }) => {
  await waitForTestLogin(page);
  await page.goto('/');
  await pressButton(page, 'Use the test login');
  await expect(page.getByRole('button', { name: 'Use the test login' })).toBeDisabled();

  await page.reload();

  const phone = page.frameLocator('iframe[title=Wayping]');
  await pressControl(phone.getByRole('tab', { name: 'Settings' }));
  await expect(phone.getByText(TEST_LOGIN.email)).toBeVisible();
});

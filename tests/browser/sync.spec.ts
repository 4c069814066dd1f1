import { expect, type Page, test } from '@playwright/test';

import { TEST_LOGIN, createUniqueCredentials } from '@dev/emulators/test-login';
import { openAuthenticatedPhone } from '@tests/support/account-page';
import { waitForTestLogin } from '@tests/support/emulator-readiness';
import { openTab, pressButton, pressControl } from '@tests/support/phone-page';

async function syncAndOpenHistory(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sync now');
  await page.getByText('Synced', { exact: true }).waitFor();
  await openTab(page, 'History');
}

test.describe('acceptance check 11: a test run on phone A', () => {
  const SYNCED_ROW_PATTERN = /^Speed test, .* Mbit\/s, .*Synced$/;
  let phoneA: Page;
  let phoneB: Page;

  // A speed test runs in real time, so these tests share one.
  test.beforeAll(async ({ browser }) => {
    phoneA = await browser.newPage();
    phoneB = await browser.newPage();
    const credentials = createUniqueCredentials();
    await openAuthenticatedPhone(phoneA, 'Create account', credentials);
    await openAuthenticatedPhone(phoneB, 'Sign in', credentials);

    await openTab(phoneA, 'Speed');
    await pressButton(phoneA, /^Start/);
    await phoneA.getByRole('button', { name: 'Test again' }).waitFor({ timeout: 60_000 });
    await syncAndOpenHistory(phoneA);
    await syncAndOpenHistory(phoneB);
  });

  test.afterAll(() => Promise.all([phoneA.close(), phoneB.close()]));

  test('appears on phone B', async () => {
    await expect(phoneB.getByRole('button', { name: SYNCED_ROW_PATTERN })).toBeVisible();
  });

  test('is removed from phone A when phone B deletes it', async () => {
    await pressButton(phoneB, SYNCED_ROW_PATTERN);
    await pressButton(phoneB, 'More actions');
    await pressButton(phoneB, 'Delete');
    await pressControl(phoneB.getByRole('dialog').getByRole('button', { name: 'Delete' }));
    await syncAndOpenHistory(phoneB);
    await syncAndOpenHistory(phoneA);

    await expect(phoneA.getByText('No tests yet. Run a speed test or a survey.')).toBeVisible();
  });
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

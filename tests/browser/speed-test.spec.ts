import { expect, type Page, test } from '@playwright/test';

import { openPhone, openTab, pressButton } from '@tests/support/phone-page';

test.describe('acceptance check 2: a test on Wi-Fi', () => {
  let page: Page;

  // A speed test runs in real time, so these tests share one.
  test.beforeAll(async ({ browser }) => {
    page = await browser.newPage();
    await openPhone(page);
    await pressButton(page, 'Start');
    await page.getByRole('button', { name: 'Test again' }).waitFor({ timeout: 60_000 });
  });

  test.afterAll(() => page.close());

  test('shows every metric', async () => {
    await openTab(page, 'Speed');

    await expect(page.getByLabel(/^Download: (at least )?[\d,.]+ Mbit\/s$/)).toBeVisible();
    await expect(page.getByLabel(/^Upload: (at least )?[\d,.]+ Mbit\/s$/)).toBeVisible();
    await expect(page.getByLabel(/^Latency: <?[\d,.]+ ms$/)).toBeVisible();
    await expect(page.getByLabel(/^Jitter: <?[\d,.]+ ms$/)).toBeVisible();
    await expect(page.getByLabel(/^Router: <?[\d,.]+ ms$/)).toBeVisible();
  });

  test('is added to History', async () => {
    await openTab(page, 'History');

    await expect(page.getByRole('button', { name: /^Speed test, / })).toHaveCount(1);
  });
});

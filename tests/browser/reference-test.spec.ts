import { expect, type Page, test } from '@playwright/test';

import { openPhone, pressButton } from '@tests/support/phone-page';

const RESULT_TIMEOUT_MS = 60_000;

async function setWifiRate(page: Page, wifiMbps: number) {
  await page.evaluate((state) => window.previewPhone.linkStore.setState(state), { wifiMbps });
}

test('a test beside the router finds that Wi-Fi is the limit', async ({ page }) => {
  await openPhone(page);
  await setWifiRate(page, 2.5);
  await pressButton(page, 'Start');
  await page.getByText(/^Too slow for video/).waitFor({ timeout: RESULT_TIMEOUT_MS });

  await pressButton(page, 'Test beside the router');
  await setWifiRate(page, 1000);
  await pressButton(page, 'I’m there, start');

  await expect(page.getByText('Wi-Fi is the limit')).toBeVisible({ timeout: RESULT_TIMEOUT_MS });
});

import { test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { openPhone } from '@tests/support/phone-page';
import { setNetworkType } from '@tests/support/survey-page';

test('speed: data estimate for a distant server', async ({ page }) => {
  await openPhone(page);
  await page.getByText(/ · 127\.0\.0\.1$/).waitFor();
  await page.evaluate(() => {
    window.previewPhone.stores.serverProber.requestProbe = () =>
      Promise.resolve({ status: 'available', latencyMs: 600 });
  });
  await setNetworkType(page, 'cellular');
  await page.getByText(/This server is far away/).waitFor();
  await captureState(page, 'speed-idle-cellular-distant');
});

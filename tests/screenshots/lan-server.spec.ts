import { test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { selectLanServer } from '@tests/support/lan-server-page';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { setNetworkType } from '@tests/support/survey-page';

test('LAN server: Wi-Fi without internet', async ({ page }) => {
  await openPhone(page);
  await selectLanServer(page.mainFrame());
  await setNetworkType(page, 'cellular');
  await page.evaluate(() =>
    window.previewPhone.linkStore.setState({ isWifiWithoutInternet: true }),
  );
  await pressButton(page, 'Start');
  await page.getByText(/turn mobile data off/).waitFor();
  await captureState(page, 'speed-failed-localServerOnCellular');
});

import { test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { openPhone } from '@tests/support/phone-page';

test('error boundary', async ({ page }) => {
  await openPhone(page);
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important; }' });
  await page.evaluate(() => {
    const { services, stores } = window.previewPhone;
    services.locale.languageTag = 'not a language tag';
    stores.settingsStore.getState().updateSettings({ units: 'mbyte' });
  });
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'error-boundary');
});

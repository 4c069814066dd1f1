import { type Page, test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { openPhone } from '@tests/support/phone-page';
import { setLocationState, setNetworkType } from '@tests/support/survey-page';

async function startSelfTest(page: Page) {
  await page.evaluate(() => void window.previewPhone.selfTestStore.getState().runSelfTest());
}

test.beforeEach(({ page }) => openPhone(page));

test('self-test: finished', async ({ page }) => {
  await startSelfTest(page);
  await page.getByText(/checks (passed|failed)$/).waitFor({ timeout: 90_000 });
  await captureState(page, 'self-test-finished');
});

test('self-test: offline and without GPS', async ({ page }) => {
  await setNetworkType(page, 'none');
  await setLocationState(page, { hasReception: false });
  await startSelfTest(page);
  await page.getByLabel('Location fix: running').waitFor();
  await captureState(page, 'self-test-running');
  await page.getByText(/checks failed$/).waitFor();
  await captureState(page, 'self-test-failed');
});

test('self-test: during a survey', async ({ page }) => {
  await page.evaluate(() =>
    window.previewPhone.stores.activeRunStore.getState().acquireLock('drive'),
  );
  await startSelfTest(page);
  await captureState(page, 'self-test-blocked');
});

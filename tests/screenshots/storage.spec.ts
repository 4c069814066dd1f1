import { test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { getTestRows, openSampleHistory } from '@tests/support/history-page';
import { openPhone, openTab, pressButton } from '@tests/support/phone-page';
import { openSurveySetup, setLocationState } from '@tests/support/survey-page';

test('storage: missing events', async ({ page }) => {
  await openSampleHistory(page, ['kitchen']);
  await page.evaluate(async () => {
    const { fileStore } = window.previewPhone.services;
    const text = (await fileStore.readText('events/kitchen.jsonl'))!;
    fileStore.writeText('events/kitchen.jsonl', text.slice(0, text.length / 2));
  });
  await getTestRows(page, 'Kitchen').waitFor();
  await pressButton(page, /^Kitchen, /);
  await page.getByText('This test is incomplete').waitFor();
  await captureState(page, 'detail-incomplete');

  await page.evaluate(() => {
    const { services, stores } = window.previewPhone;
    const { saveTest, testsById } = stores.historyStore.getState();
    services.syncBackend.readDocument = () => new Promise(() => {});
    services.accountService.isAccountDeleted = () => new Promise(() => {});
    saveTest({ ...testsById.get('kitchen')!, userId: 'user', syncState: 'synced' });
    stores.accountStore.setState({ account: { userId: 'user', email: 'user@example.com' } });
  });
  await page.getByText('Restoring this test…').waitFor();
  await captureState(page, 'detail-restoring');
});

test('storage: sync states after damage', async ({ page }) => {
  await openSampleHistory(page, ['kitchen']);
  await page.evaluate(() => {
    const { services, stores } = window.previewPhone;
    const { saveTest, testsById } = stores.historyStore.getState();
    services.accountService.isAccountDeleted = () => new Promise(() => {});
    const upload = { userId: 'user', syncState: 'synced', wasUploadedIncomplete: true } as const;
    saveTest({ ...testsById.get('kitchen')!, ...upload });
    stores.accountStore.setState({ account: { userId: 'user', email: 'user@example.com' } });
  });
  await page.getByLabel(/Synced, incomplete$/).waitFor();
  await captureState(page, 'history-synced-incomplete');

  await page.evaluate(() => window.previewPhone.stores.historyStore.setState({ status: 'error' }));
  await openTab(page, 'Settings');
  await page.getByText('Your history couldn’t be opened').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-sync-load-error');
});

test('storage: closing an unsaved result', async ({ page }) => {
  await openPhone(page);
  await page.getByText(/ · 127\.0\.0\.1$/).waitFor();
  await page.evaluate(() => window.previewPhone.services.fileStore.setDiskFull(true));
  await pressButton(page, 'Start');
  await page.getByText('This test isn’t saved').waitFor({ timeout: 60_000 });
  await pressButton(page, /^Close/);
  await captureState(page, 'speed-discard-result');
});

test('drive: refused video', async ({ page }) => {
  await openPhone(page);
  await setLocationState(page, { movement: 'drive' });
  await page.evaluate(() =>
    window.previewPhone.stores.settingsStore.getState().updateSettings({ driveMode: 'stream' }),
  );
  await openSurveySetup(page, 'Drive');
  await pressButton(page, 'Start');
  await pressButton(page, 'Start drive');
  await page.getByLabel('Video: Playing').waitFor();
  await page.evaluate(() =>
    window.previewPhone.services.videoPlayer.setState({ condition: 'refused' }),
  );
  await page.waitForFunction(
    () => window.previewPhone.stores.surveyStore.getState().run!.elapsedMs > 12_000,
    null,
    { timeout: 30_000 },
  );
  await captureState(page, 'drive-video-refused');

  await page.evaluate(() => window.previewPhone.stores.surveyStore.getState().stopSurvey());
  await page.getByText('Streaming was only partly measured').waitFor();
  await captureState(page, 'detail-video-refused');
});

import { test } from '@playwright/test';

import { SURVEY_SCENARIOS } from '@dev/sample-data/survey-scenarios';
import { captureState } from '@tests/support/capture-state';
import { openSampleHistory } from '@tests/support/history-page';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { recoverSurvey } from '@tests/support/survey-page';

test('a test of another account', async ({ page }) => {
  await openSampleHistory(page, ['canal-walk']);
  await page.evaluate(() => {
    const { testsById, saveTest } = window.previewPhone.stores.historyStore.getState();
    saveTest({ ...testsById.get('canal-walk')!, userId: 'other-user', syncState: 'pending' });
  });
  await pressButton(page, /Not syncing/);
  await pressButton(page, 'More actions');
  await captureState(page, 'detail-menu-other-account');
  await pressButton(page, /^Remove from this phone/);
  await captureState(page, 'detail-remove');
});

test('discarding a paused survey', async ({ page }) => {
  await openPhone(page);
  await recoverSurvey(page, { ...SURVEY_SCENARIOS['canal-walk'], durationS: 200 });
  await pressButton(page, 'Discard survey');
  await captureState(page, 'coverage-run-discard');
  await pressButton(page, 'Discard');
  await page.getByText('Survey discarded').waitFor();
  await captureState(page, 'survey-discarded');
});

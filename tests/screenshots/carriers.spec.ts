import { type Page, test } from '@playwright/test';

import { COMMUTE_IDS } from '@dev/sample-data/commute-scenarios';
import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { stubEventFileRead } from '@tests/support/event-file-page';
import { getTestRows, openSampleHistory } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleHistory } from '@tests/support/sample-history-page';
import { openSurveySetup, setNetworkType } from '@tests/support/survey-page';

async function openDeadZones(page: Page) {
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
  await pressButton(page, /^Dead zones/);
}

test('carrier comparison', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await openDeadZones(page);
  const row = page.getByRole('button', { name: /against|is better than/ });
  await captureScrolledState(row, 'carriers-row');
  await pressControl(row);
  await captureState(page, 'carriers');
  await captureScrolledState(page.getByText('Travelled', { exact: true }), 'carriers-table');
});

test('carrier map and image', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await openDeadZones(page);
  await pressButton(page, /against|is better than/);
  await pressButton(page, 'Share as image');
  await captureState(page, 'carriers-image');
  await pressButton(page, 'Back');
  await pressButton(page, 'Expand map');
  await captureState(page, 'carriers-map');
});

test('carrier choice', async ({ page }) => {
  await openSampleHistory(page, ['commute-1']);
  await pressControl(getTestRows(page, 'Commute').first());
  await pressButton(page, /^Carrier/);
  await captureState(page, 'carriers-chooser');
  await pressButton(page, 'New carrier');
  await pressButton(page, 'Save');
  await captureState(page, 'carriers-name-error');
});

test('carrier comparison with one carrier', async ({ page }) => {
  await openSampleHistory(page, ['commute-1']);
  await openDeadZones(page);
  await pressButton(page, /^Compare carriers/);
  await captureState(page, 'carriers-first-use');
});

for (const [stateName, promiseState, expectedText] of [
  ['loading', 'pending', 'Comparing your trips…'],
  ['unreadable', 'rejected', 'Couldn’t read every trip'],
] as const) {
  test(`carrier comparison with a trip that is ${stateName}`, async ({ page }) => {
    await openSampleHistory(page, ['commute-1', 'commute-2']);
    await openDeadZones(page);
    await pressButton(page, /against|is better than/);
    await stubEventFileRead(page, 'commute-3', promiseState);
    await loadSampleHistory(page, ['commute-3']);
    await page.getByText(expectedText).last().waitFor();
    await captureState(page, `carriers-${stateName}`);
  });
}

test('carrier comparison without a common road', async ({ page }) => {
  await openSampleHistory(page, ['commute-1', 'park-walk']);
  await page.evaluate(() =>
    window.previewPhone.stores.historyStore
      .getState()
      .setTestCarrier('park-walk', 'Sample Telecom'),
  );
  await openDeadZones(page);
  await pressButton(page, /common/);
  await captureState(page, 'carriers-no-common-road');
});

test('carrier in a survey setup', async ({ page }) => {
  await openSampleHistory(page, ['commute-1', 'commute-2']);
  await setNetworkType(page, 'cellular');
  await openSurveySetup(page, 'Drive');
  await captureScrolledState(page.getByRole('button', { name: /carrier/i }), 'carriers-setup-row');
});

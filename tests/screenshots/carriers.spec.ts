import { type Page, test } from '@playwright/test';

import { COMMUTE_IDS } from '@dev/sample-data/commute-scenarios';
import { captureState } from '@tests/support/capture-state';
import { getTestRows, openSampleHistory } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

async function openDeadZones(page: Page) {
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
  await pressButton(page, /^Dead zones/);
}

test('carrier comparison', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await openDeadZones(page);
  const row = page.getByRole('button', { name: /against|is better than/ });
  await row.scrollIntoViewIfNeeded();
  await captureState(page, 'carriers-row');
  await pressControl(row);
  await captureState(page, 'carriers');
  await page.getByText('Travelled', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'carriers-table');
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

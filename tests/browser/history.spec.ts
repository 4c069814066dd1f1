import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  getTestRows,
  openSampleHistory,
  pressMenuItem,
  swipeLeft,
} from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

test.beforeEach(({ page }) => openSampleHistory(page, ['speed-wifi', 'canal-walk']));

test('the Coverage filter hides speed tests', async ({ page }) => {
  await pressButton(page, 'Coverage');

  await expect(getTestRows(page, 'Speed test')).toBeHidden();
});

test('Undo restores a test that was deleted with a swipe', async ({ page }) => {
  const walkRow = getTestRows(page, 'Canal walk');
  await swipeLeft(page, walkRow);
  await pressButton(page, 'Delete');
  await expect(walkRow).toBeHidden();

  await pressControl(page.getByText('Undo'));

  await expect(walkRow).toBeVisible();
});

test('a renamed test is shared under its new name', async ({ page }) => {
  await pressControl(getTestRows(page, 'Canal walk'));
  await pressMenuItem(page, 'Rename');
  await page.getByLabel('Name').fill('São João');
  await pressButton(page, 'Save');

  await pressMenuItem(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^CSV For/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('\r\nSão João,coverage,sample,');
});

import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  getTestRows,
  openSampleHistory,
  pressMenuItem,
  swipeLeft,
} from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

test('a test that was found, restored and renamed is shared under its new name', async ({
  page,
}) => {
  await openSampleHistory(page, ['speed-wifi', 'canal-walk']);
  const walkRow = getTestRows(page, 'Canal walk');

  await test.step('filter', async () => {
    await pressButton(page, 'Coverage');
    await expect(getTestRows(page, 'Speed test')).toBeHidden();
  });

  await test.step('delete and undo', async () => {
    await swipeLeft(page, walkRow);
    await pressButton(page, 'Delete');
    await expect(walkRow).toBeHidden();
    await pressControl(page.getByText('Undo'));
  });

  await test.step('rename', async () => {
    await pressControl(walkRow);
    await pressMenuItem(page, 'Rename');
    await page.getByLabel('Name').fill('São João');
    await pressButton(page, 'Save');
  });

  await pressMenuItem(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^CSV For/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('\r\nSão João,coverage,sample,');
});

import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { getTestRows, openSampleHistory, pressMenuItem } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

const PNG_WIDTH_OFFSET = 16;

test('shares a result as a PNG as wide as its preview', async ({ page }) => {
  await openSampleHistory(page, ['speed-wifi']);
  await pressControl(getTestRows(page, 'Speed test'));
  await pressMenuItem(page, 'Share');
  await pressButton(page, /^Image/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share image'),
  ]);

  const image = await readFile(await download.path());
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(374);
});

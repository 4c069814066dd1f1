import { expect, test } from '@playwright/test';

import { openPhone, openTab, pressButton } from '@tests/support/phone-page';

test('acceptance check 2: a test on Wi-Fi shows every figure and is added to History', async ({
  page,
}) => {
  await openPhone(page);

  await pressButton(page, 'Start');

  await expect(page.getByLabel(/^Download: (at least )?[\d,.]+ Mbit\/s$/)).toBeVisible();
  await expect(page.getByLabel(/^Upload: (at least )?[\d,.]+ Mbit\/s$/)).toBeVisible();
  await expect(page.getByLabel(/^Latency: <?[\d,.]+ ms$/)).toBeVisible();
  await expect(page.getByLabel(/^Jitter: <?[\d,.]+ ms$/)).toBeVisible();
  await expect(page.getByLabel(/^Router: <?[\d,.]+ ms$/)).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /^Speed test, / })).toHaveCount(1);
});

import { expect, type Page, test } from '@playwright/test';

import { waitForProbeFunction } from '@tests/support/emulator-readiness';
import { selectLanServer } from '@tests/support/lan-server-page';
import { openPhone, pressButton, pressControl } from '@tests/support/phone-page';

/** A busy machine can miss the limits of these checks, so only their readings are required. */
const TIMED_CHECK_PATTERN = /^(Probe time|UDP download|UDP upload):/;

/** Opens the dev panel, and returns the frame of the phone beside it. */
async function openWorkbench(page: Page) {
  await openPhone(page);
  await page.goto('/');
  await page.frameLocator('iframe').getByRole('tab', { name: 'Speed' }).waitFor();
  return page.frame({ url: /\?phone$/ })!;
}

test('every self-test check works in the preview', async ({ page }) => {
  // As the first test, it also waits for the bundle and the emulators.
  test.slow();
  const phone = await openWorkbench(page);
  await waitForProbeFunction(page);

  await pressButton(page, 'Run self-test');

  await phone.getByText(/checks (passed|failed)$/).waitFor({ timeout: 90_000 });
  const failedLabels = await phone
    .getByRole('img', { name: /: failed$/ })
    .evaluateAll((icons) => icons.map((icon) => icon.ariaLabel!));
  expect(failedLabels.filter((label) => !TIMED_CHECK_PATTERN.test(label))).toEqual([]);
  await expect(phone.getByText(/^Probe [\d.]+ ms, TCP connect [\d.]+ ms/)).toBeVisible();
  await expect(phone.getByText(/^[1-9]\.\d of 5 Mbit\/s arrived$/)).toHaveCount(2);
});

test('a LAN server on Wi-Fi without internet says to turn mobile data off', async ({ page }) => {
  const phone = await openWorkbench(page);
  await selectLanServer(phone);
  await page.getByLabel('Wi-Fi without internet').check();

  await pressControl(phone.getByRole('button', { name: 'Start', exact: true }));

  await expect(phone.getByText(/turn mobile data off/)).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Try / })).toHaveCount(0);
});

test('a slow test that is fast beside the router blames Wi-Fi', async ({ page }) => {
  const phone = await openWorkbench(page);
  await page.getByLabel('Wi-Fi rate (Mbit/s)').fill('2.5');
  await pressControl(phone.getByRole('button', { name: 'Start', exact: true }));
  const nextStepButton = phone.getByRole('button', { name: 'Test beside the router' });
  await nextStepButton.waitFor({ timeout: 60_000 });

  await pressControl(nextStepButton);
  await page.getByLabel('Wi-Fi rate (Mbit/s)').fill('1000');
  await pressControl(phone.getByRole('button', { name: 'I’m there, start' }));

  await expect(phone.getByRole('heading', { name: 'Wi-Fi is the limit' })).toBeVisible({
    timeout: 60_000,
  });
});

import { setTimeout } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { PROBE_HEADER_NAME } from '@/modules/network/probe/probe-service';
import { waitForProbeFunction } from '@tests/support/emulator-readiness';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup, setProbeState } from '@tests/support/survey-page';

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await waitForProbeFunction(page);
  await setProbeState(page, { response: 'emulator' });
  await openSurveySetup(page, 'Coverage');
});

test('a walk measures latency from replies of the real probe function', async ({ page }) => {
  const probeReply = page.waitForResponse(
    (response) =>
      response.request().method() === 'HEAD' &&
      PROBE_HEADER_NAME.toLowerCase() in response.headers(),
  );

  await pressButton(page, 'Start');

  expect((await probeReply).status()).toBe(200);
  await expect(page.getByLabel(/^Latency: [\d.,]+ ms$/)).toBeVisible();
});

test('a stopped walk opens its result with a latency graph', async ({ page }) => {
  await pressButton(page, 'Start');
  await page.getByLabel(/^Latency: [\d.,]+ ms$/).waitFor();
  await expect(page.getByLabel(/^Distance: [1-9]\d* m$/)).toBeVisible();

  await pressButton(page, 'Stop');

  await expect(page.getByRole('heading', { name: 'Coverage survey' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Latency graph: slowest reply/ })).toBeVisible();
});

test("the phone's probe adapter times slow replies, although resource entries have no duration", async ({
  page,
}) => {
  await page.route('**/probe', async (route) => {
    await setTimeout(300);
    await route.continue();
  });

  await pressButton(page, 'Start');

  await expect(page.getByLabel(/^Latency: [3-9]\d\d ms$/)).toBeVisible();
  await expect(page.getByLabel('Connection quality: Poor')).toBeVisible();
});

import { expect, test } from '@playwright/test';

import { PROBE_HEADER_NAME } from '@/modules/latency/probe-service';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup, setProbeState } from '@tests/support/survey-page';

test('a walk is graded from replies of the real probe function', async ({ page }) => {
  await openPhone(page);
  await setProbeState(page, { response: 'emulator' });
  await openSurveySetup(page, 'Coverage');
  const probeReply = page.waitForResponse(
    (response) =>
      response.request().method() === 'HEAD' &&
      PROBE_HEADER_NAME.toLowerCase() in response.headers(),
  );

  await pressButton(page, 'Start');
  expect((await probeReply).status()).toBe(200);
  await expect(page.getByLabel(/^Latency: [\d.,]+ ms$/)).toBeVisible();
  await expect(page.getByLabel(/^Distance: [1-9]\d* m$/)).toBeVisible();
  await pressButton(page, 'Stop');

  await expect(page.getByRole('heading', { name: 'Coverage survey' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Latency graph: slowest reply/ })).toBeVisible();
});

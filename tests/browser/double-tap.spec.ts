import { expect, type Locator, test } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/use-double-tap-guard';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup } from '@tests/support/survey-page';

/**
 * Taps the centre of `control`, and again once `replacement` is there. The taps carry timestamps
 * 200 ms apart, however long the browser takes to render between them.
 */
async function doubleTapControl(control: Locator, replacement: Locator) {
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await expect(control).toBeEnabled();
  const { x, y, width, height } = (await control.boundingBox())!;
  const click = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 } as const;

  async function sendTap(timestampS: number) {
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await session.send('Input.dispatchMouseEvent', { ...click, type, timestamp: timestampS });
  }

  const firstTimestampS = Date.now() / 1000;
  await sendTap(firstTimestampS);
  await replacement.waitFor();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await sendTap(firstTimestampS + 0.2);
}

test('a double tap on Start leaves a drive running', async ({ page }) => {
  await openPhone(page);
  await openSurveySetup(page, 'Drive');
  const stopButton = page.getByRole('button', { name: 'Stop', exact: true });

  await doubleTapControl(page.getByRole('button', { name: 'Start', exact: true }), stopButton);

  await expect(page.getByText(/^0:(0[3-9]|[1-5]\d) · /)).toBeVisible();
  await expect(stopButton).toBeVisible();
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await openPhone(page);
  await pressButton(page, /Advanced/);
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);

  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 4, y: 4 } });

  await expect(page.getByRole('button', { name: 'Close' })).toBeHidden();
});

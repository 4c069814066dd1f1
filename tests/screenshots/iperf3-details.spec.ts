import { expect, test } from '@playwright/test';

import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { openSampleHistory } from '@tests/support/history-page';
import { pressButton } from '@tests/support/phone-page';

for (const testId of ['speed-wifi', 'speed-udp'] as const) {
  test(`iperf3 details of ${testId}`, async ({ page }) => {
    await openSampleHistory(page, [testId]);
    await pressButton(page, /On this phone only$/);
    await captureScrolledState(
      page.getByRole('heading', { name: 'Intervals' }),
      `detail-${testId}-intervals`,
    );

    await page
      .getByRole('heading', { name: 'Counted by the server' })
      .evaluate((heading) => heading.scrollIntoView());
    await pressButton(page, 'Copy command');
    await page.getByText('Command copied').waitFor();
    const text = await page.evaluate(() => window.previewPhone.services.clipboard.readText());
    expect(text).toMatch(/^iperf3 -c /);
    await captureState(page, `detail-${testId}-command`);
  });
}

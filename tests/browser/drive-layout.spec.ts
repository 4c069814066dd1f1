import { expect, test } from '@playwright/test';

import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup, setLocationState } from '@tests/support/survey-page';

const COMPACT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
];

for (const viewport of COMPACT_VIEWPORTS) {
  test(`a drive shows its figures and a notice at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await openPhone(page);
    await page.evaluate(() =>
      window.previewPhone.stores.settingsStore.getState().updateSettings({ driveMode: 'stream' }),
    );
    await setLocationState(page, { hasReception: false });
    await openSurveySetup(page, 'Drive');
    await pressButton(page, 'Start');
    await pressButton(page, 'Start drive');
    await page.getByLabel('Video: Playing').waitFor();

    await page.setViewportSize(viewport);
    await setLocationState(page, { access: 'servicesOff' });

    await expect(page.getByRole('button', { name: /Open settings/ })).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel(/^Stalls:/)).toBeInViewport({ ratio: 1 });
  });
}

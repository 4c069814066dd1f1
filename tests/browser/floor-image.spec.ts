import { expect, test } from '@playwright/test';

import { ROTATED_PHOTO } from '@dev/sample-data/rotated-photo';
import { pickImageFile } from '@tests/support/floor-image-page';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup } from '@tests/support/survey-page';

test('stores a rotated photo upright and without its metadata', async ({ page }) => {
  await openPhone(page);
  await openSurveySetup(page, 'Floor plan');
  await pickImageFile(page, ROTATED_PHOTO.uri.split(',')[1]!, 'image/jpeg');
  await pressButton(page, 'Add');
  await page.getByRole('radio', { name: /Ground floor/ }).waitFor();

  const { aspectRatio, base64 } = await page.evaluate(async () => {
    const { stores, services } = window.previewPhone;
    const image = stores.siteStore.getState().floors[0]!.image!;
    return { ...image, base64: await services.fileStore.readText(`floor-images/${image.id}`) };
  });
  expect(aspectRatio).toBe(0.5);
  expect(atob(base64!)).not.toContain(ROTATED_PHOTO.metadata);
});

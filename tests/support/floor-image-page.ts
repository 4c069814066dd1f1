import type { Page } from '@playwright/test';

import { pressButton } from './phone-page';

/** Picks a real file in the floor plan's setup screen. */
export async function pickImageFile(page: Page, base64: string, mimeType = 'image/png') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Pick image'),
  ]);
  await fileChooser.setFiles({ name: 'plan', mimeType, buffer: Buffer.from(base64, 'base64') });
}

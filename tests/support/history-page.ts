import type { Locator, Page } from '@playwright/test';

import type { SampleTestId } from '@dev/sample-data/sample-history';

import { openPhone, openTab, pressButton } from './phone-page';
import { loadSampleHistory } from './sample-history-page';

export async function openSampleHistory(page: Page, testIds?: SampleTestId[]) {
  await openPhone(page);
  await loadSampleHistory(page, testIds);
  await openTab(page, 'History');
}

/** The rows of the tests with `title`, newest first. */
export function getTestRows(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 120, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export async function pressMenuItem(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/use-double-tap-guard';

/** The first load waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 150_000;

/** Opens the app without the dev panel. `window.previewPhone` controls its stand-ins. */
export async function openPhone(page: Page) {
  await page.goto('/?phone');
  await page
    .getByRole('tab', { name: 'Speed', includeHidden: true })
    .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

/** Waits first, so that this press and the previous one do not form a double tap. */
export async function pressControl(control: Locator) {
  await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await control.click();
}

export async function openTab(page: Page, name: string) {
  await pressControl(page.getByRole('tab', { name }));
}

export async function pressButton(page: Page, name: string | RegExp) {
  await pressControl(page.getByRole('button', { name, exact: true }));
}

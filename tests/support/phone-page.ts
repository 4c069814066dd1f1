import type { Page } from '@playwright/test';

/** The first load waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 150_000;

/** Opens the app without the dev panel. `window.previewPhone` controls its stand-ins. */
export async function openPhone(page: Page) {
  await page.goto('/?phone');
  await page
    .getByRole('tab', { name: 'Speed', includeHidden: true })
    .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

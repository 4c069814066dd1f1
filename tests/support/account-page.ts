import type { Page } from '@playwright/test';

import type { Credentials } from '@/modules/account/account-service';

import { waitForTestLogin } from './emulator-readiness';
import { openPhone, openTab, pressButton } from './phone-page';

export async function openSettings(page: Page) {
  // On a computer with only loopback, Firebase Auth would shorten its timeout to 5 s.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true }));
  await waitForTestLogin(page);
  await openPhone(page);
  await openTab(page, 'Settings');
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function submitCredentials(page: Page, buttonName: string, credentials: Credentials) {
  await fillField(page, 'Email', credentials.email);
  await fillField(page, 'Password', credentials.password);
  await pressButton(page, buttonName);
}

/** Opens the app, completes the form and waits for the first sync. */
export async function openAuthenticatedPhone(
  page: Page,
  formName: 'Sign in' | 'Create account',
  credentials: Credentials,
) {
  await openSettings(page);
  await pressButton(page, formName);
  await submitCredentials(page, formName, credentials);
  await page.getByText('Synced', { exact: true }).waitFor();
}

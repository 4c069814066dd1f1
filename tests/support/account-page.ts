import { expect, type Page } from '@playwright/test';

import type { Credentials } from '@/modules/account/account-service';
import { TEST_LOGIN } from '@dev/emulators/test-login';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '@dev/endpoints';

import { openPhone, openTab, pressButton } from './phone-page';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;

/** The preview answers before the emulators do. The test login is seeded once they are up. */
export async function waitForTestLogin(page: Page) {
  await expect(async () => {
    await expect(await page.request.post(SIGN_IN_URL, { data: TEST_LOGIN })).toBeOK();
  }).toPass();
}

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

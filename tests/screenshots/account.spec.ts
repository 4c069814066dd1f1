import { type Page, type Route, test } from '@playwright/test';

import type { SyncProgress } from '@/modules/sync/sync-store';
import { TEST_LOGIN, createUniqueCredentials } from '@dev/emulators/test-login';
import {
  fillField,
  openAuthenticatedPhone,
  openSettings,
  submitCredentials,
} from '@tests/support/account-page';
import { captureState } from '@tests/support/capture-state';
import { pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleHistory } from '@tests/support/sample-history-page';

const AUTH_URL_PATTERN = /identitytoolkit/;

function createAuthRefusal(message: string) {
  return (route: Route) => route.fulfill({ status: 400, json: { error: { message } } });
}

const SIGN_IN_FAILURES: [name: string, text: string, handleRoute: (route: Route) => unknown][] = [
  ['wrong-password', 'Wrong email or password', createAuthRefusal('INVALID_LOGIN_CREDENTIALS')],
  ['invalid-email', 'isn’t valid', createAuthRefusal('INVALID_EMAIL')],
  ['rate-limited', 'Too many attempts', createAuthRefusal('TOO_MANY_ATTEMPTS_TRY_LATER')],
  ['disabled', 'has been disabled', createAuthRefusal('USER_DISABLED')],
  ['unknown-error', 'Something went wrong', createAuthRefusal('INTERNAL_ERROR')],
  ['unreachable', 'can’t be reached', (route) => route.abort()],
];

const SYNC_STATES: Record<string, Partial<SyncProgress>> = {
  'first-sync': { status: 'syncing', testProgress: { syncedCount: 120, totalCount: 2000 } },
  syncing: { status: 'syncing', testProgress: null },
  offline: { status: 'offline' },
  'waiting-for-test': { status: 'waitingForTest' },
  incomplete: { status: 'incomplete', queuedTestCount: 2 },
  unreachable: { status: 'unreachable' },
  'server-error': { status: 'serverError' },
  'storage-error': { status: 'storageError' },
  'internal-error': { status: 'internalError' },
  'unreadable-tests': { status: 'synced', unreadableTestCount: 3 },
};

async function captureWithText(page: Page, text: string, stateName: string) {
  await page.getByText(text).waitFor();
  await captureState(page, stateName);
}

async function openDeletionForm(page: Page) {
  const credentials = createUniqueCredentials();
  await openAuthenticatedPhone(page, 'Create account', credentials);
  await page.getByText('You’re signed in').waitFor({ state: 'detached' });
  await pressButton(page, 'Delete account data');
  return credentials;
}

test('sign-in form', async ({ page }) => {
  await openSettings(page);
  await captureWithText(page, 'Sync across your phones', 'account-signed-out');
  await pressButton(page, 'Sign in');
  await captureState(page, 'sign-in-empty', ['small', 'large', 'keyboard']);
  await submitCredentials(page, 'Sign in', { email: 'tester@example', password: '' });
  await captureWithText(page, 'Enter your password.', 'sign-in-field-errors');

  await page.route(AUTH_URL_PATTERN, () => {});
  await submitCredentials(page, 'Sign in', TEST_LOGIN);
  await captureState(page, 'sign-in-submitting');
  await captureWithText(page, 'That took too long', 'sign-in-timeout');

  await page.evaluate(() => window.previewPhone.services.networkMonitor.setNetworkType('none'));
  await pressButton(page, 'Sign in');
  await captureWithText(page, 'Connect to Wi-Fi', 'sign-in-offline');
});

test('sign-in failures', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Sign in');
  for (const [name, text, handleRoute] of SIGN_IN_FAILURES) {
    await page.route(AUTH_URL_PATTERN, handleRoute);
    await submitCredentials(page, 'Sign in', TEST_LOGIN);
    await captureWithText(page, text, `sign-in-${name}`);
  }
});

test('create account', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Create account');
  await captureState(page, 'create-account-empty');
  await submitCredentials(page, 'Create account', { ...TEST_LOGIN, password: 'another-password' });
  await captureWithText(page, 'already has an account', 'create-account-email-in-use');
  await page.route(AUTH_URL_PATTERN, createAuthRefusal('WEAK_PASSWORD'));
  await pressButton(page, 'Show password');
  await pressButton(page, 'Create account');
  await captureWithText(page, 'too easy to guess', 'create-account-weak-password');
});

test('reset password', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', TEST_LOGIN.email);
  await pressButton(page, 'Forgot password?');
  await captureState(page, 'reset-password-form');
  await pressButton(page, 'Send link');
  await captureWithText(page, 'Check your inbox', 'reset-password-sent');
});

test('sync states', async ({ page }) => {
  await openAuthenticatedPhone(page, 'Sign in', TEST_LOGIN);
  await page.getByText('You’re signed in').waitFor({ state: 'detached' });
  await captureState(page, 'account-synced');
  for (const [name, progress] of Object.entries(SYNC_STATES)) {
    await page.evaluate((state) => window.previewPhone.stores.syncStore.setState(state), progress);
    await captureState(page, `account-${name}`);
  }
});

test('sign-out with unsynced changes', async ({ page }) => {
  const { email, password } = createUniqueCredentials();
  const longEmail = `network.surveys.northern.region.${email}`;
  await openAuthenticatedPhone(page, 'Create account', { email: longEmail, password });
  await captureState(page, 'account-long-address');
  await page.evaluate(() => window.previewPhone.services.networkMonitor.setNetworkType('none'));
  await loadSampleHistory(page, ['speed-wifi']);
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'haven’t been uploaded', 'account-sign-out');
});

test('restoring the sign-in', async ({ page }) => {
  await openAuthenticatedPhone(page, 'Sign in', TEST_LOGIN);
  await page.route(AUTH_URL_PATTERN, () => {});
  await openSettings(page);
  await captureWithText(page, 'Checking your account', 'account-restoring');
});

test('expired sign-in', async ({ page }) => {
  await openAuthenticatedPhone(page, 'Sign in', TEST_LOGIN);
  await page.getByText('You’re signed in').waitFor({ state: 'detached' });
  await page.evaluate(() => window.previewPhone.services.accountService.signOut());
  await captureWithText(page, 'Sign in again to keep syncing', 'account-expired');
  await pressButton(page, 'Sign in');
  await captureState(page, 'sign-in-again');
});

test('delete account with missing tests', async ({ page }) => {
  const { password } = await openDeletionForm(page);
  await loadSampleHistory(page, ['speed-wifi']);
  await page.evaluate(async () => {
    const { historyStore, syncStore } = window.previewPhone.stores;
    await syncStore.getState().requestSync();
    historyStore.getState().removeTests([...historyStore.getState().testsById.keys()]);
    window.previewPhone.services.syncBackend.readChunk = () =>
      new Promise((_, reject) => window.addEventListener('download-failure', reject));
  });
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete account data');
  await captureWithText(page, 'Downloading your tests first', 'delete-account-downloading');
  await page.evaluate(() => window.dispatchEvent(new Event('download-failure')));
  await captureWithText(page, 'Lose 1 test?', 'delete-account-missing-tests');

  await page.route(/deleteAccountData/, () => {});
  await pressButton(page, 'Delete anyway');
  await page.waitForFunction(
    () => window.previewPhone.stores.accountDeletionStore.getState().phase === 'deleting',
  );
  await pressButton(page, 'Back');
  await captureWithText(page, 'Deleting your account', 'account-deleting');
});

test('delete account', async ({ page }) => {
  const credentials = await openDeletionForm(page);
  await captureState(page, 'delete-account-confirmation');

  await pressControl(page.getByRole('switch'));
  await fillField(page, 'Password', 'wrong');
  await pressButton(page, 'Delete account data');
  await captureWithText(page, 'Wrong password.', 'delete-account-wrong-password');

  await fillField(page, 'Password', credentials.password);
  await pressButton(page, 'Delete account data');
  await captureWithText(page, 'Account data deleted', 'delete-account-done');
});

test('delete account failures', async ({ page }) => {
  const { password } = await openDeletionForm(page);
  await fillField(page, 'Password', password);

  await page.route(/deleteAccountData/, (route) => route.fulfill({ status: 401 }), { times: 1 });
  await pressButton(page, 'Delete account data');
  await captureWithText(page, 'Sign in again from Settings', 'delete-account-sign-in-expired');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Nothing has been deleted', 'account-deletion-not-started');
  await page.evaluate(() =>
    window.previewPhone.stores.syncStore.setState({ status: 'accountDeleted' }),
  );
  await captureWithText(page, 'may still be on', 'account-deletion-unfinished');

  await loadSampleHistory(page, ['speed-wifi']);
  await pressButton(page, 'Try again');
  await fillField(page, 'Password', password);

  await page.evaluate(() => window.previewPhone.services.fileStore.setDiskFull(true));
  await pressButton(page, 'Delete account data');
  await captureWithText(page, 'storage is full', 'delete-account-storage-full');
});

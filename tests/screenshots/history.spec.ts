import { test } from '@playwright/test';

import { captureState } from '@tests/support/capture-state';
import { getTestRows, openSampleHistory, swipeLeft } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

test('history without tests', async ({ page }) => {
  await openSampleHistory(page, []);
  await captureState(page, 'history-empty');

  for (const status of ['loading', 'error'] as const) {
    await page.evaluate((state) => window.previewPhone.stores.historyStore.setState(state), {
      status,
    });
    await captureState(page, `history-${status}`);
  }
});

test('history list', async ({ page }) => {
  await openSampleHistory(page);
  await captureState(page, 'history-list', ['small', 'medium', 'large']);

  await pressButton(page, 'Speed');
  await captureState(page, 'history-filtered');

  await pressButton(page, 'Export all tests');
  await captureState(page, 'history-export');
});

test('history export in progress', async ({ page }) => {
  await openSampleHistory(page);
  await page.evaluate(() => {
    const { fileStore } = window.previewPhone.services;
    const { readText } = fileStore;
    fileStore.readText = (path) =>
      path.includes('park-walk') ? new Promise(() => {}) : readText(path);
  });
  await pressButton(page, 'Export all tests');
  await pressButton(page, /^CSV with semicolons/);
  await page.getByRole('button', { name: 'Cancel', exact: true }).waitFor();
  await captureState(page, 'history-export-progress');
});

test('history with tests from a later release', async ({ page }) => {
  await openSampleHistory(page);
  await page.evaluate(() => {
    const record = { schemaVersion: 99, id: 'later', updatedAt: 1, deleted: false };
    window.previewPhone.stores.historyStore.setState({
      unsupportedTestsById: new Map([[record.id, record]]),
    });
  });
  await captureState(page, 'history-unsupported-tests');
});

test('history search and empty filter', async ({ page }) => {
  await openSampleHistory(page, ['kitchen', 'kitchen-earlier', 'no-positions']);
  await pressButton(page, 'Drive');
  await captureState(page, 'history-empty-filter');

  await pressButton(page, 'All');
  await pressButton(page, 'Search');
  await page.getByLabel('Search by name').fill('k');
  await captureState(page, 'history-search', ['small', 'large', 'keyboard']);

  await page.getByLabel('Search by name').fill('Attic');
  await captureState(page, 'history-no-match');
});

test('history sync states', async ({ page }) => {
  await openSampleHistory(page);
  await page.evaluate(() => {
    const { services, stores } = window.previewPhone;
    const { testsById, saveTests } = stores.historyStore.getState();
    const syncStates = ['pending', 'error'] as const;
    // Offline, no sync pass changes these states.
    services.networkMonitor.setNetworkType('none');
    saveTests(
      [...testsById.values()].map((storedTest, index) => ({
        ...storedTest,
        userId: index === 4 ? 'other-user' : 'user',
        syncState: syncStates[index] ?? 'synced',
      })),
    );
    stores.accountStore.setState({ account: { userId: 'user', email: 'user@example.com' } });
  });
  await captureState(page, 'history-sync-states');
});

test('history swipe and undo', async ({ page }) => {
  await openSampleHistory(page);
  await swipeLeft(page, getTestRows(page, 'Kitchen').first());
  await captureState(page, 'history-swipe-open');

  // Capturing takes longer than Undo lasts.
  await page.evaluate(() => {
    window.previewPhone.services.clock.startTimeout = () => () => {};
  });
  await pressButton(page, 'Delete');
  await captureState(page, 'history-undo');
});

test('history selection', async ({ page }) => {
  await openSampleHistory(page);
  await pressButton(page, 'Compare');
  await pressControl(page.getByRole('checkbox', { name: /^Kitchen/ }).first());
  await captureState(page, 'history-selecting');
});

import { type Page, test } from '@playwright/test';

import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { openPhone, pressButton } from '@tests/support/phone-page';

async function openPicker(page: Page) {
  await pressButton(page, / · 127\.0\.0\.1/);
}

test.beforeEach(({ page }) => openPhone(page));

test('servers: probing', async ({ page }) => {
  await page.getByText(/ · 127\.0\.0\.1$/).waitFor();
  await page.evaluate(() => {
    window.previewPhone.stores.serverProber.requestProbe = () => new Promise(() => {});
  });
  await openPicker(page);
  await captureState(page, 'servers-probing');
});

test('servers: list', async ({ page }) => {
  await openPicker(page);
  await page.getByRole('radio', { name: /Never answers.*Unreachable/ }).waitFor();
  await captureState(page, 'servers-available');
  await page.getByLabel('Search servers').fill('Sydney');
  await captureState(page, 'servers-busy-and-unreachable');
  await page.getByLabel('Search servers').fill('Atlantis');
  await captureState(page, 'servers-no-match');
});

test('servers: form', async ({ page }) => {
  await openPicker(page);
  await pressButton(page, 'Add server');
  await captureState(page, 'server-form-add', ['small', 'large', 'keyboard']);

  await page.getByLabel('Host').fill('a b');
  await page.getByLabel('Port').fill('65536');
  await pressButton(page, 'Save');
  await captureState(page, 'server-form-errors', ['small', 'large', 'keyboard']);

  await page.getByLabel('Host').fill('127.0.0.1');
  await page.getByLabel('Port').fill('15202-15203');
  await page
    .getByLabel('Name (optional)')
    .fill('The computer in the cupboard under the stairs, by the router');
  await pressButton(page, 'Save');
  await captureState(page, 'servers-custom');

  await pressButton(page, /^Edit /);
  await captureState(page, 'server-form-edit');
  await pressButton(page, 'Remove server');
  await captureState(page, 'server-form-remove');
});

test('servers: pasted command', async ({ page }) => {
  await openPicker(page);
  await pressButton(page, 'Add server');
  await page
    .getByLabel('Host')
    .fill('$ iperf3 -uRc 127.0.0.1 -p 15202 -b 5M -P 12 -t 7 -O 2 --json');
  await captureScrolledState(page.getByText('Use this command’s options?'), 'server-form-command');
  await pressButton(page, 'Apply options');
  await captureState(page, 'server-form-command-applied');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add server');
  await page.getByLabel('Host').fill('127.0.0.1:15202');
  await pressButton(page, 'Save');
  await captureState(page, 'server-form-duplicate');
  await page.getByLabel('Host').fill('fe80::1');
  await captureState(page, 'server-form-link-local');
});

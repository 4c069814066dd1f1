import { type Page, test } from '@playwright/test';

import type { SampleTestId } from '@dev/sample-data/sample-history';
import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { openSampleHistory, pressMenuItem } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

/** Each test is captured from its top, and again from each of these headings. */
const HEADINGS_BY_TEST_ID: Partial<Record<SampleTestId, string[]>> = {
  'speed-wifi': ['Speed over time', 'Details'],
  'speed-udp': [],
  'speed-failed': [],
  'speed-partial': [],
  'speed-cancelled': [],
  'canal-walk': ['Latency'],
  'no-positions': [],
  'drive-quality': [],
  'drive-speed': ['speed samples'],
  'drive-stream': ['Streaming'],
  kitchen: [],
  'garden-shed': ['Latency'],
  'too-short': [],
};

async function openDetail(page: Page, testId: SampleTestId) {
  await openSampleHistory(page, [testId]);
  await pressButton(page, /On this phone only$/);
  await page.getByRole('button', { name: 'More actions' }).waitFor();
}

for (const [testId, headings] of Object.entries(HEADINGS_BY_TEST_ID)) {
  test(`detail of ${testId}`, async ({ page }) => {
    await openDetail(page, testId as SampleTestId);
    await captureState(page, `detail-${testId}`);

    for (const [index, name] of headings.entries()) {
      await captureScrolledState(
        page.getByRole('heading', { name }),
        `detail-${testId}-scrolled-${index + 1}`,
      );
    }
  });
}

test('full-screen map', async ({ page }) => {
  await openDetail(page, 'canal-walk');
  await pressButton(page, 'Expand map');
  await pressControl(page.getByRole('img', { name: /^Latency graph/ }));
  await captureState(page, 'detail-map');

  await pressControl(page.getByRole('radio', { name: '3D' }));
  await captureState(page, 'detail-map-3d');
});

test('weak spot on the map', async ({ page }) => {
  await openDetail(page, 'drive-quality');
  await pressButton(page, /^No connection/);
  await captureState(page, 'detail-map-weak-spot');
});

test('detail menu and share', async ({ page }) => {
  await openDetail(page, 'canal-walk');
  await pressButton(page, 'More actions');
  await captureState(page, 'detail-menu');

  await pressButton(page, 'Share');
  await captureState(page, 'detail-share');
});

test('detail dialogs', async ({ page }) => {
  await openDetail(page, 'canal-walk');
  await pressMenuItem(page, 'Rename');
  await captureState(page, 'detail-rename', ['small', 'large', 'keyboard']);

  await pressButton(page, 'Cancel');
  await pressMenuItem(page, 'Delete');
  await captureState(page, 'detail-delete');
});

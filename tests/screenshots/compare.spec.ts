import { type Page, test } from '@playwright/test';

import { buildSpeedResult } from '@dev/sample-data/record-builders';
import type { SampleTestId } from '@dev/sample-data/sample-history';
import { SPEED_SCENARIOS } from '@dev/sample-data/speed-scenarios';
import { captureState } from '@tests/support/capture-state';
import { editStoredTest } from '@tests/support/edit-stored-test';
import { openSampleHistory, pressMenuItem } from '@tests/support/history-page';
import { pressButton } from '@tests/support/phone-page';

const WEEK_MS = 7 * 24 * 3_600_000;

const COMPARISONS: [stateName: string, testIds: SampleTestId[], title: string][] = [
  ['speed-better', ['speed-wifi', 'speed-wifi-earlier'], 'The connection got better'],
  ['speed-different-conditions', ['speed-lan', 'speed-cellular'], 'The connection got worse'],
  ['room-better', ['kitchen', 'kitchen-earlier'], 'Kitchen got better'],
  ['room-same', ['living-room', 'living-room-earlier'], 'No clear change'],
  ['room-two-spots', ['living-room', 'garden-shed'], 'Living room is better than Garden shed'],
  ['room-too-short', ['living-room', 'too-short'], 'Too short to tell'],
  ['route-better', ['canal-walk', 'canal-walk-earlier'], 'The route got better'],
  ['route-mixed', ['drive-quality', 'drive-stream'], 'Partly better, partly worse'],
  ['route-no-overlap', ['canal-walk', 'no-positions'], 'These routes don’t overlap'],
];

async function compareListedTests(page: Page, expectedTitle: string) {
  await pressButton(page, 'Compare');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await pressButton(page, 'Compare');
  await page.getByRole('heading', { name: expectedTitle }).waitFor();
}

for (const [stateName, testIds, title] of COMPARISONS) {
  test(`compare ${stateName}`, async ({ page }) => {
    await openSampleHistory(page, testIds);
    await compareListedTests(page, title);
    await captureState(page, `compare-${stateName}`);
  });
}

test('compare speed-same', async ({ page }) => {
  await openSampleHistory(page, ['speed-wifi', 'speed-wifi-earlier']);
  const speedResult = buildSpeedResult({ ...SPEED_SCENARIOS['speed-wifi'].result, downMbps: 478 });
  await editStoredTest(page, 'speed-wifi-earlier', (speedTest) => ({ ...speedTest, speedResult }));
  await compareListedTests(page, 'No clear change');
  await captureState(page, 'compare-speed-same');
});

test('compare room-worse and its image', async ({ page }) => {
  await openSampleHistory(page, ['kitchen', 'kitchen-earlier']);
  await editStoredTest(page, 'kitchen', (room) => ({
    ...room,
    startedAt: room.startedAt - WEEK_MS,
  }));
  await compareListedTests(page, 'Kitchen got worse');
  await captureState(page, 'compare-room-worse');
  await pressButton(page, 'Share as image');
  await captureState(page, 'compare-image');
});

test('compare map', async ({ page }) => {
  await openSampleHistory(page, ['canal-walk', 'canal-walk-earlier']);
  await compareListedTests(page, 'The route got better');
  await pressButton(page, 'Expand map');
  await captureState(page, 'compare-map');
});

for (const [stateName, testIds] of Object.entries<SampleTestId[] | undefined>({
  picker: undefined,
  'picker-empty': ['kitchen'],
})) {
  test(`compare ${stateName}`, async ({ page }) => {
    await openSampleHistory(page, testIds);
    await pressButton(page, /^Kitchen.*18:30/);
    await pressMenuItem(page, 'Compare with…');
    await page.getByRole('heading', { name: 'Compare with…' }).waitFor();
    await captureState(page, `compare-${stateName}`);
  });
}

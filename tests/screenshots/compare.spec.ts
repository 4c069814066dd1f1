import { type Page, test } from '@playwright/test';

import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';
import { type RecordedTest, recordTest } from '@dev/sample-data/recorded-tests';
import type { SampleTestId } from '@dev/sample-data/sample-history';
import { SPEED_SCENARIOS } from '@dev/sample-data/speed-scenarios';
import { SURVEY_SCENARIOS } from '@dev/sample-data/survey-scenarios';
import { captureState } from '@tests/support/capture-state';
import { editStoredTest } from '@tests/support/edit-stored-test';
import { openSampleHistory, pressMenuItem } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

const WEEK_MS = 7 * 24 * 3_600_000;

const COMPARISONS: [stateName: string, testIds: SampleTestId[], title: string][] = [
  ['speed-better', ['speed-wifi', 'speed-wifi-earlier'], 'The connection got better'],
  ['speed-different-conditions', ['speed-lan', 'speed-cellular'], 'The connection got worse'],
  ['room-better', ['kitchen', 'kitchen-earlier'], 'Kitchen got better'],
  ['room-same', ['living-room', 'living-room-earlier'], 'No clear change'],
  ['room-two-spots', ['living-room', 'garden-shed'], 'Living room is better than Garden shed'],
  ['room-too-short', ['living-room', 'too-short'], 'Not enough to compare'],
  ['route-better', ['canal-walk', 'canal-walk-earlier'], 'The route got better'],
  ['route-inconclusive', ['drive-quality', 'drive-stream'], 'Not enough to compare'],
  ['route-no-overlap', ['canal-walk', 'no-positions'], 'These routes don’t overlap'],
];

async function compareListedTests(page: Page, expectedTitle: string) {
  await pressButton(page, 'Compare');
  await pressControl(page.getByRole('checkbox').first());
  await pressControl(page.getByRole('checkbox').last());
  await pressButton(page, 'Compare');
  await page.getByRole('heading', { name: expectedTitle }).waitFor();
}

async function compareRecordedTests(page: Page, runs: RecordedTest[], expectedTitle: string) {
  await openSampleHistory(page, []);
  await page.evaluate((json) => {
    const { saveTest } = window.previewPhone.stores.historyStore.getState();
    for (const run of JSON.parse(json)) saveTest(run.test, run.events);
  }, JSON.stringify(runs));
  await compareListedTests(page, expectedTitle);
}

/** Runs are a week apart, and that with index 0 is the earlier. */
function buildRecordingOptions(index: number) {
  return { id: `run-${index}`, startedAt: Date.now() - (2 - index) * WEEK_MS };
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

test('compare speed-inconclusive', async ({ page }) => {
  const runs = [20, null].map((upMbps, index) => ({
    test: buildTest({ ...buildRecordingOptions(index), speedResult: buildSpeedResult({ upMbps }) }),
    events: [],
  }));
  await compareRecordedTests(page, runs, 'Not enough to compare');
  await captureState(page, 'compare-speed-inconclusive');
});

test('compare route-same', async ({ page }) => {
  const runs = [0, 1].map((seed) =>
    recordTest(SURVEY_SCENARIOS['canal-walk'], { ...buildRecordingOptions(seed), seed }),
  );
  await compareRecordedTests(page, runs, 'No clear change');
  await captureState(page, 'compare-route-same');
});

test('compare drive-slower', async ({ page }) => {
  const runs = [38, 52].map((baseLatencyMs, seed) =>
    recordTest(
      { ...SURVEY_SCENARIOS['drive-speed'], baseLatencyMs, zones: [] },
      { ...buildRecordingOptions(seed), seed },
    ),
  );
  await compareRecordedTests(page, runs, 'The route got worse');
  await captureState(page, 'compare-drive-slower');
});

test('compare drive-without-positions', async ({ page }) => {
  const runs = [false, true].map((hasNoFixes, seed) =>
    recordTest(
      {
        ...SURVEY_SCENARIOS['drive-quality'],
        zones: [{ range: [0.6, 1.1], networkType: 'none', hasNoFixes }],
      },
      { ...buildRecordingOptions(seed), seed },
    ),
  );
  await compareRecordedTests(page, runs, 'Not enough to compare');
  await captureState(page, 'compare-drive-without-positions');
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

test('compare incomplete-survey', async ({ page }) => {
  const runs = [0, 1].map((seed) =>
    recordTest(SURVEY_SCENARIOS.kitchen, { ...buildRecordingOptions(seed), seed }),
  );
  runs[1].events = runs[1].events.slice(0, 10);
  await compareRecordedTests(page, runs, 'Not enough to compare');
  await captureState(page, 'compare-incomplete-survey');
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

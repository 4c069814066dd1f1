import { type Page, test } from '@playwright/test';

import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { buildFailedReading, buildPoint } from '@dev/sample-data/point-builders';
import { recordFloorSurvey } from '@dev/sample-data/sample-home';
import { generatePoints, SAMPLE_POINTS } from '@dev/sample-data/sample-points';
import { captureState } from '@tests/support/capture-state';
import { SAMPLE_PLAN_IMAGE } from '@tests/support/floor-plan-run-page';
import { getTestRows } from '@tests/support/history-page';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleFloor } from '@tests/support/sample-floor-page';

const DAY_MS = 86_400_000;
const { ground, groundWithNode, upper } = SAMPLE_POINTS;

/** Stores one survey a day for each of `surveys`, and opens the last. */
async function openSurveys(
  page: Page,
  surveys: MeasurementPoint[][],
  planKey: 'ground' | 'upper' = 'ground',
) {
  const floor = await loadSampleFloor(page, planKey);
  const recordings = surveys.map((points, index) =>
    recordFloorSurvey(floor, points, {
      id: `survey-${index}`,
      startedAt: Date.now() - (surveys.length - index) * DAY_MS,
    }),
  );
  await page.evaluate((json) => {
    const { saveTest } = window.previewPhone.stores.historyStore.getState();
    for (const recording of JSON.parse(json)) saveTest(recording.test, recording.events);
  }, JSON.stringify(recordings));
  await openTab(page, 'History');
  await pressControl(getTestRows(page, floor.name).first());
  await page.getByRole('img', { name: 'Floor plan' }).waitFor();
}

const STATES = {
  'many-points': [
    ...generatePoints(199),
    buildPoint({ pointNumber: 200, ...buildFailedReading('noConnection') }),
  ],
  'too-few-points': ground.slice(0, 2),
  'uniform-speed': ground.map((point) => ({ ...point, downMbps: 9.4, upMbps: 4, latencyMs: 20 })),
  'server-failed': ground.map((point, index) =>
    index < 8 ? point : { ...point, ...buildFailedReading('busy') },
  ),
  'distant-access-point': groundWithNode.map((point, index) =>
    index === 10
      ? { ...ground[index]!, accessPointId: '02:00:00:00:01:01' }
      : {
          ...point,
          accessPointId: index < 5 ? '02:00:00:00:01:01' : '02:00:00:00:02:01',
          downMbps: index === 8 ? 210 : point.downMbps,
        },
  ),
};

test.beforeEach(({ page }) => openPhone(page));

for (const [name, points] of Object.entries(STATES)) {
  test(`floor result ${name}`, async ({ page }) => {
    await openSurveys(page, [points]);
    await captureState(page, `floor-result-${name}`, ['large']);
  });
}

test('floor result with a weak room', async ({ page }) => {
  await openSurveys(page, [ground]);
  await captureState(page, 'floor-result');
  await pressControl(page.getByRole('radio', { name: 'Latency' }));
  await captureState(page, 'floor-result-latency', ['large']);
  await pressButton(page, 'Share result');
  await pressButton(page, /^Image/);
  await captureState(page, 'floor-result-image', ['large']);
});

test('floor result without labels', async ({ page }) => {
  await openSurveys(page, [ground.map((point) => ({ ...point, label: null }))]);
  await captureState(page, 'floor-result-unlabelled');
  await pressButton(page, /^Point 2/);
  await captureState(page, 'floor-result-point-sheet', ['small']);
});

test('replacing a surveyed floor’s picture', async ({ page }) => {
  await openSurveys(page, [ground]);
  await pressButton(page, 'Survey again');
  await pressButton(page, 'Options for Ground floor');
  await pressButton(page, 'Replace picture');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page.getByRole('button', { name: 'Pick image' }).nth(1)),
  ]);
  await fileChooser.setFiles({
    name: 'plan',
    mimeType: 'image/png',
    buffer: Buffer.from(SAMPLE_PLAN_IMAGE.base64, 'base64'),
  });
  await page.getByText('Use this picture').waitFor();
  await captureState(page, 'floor-replace-picture');
});

test('floor result with a dead spot', async ({ page }) => {
  await openSurveys(page, [upper], 'upper');
  await captureState(page, 'floor-result-no-connection', ['large']);
});

test('floor result after adding a node', async ({ page }) => {
  await openSurveys(page, [ground, groundWithNode]);
  await pressControl(page.getByRole('radio', { name: 'Change' }));
  await captureState(page, 'floor-result-change');
  await pressButton(page, /^This floor got better/);
  await captureState(page, 'floor-comparison');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureState(page, 'floor-history');
});

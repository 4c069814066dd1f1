import { test } from '@playwright/test';

import { buildPoint } from '@dev/sample-data/point-builders';
import { captureState } from '@tests/support/capture-state';
import {
  measurePoints,
  SAMPLE_PLAN_IMAGE,
  startFloorPlanRun,
  tapPlan,
  waitForPointCount,
} from '@tests/support/floor-plan-run-page';
import { openPhone, pressButton } from '@tests/support/phone-page';

test.beforeEach(({ page }) => openPhone(page));

test('first survey', async ({ page }) => {
  await startFloorPlanRun(page, { image: SAMPLE_PLAN_IMAGE });
  await captureState(page, 'floor-plan-run-router');
  await tapPlan(page, 0.1, 0.3);
  await captureState(page, 'floor-plan-run-first-point');
  await measurePoints(page, [
    [0.1, 0.3],
    [0.45, 0.3],
    [0.8, 0.25],
    [0.47, 0.6],
    [0.72, 0.8],
  ]);
  await captureState(page, 'floor-plan-run-measured');

  // A real measurement ends before its captures do.
  await page.evaluate(() => {
    const { surveyStore } = window.previewPhone.stores;
    const activeMeasurement = {
      pointNumber: 6,
      position: { x: 0.18, y: 0.82 },
      label: null,
      phase: 'download',
      completedRatio: 0.4,
      latencyMs: 14,
      liveMbps: 41.3,
      isServerBusy: false,
    };
    surveyStore.subscribe(({ run }) => {
      if (run.activeMeasurement === null)
        surveyStore.setState({ run: { ...run, activeMeasurement } });
    });
  });
  await page.getByText('Point 6 · Stand still').waitFor();
  await captureState(page, 'floor-plan-run-measuring');
});

test('editing on a blank grid', async ({ page }) => {
  await startFloorPlanRun(page, { aspectRatio: 1, routerPosition: { x: 0.1, y: 0.1 } });
  await measurePoints(page, [
    [0.4, 0.4],
    [0.92, 0.92],
  ]);
  await captureState(page, 'floor-plan-run-no-connection');
  await tapPlan(page, 0.4, 0.4);
  await captureState(page, 'floor-plan-run-point-sheet');
  await pressButton(page, 'Label');
  await page.getByLabel('Room or spot').fill('Living room');
  await captureState(page, 'floor-plan-run-label', ['keyboard', 'large']);
  await pressButton(page, 'Save');
  await pressButton(page, 'All points');
  await captureState(page, 'floor-plan-run-point-list', ['small']);
  await pressButton(page, /^Living room/);
  await pressButton(page, 'Move');
  await pressButton(page, 'Zoom in');
  await captureState(page, 'floor-plan-run-move');
  await tapPlan(page, 0.5, 0.5);
  await pressButton(page, 'Move router');
  await captureState(page, 'floor-plan-run-move-router', ['small']);
  await pressButton(page, 'Pause');
  await openPhone(page);
  await page.getByText('Survey recovered').waitFor();
  await captureState(page, 'floor-plan-run-recovered');
});

test('survey again', async ({ page }) => {
  await startFloorPlanRun(page, { image: SAMPLE_PLAN_IMAGE, routerPosition: { x: 0.1, y: 0.3 } }, [
    buildPoint({ pointNumber: 1, position: { x: 0.45, y: 0.3 }, downMbps: 52 }),
    buildPoint({ pointNumber: 2, position: { x: 0.8, y: 0.8 }, downMbps: 8.1, label: 'Office' }),
    buildPoint({ pointNumber: 3, position: { x: 0.8, y: 0.25 } }),
  ]);
  await pressButton(page, 'Measure');
  await waitForPointCount(page, 1);
  await captureState(page, 'floor-plan-run-again');
  await pressButton(page, 'Back');
  await captureState(page, 'floor-plan-run-hub');
});

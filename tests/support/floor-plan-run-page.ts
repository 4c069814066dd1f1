import { expect, type Page } from '@playwright/test';

import { createFloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import samplePlanImages from '@dev/sample-data/sample-plan-images.json';
import { SAMPLE_PLAN_SIZE } from '@dev/sample-data/sample-plans';
import { buildServer } from '@dev/stand-ins/fake-server-directory';

import { openSurveySetup } from './survey-page';

export const SAMPLE_PLAN_IMAGE = {
  base64: samplePlanImages.ground,
  mimeType: 'image/png',
  aspectRatio: SAMPLE_PLAN_SIZE.width / SAMPLE_PLAN_SIZE.height,
};

function addFloor(page: Page, floorFields: object) {
  return page.evaluate((fields) => {
    const { createSite, addFloor } = window.previewPhone.stores.siteStore.getState();
    return addFloor(createSite({ name: 'Home' }).id, { name: 'Ground floor', ...fields });
  }, floorFields);
}

export async function startFloorPlanRun(
  page: Page,
  floorFields: object,
  previousPoints?: MeasurementPoint[],
) {
  await openSurveySetup(page, 'Floor plan');
  await page.evaluate(
    (request) => window.previewPhone.stores.surveyStore.getState().startSurvey(request),
    createFloorPlanRequest(
      await addFloor(page, floorFields),
      buildServer('Example Net'),
      previousPoints && { testId: 'previous', points: previousPoints },
    ),
  );
  await page.getByRole('button', { name: 'Cancel survey' }).waitFor();
}

/** `x` and `y` are fractions of the plan. */
export async function tapPlan(page: Page, x: number, y: number) {
  const frame = page.getByRole('img', { name: 'Floor plan' });
  await frame.scrollIntoViewIfNeeded();
  const box = (await frame.locator('svg').first().boundingBox())!;
  await page.mouse.click(box.x + x * box.width, box.y + y * box.height);
}

export async function waitForPointCount(page: Page, pointCount: number) {
  await expect
    .poll(
      () =>
        page.evaluate(
          () => window.previewPhone.stores.surveyStore.getState().run.summary.points.length,
        ),
      { timeout: 30_000 },
    )
    .toBe(pointCount);
}

/** Measures the first points of a run. */
export async function measurePoints(page: Page, positions: [x: number, y: number][]) {
  for (const [index, [x, y]] of positions.entries()) {
    await tapPlan(page, x, y);
    await waitForPointCount(page, index + 1);
  }
}

import { expect, type Page, test } from '@playwright/test';

import { measurePoints, tapPlan, waitForPointCount } from '@tests/support/floor-plan-run-page';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup } from '@tests/support/survey-page';

function getRun(page: Page) {
  return page.evaluate(() => {
    const { request, summary } = window.previewPhone.stores.surveyStore.getState().run;
    return { request, points: summary.points };
  });
}

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await openSurveySetup(page, 'Floor plan');
  await pressButton(page, /^Start/);
  await page.getByText('Where’s the router?').waitFor();
});

test('surveying again measures the gain from a mesh node', async ({ page }) => {
  // A rate that the preview reaches on a slow machine too.
  await page.evaluate(() => window.previewPhone.homeWifiStore.setState({ routerMbps: 40 }));
  await tapPlan(page, 0.1, 0.3);
  await measurePoints(page, [[0.75, 0.7]]);
  const [pointBefore] = (await getRun(page)).points;
  await pressButton(page, 'Finish');

  await page.evaluate(() =>
    window.previewPhone.homeWifiStore.setState({ meshNodePosition: { x: 0.5, y: 0.5 } }),
  );
  await pressButton(page, 'Survey again');
  await pressButton(page, /^Start/);
  await pressButton(page, 'Measure');
  await waitForPointCount(page, 1);

  const [pointAfter] = (await getRun(page)).points;
  expect(pointAfter.position).toEqual(pointBefore.position);
  expect(pointAfter.downMbps).toBeGreaterThan(1.5 * pointBefore.downMbps);
});

test('a tap on a zoomed and panned plan lands under the finger', async ({ page }) => {
  const plan = page.getByRole('img', { name: 'Floor plan' }).locator('svg').first();
  const fittedBox = await plan.boundingBox();
  await pressButton(page, 'Zoom in');
  await expect
    .poll(async () => (await plan.boundingBox()).width)
    .toBeGreaterThan(2 * fittedBox.width);
  const zoomedBox = await plan.boundingBox();
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(250, 200, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await plan.boundingBox()).x).toBeGreaterThan(zoomedBox.x + 50);

  await tapPlan(page, 0.35, 0.45);

  await expect
    .poll(async () => (await getRun(page)).request.routerPosition)
    .toEqual({ x: expect.closeTo(0.35), y: expect.closeTo(0.45) });
});

import { expect, test } from '@playwright/test';

import { createUniqueCredentials } from '@dev/emulators/test-login';
import { openAuthenticatedPhone } from '@tests/support/account-page';
import {
  measurePoints,
  SAMPLE_PLAN_IMAGE,
  startFloorPlanRun,
} from '@tests/support/floor-plan-run-page';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';

test('a second phone shows a surveyed floor with its image', async ({ page: phoneA, browser }) => {
  const credentials = createUniqueCredentials();
  await openPhone(phoneA);
  await startFloorPlanRun(phoneA, { image: SAMPLE_PLAN_IMAGE, routerPosition: { x: 0.1, y: 0.3 } });
  await measurePoints(phoneA, [[0.75, 0.7]]);
  await pressButton(phoneA, 'Finish');
  await openAuthenticatedPhone(phoneA, 'Create account', credentials);

  const phoneB = await browser.newPage();
  await openAuthenticatedPhone(phoneB, 'Sign in', credentials);
  await openTab(phoneB, 'History');
  await pressControl(phoneB.getByRole('radio', { name: 'Insights' }));
  await pressButton(phoneB, /^Home/);
  await pressButton(phoneB, /^Ground floor/);

  await expect(phoneB.getByRole('button', { name: /^Point 1.*Mbit\/s down/ })).toBeVisible();
  await expect(phoneB.getByRole('img', { name: 'Floor plan' }).locator('img')).toHaveAttribute(
    'src',
    `data:image/png;base64,${SAMPLE_PLAN_IMAGE.base64}`,
  );
  await phoneB.close();
});

import { type Page, test } from '@playwright/test';

import { buildPointAddEvent } from '@dev/sample-data/point-builders';
import { buildTest } from '@dev/sample-data/record-builders';
import samplePlanImages from '@dev/sample-data/sample-plan-images.json';
import { captureState } from '@tests/support/capture-state';
import { pickImageFile } from '@tests/support/floor-image-page';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { openSurveySetup, setNetworkType } from '@tests/support/survey-page';

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await openSurveySetup(page, 'Floor plan');
});

async function addSurveyToLastFloor(page: Page) {
  await page.evaluate(
    ({ survey, events }) => {
      const { siteStore, historyStore } = window.previewPhone.stores;
      const floorId = siteStore.getState().floors.at(-1)!.id;
      historyStore.getState().saveTest({ ...survey, floorId }, events);
    },
    { survey: buildTest({ type: 'floorPlan' }), events: [buildPointAddEvent()] },
  );
}

test('first floor plan', async ({ page }) => {
  await captureState(page, 'floor-setup-first-use');
  await setNetworkType(page, 'cellular');
  await captureState(page, 'floor-setup-off-wifi');
  await pressButton(page, 'Blank grid');
  await captureState(page, 'floor-setup-new-grid', ['small', 'large', 'keyboard']);
});

test('floors of a place', async ({ page }) => {
  await pickImageFile(page, samplePlanImages.ground);
  await page.getByLabel('Floor name').waitFor();
  await captureState(page, 'floor-setup-new-image');
  await pressButton(page, 'Add');

  await pickImageFile(page, samplePlanImages.upper);
  await page.getByLabel('Floor name').fill('Upper floor and the studio above the garage');
  await pressButton(page, 'Add');
  await addSurveyToLastFloor(page);
  await captureState(page, 'floor-setup-floors');

  await pressButton(page, /^Options for Upper floor/);
  await captureState(page, 'floor-setup-menu');
  await pressButton(page, 'Delete floor');
  await captureState(page, 'floor-setup-delete');
});

test('image failures', async ({ page }) => {
  await pickImageFile(page, btoa('not an image'));
  await page.getByText('Couldn’t read that picture').waitFor();
  await captureState(page, 'floor-setup-unreadable');

  await page.evaluate(() => {
    const { imageService } = window.previewPhone.services;
    imageService.requestCameraAccess = async () => false;
    imageService.pickImage = () => new Promise(() => {});
  });
  await pressButton(page, 'Take photo');
  await captureState(page, 'floor-setup-camera-denied');
  await pressButton(page, 'Pick image');
  await captureState(page, 'floor-setup-preparing');
});

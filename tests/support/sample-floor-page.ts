import type { Page } from '@playwright/test';

import { getSampleFloorFields } from '@dev/sample-data/sample-floors';
import type { SAMPLE_PLANS } from '@dev/sample-data/sample-plans';

/** Adds a home with one sample floor to an open phone, and returns the floor. */
export function loadSampleFloor(page: Page, planKey: keyof typeof SAMPLE_PLANS) {
  return page.evaluate((fields) => {
    const { createSite, addFloor } = window.previewPhone.stores.siteStore.getState();
    return addFloor(createSite({ name: 'Home' }).id, fields);
  }, getSampleFloorFields(planKey));
}

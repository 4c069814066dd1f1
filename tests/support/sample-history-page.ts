import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { createSampleHistory, type SampleTestId } from '@dev/sample-data/sample-history';

/** Adds the sample history, or only the tests with `testIds`, to an open phone. */
export async function loadSampleHistory(page: Page, testIds?: SampleTestId[]) {
  // From the end of the day, the tests have the same times of day in every run.
  const recordedTests = createSampleHistory(dayjs().endOf('day').valueOf()).filter(
    ({ test }) => testIds?.includes(test.id as SampleTestId) ?? true,
  );
  // Playwright serializes one string much faster than thousands of objects.
  await page.evaluate((json) => {
    const { saveTest } = window.previewPhone.stores.historyStore.getState();
    for (const { test, events } of JSON.parse(json)) saveTest(test, events);
  }, JSON.stringify(recordedTests));
}

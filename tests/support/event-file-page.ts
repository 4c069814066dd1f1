import type { Page } from '@playwright/test';

import type { SampleTestId } from '@dev/sample-data/sample-history';

/** Makes every read of the event file of `testId` stay pending, or reject. */
export async function stubEventFileRead(
  page: Page,
  testId: SampleTestId,
  promiseState: 'pending' | 'rejected',
) {
  await page.evaluate(
    (stub) => {
      const { fileStore } = window.previewPhone.services;
      const { readText } = fileStore;
      fileStore.readText = (path) => {
        if (!path.includes(stub.testId)) return readText(path);
        if (stub.promiseState === 'rejected') return Promise.reject(new Error('EIO'));
        return new Promise(() => {});
      };
    },
    { testId, promiseState },
  );
}

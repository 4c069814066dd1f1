import type { Page } from '@playwright/test';

import type { Test } from '@/modules/model/test-record';
import type { SampleTestId } from '@dev/sample-data/sample-history';

export async function editStoredTest(
  page: Page,
  testId: SampleTestId,
  editTest: (test: Test) => Test,
) {
  const storedTest = await page.evaluate(
    (id) => window.previewPhone.stores.historyStore.getState().testsById.get(id)!,
    testId,
  );
  await page.evaluate(
    (test) => window.previewPhone.stores.historyStore.getState().saveTest(test),
    editTest(storedTest),
  );
}

import { screen } from '@testing-library/react-native';

import { createSampleHistory, type SampleTestId } from '@dev/sample-data/sample-history';
import { createFakeServices } from '@dev/stand-ins/fake-services';

import { openTab, pressButton, renderApp } from './render-app';
import { storeTest } from './store-test';

const SAMPLE_HISTORY = createSampleHistory(Date.now());
const ROW_NAME_PATTERN = /, On this phone only$/;

/** Launches the app with the sample tests `testIds` on its disk, and opens History. */
export async function renderHistory(testIds: SampleTestId[], services = createFakeServices()) {
  for (const { test, events } of SAMPLE_HISTORY) {
    if (testIds.includes(test.id as SampleTestId)) storeTest(services.fileStore, test, events);
  }
  const stores = await renderApp(services);
  await openTab('History');
  return { ...services, ...stores };
}

export async function renderTestDetail(testId: SampleTestId) {
  const app = await renderHistory([testId]);
  await pressButton(ROW_NAME_PATTERN);
  await screen.findByRole('button', { name: 'More actions' });
  return app;
}

/** The title and headline of each History row, such as "Kitchen, 41 ms". */
export function listHistoryRows() {
  return screen
    .queryAllByLabelText(ROW_NAME_PATTERN)
    .map((row) => row.props.accessibilityLabel.split(', ').slice(0, 2).join(', '));
}

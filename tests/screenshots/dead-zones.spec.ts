import { type Page, test } from '@playwright/test';

import { COMMUTE_IDS } from '@dev/sample-data/commute-scenarios';
import { recordTrip, type RoadRange } from '@dev/sample-data/trip-builders';
import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { stubEventFileRead } from '@tests/support/event-file-page';
import { getTestRows, openSampleHistory } from '@tests/support/history-page';
import { pressButton, pressControl } from '@tests/support/phone-page';

async function openDeadZones(page: Page) {
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
  await pressButton(page, /^Dead zones/);
}

test('dead zones in Insights and a trip', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
  await captureScrolledState(page.getByText('recurring'), 'dead-zones-insight');
  await pressControl(page.getByRole('radio', { name: 'Tests' }));
  await pressControl(getTestRows(page, 'Commute').first());
  await captureScrolledState(page.getByText(/recurs on/).last(), 'dead-zones-in-trip');
});

test('dead zones', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await openDeadZones(page);
  await captureState(page, 'dead-zones');
  await pressButton(page, /9 of 10 trips/);
  await captureState(page, 'dead-zones-sheet');
  await pressButton(page, 'Show on the map');
  await pressControl(page.getByRole('radio', { name: '3D' }));
  await captureState(page, 'dead-zones-map');
});

test('dead zones filters and export', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await openDeadZones(page);
  await pressButton(page, 'Export dead zones');
  await captureState(page, 'dead-zones-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'All time');
  await captureState(page, 'dead-zones-period');
  await pressButton(page, 'Last 7 days');
  await captureState(page, 'dead-zones-no-match');
});

test('dead zones that few trips hit', async ({ page }) => {
  const zones: RoadRange[] = [
    [1000, 1400],
    [3500, 3650],
  ];
  const trips = Array.from({ length: 12 }, (_, index) =>
    recordTrip({ outages: zones.slice(0, index < 2 ? 2 : 1) }, index),
  );
  await openSampleHistory(page, []);
  await page.evaluate((json) => {
    const { saveTest } = window.previewPhone.stores.historyStore.getState();
    for (const trip of JSON.parse(json)) saveTest(trip.test, trip.events);
  }, JSON.stringify(trips));
  await openDeadZones(page);
  await captureScrolledState(page.getByText(/^Fewer than one trip in five/), 'dead-zones-rare');
});

test('dead zones of one trip', async ({ page }) => {
  await openSampleHistory(page, ['commute-3']);
  await openDeadZones(page);
  await captureState(page, 'dead-zones-one-trip');
  await page.evaluate(() =>
    window.previewPhone.stores.historyStore.getState().deleteTest('commute-3'),
  );
  await captureState(page, 'dead-zones-first-use');
});

test('dead zones while loading', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await stubEventFileRead(page, 'commute-5', 'pending');
  await openDeadZones(page);
  await captureState(page, 'dead-zones-loading');
});

test('dead zones with an unreadable trip', async ({ page }) => {
  await openSampleHistory(page);
  await stubEventFileRead(page, 'commute-5', 'rejected');
  await openDeadZones(page);
  await captureState(page, 'dead-zones-unreadable');
});

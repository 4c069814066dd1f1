import { type Page, test } from '@playwright/test';

import { recordFloorSurvey } from '@dev/sample-data/sample-home';
import { createOfficeRooms, SAMPLE_OFFICE } from '@dev/sample-data/sample-office';
import { SAMPLE_POINTS } from '@dev/sample-data/sample-points';
import { captureState } from '@tests/support/capture-state';
import { openSampleHistory, pressMenuItem } from '@tests/support/history-page';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleFloor } from '@tests/support/sample-floor-page';
import { openSurveySetup, setNetworkType } from '@tests/support/survey-page';

async function openInsights(page: Page) {
  await openTab(page, 'History');
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
}

async function openOffice(page: Page) {
  await openPhone(page);
  await page.evaluate(
    (json) => {
      const { site, rooms } = JSON.parse(json);
      const { siteStore, historyStore } = window.previewPhone.stores;
      siteStore.getState().createSite(site);
      for (const room of rooms) historyStore.getState().saveTest(room.test, room.events);
    },
    JSON.stringify({ site: SAMPLE_OFFICE, rooms: createOfficeRooms(Date.now()) }),
  );
  await openInsights(page);
  await pressButton(page, /^Dental practice/);
}

async function recordRoom(page: Page, spotName: string) {
  await page.getByRole('textbox', { name: 'Spot name' }).fill(spotName);
  await pressButton(page, 'Start');
  await page.getByText(/No reply: 0 of [6-9]/).waitFor({ timeout: 30_000 });
}

test('sites insights', async ({ page }) => {
  await openPhone(page);
  await openInsights(page);
  await captureState(page, 'insights-empty');
});

test('sites network-group', async ({ page }) => {
  await openSampleHistory(page, ['kitchen', 'living-room', 'garden-shed']);
  await openInsights(page);
  await pressButton(page, /^Home.*weakest/);
  await captureState(page, 'site-network-group');
  await pressButton(page, 'Move to a place');
  await pressButton(page, 'New place');
  await pressButton(page, 'Add');
  await captureState(page, 'site-new', ['keyboard', 'large']);
});

test('sites office', async ({ page }) => {
  await openOffice(page);
  await captureState(page, 'site-rooms');
  await pressButton(page, 'Place options');
  await pressButton(page, 'Edit name and Wi-Fi');
  await captureState(page, 'site-edit');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Place options');
  await pressButton(page, 'Delete place');
  await captureState(page, 'site-delete');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => {
    const { testsById, deleteTest } = window.previewPhone.stores.historyStore.getState();
    for (const testId of testsById.keys()) deleteTest(testId);
  });
  await captureState(page, 'site-empty');
});

test('sites floors', async ({ page }) => {
  await openOffice(page);
  await pressButton(page, 'Back');
  const floor = await loadSampleFloor(page, 'ground');
  const recording = recordFloorSurvey(floor, SAMPLE_POINTS.ground, {
    id: 'floor-1',
    startedAt: Date.now(),
  });
  await page.evaluate((json) => {
    const { test: survey, events } = JSON.parse(json);
    const { siteStore, historyStore } = window.previewPhone.stores;
    historyStore.getState().saveTest(survey, events);
    siteStore.getState().addFloor(survey.siteId, { name: 'Attic' });
  }, JSON.stringify(recording));
  await captureState(page, 'insights-sites');
  await pressButton(page, /^Home/);
  await captureState(page, 'site-floors');
});

test('sites room-result', async ({ page }) => {
  await openOffice(page);
  await pressButton(page, /Back office/);
  await captureState(page, 'room-wifi-limit');
  await pressMenuItem(page, 'Move to a place');
  await captureState(page, 'room-move');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share result');
  await pressButton(page, /^Image/);
  await captureState(page, 'room-speed-image');
});

test('sites room-speed', async ({ page }) => {
  await openPhone(page);
  await openSurveySetup(page, 'Room');
  await captureState(page, 'room-setup-first');
  await recordRoom(page, 'Office');
  // A real sample ends too soon to capture. Finishing while paused starts none.
  await page.evaluate(() => {
    const { roomResultStore, surveyStore } = window.previewPhone.stores;
    const { run, pauseSurvey, stopSurvey } = surveyStore.getState();
    pauseSurvey();
    stopSurvey();
    roomResultStore.setState({
      samplingTestId: run!.testId,
      progress: {
        direction: 'download',
        liveMbps: 139,
        completedRatio: 0.3,
        isServerBusy: false,
        bytesUsed: 0,
      },
    });
  });
  await captureState(page, 'room-speed-running');
  await page.evaluate(() =>
    window.previewPhone.stores.roomResultStore.setState({ samplingTestId: null, progress: null }),
  );
  await captureState(page, 'room-speed-missing');

  await pressButton(page, 'Next room');
  await recordRoom(page, 'Kitchen');
  await pressButton(page, 'Finish');
  await page.getByRole('button', { name: /^Streaming: / }).waitFor({ timeout: 30_000 });
  await captureState(page, 'room-speed-measured');
});

test('sites room-speed-dropped', async ({ page }) => {
  await openPhone(page);
  await openSurveySetup(page, 'Room');
  await recordRoom(page, 'Garden');
  await pressButton(page, 'Finish');
  await setNetworkType(page, 'cellular');
  await page.getByText('The connection dropped when busy').waitFor();
  await captureState(page, 'room-speed-dropped');
});

import { expect, type Page, test } from '@playwright/test';

import { PAGE_LAYOUTS } from '@/modules/export/report/page-layout';
import { COMMUTE_IDS } from '@dev/sample-data/commute-scenarios';
import { buildLargestMonitorSummary } from '@dev/sample-data/monitor-builders';
import { recordFloorSurvey } from '@dev/sample-data/sample-home';
import { recordRoomWithSpeed } from '@dev/sample-data/sample-office';
import { generatePoints, SAMPLE_POINTS } from '@dev/sample-data/sample-points';
import { createTrendWeek, TREND_SITE } from '@dev/sample-data/sample-trend-week';
import { captureState } from '@tests/support/capture-state';
import { getTestRows, openSampleHistory } from '@tests/support/history-page';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleFloor } from '@tests/support/sample-floor-page';

const DAY_MS = 86_400_000;
const POINTS_PER_INCH = 72;

async function saveTests(page: Page, recordings: object[]) {
  await page.evaluate((json) => {
    const { saveTest } = window.previewPhone.stores.historyStore.getState();
    for (const recording of JSON.parse(json)) saveTest(recording.test, recording.events);
  }, JSON.stringify(recordings));
  await openTab(page, 'History');
}

async function openInsight(page: Page, name: RegExp) {
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
  await pressButton(page, name);
}

async function openTestReport(page: Page, title: string) {
  await pressControl(getTestRows(page, title).first());
  await pressButton(page, 'Report');
}

/** Shares the open report, and prints its HTML through Chromium on each paper size. */
async function printReport(page: Page, reportName: string) {
  await pressButton(page, 'Share PDF');
  const htmlHandle = await page.waitForFunction(
    () => window.previewPhone.services.pdfPrinter.printedDocuments.at(-1)?.html,
  );
  const printPage = await page.context().newPage();
  await printPage.setContent(await htmlHandle.jsonValue());
  await expect(printPage.locator('script')).toHaveCount(0);
  for (const [paperSize, { widthPt, heightPt }] of Object.entries(PAGE_LAYOUTS)) {
    await printPage.pdf({
      path: `screenshots/reports/${reportName}-${paperSize}.pdf`,
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
    });
  }
}

function createSampleMonitor() {
  return createTrendWeek(Date.now()).findLast((recording) => recording.test.type === 'monitor');
}

test('report of one floor', async ({ page }) => {
  await openPhone(page);
  const floor = await loadSampleFloor(page, 'ground');
  const startedAt = Date.now() - DAY_MS;
  await saveTests(page, [
    recordFloorSurvey(floor, SAMPLE_POINTS.ground, { id: 'floor', startedAt }),
  ]);
  await openTestReport(page, floor.name);
  await printReport(page, 'place-small');
});

test('report of a place', async ({ page }) => {
  await openPhone(page);
  const floor = await loadSampleFloor(page, 'ground');
  const { siteId } = floor;
  const gridFloor = await page.evaluate(
    (id) => window.previewPhone.stores.siteStore.getState().addFloor(id, { name: 'Warehouse' }),
    siteId,
  );
  const getRecording = (daysAgo: number) => ({
    id: `test-${daysAgo}`,
    startedAt: Date.now() - daysAgo * DAY_MS,
  });
  const rooms = [
    { spotName: 'Sala, "São João" 客厅', downMbps: 96, upMbps: 40 },
    { spotName: 'Sala, "São João" 客厅', downMbps: 4, upMbps: 1 },
    { spotName: '<script>alert(1)</script> R&D' },
  ].map((room, index) => recordRoomWithSpeed({ ...room, ...getRecording(4 + index) }));
  await saveTests(page, [
    recordFloorSurvey(floor, SAMPLE_POINTS.ground, getRecording(3)),
    recordFloorSurvey(floor, SAMPLE_POINTS.groundWithNode, getRecording(2)),
    recordFloorSurvey(gridFloor, generatePoints(200), getRecording(1)),
    ...rooms.map((room) => ({ ...room, test: { ...room.test, siteId } })),
  ]);
  await openInsight(page, /^Home/);
  await pressButton(page, 'Report');
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('Wi-Fi at Sala, "São João" 客厅 <script>');
  await page.getByRole('textbox', { name: 'Author' }).fill('Example Cables & Networks');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('We added a node in the hall.\nThe warehouse needs a second access point.');
  await printReport(page, 'place-large');
});

test('report of one monitor', async ({ page }) => {
  await openPhone(page);
  const monitor = createSampleMonitor();
  await saveTests(page, [{ ...monitor, test: { ...monitor.test, name: 'Friday evening' } }]);
  await openTestReport(page, 'Friday evening');
  await printReport(page, 'connection-small');
});

test('report of a week', async ({ page }) => {
  await openPhone(page);
  await page.evaluate(
    (site) => window.previewPhone.stores.siteStore.getState().createSite(site),
    TREND_SITE,
  );
  await saveTests(page, createTrendWeek(Date.now()));
  await openInsight(page, /Evenings get/);
  await pressButton(page, 'Report for my provider');
  await pressControl(page.getByRole('switch', { name: 'Network names' }));
  await pressControl(page.getByRole('switch', { name: 'Server addresses' }));
  await printReport(page, 'connection-week');
});

test('report of a day with 2,000 drops', async ({ page }) => {
  await openPhone(page);
  const monitor = createSampleMonitor().test;
  const monitorSummary = buildLargestMonitorSummary(monitor.startedAt);
  await saveTests(page, [{ test: { ...monitor, name: 'Whole day', monitorSummary }, events: [] }]);
  await openTestReport(page, 'Whole day');
  await printReport(page, 'connection-large');
});

test('report of one walk', async ({ page }) => {
  await openSampleHistory(page, ['canal-walk']);
  await openTestReport(page, 'Canal walk');
  await printReport(page, 'route-small');
});

test('report of ten commutes', async ({ page }) => {
  await openSampleHistory(page, COMMUTE_IDS);
  await openInsight(page, /^Dead zones/);
  await pressButton(page, 'Report');
  await printReport(page, 'route-large');
});

test('report form, progress and failure', async ({ page }) => {
  await openSampleHistory(page, ['canal-walk']);
  await openTestReport(page, 'Canal walk');
  await captureState(page, 'report-form', ['small', 'large', 'keyboard']);

  await page.evaluate(() => {
    window.previewPhone.services.pdfPrinter.printToPdf = () => new Promise(() => {});
  });
  await pressButton(page, 'Share PDF');
  await captureState(page, 'report-progress');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => {
    window.previewPhone.services.pdfPrinter.printToPdf = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(page, 'Share PDF');
  await captureState(page, 'report-failed');
});

import { type Page, test } from '@playwright/test';

import type { LinkConditions } from '@dev/link/link-conditions';
import { buildMonitorSummary } from '@dev/sample-data/monitor-builders';
import { generateMonitorEvents, type MonitorIncident } from '@dev/sample-data/monitor-events';
import { buildTest } from '@dev/sample-data/record-builders';
import { createTrendWeek } from '@dev/sample-data/sample-trend-week';
import { captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';
import { openSurveySetup } from '@tests/support/survey-page';

const RECORDED_DURATION_S = 12_600;

const INCIDENTS: MonitorIncident[] = [
  { kind: 'internetDown', startS: 4472, durationS: 58 },
  { kind: 'slow', startS: 6400, durationS: 806 },
  { kind: 'internetDown', startS: 7206, durationS: 130 },
  { kind: 'internetDown', startS: 9830, durationS: 44 },
  { kind: 'pause', startS: 11_000, durationS: 600 },
];

async function setLinkConditions(page: Page, conditions: Partial<LinkConditions>) {
  await page.evaluate((changes) => window.previewPhone.linkStore.setState(changes), conditions);
}

async function drainBattery(page: Page) {
  await page.evaluate(() =>
    window.previewPhone.services.battery.setState({ levelPercent: 10, isPluggedIn: false }),
  );
}

/** Has the app recover a four-hour monitor that was interrupted just now. */
async function recoverMonitor(page: Page, incidents: MonitorIncident[]) {
  const startedAt = Date.now() - RECORDED_DURATION_S * 1000;
  const monitorSummary = buildMonitorSummary(startedAt, 14_400_000);
  const monitor = buildTest({ type: 'monitor', startedAt, status: 'running', monitorSummary });
  const events = generateMonitorEvents(startedAt, RECORDED_DURATION_S, incidents);
  await page.evaluate(
    async (json) => {
      const [storedTest, storedEvents] = JSON.parse(json);
      const { saveTest, loadHistory } = window.previewPhone.stores.historyStore.getState();
      saveTest({ ...storedTest, endedAt: null }, storedEvents);
      await loadHistory();
    },
    JSON.stringify([monitor, events]),
  );
  await page.getByText('Survey recovered').waitFor();
}

test.beforeEach(({ page }) => openPhone(page));

test('monitor setup', async ({ page }) => {
  await openSurveySetup(page, 'Monitor');
  await captureState(page, 'monitor-setup');

  await pressControl(page.getByRole('radio', { name: /^30\smin/ }));
  await drainBattery(page);
  await page.getByText('Your battery is too low').waitFor();
  await captureState(page, 'monitor-setup-speed-low-battery');
});

test('monitor while the internet is down', async ({ page }) => {
  await openSurveySetup(page, 'Monitor');
  await pressButton(page, 'Start');
  await page.getByText(/^for 6\ss/).waitFor();
  await setLinkConditions(page, { isInternetDown: true });
  await page.getByText(/began at .*, beyond your router/).waitFor();
  await captureState(page, 'monitor-run-offline');
});

test('monitor with drops', async ({ page }) => {
  await recoverMonitor(page, INCIDENTS);
  await captureState(page, 'monitor-run-recovered');

  await pressButton(page, 'Resume');
  await page.getByText('Online', { exact: true }).waitFor();
  await captureState(page, 'monitor-run');

  await page.evaluate(() => window.previewPhone.stores.surveyStore.getState().stopSurvey());
  await page.getByRole('heading', { name: /^3 drops/ }).waitFor();
  await captureState(page, 'monitor-result');

  await pressButton(page, /58\ss/);
  await captureState(page, 'monitor-drop');
});

test('monitor without drops, ended by the battery', async ({ page }) => {
  await recoverMonitor(page, []);
  await drainBattery(page);
  await pressButton(page, 'Resume');
  await page.getByText('Finished early on a low battery').waitFor();
  await captureState(page, 'monitor-result-low-battery');

  await pressButton(page, 'Share as image');
  await captureState(page, 'monitor-image');
});

test('monitors in History and in Compare', async ({ page }) => {
  const monitors = createTrendWeek(Date.now()).filter((run) => run.test.type === 'monitor');
  await page.evaluate(
    (json) => {
      const { saveTest } = window.previewPhone.stores.historyStore.getState();
      for (const run of JSON.parse(json)) saveTest(run.test, run.events);
    },
    JSON.stringify(monitors.slice(2)),
  );
  await openTab(page, 'History');
  await captureState(page, 'monitor-history');

  await pressButton(page, 'Compare');
  await pressControl(page.getByRole('checkbox').first());
  await pressControl(page.getByRole('checkbox').last());
  await pressButton(page, 'Compare');
  await page.getByText(/^Measured from/).waitFor();
  await captureState(page, 'monitor-compare');
});

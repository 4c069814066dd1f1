import { expect, type Page, test } from '@playwright/test';

import { buildTransferDetails } from '@dev/sample-data/record-builders';
import { createTrendWeek, TREND_SITE } from '@dev/sample-data/sample-trend-week';
import { buildTimedSpeedTest, convertToFailure } from '@dev/sample-data/trend-builders';
import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton, pressControl } from '@tests/support/phone-page';

const HOUR_MS = 3_600_000;

async function openInsights(page: Page, recordedTests: object[], sites: object[] = []) {
  await openPhone(page);
  await page.evaluate((json) => {
    const { historyStore, siteStore } = window.previewPhone.stores;
    const records = JSON.parse(json);
    for (const site of records.sites) siteStore.getState().createSite(site);
    for (const record of records.recordedTests)
      historyStore.getState().saveTest(record.test, record.events ?? []);
  }, JSON.stringify({ recordedTests, sites }));
  await openTab(page, 'History');
  await pressControl(page.getByRole('radio', { name: 'Insights' }));
}

test('trends with slow evenings and drops', async ({ page }) => {
  await openInsights(page, createTrendWeek(Date.now()), [TREND_SITE]);
  await captureState(page, 'trends-insights');

  await pressButton(page, /Evenings get/);
  await captureState(page, 'trends-pattern');

  await pressControl(page.getByRole('button', { name: 'Drops', exact: true }));
  await pressButton(page, 'By time of day');
  await captureScrolledState(page.getByText(/36 speed tests and 4 monitors/), 'trends-drops');
});

test('trends as a list, and a result against the plan', async ({ page }) => {
  await openInsights(page, createTrendWeek(Date.now()), [TREND_SITE]);
  await pressButton(page, /Evenings get/);
  await pressButton(page, /Show as a list/);
  await captureState(page, 'trends-list');

  await pressControl(page.getByRole('button', { name: /^[\d.]+ Mbit\/s/ }).first());
  await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible();
  await captureState(page, 'trends-plan-share');
});

test('trends of a year with failures and lower bounds', async ({ page }) => {
  const tests = Array.from({ length: 300 }, (_, index) => {
    const speedTest = buildTimedSpeedTest(Date.now() - index * 29 * HOUR_MS, {
      downMbps: (index < 120 ? 420 : 180) + ((index * 37) % 90),
      download: buildTransferDetails({ limitedBy: index % 23 === 0 ? 'device' : null }),
    });
    return { test: index % 40 === 9 ? convertToFailure(speedTest) : speedTest };
  });
  await openInsights(page, tests);
  await pressButton(page, /failed/);
  await pressControl(page.getByRole('radio', { name: 'Year' }));
  await captureState(page, 'trends-year');
});

test('trends with too few tests', async ({ page }) => {
  await openInsights(page, [{ test: buildTimedSpeedTest(Date.now() - 240 * HOUR_MS) }]);
  await pressButton(page, /Too few tests/);
  await captureState(page, 'trends-too-few');

  await pressControl(page.getByRole('button', { name: 'Drops', exact: true }));
  await captureState(page, 'trends-not-monitored');

  await pressControl(page.getByRole('radio', { name: 'Week' }));
  await captureState(page, 'trends-empty-period');
});

test('entering a plan', async ({ page }) => {
  await openInsights(page, createTrendWeek(Date.now()).slice(0, 36));
  await pressButton(page, /Evenings are/);
  await pressButton(page, /^Your plan/);
  await page.getByRole('textbox').fill('fast');
  await pressButton(page, 'Save');
  await captureState(page, 'trends-plan-error', ['keyboard', 'large']);

  await page.getByRole('textbox').fill('1 Gbit / 50');
  await captureState(page, 'trends-plan', ['keyboard', 'large']);
});

import { type Page, test } from '@playwright/test';

import type { SpeedResult } from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';
import { LOOPBACK_HOST } from '@dev/endpoints';
import {
  buildSpeedResult,
  buildTest,
  buildTransferDetails,
} from '@dev/sample-data/record-builders';
import { captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton } from '@tests/support/phone-page';
import { setNetworkType } from '@tests/support/survey-page';

const SLOW_RESULT = {
  downMbps: 2.51,
  upMbps: 0.79,
  latencyMs: 26,
  upload: buildTransferDetails({ loadedLatencyMs: 488 }),
};
const NO_UPLOAD = { upMbps: null, upload: null };

async function showResult(
  page: Page,
  result: Partial<SpeedResult>,
  overrides: Partial<SpeedTest> = {},
) {
  const speedTest = buildTest({
    startedAt: Date.now(),
    serverId: 'Example Net',
    speedResult: buildSpeedResult({ serverHost: LOOPBACK_HOST, ...result }),
    ...overrides,
  });
  await page.evaluate((test) => {
    const { historyStore, speedTestStore } = window.previewPhone.stores;
    historyStore.getState().saveTest(test, []);
    speedTestStore.setState({ outcome: { test, series: [], isSaved: true } });
  }, speedTest);
}

test.beforeEach(({ page }) => openPhone(page));

test('speed conclusion: slow', async ({ page }) => {
  await showResult(page, SLOW_RESULT);
  await captureState(page, 'speed-conclusion-slow', ['small', 'medium']);
  await pressButton(page, /^While busy: /);
  await captureState(page, 'speed-conclusion-figure-explanation');
});

test('speed conclusion: router guide', async ({ page }) => {
  await showResult(page, SLOW_RESULT);
  await pressButton(page, 'Test beside the router');
  await captureState(page, 'speed-conclusion-guide');
  await setNetworkType(page, 'cellular');
  await captureState(page, 'speed-conclusion-guide-blocked');
});

for (const [location, result] of Object.entries({ wifi: {}, connection: SLOW_RESULT })) {
  test(`speed conclusion: pair limited by ${location}`, async ({ page }) => {
    await showResult(page, SLOW_RESULT, { id: 'original' });
    await showResult(page, result, { isReferenceMeasurement: true, originalTestId: 'original' });
    await captureState(page, `speed-conclusion-pair-${location}`);
    await pressButton(page, 'See what to try');
    await captureState(page, `speed-conclusion-remedies-${location}`);
  });
}

test('speed conclusion: loss', async ({ page }) => {
  const details = buildTransferDetails({
    udpTargetMbps: 23.5,
    udpLossRatio: 0.15,
    udpHalfRateLossRatio: 0.14,
    udpJitterMs: 1.9,
  });
  await showResult(page, { mode: 'udp', downMbps: 20, download: details, upload: details });
  await captureState(page, 'speed-conclusion-loss');
  await pressButton(page, 'Share as image');
  await captureState(page, 'speed-conclusion-loss-image');
});

test('speed conclusion: one direction', async ({ page }) => {
  await showResult(page, { ...NO_UPLOAD, direction: 'download' });
  await captureState(page, 'speed-conclusion-one-direction');
});

test('speed conclusion: partial test in its detail', async ({ page }) => {
  await showResult(
    page,
    { ...NO_UPLOAD, downMbps: 0.048 },
    { status: 'failed', failureReason: 'connectionLost' },
  );
  await openTab(page, 'History');
  await pressButton(page, /^Speed test, /);
  await captureState(page, 'speed-conclusion-partial-detail');
  await pressButton(page, 'New test');
  await page.getByRole('button', { name: 'Start' }).waitFor();
});

import { type Page, test } from '@playwright/test';

import type { SpeedResult } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';
import type { SampleTestId } from '@dev/sample-data/sample-history';
import { captureScrolledState, captureState } from '@tests/support/capture-state';
import { editStoredTest } from '@tests/support/edit-stored-test';
import { openSampleHistory, pressMenuItem } from '@tests/support/history-page';
import { pressButton } from '@tests/support/phone-page';

const DETAIL_STATES: [stateName: string, testId: SampleTestId, text: RegExp][] = [
  ['diagnosis-beyond-router', 'speed-wifi', /beyond your Wi-Fi/],
  ['diagnosis-wifi', 'speed-wifi-earlier', /in your Wi-Fi/],
  ['weak-spots', 'drive-stream', /^\d+ weak spots$/],
  ['weak-spots-none', 'park-walk', /No weak spots/],
];

const VERDICT_STATES: [stateName: string, testId: SampleTestId, buttonName: string][] = [
  ['good', 'speed-wifi', 'Streaming: Good'],
  ['fair', 'speed-wifi', 'Gaming: Fair'],
  ['none', 'speed-lan', 'Video calls: No verdict'],
];

const ROUTER_RTTS_MS_BY_CAUSE = { wifi: 120, both: 45, 'beyond-router': 3 };

const IMAGE_TEST_IDS: SampleTestId[] = [
  'speed-wifi',
  'speed-lan',
  'kitchen',
  'canal-walk',
  'drive-speed',
];

async function openDetail(page: Page, testId: SampleTestId) {
  await openSampleHistory(page, [testId]);
  await pressButton(page, / · /);
}

async function openSpeedDetail(page: Page, overrides: Partial<SpeedResult>) {
  await openDetail(page, 'speed-wifi');
  const speedResult = buildSpeedResult(overrides);
  await editStoredTest(page, 'speed-wifi', (speedTest) => ({ ...speedTest, speedResult }));
}

function captureAtText(page: Page, stateName: string, text: RegExp) {
  return captureScrolledState(page.getByText(text), `analysis-${stateName}`);
}

for (const [stateName, testId, text] of DETAIL_STATES) {
  test(`analysis ${stateName}`, async ({ page }) => {
    await openDetail(page, testId);
    await captureAtText(page, stateName, text);
  });
}

for (const [stateName, testId, buttonName] of VERDICT_STATES) {
  test(`analysis verdict-${stateName}`, async ({ page }) => {
    await openDetail(page, testId);
    await pressButton(page, buttonName);
    await captureState(page, `analysis-verdict-${stateName}`);
  });
}

for (const [cause, medianRouterRttMs] of Object.entries(ROUTER_RTTS_MS_BY_CAUSE)) {
  test(`analysis room-${cause}`, async ({ page }) => {
    await openDetail(page, 'kitchen-earlier');
    await editStoredTest(page, 'kitchen-earlier', (room) => ({
      ...room,
      roomSummary: { ...room.roomSummary!, medianRouterRttMs },
    }));
    await captureAtText(page, `room-${cause}`, /so the delay is/);
  });
}

test('analysis local-server', async ({ page }) => {
  await openSpeedDetail(page, { serverHost: 'nas.local', isBuiltInServer: false, latencyMs: 85 });
  await captureAtText(page, 'local-server', /its own link to the router/);
});

test('analysis device-limit', async ({ page }) => {
  const details = buildTransferDetails({
    limitedBy: 'device',
    loadedLatencyMs: null,
    loadedRouterRttMs: null,
  });
  await openSpeedDetail(page, { downMbps: 871, upMbps: 790, download: details, upload: details });
  await captureAtText(page, 'device-limit', /Some verdicts are missing/);
  await pressButton(page, 'Browsing: No verdict');
  await captureState(page, 'analysis-verdict-device-limit');
});

test('analysis rising-speed', async ({ page }) => {
  const download = buildTransferDetails({ limitedBy: 'rampUp', loadedLatencyMs: 640 });
  await openSpeedDetail(page, { downMbps: 29, latencyMs: 600, download });
  await captureAtText(page, 'rising-speed', /The speed was still rising/);
});

test('analysis udp-notices', async ({ page }) => {
  const udpDetails = { udpTargetMbps: 500, udpLossRatio: 0.002, udpJitterMs: 0.4 };
  await openSpeedDetail(page, {
    mode: 'udp',
    durationS: 20,
    udpTargetMbps: 500,
    download: buildTransferDetails({ ...udpDetails, limitedBy: 'device', udpEarlyEndMs: 1100 }),
    upload: buildTransferDetails({ ...udpDetails, limitedBy: 'udpTarget', udpTargetMbps: 20 }),
  });
  await captureAtText(page, 'udp-ended-early', /Download ended early/);
  await captureAtText(page, 'udp-ended-early-settings', /20 s · Ended early/);
});

test('analysis spot-links', async ({ page }) => {
  await openSampleHistory(page);
  await pressButton(page, /^Kitchen.*18:30/);
  await captureAtText(page, 'spot-links', /Compare with last time/);
});

for (const testId of IMAGE_TEST_IDS) {
  test(`analysis image-${testId}`, async ({ page }) => {
    await openDetail(page, testId);
    await pressMenuItem(page, 'Share');
    await pressButton(page, /^Image/);
    await page.getByRole('button', { name: 'Share image' }).waitFor();
    await captureState(page, `analysis-image-${testId}`);
  });
}

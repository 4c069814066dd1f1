import { type Page, test } from '@playwright/test';

import { createInitialProgress } from '@/modules/measurement/speed-test/progress';
import type { SpeedTestState } from '@/modules/measurement/speed-test/speed-test-store';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import { failureReasonSchema } from '@/modules/model/speed-result';
import { filterEvents } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import { createSampleHistory, type SampleTestId } from '@dev/sample-data/sample-history';
import { captureState } from '@tests/support/capture-state';
import { openPhone, pressButton, pressControl } from '@tests/support/phone-page';
import { loadSampleHistory } from '@tests/support/sample-history-page';
import { setNetworkType } from '@tests/support/survey-page';

const CANCELLATION_REASONS = ['userCancelled', 'noConnection', 'networkChanged', 'appBackgrounded'];
const sampleHistory = createSampleHistory(Date.now());

function buildOutcome(testId: SampleTestId, overrides: Partial<Test> = {}) {
  const sample = sampleHistory.find((entry) => entry.test.id === testId)!;
  const series = filterEvents(sample.events, 'throughput');
  return { test: { ...sample.test, serverId: 'Example Net', ...overrides }, series, isSaved: true };
}

/** A real phase ends before all of its variants are captured, so the state is set directly. */
async function setSpeedTestState(page: Page, state: Partial<SpeedTestState>) {
  await page.evaluate((next) => window.previewPhone.stores.speedTestStore.setState(next), state);
}

/** The screen treats a saved outcome whose test is not in the history as deleted, and stays idle. */
async function showOutcome(page: Page, outcome: ReturnType<typeof buildOutcome>) {
  if (outcome.isSaved) {
    await page.evaluate(
      (speedTest) => window.previewPhone.stores.historyStore.getState().saveTest(speedTest),
      outcome.test,
    );
  }
  await setSpeedTestState(page, { outcome });
  await page.getByRole('button', { name: /Advanced/ }).waitFor({ state: 'detached' });
}

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await page.getByText(/ · 127\.0\.0\.1$/).waitFor();
});

test('speed: idle', async ({ page }) => {
  await captureState(page, 'speed-first-launch');
  await loadSampleHistory(page, ['speed-wifi', 'speed-cellular']);
  await captureState(page, 'speed-idle');
  await setNetworkType(page, 'cellular');
  await captureState(page, 'speed-idle-cellular');
  await setNetworkType(page, 'none');
  await captureState(page, 'speed-offline');
  await setNetworkType(page, 'wifi');
  await page.evaluate(() =>
    window.previewPhone.stores.activeRunStore.getState().acquireLock('drive'),
  );
  await captureState(page, 'speed-survey-in-progress');
});

test('speed: phases', async ({ page }) => {
  const initialProgress = createInitialProgress(DEFAULT_SETTINGS.speedTestOptions, 'wifi');
  const { series } = buildOutcome('speed-wifi');
  for (const phase of initialProgress.phases) {
    const allPoints = series.find(({ direction }) => direction === phase)?.points ?? [];
    const points = allPoints.filter(({ elapsedMs }) => elapsedMs <= 3500);
    const figures =
      phase === 'latency' ? {} : { latencyMs: 12, loadedLatencyMs: 38, bytesUsed: 198e6 };
    const liveMbps = points.at(-1)?.mbps ?? null;
    await setSpeedTestState(page, {
      progress: { ...initialProgress, ...figures, phase, phaseRatio: 0.7, points, liveMbps },
    });
    await captureState(page, `speed-phase-${phase}`);
  }
});

test('speed: results', async ({ page }) => {
  const outcomesByName = {
    wifi: buildOutcome('speed-wifi'),
    cellular: buildOutcome('speed-cellular'),
    udp: buildOutcome('speed-udp'),
    'one-direction-phone-limited': buildOutcome('speed-lan'),
    partial: buildOutcome('speed-partial'),
    unsaved: { ...buildOutcome('speed-wifi-earlier'), isSaved: false },
  };
  for (const [name, outcome] of Object.entries(outcomesByName)) {
    await setNetworkType(page, outcome.test.networkType);
    await showOutcome(page, outcome);
    await captureState(page, `speed-result-${name}`);
  }
});

test('speed: failures', async ({ page }) => {
  for (const failureReason of failureReasonSchema.options) {
    const status = CANCELLATION_REASONS.includes(failureReason) ? 'cancelled' : 'failed';
    await showOutcome(page, buildOutcome('speed-failed', { status, failureReason }));
    await captureState(page, `speed-${status}-${failureReason}`);
  }
});

test('speed: advanced', async ({ page }) => {
  await pressButton(page, /Advanced/);
  await captureState(page, 'advanced-tcp');
  await pressControl(page.getByRole('radio', { name: 'UDP' }));
  await captureState(page, 'advanced-udp');
  await page.evaluate(() =>
    window.previewPhone.stores.settingsStore
      .getState()
      .updateSettings({ selectedServerId: 'Example Hosting' }),
  );
  await captureState(page, 'advanced-server-without-udp');
});

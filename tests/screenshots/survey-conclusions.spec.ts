import { type Page, test } from '@playwright/test';

import type { SurveySummary } from '@/modules/model/survey-summary';
import type { SurveyTest } from '@/modules/model/test-record';
import { recordTest } from '@dev/sample-data/recorded-tests';
import { SURVEY_SCENARIOS, type SurveyScenario } from '@dev/sample-data/survey-scenarios';
import { captureState } from '@tests/support/capture-state';
import { openPhone, openTab, pressButton } from '@tests/support/phone-page';
import {
  openSurveySetup,
  recoverSurvey,
  setNetworkType,
  setProbeState,
  waitForGrade,
} from '@tests/support/survey-page';

const STATES: Record<string, [SurveyScenario, Partial<SurveySummary>?]> = {
  'room-outages': [
    {
      ...SURVEY_SCENARIOS['living-room'],
      durationS: 4 * 3600,
      zones: [0.3, 0.5, 0.7].map((start) => ({ range: [start, start * 1.011], lossRatio: 1 })),
    },
  ],
  'data-limit': [{ ...SURVEY_SCENARIOS['drive-stream'], zones: [] }, { wasDataLimitReached: true }],
  'good-walk': [SURVEY_SCENARIOS['park-walk']],
};

async function openSurvey(page: Page, scenario: SurveyScenario, summaryFields = {}) {
  const recording = recordTest(scenario, { id: 'survey', startedAt: Date.now(), seed: 1 });
  Object.assign((recording.test as SurveyTest).surveySummary, summaryFields);
  await page.evaluate((json) => {
    const { test: survey, events } = JSON.parse(json);
    window.previewPhone.stores.historyStore.getState().saveTest(survey, events);
  }, JSON.stringify(recording));
  await openTab(page, 'History');
  await pressButton(page, /On this phone only$/);
  await page.getByRole('button', { name: 'Share result' }).waitFor();
}

test.beforeEach(({ page }) => openPhone(page));

for (const [name, [scenario, summaryFields]] of Object.entries(STATES)) {
  test(`conclusion ${name}`, async ({ page }) => {
    await openSurvey(page, scenario, summaryFields);
    await captureState(page, `conclusion-${name}`);

    await pressButton(page, 'Share result');
    await pressButton(page, /^Image/);
    await captureState(page, `conclusion-${name}-image`, ['large']);
  });
}

test('conclusion of a walk on which the probe service fails', async ({ page }) => {
  await recoverSurvey(page, { ...SURVEY_SCENARIOS['park-walk'], durationS: 10 });
  await pressButton(page, 'Resume');
  await waitForGrade(page, 'Good');
  await setProbeState(page, { response: 'serviceError' });
  await page.getByLabel(/^Time: 0:2[2-9]/).waitFor({ timeout: 30_000 });
  await pressButton(page, 'Stop');
  await page.getByText('Too little was measured to tell').waitFor();
  await captureState(page, 'conclusion-unmeasured');
});

test('room setup off Wi-Fi', async ({ page }) => {
  await setNetworkType(page, 'cellular');
  await openSurveySetup(page, 'Room');
  await page.getByText('You’re not on Wi-Fi').waitFor();
  await captureState(page, 'room-setup-off-wifi');
});

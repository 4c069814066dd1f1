import type { Page } from '@playwright/test';

import type { NetworkType } from '@/modules/model/network';
import { filterEvents } from '@/modules/model/test-event';
import { recordTest } from '@dev/sample-data/recorded-tests';
import type { SurveyScenario } from '@dev/sample-data/survey-scenarios';
import type { FakeLocationState } from '@dev/stand-ins/fake-location-provider';
import type { FakeProbeState } from '@dev/stand-ins/fake-probe-client';

import { openTab, pressButton } from './phone-page';

export async function openSurveySetup(page: Page, surveyLabel: string) {
  await openTab(page, 'Survey');
  await pressButton(page, new RegExp(`^${surveyLabel}`));
}

export async function setProbeState(page: Page, state: Partial<FakeProbeState>) {
  await page.evaluate(
    (changes) => window.previewPhone.services.probeClient.setState(changes),
    state,
  );
}

export async function setLocationState(page: Page, state: Partial<FakeLocationState>) {
  await page.evaluate(
    (changes) => window.previewPhone.services.locationProvider.setState(changes),
    state,
  );
}

export async function setNetworkType(page: Page, networkType: NetworkType) {
  await page.evaluate(
    (type) => window.previewPhone.services.networkMonitor.setNetworkType(type),
    networkType,
  );
}

export async function waitForGrade(page: Page, label: string) {
  await page.getByLabel(`Connection quality: ${label}`).waitFor();
}

/** Has the app recover `scenario` as an interrupted run, with the phone standing at its end. */
export async function recoverSurvey(page: Page, scenario: SurveyScenario) {
  const { test, events } = recordTest(scenario, {
    id: 'interrupted',
    startedAt: Date.now(),
    seed: 1,
  });
  const lastSample = filterEvents(events, 'sample').at(-1);

  await page.evaluate(async (json) => {
    const {
      test: storedTest,
      events: storedEvents,
      lastSample: { lat, lon },
    } = JSON.parse(json);
    const { services, stores } = window.previewPhone;
    const { watchFixes } = services.locationProvider;
    services.locationProvider.watchFixes = (onFix) =>
      watchFixes((fix) => onFix({ ...fix, lat, lon }));

    const { saveTest, loadHistory } = stores.historyStore.getState();
    saveTest({ ...storedTest, status: 'running', endedAt: null }, storedEvents);
    await loadHistory();
  }, JSON.stringify({ test, events, lastSample }));
  await page.getByText('Survey recovered').waitFor();
}

import { test } from '@playwright/test';

import { SURVEY_SCENARIOS, type SurveyScenario } from '@dev/sample-data/survey-scenarios';
import { captureState } from '@tests/support/capture-state';
import { openPhone, pressButton } from '@tests/support/phone-page';
import { recoverSurvey, waitForGrade } from '@tests/support/survey-page';

const TUNNEL_DRIVE: SurveyScenario = {
  ...SURVEY_SCENARIOS['drive-speed'],
  name: 'River tunnel',
  durationS: 110,
  zones: [
    { range: [0.66, 0.78], hasNoFixes: true, networkType: 'none' },
    { range: [0.52, 0.88], hasNoFixes: true },
  ],
};

for (const driveMode of ['speed30', 'stream'] as const) {
  test(`tunnel in drive mode ${driveMode}`, async ({ page }) => {
    await openPhone(page);
    await recoverSurvey(page, { ...TUNNEL_DRIVE, driveMode });
    await pressButton(page, 'Resume');
    await waitForGrade(page, 'Good');
    await captureState(page, `tunnel-${driveMode}-run`, ['large']);

    await pressButton(page, 'Stop');
    await page.getByText('position estimated').waitFor();
    await captureState(page, `tunnel-${driveMode}-detail`, ['large']);
  });
}

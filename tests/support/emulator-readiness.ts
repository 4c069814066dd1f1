// The preview answers before the emulators do, so a browser test that uses them waits first.
import { expect, type Page } from '@playwright/test';

import { PROBE_REGIONS } from '@/modules/network/probe/probe-service';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { TEST_LOGIN } from '@dev/emulators/test-login';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '@dev/endpoints';

const STARTUP_TIMEOUT_MS = 120_000;
const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;
const PROBE_URL = createEmulatorFunctionUrlResolver(LOOPBACK_HOST)(PROBE_REGIONS[0], 'probe');

/** The test login is seeded once every emulator is up. */
export async function waitForTestLogin(page: Page) {
  await expect(async () => {
    await expect(await page.request.post(SIGN_IN_URL, { data: TEST_LOGIN })).toBeOK();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
}

/** The function's cold start can exceed the app's probe timeout on a busy machine. */
export async function waitForProbeFunction(page: Page) {
  await expect(async () => {
    await expect(await page.request.head(PROBE_URL)).toBeOK();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
}

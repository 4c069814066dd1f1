// Starts everything that the browser preview needs, and stops it all on Ctrl-C.
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { seedTestLogin } from '../emulators/test-login';
import { EMULATOR_PORTS, LOOPBACK_HOST, PREVIEW_PORT, PREVIEW_URL } from '../endpoints';
import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT, prepareEmulators } from './emulator-command';
import { requireExecutable } from './prerequisites';

const POLL_INTERVAL_MS = 500;

async function waitForResponse(url: string): Promise<void> {
  while ((await fetch(url).catch(() => null))?.ok !== true) {
    await waitForTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printUrlWhenReady(): Promise<void> {
  await waitForResponse(`http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`);
  await seedTestLogin();
  await waitForResponse(PREVIEW_URL);
  console.log(`\nWayping is running at ${PREVIEW_URL} (Ctrl-C stops it)\n`);
}

requireExecutable('iperf3');
prepareEmulators();

const { result } = concurrently(
  [
    {
      name: 'firebase',
      command: `firebase emulators:start ${EMULATOR_ARGUMENTS.join(' ')}`,
      env: EMULATOR_ENVIRONMENT,
    },
    { name: 'link', command: 'tsx dev/scripts/start-link.ts' },
    {
      name: 'preview',
      command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], killSignal: 'SIGINT' },
);
result.catch(() => {
  process.exitCode = 1;
});
void printUrlWhenReady();

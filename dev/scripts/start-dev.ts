// Starts everything that the browser preview needs, and stops it all on Ctrl-C.
import { PREVIEW_PORT, PREVIEW_URL } from '../endpoints';
import { startDevProcesses } from './dev-processes';
import { seedEmulatorsWhenReady, waitForResponse } from './readiness';

async function printUrlWhenReady(): Promise<void> {
  await seedEmulatorsWhenReady();
  await waitForResponse(PREVIEW_URL);
  console.log(`\nWayping is running at ${PREVIEW_URL} (Ctrl-C stops it)\n`);
}

startDevProcesses('firebase.json', [
  { command: ['tsx', 'dev/scripts/start-link.ts'] },
  {
    command: ['expo', 'start', 'dev/preview', '--localhost', '--port', `${PREVIEW_PORT}`],
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
]);
void printUrlWhenReady();

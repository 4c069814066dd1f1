// Serves a development build on a phone. Unlike `npm run dev`, everything here listens on the LAN.
import { existsSync } from 'node:fs';

import { TEST_LOGIN } from '../emulators/test-login';
import { DEVICE_IPERF3_PORT } from '../endpoints';
import { startDevProcesses } from './dev-processes';
import { seedEmulatorsWhenReady } from './readiness';

// Expo reads environment files only from dev/device, and the Maps keys are in the root's.
if (existsSync('.env.local')) process.loadEnvFile('.env.local');

startDevProcesses('firebase.lan.json', [
  { command: ['iperf3', '--server', '--port', `${DEVICE_IPERF3_PORT}`] },
  { command: ['expo', 'start', 'dev/device', '--dev-client'] },
]);
void seedEmulatorsWhenReady().then(() =>
  console.log(`Test login: ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`),
);

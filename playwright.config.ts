import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/endpoints';
import { getChromiumPath } from './dev/scripts/prerequisites';

export default defineConfig({
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    // These measure the shared iperf3 servers, so they run one at a time.
    { name: 'browser', testDir: 'tests/browser', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      fullyParallel: true,
      // Looping animations would make each capture different, and keep a core busy.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: getChromiumPath(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  },
});

import type { Frame } from '@playwright/test';

import { buildServer } from '@dev/stand-ins/fake-server-directory';

/** Adds one of the preview's iperf3 servers as the user's own, and selects it. */
export async function selectLanServer(phone: Frame) {
  await phone.evaluate(
    (server) =>
      window.previewPhone.stores.settingsStore
        .getState()
        .updateSettings({ customServers: [server], selectedServerId: server.id }),
    buildServer('Home server', { builtIn: false, city: null }),
  );
}
